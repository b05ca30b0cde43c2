import { planOutput } from '../outputPlan';
import type { EncodedVideo, FramesJob } from '../types';
import { BT709, fromRgbFilter, labelFilter } from './colour';
import { encode } from './encode';
import { paddingFilters } from './picture';
import { type FFmpegRunner, INPUT_PIPE } from './runner';

export function encodeFrames(runner: FFmpegRunner, job: FramesJob): Promise<EncodedVideo> {
  const { frameCount, frameRate } = job;
  const plan = planOutput(job);
  const padding = paddingFilters(plan);
  const filters = [
    fromRgbFilter(BT709, padding.length ? 'yuv444p' : 'yuv420p'),
    labelFilter(BT709),
    ...padding,
    'setsar=1',
  ];
  return encode(runner, {
    signal: job.signal,
    onProgress: job.onProgress,
    plan,
    colour: BT709,
    inputArgs: [
      ...['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${job.width}x${job.height}`],
      ...['-framerate', String(frameRate), '-i', INPUT_PIPE],
    ],
    graph: `[0:v]${filters.join(',')}`,
    soundArgs: [],
    *input() {
      for (let index = 0; index < frameCount; index++) yield job.frame(index);
    },
    expected: {
      durationSeconds: frameCount / frameRate,
      frameCount,
      lastFrameSeconds: (frameCount - 1) / frameRate,
      hasAudio: false,
    },
  });
}
