import type { VideoSample } from 'mediabunny';
import { type Area, fitted } from '@/captions/framing';
import type { Size } from '@/captions/model';
import { clamp } from '@/utils/numbers';
import { createBlurrer } from './blur';
import { deinterlace } from './deinterlace';
import { createPlacer, isSameSize, pad, turned } from './place';
import { coloursOf, isOrdinaryYuv, planeReader } from './planes';
import { convertToRec709, type Picture } from './yuv';

export interface Layout {
  /** The source's displayed size, in which crops are named. */
  source: Size;
  /** The size that its frames are stored at. */
  stored: Size;
  interlaced: boolean;
  /** The picture without the padding of an odd side. */
  content: Size;
  /** Where each frame's crop goes. */
  area: Area;
  /** The part of the source that is blurred behind it. */
  blurred?: Area;
}

/** A frame whose proportions differ from the source's by less than this is stretched to them. */
const STRETCH = 0.02;

export const hasOtherShape = (frame: Size, source: Size): boolean =>
  Math.abs(frame.width / frame.height / (source.width / source.height) - 1) >= STRETCH;

const whole = ({ width, height }: Size): Area => ({ x: 0, y: 0, width, height });

/** Where a frame lies in the source. A recording can change its size part-way, as when the phone is turned. */
function placeInSource(sample: VideoSample, { source, stored }: Layout): Area {
  const frame = { width: sample.displayWidth, height: sample.displayHeight };
  if (isSameSize(sample.visibleRect, stored) || !hasOtherShape(frame, source)) return whole(source);
  const { width, height } = fitted(frame, source);
  return { x: (source.width - width) / 2, y: (source.height - height) / 2, width, height };
}

/** Carries the part of an area that lies in `from` over to `to`, with its corner on a multiple of `grid`. */
function carried(area: Area, from: Area, to: Area, grid = 1): Area {
  function side(start: 'x' | 'y', length: 'width' | 'height') {
    const at = (edge: number) => clamp((edge - from[start]) / from[length], 0, 1) * to[length];
    const first = grid * Math.round(at(area[start]) / grid);
    const last = Math.min(to[length], grid * Math.round(at(area[start] + area[length]) / grid));
    return [to[start] + first, last - first] as const;
  }
  const [[x, width], [y, height]] = [side('x', 'width'), side('y', 'height')];
  return { x, y, width, height };
}

/** Gives a function that fills `picture` with a crop of a decoded frame, upright and in BT.709. */
export function footagePainter(picture: Picture, layout: Layout) {
  const { area, blurred, interlaced } = layout;
  const read = planeReader();
  const place = createPlacer(picture);
  const blur = blurred && createBlurrer(picture);

  const fitsAsItIs = (sample: VideoSample, crop: Area) =>
    sample.format === 'I420' &&
    isOrdinaryYuv(sample) &&
    !(sample.rotation || sample.flip || interlaced) &&
    [sample.visibleRect, layout.source, crop, area].every((size) => isSameSize(size, picture));

  async function compose(sample: VideoSample, crop: Area, black: number) {
    const inSource = placeInSource(sample, layout);
    // Where the browser draws the frame, it may as well shrink it. Fields must first be told apart.
    const scale = interlaced ? 1 : Math.min(1, area.width / crop.width);
    const drawn = { width: Math.round(inSource.width * scale), height: Math.round(inSource.height * scale) };
    const planes = await read(sample, drawn);
    if (interlaced) planes.yuv.forEach(deinterlace);
    const upright = whole(turned(planes.yuv[0]!, planes));

    const [from, to] = [carried(crop, inSource, upright), carried(inSource, crop, area, 2)];
    if (blur) blur(planes, carried(blurred, inSource, upright), black);
    else if (!isSameSize(to, layout.content)) picture.data.fill(128).fill(black, 0, picture.y.length);
    if (Math.min(from.width, from.height, to.width, to.height) > 0) place(planes, from, to);
    pad(picture, layout.content);
  }

  return async (sample: VideoSample, crop: Area): Promise<void> => {
    const colours = coloursOf(sample);
    if (fitsAsItIs(sample, crop)) await sample.copyTo(picture.data);
    else await compose(sample, crop, colours.fullRange ? 0 : 16);
    if (colours.bt601 || colours.fullRange) convertToRec709(picture, colours);
  };
}
