import { readFileSync } from 'node:fs';
import { captionsOf } from '@/captions/testing/captions';
import { frameTimesMs, inspect } from '../../tests/support/frames';
import { ffmpeg } from '../../tests/support/videos';
import { callMedia, startMediaPage } from '../../tools/media-page/server';
import { expect, test as base } from './app';

/** `media` is the browser's engine on a bare page, taking and giving files by their paths. */
export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const site = await startMediaPage();
      await use(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  async media({ page, site }, use) {
    await page.goto(site.url);
    const onFile =
      (name) =>
      (path, ...args) =>
        callMedia(page, name, site.serve(path), ...args);
    await use({
      probe: onFile('probe'),
      burn: onFile('conform'),
      thumbnail: onFile('thumbnail'),
      encodeSpeech: onFile('encodeSpeech'),
      burnIn: (path, captions = A_CAPTION, options = {}) => onFile('burnIn')(path, captions, options),
      decodeAudio: async (...args) => samplesOf(readFileSync(await onFile('decodeAudio')(...args))),
      encodeFrames: (...args) => callMedia(page, 'encodeFrames', ...args),
    });
  },
});

export const A_CAPTION = captionsOf([
  ['ශ්‍රී', 100, 400],
  ['Lanka', 400, 900],
]);

const samplesOf = (bytes) => new Int16Array(Uint8Array.from(bytes).buffer);

/** A file's sound as FFmpeg hears it: mono 16 kHz, with silence in its gaps and before a late start. */
export const soundOf = (path) =>
  samplesOf(
    ffmpeg([
      '-i',
      path,
      ...'-af aresample=16000:async=1:min_hard_comp=0.01:first_pts=0 -ac 1 -f s16le -'.split(' '),
    ]),
  );

/** What every export must be: upright BT.709 H.264 with AAC, fast-start, untagged, with the source's frames. */
export function expectSoundExport(path, source, [width, height]) {
  const { video, audio, format, streams } = inspect(path);
  const original = inspect(source);
  expect(video).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p', width, height });
  expect(video).toMatchObject({ color_space: 'bt709', color_transfer: 'bt709', color_range: 'tv' });
  expect(video.side_data_list).toBeUndefined();
  expect(video.sample_aspect_ratio ?? '1:1').toBe('1:1');
  expect(audio?.codec_name).toBe(original.audio && 'aac');
  expect(streams).toHaveLength(audio ? 2 : 1);
  expect(JSON.stringify(format.tags)).not.toMatch(/location|xyz/i);
  const bytes = readFileSync(path);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));

  const startMs = Math.max(0, original.format.start_time * 1000);
  const [times, expected] = [frameTimesMs(path), frameTimesMs(source).map((time) => time - startMs)];
  // A frame that the source holds for over a tenth of a second is repeated, so that captions stay on time.
  const isRepeat = (time) => {
    const at = expected.findLastIndex((each) => each < time + 1);
    const untilMs = expected[at + 1] ?? original.format.duration * 1000;
    return time - expected[at] >= 1 && untilMs - expected[at] > 100;
  };
  const own = times.filter((time) => !isRepeat(time));
  expect(own).toHaveLength(expected.length);
  expect(Math.max(...own.map((time, i) => Math.abs(time - expected[i])))).toBeLessThan(1);
}
