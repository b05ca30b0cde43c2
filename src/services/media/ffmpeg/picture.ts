import type { OutputPlan } from '../outputPlan';
import { pathOf } from './args';
import { BT709, type Colour, colourOf, isRgb, isWide, labelFilter, rangeOf } from './colour';
import { withScratch } from './execute';
import type { FFmpegRunner } from './runner';
import type { Stream } from './streams';
import { hdrTransferOf, toneMapFilters, toneMapTable } from './toneMap';

type Frame = Pick<OutputPlan, 'width' | 'height' | 'picture'>;
type Depth = '' | '10le';

/** Filters that turn a decoded, upright video into limited-range yuv420p with square pixels, and its colour. */
export interface Picture {
  filters: string;
  colour: Colour;
}

/** Repeats the last row or column of an odd picture. This needs 4:4:4: `pad` would first crop 4:2:0 to even. */
export function paddingFilters({ width, height, picture }: Frame, depth: Depth = ''): string[] {
  const [right, bottom] = [width - picture.width, height - picture.height];
  if (!right && !bottom) return [];
  return [
    `format=yuv444p${depth}`,
    `pad=${width}:${height}`,
    `fillborders=right=${right}:bottom=${bottom}:mode=smear`,
  ];
}

function fitFilters(video: Stream, frame: Frame, depth: Depth): string[] {
  const { width, height } = frame.picture;
  const matrix = isRgb(video) ? ':out_color_matrix=bt709' : '';
  return [
    // Frames carry their rotation and HDR levels, which no longer hold and which FFmpeg 7 would write out again.
    'sidedata=mode=delete',
    `scale=${width}:${height}:in_range=${rangeOf(video)}:out_range=tv${matrix}`,
    ...paddingFilters(frame, depth),
    `format=yuv420p${depth}`,
    'setsar=1',
  ];
}

function standardPicture(video: Stream, frame: Frame): Picture {
  const colour = colourOf(video);
  const filters = [labelFilter(colour, rangeOf(video)), ...fitFilters(video, frame, '')];
  if (!isWide(colour)) return { filters: filters.join(','), colour };
  // Captions are sRGB, and would come out too vivid in a wide-gamut file.
  const narrow = `colorspace=all=bt709:range=tv:format=yuv420p:ispace=${colour.matrix}:irange=tv`;
  return { filters: [...filters, narrow].join(','), colour: BT709 };
}

/** Lends `work` the picture's filters, with the file that tone mapping needs in place. */
export function withPicture<T>(
  runner: FFmpegRunner,
  video: Stream,
  frame: Frame,
  work: (picture: Picture) => Promise<T>,
): Promise<T> {
  const transfer = hdrTransferOf(video);
  if (!transfer) return work(standardPicture(video, frame));
  return withScratch(runner, 'cube', (table) => {
    table.write(toneMapTable(transfer));
    const filters = [
      // Labelled as its result from the start, so that FFmpeg adds no conversion of its own.
      labelFilter(BT709, rangeOf(video)),
      ...fitFilters(video, frame, '10le'),
      toneMapFilters(transfer, pathOf(table), frame),
      labelFilter(BT709),
    ];
    return work({ filters: filters.join(','), colour: BT709 });
  });
}
