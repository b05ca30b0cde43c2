import { addCuts, applyCuts, clipOf } from '../cuts';
import { captionsOf, textsOf, timingFaults } from '../testing/captions';
import { importTrack, segmentsOfTrack } from '../tracks';
import { cuesOfTrack, inSourceTime, withSubtitles, writeSubtitles } from '.';
import { read } from './testing/files';

const durationMs = 60_000;
const TALK = captionsOf(
  [['Hello.', 1000, 2000]],
  [
    ['Today', 30_000, 30_500],
    ['um', 30_500, 32_500],
    ['we', 32_500, 33_000],
    ['cook.', 33_000, 33_500],
  ],
  [['Rice.', 40_000, 41_000]],
  [['Bye.', 50_000, 51_000]],
);
const TIGHT = addCuts(
  TALK,
  [
    { startMs: 0, endMs: 29_000, reason: 'trimStart' },
    { startMs: 30_500, endMs: 32_500, reason: 'filler' },
    { startMs: 34_000, endMs: 39_500, reason: 'pause' },
  ],
  durationMs,
);
const exported = (captions) => writeSubtitles(applyCuts(captions, durationMs), 'srt');
const fileFor = (captions, text) => inSourceTime(read(text), captions, durationMs);

test.each([
  ['a cut video', TIGHT],
  ['a clip', clipOf(TALK, { startMs: 39_000, endMs: 52_000 }, durationMs)],
])('the file of %s, corrected and imported again, exports as it came', (_, captions) => {
  const corrected = exported(captions).replace('Rice', 'Red rice');
  const imported = withSubtitles(captions, fileFor(captions, corrected));
  expect(timingFaults(imported, durationMs)).toEqual([]);
  expect(exported(imported)).toBe(corrected);
});

test('a caption that is cut stays, and a cue over a join is not aligned to what was cut out of it', () => {
  const file = fileFor(TIGHT, exported(TIGHT));
  expect(textsOf(withSubtitles(TIGHT, file))).toEqual(['Hello.', 'Today we cook.', 'Rice.', 'Bye.']);
  expect(file.guessed.has(file.segments[0].id)).toBe(false);
});

test('a file that is timed to the source keeps its times', () => {
  const file = read(writeSubtitles(TALK, 'srt'));
  expect(inSourceTime(file, TIGHT, durationMs)).toBe(file);
});

test("a translation of the cut video's file lies under the words that it translates", () => {
  const tamil = exported(TIGHT)
    .replace('Today we cook.', 'இன்று')
    .replace('Rice.', 'சோறு')
    .replace('Bye.', 'சரி');
  const { captions } = importTrack(TIGHT, cuesOfTrack(fileFor(TIGHT, tamil)));
  expect(segmentsOfTrack(captions, 'ta').map(({ startMs }) => startMs)).toEqual([30_000, 40_000, 50_000]);
});
