import { AppError } from '@/utils/errors';
import { planOutput, thumbnailSize, thumbnailTimeMs } from '../outputPlan';
import { secondsArg } from './args';
import { toRgbFilter } from './colour';
import { ffmpegBytes } from './execute';
import { withPicture } from './picture';
import type { FFmpegRunner } from './runner';
import { type Source, timelineInputArgs } from './source';

export function thumbnail(runner: FFmpegRunner, source: Source): Promise<Uint8Array> {
  const frame = planOutput({ ...source.info, ...thumbnailSize(source.info) });
  return withPicture(runner, source.video, frame, async ({ filters, colour }) => {
    // JPEG is always full-range BT.601. FFmpeg 5 changes matrix dependably only by way of RGB.
    const toJpeg = [toRgbFilter(colour), 'scale=out_color_matrix=bt601:out_range=pc,format=yuvj420p'].join(
      ',',
    );
    const frameFrom = (ms: number) =>
      ffmpegBytes(runner, 'jpg', {
        args: [
          ...timelineInputArgs(source.file, source),
          '-filter_complex',
          `[0:${source.video.index}]trim=start=${secondsArg(ms / 1000)},${filters},${toJpeg}`,
          ...['-an', '-frames:v', '1', '-c:v', 'mjpeg', '-q:v', '4', '-map_metadata', '-1', '-f', 'mjpeg'],
        ],
        failure: 'media.errors.unsupported',
      });
    // A video of one long frame has nothing after time 0.
    const late = await frameFrom(thumbnailTimeMs(source.info)).catch(() => undefined);
    const bytes = late?.length ? late : await frameFrom(0);
    if (bytes.length === 0) throw new AppError('media.errors.unsupported');
    return bytes;
  });
}
