import { AppError } from '@/utils/errors';
import { logFailure } from '@/utils/log';
import { checkFile, isEncodeFailure } from '../../burnIn/checks';
import { planOutput } from '../../outputPlan';
import type { EncodedVideo, FramesJob } from '../../types';
import { blend, type Picture } from '../picture/yuv';
import { findConfigs } from './h264';
import { inspect } from './inspect';
import { writePictures } from './writePictures';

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

/** A silent MP4 from drawn frames, by the first of this browser's encoders that gives a sound one. */
export async function encodeFrames(job: FramesJob): Promise<EncodedVideo> {
  const { frameCount, frameRate, signal } = job;
  const settings = planOutput(job);
  const { width, height } = settings;
  const times = Array.from({ length: frameCount + 1 }, (_, index) => index / frameRate);
  const painterOf = (picture: Picture) => (index: number) =>
    blend(picture, padded(job.frame(index), job, width, height), { x: 0, y: 0, width, height });
  const lastFrameUs = ((frameCount - 1) * 1e6) / frameRate;

  let failure: unknown = new AppError('exports.errors.noEncoder', { width, height });
  for (const config of await findConfigs(settings)) {
    try {
      const file = await writePictures(config, times, painterOf, job);
      await checkFile(
        { inspect },
        file,
        { width, height, frameCount, lastFrameUs, decodedCount: 1, hasSound: false },
        signal,
      );
      return { file, width, height, lastResortEncoder: false };
    } catch (error) {
      if (!isEncodeFailure(error)) throw error;
      logFailure(`encode (${config.hardwareAcceleration})`, error);
      failure = error;
    }
  }
  throw failure;
}
