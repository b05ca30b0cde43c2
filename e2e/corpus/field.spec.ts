import { join } from 'node:path';
import { captionsOf } from '@/captions/testing/captions';
import { inspect } from '../../tests/support/frames';
import { expect } from '../support/app';
import { soundOf, test } from '../support/media';

const FIELD = join(__dirname, '../../../shared/data/field');
const CAPTIONS = captionsOf([['ශ්‍රී', 3000, 4000]], [['Lanka', 6000, 6800]]);
const WHOLE = { startMs: 0, endMs: 8000 };

/** How loud each fifth of a second is. */
const envelopeOf = (samples) =>
  Array.from({ length: 40 }, (_, at) => Math.hypot(...samples.subarray(at * 3200, (at + 1) * 3200)));

function likeness(a, b) {
  const [x, y] = [a, b]
    .map(envelopeOf)
    .map((values) => values.map((value) => value - values.reduce((sum, each) => sum + each) / 40));
  return x.reduce((sum, value, at) => sum + value * y[at], 0) / Math.hypot(...x) / Math.hypot(...y);
}

for (const name of [
  'screen-still.mp4',
  'two-tracks.mkv',
  'antiphase.mp4',
  'channels-change.m2ts',
  'sound-changes.m2ts',
  'mediarecorder-still.webm',
  'mediarecorder-turn.webm',
]) {
  test(`${name}: the browser hears all of the speech, and exports all of it`, async ({ media }) => {
    const [source, speech] = [join(FIELD, name), soundOf(join(FIELD, 'voice.m4a'))];
    expect(likeness(await media.decodeAudio(source, WHOLE), speech)).toBeGreaterThan(0.6);
    const { path } = await media.burnIn(source, CAPTIONS);
    expect(Number(inspect(path).video.duration)).toBeGreaterThan(8.3);
    expect(likeness(await media.decodeAudio(path, WHOLE), speech)).toBeGreaterThan(0.6);
  });
}

test('cut-open-gop.mp4 is exported with every frame', async ({ media }) => {
  const { path } = await media.burnIn(join(FIELD, 'cut-open-gop.mp4'), CAPTIONS);
  expect(Number(inspect(path).video.nb_frames)).toBeGreaterThanOrEqual(69);
});
