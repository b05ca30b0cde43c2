import { DEFAULT_BACKDROP } from '@/captions/framing';
import { AppError } from '@/utils/errors';
import { thumbnailSize, thumbnailTimeMs } from '../outputPlan';
import { NO_TAGS, secondsArg } from './args';
import { toRgbFilter } from './colour';
import { ffmpegBytes, withScratch } from './execute';
import { evenSize, pictureInputArgs, pictureOf } from './picture';
import type { FFmpegRunner } from './runner';
import type { Source } from './source';

/** JPEG is always full-range BT.601. FFmpeg 5 changes matrix dependably only by way of RGB. */
const RGB_TO_JPEG = 'scale=out_color_matrix=bt601:out_range=pc,format=yuvj420p';

export async function thumbnail(runner: FFmpegRunner, source: Source): Promise<Uint8Array> {
  const { video, info } = source;
  const size = thumbnailSize(info);
  const jpegOf = (input: string[], rgbGraph: string) =>
    ffmpegBytes(runner, 'jpg', {
      args: [
        ...[...input, '-filter_complex', `${rgbGraph},sidedata=mode=delete,${RGB_TO_JPEG}`],
        ...['-an', '-frames:v', '1', '-c:v', 'mjpeg', '-q:v', '4', ...NO_TAGS, '-f', 'mjpeg'],
      ],
      failure: 'media.errors.unsupported',
    });
  if (!video) {
    return jpegOf(
      [],
      `color=0x${DEFAULT_BACKDROP.color.slice(1)}:size=${size.width}x${size.height},format=rgb24`,
    );
  }

  return withScratch(runner, async (scratch) => {
    const picture = pictureOf(video, scratch);
    const filters = [picture.fit(size), picture.finish(evenSize(size)), toRgbFilter(picture.colour)].join(
      ',',
    );
    const frameFrom = (ms: number) =>
      jpegOf(
        pictureInputArgs(source, video),
        `[0:${video.index}]${ms ? `trim=start=${secondsArg(source.startSeconds + ms / 1000)},` : ''}${filters}`,
      );
    // A video of one long frame has nothing after time 0.
    const late = await frameFrom(thumbnailTimeMs(info)).catch(() => undefined);
    const bytes = late?.length ? late : await frameFrom(0);
    if (bytes.length === 0) throw new AppError('media.errors.unsupported');
    return bytes;
  });
}
