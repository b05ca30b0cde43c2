import type { LocalFile } from '@/types/files';
import { throwIfCancelled } from '@/utils/errors';
import { clamp } from '@/utils/numbers';
import { encodeFailure, noEncoder } from '../burnIn/checks';
import type { OutputPlan } from '../outputPlan';
import type { Watch } from '../types';
import { NO_TAGS } from './args';
import { type Colour, colourTagArgs } from './colour';
import type { Encoder } from './encoders';
import { failedWith, ffmpegFile, graphArgs, withScratch } from './execute';
import type { FFmpegRunner } from './runner';

/** An encoder that writes nothing for this long has hung. */
const STALL_SECONDS = 60;

export interface Encoding extends Watch {
  output: OutputPlan;
  colour: Colour;
  inputArgs: string[];
  /** A filter graph whose one open output is the finished picture. */
  graph: string;
  /** What to send down the pipe. */
  input: Iterable<Uint8Array>;
  frameCount: number;
  durationMs: number;
  fastStart?: boolean;
}

export const containerOf = (encoder: Pick<Encoder, 'codec'>): string =>
  encoder.codec === 'prores' ? 'mov' : 'mp4';

export const encoderArgs = (encoder: Encoder, plan: OutputPlan): string[] => [
  ...['-c:v', encoder.name, ...encoder.settings(plan)],
  ...['-g', String(Math.max(1, Math.round(plan.frameRate * encoder.keyFrameSeconds)))],
  // Otherwise FFmpeg drops and repeats frames to reach a constant rate.
  ...['-fps_mode', 'passthrough', '-enc_time_base:v', `1/${encoder.clock}`],
];

/** Runs one encoder for a silent video, and gives up on it if it hangs. */
export async function encode(runner: FFmpegRunner, encoder: Encoder, job: Encoding): Promise<LocalFile> {
  throwIfCancelled(job.signal);
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  let reachedMs = 0;
  let idleSeconds = 0;
  // Ticks are counted rather than the clock read, so that time spent suspended does not count.
  const watchdog = setInterval(() => ++idleSeconds > STALL_SECONDS && abort(), 1000);
  job.signal?.addEventListener('abort', abort);
  const onProgress = (writtenMs: number) => {
    if (!(writtenMs > reachedMs)) return;
    reachedMs = writtenMs;
    idleSeconds = 0;
    job.onProgress?.(clamp(writtenMs / job.durationMs, 0, 1));
  };
  const container = containerOf(encoder);
  try {
    return await withScratch(runner, (scratch) =>
      ffmpegFile(runner, container, {
        args: [
          ...job.inputArgs,
          ...graphArgs(`${job.graph},format=${encoder.pixelFormat}[out]`, scratch),
          ...['-map', '[out]', '-frames:v', String(job.frameCount)],
          ...encoderArgs(encoder, job.output),
          ...colourTagArgs(job.colour),
          ...[...NO_TAGS, '-stats_period', '0.25', ...(job.fastStart ? ['-movflags', '+faststart'] : [])],
          ...['-f', container],
        ],
        input: job.input,
        failure: 'media.errors.encodeFailed',
        signal: attempt.signal,
        onProgress,
      }),
    );
  } catch (error) {
    throwIfCancelled(job.signal);
    if (failedWith(error, /Unknown encoder|Unrecognized option/)) throw noEncoder(job.output);
    throw attempt.signal.aborted ? encodeFailure('the encoder hung') : error;
  } finally {
    clearInterval(watchdog);
    job.signal?.removeEventListener('abort', abort);
  }
}
