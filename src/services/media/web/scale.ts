import type { Size } from '@/captions/model';
import type { PlaneView } from './orient';

const ONE = 256;
/** A scaler reads whole words, so a plane's buffer must go on for this many bytes after it. */
export const SPARE_BYTES = 4;

/**
 * For each target pixel along one side, the source pixels under it and their shares of ONE. This averages
 * areas when shrinking and interpolates when enlarging. Past the source's end it repeats the edge.
 */
function coverage(sourceLength: number, targetLength: number, ratio: number) {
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

/** Gives a function that scales planes of one size. `ratio` is source pixels to a target pixel, across and down. */
export function createScaler(source: Size, target: Size, ratio: Size): (plane: PlaneView) => PlaneView {
  const across = coverage(source.width, target.width, ratio.width);
  const down = coverage(source.height, target.height, ratio.height);
  // One source row's bytes, with room for a plane whose pixels are two bytes apart.
  const lineWords = new Int32Array(Math.ceil((source.width + across.taps) / 2) + 1);
  const line = new Uint8Array(lineWords.buffer);
  const { width, height } = target;
  const scaled = new Uint8Array(width * height);

  /** Four bytes at a time: every other byte of a word has room to be multiplied by a share. */
  function mixRows(bytes: DataView, offset: number, stride: number, row: number) {
    const weights = down.weights.subarray(row * down.taps, (row + 1) * down.taps);
    const taps = weights.findLastIndex(Boolean) + 1;
    const start = offset + down.firsts[row]! * stride;
    for (let at = 0; at < stride; at += 4) {
      let even = 0x800080;
      let odd = 0x800080;
      for (let tap = 0, from = start + at; tap < taps; tap++, from += stride) {
        const word = bytes.getInt32(from, true);
        even = (even + Math.imul(word & 0xff00ff, weights[tap]!)) | 0;
        odd = (odd + Math.imul((word >> 8) & 0xff00ff, weights[tap]!)) | 0;
      }
      lineWords[at >> 2] = ((even >> 8) & 0xff00ff) | (odd & ~0xff00ff);
    }
  }

  function mixColumns(row: number, step: number) {
    const { taps, firsts, weights } = across;
    const [pixels, target, count] = [line, scaled.subarray(row * width), width];
    for (let x = 0, at = 0; x < count; x++, at += taps) {
      const from = firsts[x]! * step;
      let total =
        128 + Math.imul(pixels[from]!, weights[at]!) + Math.imul(pixels[from + step]!, weights[at + 1]!);
      for (let tap = 2; tap < taps; tap++) total += Math.imul(pixels[from + tap * step]!, weights[at + tap]!);
      target[x] = total >> 8;
    }
  }

  return ({ data, offset, pixelStride }) => {
    const bytes = new DataView(data.buffer, data.byteOffset);
    for (let row = 0; row < height; row++) {
      mixRows(bytes, offset, source.width * pixelStride, row);
      mixColumns(row, pixelStride);
    }
    return { data: scaled, offset: 0, pixelStride: 1, width, height };
  };
}
