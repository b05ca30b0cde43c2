import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { captionsOf } from '@/captions/testing/captions';
import { decodeFrames, frameTimesMs, inspect } from '../../tests/support/frames';
import { frameDifference, previewOf } from '../../tests/support/preview';
import { makeFile } from '../../tests/support/videos';
import { expect } from '../support/app';
import { expectSoundExport, soundOf, test } from '../support/media';

const FOLDER = join(__dirname, '../../../shared/data/video');
const VIDEOS = JSON.parse(readFileSync(join(FOLDER, 'index.json'), 'utf8'));
/** Only the start of a longer video is burned here. */
const LONGEST_SECONDS = 15;
/** The mean difference under which two frames count as one picture. */
const SAME_PICTURE = 5;

const captions = captionsOf([
  ['ශ්‍රී', 0, 150],
  ['Lanka', 150, 300],
]);

/** The shift, in 16 kHz samples, at which two recordings agree best. */
function lagBetween(a, b) {
  const agreement = (lag) => a.reduce((total, value, i) => total + value * (b[i + lag] ?? 0), 0);
  const lags = Array.from({ length: 201 }, (_, n) => ({ lag: n - 100, score: agreement(n - 100) }));
  return lags.reduce((best, each) => (each.score > best.score ? each : best), lags[100]).lag;
}

for (const { file, codec, displayWidth: width, displayHeight: height, transfer, ...facts } of VIDEOS) {
  test(`${file} is exported, or refused with its cause`, async ({ media, page }) => {
    let source = join(FOLDER, file);
    const hasHevc = async () =>
      (await VideoDecoder.isConfigSupported({ codec: 'hvc1.2.4.L123.B0' })).supported;
    if (codec === 'hevc' && !(await page.evaluate(hasHevc))) {
      return expect(media.probe(source)).rejects.toThrow(/videoCodec.*HEVC/);
    }

    const info = await media.probe(source);
    expect(info).toMatchObject({ width, height, hasAudio: facts.audio.length > 0 });
    expect(Math.abs(info.durationMs + info.startMs - facts.durationSec * 1000)).toBeLessThan(60);
    expect(inspect(await media.thumbnail(source)).video.codec_name).toBe('mjpeg');

    if (info.durationMs > LONGEST_SECONDS * 1000)
      source = makeFile(file, ['-i', source, '-t', '4', '-c', 'copy']);
    const { path } = await media.burnIn(source, captions);
    expectSoundExport(path, source, [width + (width % 2), height + (height % 2)]);

    const indexes = [2, frameTimesMs(path).length - 1];
    const exported = decodeFrames(path, { indexes });
    const sourceTimes = frameTimesMs(source);
    const shown = exported.map(({ timeMs }) =>
      sourceTimes.findLastIndex((time) => time - info.startMs < timeMs + 1),
    );
    const originals = decodeFrames(source, { indexes: shown, size: { width, height } });
    const preview = await previewOf(captions);
    const hdr = ['smpte2084', 'arib-std-b67'].includes(transfer);
    exported.forEach((frame, i) => {
      const { mean, worst } = frameDifference(frame, preview(originals[i], Math.floor(frame.timeMs)));
      // FFmpeg's reading of HDR is not tone-mapped, so an export must differ from it.
      if (hdr) return expect(mean).toBeGreaterThan(SAME_PICTURE);
      expect(mean).toBeLessThan(SAME_PICTURE);
      expect(worst).toBeLessThan(40);
    });

    if (!info.hasAudio) return;
    const heard = soundOf(source).subarray(0, 24_000);
    expect(Math.abs(lagBetween(heard, soundOf(path)))).toBeLessThanOrEqual(16);
    const read = await media.decodeAudio(source, { startMs: 0, endMs: 1500 });
    expect(Math.abs(lagBetween(heard, read))).toBeLessThanOrEqual(16);
  });
}
