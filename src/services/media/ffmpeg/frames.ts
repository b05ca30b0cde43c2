import type { LocalFile } from '@/types/files';
import { checkFile, isEncodeFailure, isMissingEncoder, noEncoder } from '../burnIn/checks';
import { planOutput } from '../outputPlan';
import type { EncodedVideo, FramesJob } from '../types';
import { BT709, fromRgbFilter, labelFilter } from './colour';
import { encode } from './encode';
import type { Encoder } from './encoders';
import { despiteLeaving } from './leaving';
import { paddingFilters } from './picture';
import { type FFmpegRunner, INPUT_PIPE } from './runner';
import { inspect } from './verify';

function* framesOf({ frameCount, frame }: FramesJob) {
  for (let index = 0; index < frameCount; index++) yield frame(index);
}

async function attempt(runner: FFmpegRunner, encoder: Encoder, job: FramesJob): Promise<EncodedVideo> {
  const { frameCount, frameRate, signal } = job;
  const output = planOutput(job);
  const { width, height } = output;
  const padding = paddingFilters(job);
  const filters = [
    fromRgbFilter(BT709, padding.length ? 'yuv444p' : 'yuv420p'),
    labelFilter(BT709),
    ...padding,
  ];
  const file = await encode(runner, encoder, {
    signal,
    onProgress: job.onProgress,
    output,
    colour: BT709,
    inputArgs: [
      ...['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${job.width}x${job.height}`],
      ...['-framerate', String(frameRate), '-i', INPUT_PIPE],
    ],
    graph: `[0:v]${filters.join(',')},setsar=1`,
    input: framesOf(job),
    frameCount,
    durationMs: (frameCount * 1000) / frameRate,
    fastStart: true,
  });
  try {
    const lastFrameUs = ((frameCount - 1) * 1e6) / frameRate;
    const decodedCount = encoder.hardware ? frameCount : 1;
    const reader = { inspect: (made: LocalFile) => inspect(runner, made, decodedCount, signal) };
    await checkFile(reader, file, { width, height, frameCount, lastFrameUs, decodedCount, hasSound: false });
  } catch (error) {
    runner.remove(file);
    throw error;
  }
  job.onProgress?.(1);
  return { file, width, height, lastResortEncoder: encoder.codec !== 'h264' };
}

/** Tries each encoder in turn until one writes a file that passes inspection. */
export async function encodeFrames(runner: FFmpegRunner, job: FramesJob): Promise<EncodedVideo> {
  let failure: unknown = noEncoder(job);
  for (const encoder of runner.encoders) {
    try {
      const screen = encoder.hardware ? runner.screen : undefined;
      return await despiteLeaving(screen, job.signal, () => attempt(runner, encoder, job));
    } catch (error) {
      if (isMissingEncoder(error)) continue;
      if (!isEncodeFailure(error)) throw error;
      failure = error;
    }
  }
  throw failure;
}
