import type { Size } from '@/captions/model';

/** A plane inside a buffer. Its pixels are `pixelStride` bytes apart: 2 in NV12's shared colour plane. */
export interface PlaneView extends Size {
  data: Uint8Array;
  offset: number;
  pixelStride: number;
  rowStride: number;
}

export const packedPlane = (data: Uint8Array, { width, height }: Size): PlaneView => ({
  data,
  offset: 0,
  pixelStride: 1,
  rowStride: width,
  width,
  height,
});

export interface Orientation {
  /** Clockwise. */
  rotation: 0 | 90 | 180 | 270;
  /** Mirrored left to right, after the rotation. */
  flip: boolean;
}

/** A quarter turn reads down columns. Strips this wide keep the rows that it touches in the cache. */
const STRIP = 128;

/** A quarter turn of a packed plane, which most portrait footage needs: 4×4 pixels at a time, as four words. */
function turnInBlocks(
  data: Uint8Array,
  walk: Size & Record<'corner' | 'along' | 'below', number>,
  target: Uint8Array,
) {
  const { corner, along, below, width, height } = walk;
  const source = new DataView(data.buffer, data.byteOffset);
  const turned = new DataView(target.buffer, target.byteOffset);
  // Where the walk runs backwards, a word starts three bytes earlier and is read from its other end.
  const forwards = below > 0;
  for (let strip = 0; strip < width; strip += STRIP) {
    const stripEnd = Math.min(width, strip + STRIP);
    for (let top = 0; top < height; top += 4) {
      // The last block of a side overlaps the one before it.
      const row = Math.min(top, height - 4);
      for (let left = strip; left < stripEnd; left += 4) {
        const column = Math.min(left, width - 4);
        const from = corner + column * along + row * below - (forwards ? 0 : 3);
        const a = source.getInt32(from, forwards);
        const b = source.getInt32(from + along, forwards);
        const c = source.getInt32(from + 2 * along, forwards);
        const d = source.getInt32(from + 3 * along, forwards);
        const evenAB = (a & 0xff00ff) | ((b & 0xff00ff) << 8);
        const oddAB = ((a >> 8) & 0xff00ff) | (b & ~0xff00ff);
        const evenCD = (c & 0xff00ff) | ((d & 0xff00ff) << 8);
        const oddCD = ((c >> 8) & 0xff00ff) | (d & ~0xff00ff);
        const to = row * width + column;
        turned.setInt32(to, (evenAB & 0xffff) | (evenCD << 16), true);
        turned.setInt32(to + width, (oddAB & 0xffff) | (oddCD << 16), true);
        turned.setInt32(to + 2 * width, (evenAB >>> 16) | (evenCD & ~0xffff), true);
        turned.setInt32(to + 3 * width, (oddAB >>> 16) | (oddCD & ~0xffff), true);
      }
    }
  }
}

/** Writes the plane upright and packed. */
export function orientPlane(plane: PlaneView, { rotation, flip }: Orientation, target: Uint8Array) {
  const { data, pixelStride: right, rowStride: down } = plane;
  const turned = rotation % 180 !== 0;
  const [width, height] = turned ? [plane.height, plane.width] : [plane.width, plane.height];
  // Where the source moves for one step along, and one step down, the target.
  const along = { 0: right, 90: -down, 180: -right, 270: down }[rotation] * (flip ? -1 : 1);
  const below = { 0: down, 90: right, 180: -down, 270: -right }[rotation];
  const corner = plane.offset + Math.max(0, -along) * (width - 1) + Math.max(0, -below) * (height - 1);

  if (along === 1) {
    for (let row = 0, from = corner; row < height; row++, from += below) {
      target.set(data.subarray(from, from + width), row * width);
    }
    return;
  }

  if (turned && right === 1 && Math.min(width, height) >= 4) {
    return turnInBlocks(data, { corner, along, below, width, height }, target);
  }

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
