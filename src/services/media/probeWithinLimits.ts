import { INPUT_LIMITS } from '@/config/limits';
import type { LocalFile } from '@/types/files';
import type { VideoInfo } from '@/types/video';
import { AppError } from '@/utils/errors';
import { formatBytes, formatDuration } from '@/utils/format';
import type { MediaEngine } from './types';

/** Reads a video's shape and length, and refuses one that the app cannot take. */
export async function probeWithinLimits(
  media: Pick<MediaEngine, 'probe'>,
  file: LocalFile,
): Promise<VideoInfo> {
  if (file.sizeBytes > INPUT_LIMITS.videoBytes) {
    const sizes = { size: formatBytes(file.sizeBytes), limit: formatBytes(INPUT_LIMITS.videoBytes) };
    throw new AppError('home.errors.tooLarge', sizes);
  }
  const video = await media.probe(file);
  // A recording of exactly an hour often runs a frame over.
  if (video.durationMs >= INPUT_LIMITS.videoMs + 1000) {
    throw new AppError('home.errors.tooLong', {
      length: formatDuration(video.durationMs),
      minutes: INPUT_LIMITS.videoMs / 60_000,
    });
  }
  return video;
}
