import { planOutput } from '../outputPlan';
import type { EncodedVideo, FramesJob } from '../types';
import { openEncoder } from './h264';

import { writeVideo } from './writeVideo';
import { blend, createPicture } from './yuv';

/** Repeats the last column and row, where a side is odd. */
function padded(rgba: Uint8Array, job: FramesJob, width: number, height: number): Uint8Array {
  if (width === job.width && height === job.height) return rgba;
  const target = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const end = (Math.min(row, job.height - 1) + 1) * job.width * 4;
    target.set(rgba.subarray(end - 4, end), (row + 1) * width * 4 - 4);
    target.set(rgba.subarray(end - job.width * 4, end), row * width * 4);
  }
  return target;
}

export function encodeFrames(job: FramesJob): Promise<EncodedVideo> {
  const settings = planOutput(job);
  const { width, height } = settings;
  const picture = createPicture(settings);
  return writeVideo({
    settings,
    maxFrames: job.frameCount,
    maxLanes: 1,

    signal: job.signal,
    async *encode(config, _laneCount, signal) {
      const encoder = openEncoder(config, signal);
      try {
        for (let index = 0; index < job.frameCount; index++) {
          blend(picture, padded(job.frame(index), job, width, height), { x: 0, y: 0, width, height });
          yield* await encoder.encode(picture, index / job.frameRate, 1 / job.frameRate);
          job.onProgress?.((index + 1) / job.frameCount);
        }
        yield* await encoder.flush();
      } finally {
        encoder.close();
      }
    },
  });
}
