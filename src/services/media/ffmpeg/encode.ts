import { AppError, throwIfCancelled } from '@/utils/errors';
import { clamp } from '@/utils/numbers';
import type { OutputPlan } from '../outputPlan';
import type { EncodedVideo, Watch } from '../types';
import { type Colour, colourTagArgs } from './colour';
import type { Encoder } from './encoders';
import { runFFmpeg } from './execute';
import type { FFmpegRunner, ScratchFile } from './runner';
import { type Expected, verifyOutput } from './verify';

/** An encoder that writes nothing for this long has hung. */
const STALL_SECONDS = 60;
/** The rest of the progress bar is for moving the index to the front and checking the file. */
const ENCODING_SHARE = 0.98;

export interface Encoding extends Watch {
  plan: OutputPlan;
  colour: Colour;
  inputArgs: string[];
  /** A filter graph whose one open output is the finished picture. */
  graph: string;
  soundArgs: string[];
  /** The pipe's content, from its start: each encoder that is tried reads it anew. */
  input: () => Iterable<Uint8Array>;
  expected: Expected;
}

export const encoderArgs = (encoder: Encoder, plan: OutputPlan): string[] => [
  ...['-c:v', encoder.name, ...encoder.settings(plan)],
  ...['-g', String(Math.max(1, Math.round(plan.frameRate * encoder.keyFrameSeconds)))],
  // Otherwise FFmpeg drops and repeats frames to reach a constant rate.
  ...['-fps_mode', 'passthrough', '-enc_time_base:v', `1/${encoder.clock}`],
];

const argsFor = (encoder: Encoder, job: Encoding): string[] => [
  ...job.inputArgs,
  ...['-filter_complex', `${job.graph},format=${encoder.pixelFormat}[out]`, '-map', '[out]'],
  ...encoderArgs(encoder, job.plan),
  ...colourTagArgs(job.colour),
  ...job.soundArgs,
  // The source's tags can say where it was filmed. The phone's FFmpeg must be told of streams separately.
  ...['-map_metadata', '-1', '-map_metadata:s', '-1', '-map_chapters', '-1'],
  ...['-max_muxing_queue_size', '4096', '-stats_period', '0.25', '-movflags', '+faststart', '-f', 'mp4'],
];

/** Runs one encoder, and gives up on it if it hangs. */
async function runEncoder(runner: FFmpegRunner, encoder: Encoder, job: Encoding, output: ScratchFile) {
  const durationMs = job.expected.durationSeconds * 1000;
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  let reachedMs = 0;
  let idleSeconds = 0;
  // Ticks are counted rather than the clock read, so that time spent suspended does not count. A long
  // file's last step reports nothing while it rewrites the file.
  const watchdog = setInterval(() => {
    const finishing = reachedMs > durationMs * ENCODING_SHARE;
    if (!finishing && ++idleSeconds > STALL_SECONDS) abort();
  }, 1000);
  job.signal?.addEventListener('abort', abort);
  const onProgress = (writtenMs: number) => {
    if (!(writtenMs > reachedMs)) return;
    reachedMs = writtenMs;
    idleSeconds = 0;
    job.onProgress?.(clamp(writtenMs / durationMs, 0, 1) * ENCODING_SHARE);
  };
  try {
    const task = { args: argsFor(encoder, job), input: job.input(), signal: attempt.signal, onProgress };
    await runFFmpeg(runner, { ...task, failure: 'media.errors.encodeFailed' }, output);
  } catch (error) {
    throwIfCancelled(job.signal);
    throw attempt.signal.aborted ? new AppError('media.errors.encodeFailed') : error;
  } finally {
    clearInterval(watchdog);
    job.signal?.removeEventListener('abort', abort);
  }
}

/** Tries each encoder in turn until one writes a file that passes inspection. */
export async function encode(runner: FFmpegRunner, job: Encoding): Promise<EncodedVideo> {
  let failure = new AppError('media.errors.encodeFailed');
  for (const encoder of runner.encoders) {
    throwIfCancelled(job.signal);
    const output = runner.scratch('mp4');
    try {
      await runEncoder(runner, encoder, job, output);
      const file = { uri: output.uri, sizeBytes: output.sizeBytes() };
      const { width, height } = job.plan;
      await verifyOutput(runner, file, { ...job.expected, width, height, codec: encoder.codec }, job.signal);
      throwIfCancelled(job.signal);
      job.onProgress?.(1);
      return { file, width, height, lastResortEncoder: encoder.codec !== 'h264' };
    } catch (error) {
      output.remove();
      if (!(error instanceof AppError && error.code === 'media.errors.encodeFailed')) throw error;
      failure = error;
    }
  }
  throw failure;
}
