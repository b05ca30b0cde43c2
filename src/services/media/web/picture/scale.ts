import type { Size } from '@/captions/model';
import { packedPlane, type PlaneView } from './orient';
import { SPARE_BYTES } from './yuv';

const ONE = 256;

/**
 * For each target pixel along one side, the source pixels under it and their shares of ONE. This averages
 * areas when shrinking and interpolates when enlarging.
 */
function coverage(sourceLength: number, targetLength: number) {
  const ratio = sourceLength / targetLength;
  const span = Math.max(1, ratio);
  const shares = Array.from({ length: targetLength }, (_, index) => {
    const from = Math.max(0, Math.min(sourceLength - span, (index + 0.5) * ratio - span / 2));
    const first = Math.floor(from);
    const upTo = (tap: number) => Math.round(ONE * Math.max(0, Math.min(1, (first + tap - from) / span)));
    const weights = [];
    for (let tap = 0; upTo(tap) < ONE; tap++) weights.push(upTo(tap + 1) - upTo(tap));
    return { first, weights };
  });
  const taps = Math.max(2, ...shares.map(({ weights }) => weights.length));
  return {
    taps,
    firsts: Int32Array.from(shares, ({ first }) => first),
    weights: Int32Array.from(
      shares.flatMap(({ weights }) => Array.from({ length: taps }, (_, i) => weights[i] ?? 0)),
    ),
  };
}

type Coverage = ReturnType<typeof coverage>;

/** Mixes rows into target row `row`, four bytes at a time: every other byte of a word has room for a product. */
function mixRows(plane: PlaneView, bytes: DataView, down: Coverage, row: number, words: Int32Array) {
  const { rowStride } = plane;
  const { weights } = down;
  const first = row * down.taps;
  let taps = down.taps;
  while (!weights[first + taps - 1]) taps--;
  const start = plane.offset + down.firsts[row]! * rowStride;
  const length = plane.width * plane.pixelStride;
  for (let at = 0; at < length; at += 4) {
    let even = 0x800080;
    let odd = 0x800080;
    for (let tap = 0, from = start + at; tap < taps; tap++, from += rowStride) {
      const word = bytes.getInt32(from, true);
      even = (even + Math.imul(word & 0xff00ff, weights[first + tap]!)) | 0;
      odd = (odd + Math.imul((word >> 8) & 0xff00ff, weights[first + tap]!)) | 0;
    }
    words[at >> 2] = ((even >> 8) & 0xff00ff) | (odd & ~0xff00ff);
  }
}

/** Mixes a line's pixels, which are `step` bytes apart, into a row of the target. */
function mixColumns(line: Uint8Array, step: number, { taps, firsts, weights }: Coverage, target: Uint8Array) {
  for (let x = 0, at = 0, count = firsts.length; x < count; x++, at += taps) {
    const from = firsts[x]! * step;
    let total = 128 + Math.imul(line[from]!, weights[at]!) + Math.imul(line[from + step]!, weights[at + 1]!);
    for (let tap = 2; tap < taps; tap++) total += Math.imul(line[from + tap * step]!, weights[at + tap]!);
    target[x] = total >> 8;
  }
}

const viewOf = ({ data }: PlaneView) => new DataView(data.buffer, data.byteOffset);

/** Gives a function that scales planes of one size. Mixing columns is the slow half, so it gets the fewer rows. */
export function createScaler(source: Size, target: Size): (plane: PlaneView) => PlaneView {
  const across = coverage(source.width, target.width);
  const down = coverage(source.height, target.height);
  const { width, height } = target;
  const scaled = packedPlane(new Uint8Array(width * height), target);
  // One row's bytes, with room for a plane whose pixels are two bytes apart.
  const words = new Int32Array(Math.ceil((Math.max(source.width, width) + across.taps) / 2) + 1);
  const line = new Uint8Array(words.buffer);

  if (height <= source.height) {
    return (plane) => {
      const bytes = viewOf(plane);
      for (let row = 0; row < height; row++) {
        mixRows(plane, bytes, down, row, words);
        mixColumns(line, plane.pixelStride, across, scaled.data.subarray(row * width));
      }
      return scaled;
    };
  }

  const widened = packedPlane(new Uint8Array(width * source.height + SPARE_BYTES), {
    width,
    height: source.height,
  });
  const bytes = viewOf(widened);
  return ({ data, offset, pixelStride, rowStride }) => {
    for (let row = 0; row < source.height; row++) {
      mixColumns(
        data.subarray(offset + row * rowStride),
        pixelStride,
        across,
        widened.data.subarray(row * width),
      );
    }
    for (let row = 0; row < height; row++) {
      mixRows(widened, bytes, down, row, words);
      scaled.data.set(line.subarray(0, width), row * width);
    }
    return scaled;
  };
}
