import type { Span } from '@/captions/model';
import { AppError } from '@/utils/errors';
import type { SourceFrames } from '../plan';
import { frameTimingArgs, inputArgs, secondsArg, seekArgs } from './args';
import { ffmpegText } from './execute';
import type { FFmpegRunner } from './runner';
import type { OpenFile } from './source';
import type { Stream } from './streams';

const FLAGS = { key: 1, trimmedAway: 4 };
/** Read on each side of a span: frames are stored out of order, and a file without an index seeks roughly. */
const MARGIN_SECONDS = 5;
/** A file may state a length that its frames fall this far short of. */
const SLACK_US = 500_000;

interface Reading {
  streams: readonly Stream[];
  span?: Span;
}

/** Reads packets' times without decoding, in microseconds from the start of playback. */
export async function readPackets(
  runner: FFmpegRunner,
  source: OpenFile,
  { streams, span }: Reading,
  signal?: AbortSignal,
) {
  const text = await ffmpegText(runner, {
    args: [
      ...[
        '-copyts',
        ...frameTimingArgs(source),
        ...seekArgs(source, (span?.startMs ?? 0) / 1000 - MARGIN_SECONDS),
        ...inputArgs(source.file),
      ],
      ...streams.flatMap(({ index }) => ['-map', `0:${index}`]),
      ...(span ? ['-to', secondsArg(source.startSeconds + span.endMs / 1000 + MARGIN_SECONDS)] : []),
      ...['-c', 'copy', '-copytb', '1', '-f', 'framecrc'],
    ],
    failure: 'media.errors.damaged',
    signal,
  });
  const ticksUs = [...text.matchAll(/^#tb \d+: (\d+)\/(\d+)/gm)].map(
    ([, top, bottom]) => (1e6 * +top!) / +bottom!,
  );
  const startUs = Math.round(source.startSeconds * 1e6);
  const [times, keyTimes]: [number[], number[]] = [[], []];
  let [count, endUs] = [0, 0];
  for (const line of text.split('\n')) {
    const [stream, dts, pts, duration, , , more] = line.split(',');
    const tickUs = ticksUs[Number(stream)];
    if (!duration || !tickUs) continue;
    count++;
    // AVI has no presentation times.
    const timeUs = Math.round(Number(Number.isSafeInteger(Number(pts)) ? pts : dts) * tickUs) - startUs;
    const flags = more?.startsWith(' F=') ? Number(more.slice(3)) : FLAGS.key;
    if (flags & FLAGS.key) keyTimes.push(timeUs);
    if (flags & FLAGS.trimmedAway) continue;
    times.push(timeUs);
    endUs = Math.max(endUs, timeUs + Number(duration) * tickUs);
  }
  return {
    timesUs: Float64Array.from(times).sort(),
    keyTimesUs: Float64Array.from(keyTimes).sort(),
    count,
    endUs,
  };
}

/** Reads only as much of the file as the span needs. */
export async function listFrames(
  runner: FFmpegRunner,
  source: OpenFile,
  video: Stream,
  span: Span,
  signal?: AbortSignal,
): Promise<SourceFrames> {
  const streams = [video];
  if (span.endMs - span.startMs < (source.durationSeconds - 2 * MARGIN_SECONDS) * 1000) {
    const part = await readPackets(runner, source, { streams, span }, signal);
    const startsInTime = span.startMs <= MARGIN_SECONDS * 1000 || part.keyTimesUs[0]! <= span.startMs * 1000;
    if (startsInTime && part.endUs > span.endMs * 1000 - SLACK_US) return part;
  }
  const all = await readPackets(runner, source, { streams }, signal);
  // A download that broke off keeps its header, which still promises the whole length.
  const promisedUs = ((video.start_time ?? 0) - source.startSeconds + (video.duration ?? 0)) * 1e6;
  const isCutShort =
    all.count < (video.nb_frames ?? 0) && all.endUs < Math.min(promisedUs, span.endMs * 1000) - SLACK_US;
  if (all.timesUs.length === 0 || isCutShort) throw new AppError('media.errors.damaged');
  return all;
}
