import type { Area } from '@/captions/framing';
import type { Size } from '@/captions/model';
import { type Orientation, orientPlane, type PlaneView } from './orient';
import { halved, type Planes } from './planes';
import { createScaler } from './scale';
import type { Picture } from './yuv';

export const isSameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

/** A size after a turn, or before it. */
export const turned = ({ width, height }: Size, { rotation }: Orientation): Size =>
  rotation % 180 ? { width: height, height: width } : { width, height };

/** Where a part of the upright frame lies in the stored one. */
function storedArea(part: Area, upright: Size, orientation: Orientation): Area {
  const [right, below] = [upright.width - part.x - part.width, upright.height - part.y - part.height];
  const [before, after] = orientation.flip ? [right, part.x] : [part.x, right];
  const [x, y] = { 0: [before, part.y], 90: [part.y, after], 180: [after, below], 270: [below, before] }[
    orientation.rotation
  ];
  return { x: x!, y: y!, ...turned(part, orientation) };
}

const colourArea = (area: Area): Area => ({ x: area.x >> 1, y: area.y >> 1, ...halved(area) });

/** Gives a function that writes a part of a stored plane, upright and scaled, into an area of a packed one. */
function planePlacer() {
  let made: { key: string; scale?: (plane: PlaneView) => PlaneView; rows?: Uint8Array } | undefined;

  return (
    plane: PlaneView,
    from: Area,
    orientation: Orientation,
    target: Uint8Array,
    stride: number,
    to: Area,
  ) => {
    const size = turned(to, orientation);
    const key = [from.width, from.height, size.width, size.height].join();
    if (made?.key !== key)
      made = { key, scale: isSameSize(from, size) ? undefined : createScaler(from, size) };
    const offset = plane.offset + from.y * plane.rowStride + from.x * plane.pixelStride;
    const part = { ...plane, offset, width: from.width, height: from.height };
    const scaled = made.scale?.(part) ?? part;
    if (to.width === stride) return orientPlane(scaled, orientation, target.subarray(to.y * stride));

    const rows = (made.rows ??= new Uint8Array(to.width * to.height));
    orientPlane(scaled, orientation, rows);
    for (let row = 0; row < to.height; row++) {
      target.set(rows.subarray(row * to.width, (row + 1) * to.width), (to.y + row) * stride + to.x);
    }
  };
}

/**
 * Gives a function that writes a part of a frame, named in its upright pixels, into an area of a picture. That
 * area's corner must be even. It is quickest while the sizes stay the same.
 */
export function createPlacer(picture: Picture): (planes: Planes, from: Area, to: Area) => void {
  const [placeLuma, placeColour] = [planePlacer(), planePlacer()];
  return (planes, from, to) => {
    const [y, u, v] = planes.yuv as [PlaneView, PlaneView, PlaneView];
    const stored = storedArea(from, turned(y, planes), planes);
    placeLuma(y, stored, planes, picture.y, picture.width, to);
    placeColour(u, colourArea(stored), planes, picture.u, picture.width / 2, colourArea(to));
    placeColour(v, colourArea(stored), planes, picture.v, picture.width / 2, colourArea(to));
  };
}

/** Repeats the last column and row of a content with an odd side, into the pixel that makes the picture even. */
export function pad({ y, width, height }: Picture, content: Size): void {
  if (content.width < width) for (let at = width - 1; at < y.length; at += width) y[at] = y[at - 1]!;
  if (content.height < height) y.copyWithin(y.length - width, y.length - 2 * width, y.length - width);
}
