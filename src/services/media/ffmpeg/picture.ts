import type { Size } from '@/captions/model';
import { frameTimingArgs, inputArgs, pathOf } from './args';
import { BT709, type Colour, colourOf, isRgb, isWide, labelFilter, rangeOf } from './colour';
import { written } from './execute';
import { turned, uprightFilters } from './orientation';
import type { FFmpegRunner } from './runner';
import type { OpenFile } from './source';
import type { Stream } from './streams';
import { hdrTransferOf, toneMapFilters, toneMapTable } from './toneMap';

/** A frame whose proportions are this near to the recording's own is stretched to fit it. */
const SAME_SHAPE = 0.03;

export const evenSize = ({ width, height }: Size): Size => ({
  width: width + (width % 2),
  height: height + (height % 2),
});

const isInterlaced = (video: Stream) => /^[tb]{2}$/.test(video.field_order ?? '');

/** Repeats the last row or column of an odd picture. It must be 4:4:4: `pad` would first crop 4:2:0 to even. */
export function paddingFilters(picture: Size): string[] {
  const { width, height } = evenSize(picture);
  const [right, bottom] = [width - picture.width, height - picture.height];
  if (!right && !bottom) return [];
  return [`pad=${width}:${height}`, `fillborders=right=${right}:bottom=${bottom}:mode=smear`];
}

/** Opens the picture on the file's own clock. `before` are more options for it. */
export const pictureInputArgs = (source: OpenFile, video: Stream, before: string[] = []): string[] => [
  ...['-copyts', '-noautorotate', ...frameTimingArgs(source)],
  // When a recording changes size midway, rebuilding the graph would lose what it holds. `scale` adapts instead,
  // but the deinterlacer, which comes before it, cannot.
  ...(isInterlaced(video) ? [] : ['-reinit_filter:v', '0']),
  ...before,
  ...inputArgs(source.file),
];

/** How a source's frames become standard video, in two steps with room to choose and crop frames between. */
export interface Picture {
  /** To `format`: progressive, upright, of limited range, with square pixels, and at `size` made even. */
  fit(size: Size): string;
  format: string;
  /** From `format` at an even size to yuv420p in `colour`. */
  finish(size: Size): string;
  colour: Colour;
}

export function pictureOf(video: Stream, scratch: FFmpegRunner['scratch']): Picture {
  const transfer = hdrTransferOf(video);
  // HDR is labelled as its result from the start, so that FFmpeg adds no conversion of its own.
  const own = transfer ? BT709 : colourOf(video);
  const depth = transfer ? '10le' : '';
  const format = `yuv420p${depth}`;

  function fit(size: Size) {
    const { width, height } = turned(video, size);
    const padding = paddingFilters(size);
    // A phone that is turned while it records changes the picture's proportions.
    const side = (whole: number, fitted: string) =>
      `'if(lt(abs(dar/${width / height}-1),${SAME_SHAPE}),${whole},min(${whole},2*round(${fitted}/2)))'`;
    const sides = `w=${side(width, `${height}*dar`)}:h=${side(height, `${width}/dar`)}:eval=frame`;
    return [
      labelFilter(own, rangeOf(video)),
      ...(isInterlaced(video) ? ['bwdif=mode=send_frame:deint=interlaced'] : []),
      `scale=${sides}:in_range=${rangeOf(video)}:out_range=tv${isRgb(video) ? ':out_color_matrix=bt709' : ''}`,
      `format=${padding.length ? `yuv444p${depth}` : format}`,
      `pad=${width}:${height}:(ow-iw)/2:(oh-ih)/2:eval=frame`,
      ...uprightFilters(video),
      ...padding,
      `format=${format},setsar=1`,
    ].join(',');
  }

  function finish(size: Size) {
    const filters = [labelFilter(own)];
    if (transfer) {
      const table = written(scratch('cube'), toneMapTable(transfer));
      filters.push(toneMapFilters(transfer, pathOf(table), size), labelFilter(BT709));
    }
    // Captions are sRGB, and would come out too vivid in a wide-gamut file.
    if (isWide(own))
      filters.push(`colorspace=all=bt709:range=tv:format=yuv420p:ispace=${own.matrix}:irange=tv`);
    return filters.join(',');
  }

  return { fit, format, finish, colour: isWide(own) ? BT709 : own };
}
