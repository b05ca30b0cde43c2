import { throwIfCancelled } from '@/utils/errors';
import { planOutput } from '../outputPlan';
import { filterValue, pathOf, seekArgs } from './args';
import { ffmpegBytes, withScratch } from './execute';
import { pictureInputArgs, pictureOf } from './picture';
import type { FFmpegRunner } from './runner';
import type { Source } from './source';
import type { Stream } from './streams';

/** The options that hand a codec to a phone's decoding chip. Frames come back to memory for the filters. */
export const HARDWARE_DECODERS = {
  android: (codec: string) => ['-c:v', `${codec}_mediacodec`],
  ios: () => ['-hwaccel', 'videotoolbox'],
};

const CODECS = ['h264', 'hevc'];
/** For less footage than this, the trial would cost more than the chip could save. */
const WORTH_TRYING = { pixels: 1280 * 720, durationMs: 10_000 };
/** Large enough to show a wrong stride or crop, and small enough to compare without a JIT. */
const TRIAL_SIZE = { shortSide: 64, bitsPerSecond: Infinity };
/** Decoding is exact by the standards, so only the scaling of another pixel format may differ. */
const MEAN_SLACK = 1.5;
/** The chip must take at most this share of software's time. */
const FASTER = 0.8;

/** A second from the middle of the source, as small frames and their times. */
function decodeSecond(
  runner: FFmpegRunner,
  source: Source,
  video: Stream,
  args: string[],
  signal?: AbortSignal,
) {
  return withScratch(runner, async (scratch) => {
    const { width, height } = planOutput(source.info, TRIAL_SIZE);
    const times = scratch('txt');
    const filters = [
      pictureOf(video, scratch).fit({ width, height }),
      'format=yuv420p,metadata=mode=delete,metadata=mode=add:key=seen:value=1',
      `metadata=mode=print:file=${filterValue(pathOf(times))}`,
    ];
    const frameCount = Math.ceil(source.info.frameRate);
    const pixels = await ffmpegBytes(runner, 'yuv', {
      args: [
        ...pictureInputArgs(source, video, [...args, ...seekArgs(source, source.durationSeconds / 2)]),
        ...['-map', `0:${video.index}`, '-vf', filters.join(','), '-frames:v', String(frameCount)],
        ...['-fps_mode', 'passthrough', '-f', 'rawvideo'],
      ],
      failure: 'media.errors.unsupported',
      signal,
    });
    const frameBytes = width * height * 1.5;
    const seconds = (await times.text()).match(/pts_time:\S+/g) ?? [];
    return { pixels, frameBytes, times: seconds.slice(0, pixels.length / frameBytes).join() };
  });
}
type Decoded = Awaited<ReturnType<typeof decodeSecond>>;

function agree({ pixels, frameBytes, times }: Decoded, other: Decoded): boolean {
  if (pixels.length === 0 || pixels.length !== other.pixels.length || times !== other.times) return false;
  for (let start = 0; start < pixels.length; start += frameBytes) {
    let total = 0;
    for (let at = start; at < start + frameBytes; at++) total += Math.abs(pixels[at]! - other.pixels[at]!);
    if (total > MEAN_SLACK * frameBytes) return false;
  }
  return true;
}

/** The options for the device's decoding chip, if it decodes this source as software does, and faster. */
export async function tryHardwareDecoder(
  runner: FFmpegRunner,
  source: Source,
  signal?: AbortSignal,
): Promise<string[] | undefined> {
  const { video, info } = source;
  if (!runner.hardwareDecoder || !video?.codec_name || !CODECS.includes(video.codec_name)) return undefined;
  if (info.width * info.height < WORTH_TRYING.pixels || info.durationMs < WORTH_TRYING.durationMs)
    return undefined;
  // FFmpeg would skip the frames that the chip fails on, and the export would hold the last good one.
  const args = ['-xerror', ...runner.hardwareDecoder(video.codec_name)];
  const tooSlow = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const startMs = performance.now();
    const software = await decodeSecond(runner, source, video, [], signal);
    timer = setTimeout(() => tooSlow.abort(), (performance.now() - startMs) * FASTER);
    return agree(software, await decodeSecond(runner, source, video, args, tooSlow.signal))
      ? args
      : undefined;
  } catch {
    throwIfCancelled(signal);
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}
