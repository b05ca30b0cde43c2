import type { Size } from '@/captions/model';

/** A plane inside a buffer. Its pixels are `pixelStride` bytes apart: 2 in NV12's shared colour plane. */
export interface PlaneView extends Size {
  data: Uint8Array;
  offset: number;
  pixelStride: number;
}

export interface Orientation {
  /** Clockwise. */
  rotation: 0 | 90 | 180 | 270;
  /** Mirrored left to right, after the rotation. */
  flip: boolean;
}

/** A quarter turn reads down columns. Strips this wide keep the rows that it touches in the cache. */
const STRIP = 128;

/** Writes the plane upright and packed. */
export function orientPlane(plane: PlaneView, { rotation, flip }: Orientation, target: Uint8Array) {
  const { data, pixelStride: right } = plane;
  const down = plane.width * right;
  const turned = rotation % 180 !== 0;
  const [width, height] = turned ? [plane.height, plane.width] : [plane.width, plane.height];
  // Where the source moves for one step along, and one step down, the target.
  const along = { 0: right, 90: -down, 180: -right, 270: down }[rotation] * (flip ? -1 : 1);
  const below = { 0: down, 90: right, 180: -down, 270: -right }[rotation];
  const corner = plane.offset + Math.max(0, -along) * (width - 1) + Math.max(0, -below) * (height - 1);

  if (along === 1 && below === width) return target.set(data.subarray(corner, corner + width * height));

  const strip = turned ? STRIP : width;
  for (let left = 0; left < width; left += strip) {
    const count = Math.min(strip, width - left);
    for (let row = 0; row < height; row++) {
      let from = corner + left * along + row * below;
      for (let to = row * width + left, end = to + count; to < end; to++, from += along) {
        target[to] = data[from]!;
      }
    }
  }
}
