import { type ReadOptions, readSubtitles, type Subtitles } from '@/captions/subtitles';
import { INPUT_LIMITS } from '@/config/limits';
import { AppError } from '@/utils/errors';

/** Reads a subtitle file, after refusing one that is over the size limit. */
export function readSubtitleFile(bytes: Uint8Array, options?: ReadOptions): Subtitles {
  if (bytes.length > INPUT_LIMITS.subtitleBytes)
    throw new AppError('subtitles.errors.tooLarge', { mb: INPUT_LIMITS.subtitleBytes / 2 ** 20 });
  return readSubtitles(bytes, options);
}
