import { clamp } from '@/utils/numbers';
import { firstEndingAfter, type Size } from '../model';
import type { Shape } from './schema';

export interface Area extends Size {
  x: number;
  y: number;
}

const SIDES = { '9:16': [9, 16], '4:5': [4, 5], '1:1': [1, 1], '16:9': [16, 9] } as const;

/** Platforms show 1080 pixels across. A crop is enlarged up to that, so that its captions stay sharp. */
const USUAL_SHORT_SIDE = 1080;

/** The ground behind a whole picture: its Gaussian deviation as a share of the frame's shorter side, and its light. */
export const BLUR = { deviation: 0.035, brightness: 0.7 };

function nearestEven(length: number): number {
  'worklet';
  return Math.max(2, 2 * Math.round(length / 2));
}

/** The largest size of `shape`'s proportions that fits in `room`. */
export function fitted(shape: Size, room: Size): Size {
  'worklet';
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  return {
    width: Math.min(room.width, nearestEven(shape.width * scale)),
    height: Math.min(room.height, nearestEven(shape.height * scale)),
  };
}

/** The frame of a full-size export, in which captions, titles and the logo are laid out. */
export function frameSize(source: Size, shape?: Shape): Size {
  'worklet';
  if (!shape) return { width: source.width, height: source.height };
  const [across, down] = SIDES[shape.ratio];
  const cropUnit = Math.min(source.width / across, source.height / down);
  const usualUnit = Math.min(source.width, source.height, USUAL_SHORT_SIDE) / Math.min(across, down);
  const unit = Math.max(cropUnit, usualUnit);
  return { width: nearestEven(across * unit), height: nearestEven(down * unit) };
}

/** The part of the source that fills the frame, as near to a centre as it can lie. Its corner is even, as 4:2:0 needs. */
export function cropAround(source: Size, ratio: Shape['ratio'], centre: Shape['centre']): Area {
  'worklet';
  const { width, height } = fitted({ width: SIDES[ratio][0], height: SIDES[ratio][1] }, source);
  const start = (share: number, whole: number, part: number) =>
    2 * Math.floor(clamp(Math.round(share * whole - part / 2), 0, whole - part) / 2);
  return {
    x: start(centre.x, source.width, width),
    y: start(centre.y, source.height, height),
    width,
    height,
  };
}

/** The centre that the user chose for a moment of the source. */
export function centreAt({ centre, reframes = [] }: Shape, sourceMs: number): Shape['centre'] {
  'worklet';
  const reframe = reframes[firstEndingAfter(reframes, sourceMs)];
  return reframe && reframe.startMs <= sourceMs ? reframe.centre : centre;
}

/** The part of the source that shows at a moment of it, in its displayed pixels. */
export function cropAt(source: Size, shape: Shape | undefined, sourceMs: number): Area {
  'worklet';
  if (shape?.fill !== 'crop') return { x: 0, y: 0, width: source.width, height: source.height };
  return cropAround(source, shape.ratio, centreAt(shape, sourceMs));
}

/** Where that part lies in a frame of the export's proportions: all over it, or centred on the blurred ground. */
export function pictureArea(source: Size, shape: Shape | undefined, frame: Size): Area {
  'worklet';
  const { width, height } = shape?.fill === 'blur' ? fitted(source, frame) : frame;
  const margin = (whole: number, part: number) => 2 * Math.floor((whole - part) / 4);
  return { x: margin(frame.width, width), y: margin(frame.height, height), width, height };
}

/** The part of the source that is blurred to make the ground, if any ground shows. */
export function groundCrop(source: Size, shape: Shape | undefined): Area | undefined {
  'worklet';
  if (shape?.fill !== 'blur') return undefined;
  const crop = cropAround(source, shape.ratio, { x: 0.5, y: 0.5 });
  return crop.width === source.width && crop.height === source.height ? undefined : crop;
}
