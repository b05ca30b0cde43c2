import type { Size } from '@/captions/model';
import type { LocalFile } from '@/types/files';
import { AppError } from '@/utils/errors';
import type { FFmpegRunner } from './runner';
import { rotationOf } from './source';
import { readStreams, type Streams } from './streams';

export interface Expected {
  durationSeconds: number;
  frameCount: number;
  /** When the last frame starts. */
  lastFrameSeconds: number;
  hasAudio: boolean;
  /** Slow, so asked only when frames seem to be missing: a source can list frames that do not decode. */
  countDecodable?: () => Promise<number>;
}

type Wanted = Expected & Size & { codec: string };

async function faultIn({ video, audio }: Streams, wanted: Wanted): Promise<string | undefined> {
  // A stream counts as video only once its first frame's headers have been decoded.
  if (video?.codec_name !== wanted.codec) return 'no picture';
  if (video.width !== wanted.width || video.height !== wanted.height || rotationOf(video))
    return 'wrong shape';
  if (wanted.hasAudio && !audio) return 'no sound';
  const frames = video.nb_frames ?? 0;
  if (frames < wanted.frameCount) {
    return frames < ((await wanted.countDecodable?.()) ?? wanted.frameCount) ? 'frames missing' : undefined;
  }
  const endSeconds = (video.start_time ?? 0) + (video.duration ?? 0);
  return endSeconds < wanted.lastFrameSeconds - 1 ? 'frames retimed' : undefined;
}

/** Some hardware encoders report success after writing nothing, or after dropping frames. */
export async function verifyOutput(
  runner: FFmpegRunner,
  file: LocalFile,
  wanted: Wanted,
  signal?: AbortSignal,
) {
  let fault: string | undefined;
  try {
    fault = await faultIn(await readStreams(runner, file, signal), wanted);
  } catch (error) {
    if (!(error instanceof AppError && error.code === 'media.errors.unsupported')) throw error;
    fault = 'unreadable';
  }
  if (fault) throw new AppError('media.errors.encodeFailed', {}, { cause: new Error(fault) });
}
