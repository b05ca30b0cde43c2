import type { Size } from '@/captions/model';
import type { PlaneView } from './orient';

const ONE = 256;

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
  const taps = Math.max(...shares.map(({ weights }) => weights.length));
  return {
    taps,
    firsts: Int32Array.from(shares, ({ first }) => first),
    weights: Int32Array.from(shares.flatMap(({ weights }) => Array.from({ length: taps }, (_, i) => weights[i] ?? 0))),
  };
}

/** Gives a function that scales planes of one size. `ratio` is source pixels to a target pixel, across and down. */
export function createScaler(source: Size, target: Size, ratio: Size): (plane: PlaneView) => PlaneView {
  const across = coverage(source.width, target.width, ratio.width);
  const down = coverage(source.height, target.height, ratio.height);
  const line = new Int32Array(source.width + across.taps);
  const { width, height } = target;
  const scaled = new Uint8Array(width * height);

  function mixRows({ data, offset, pixelStride, width: length }: PlaneView, row: number) {
    line.fill(0);
    // Two rows at a time.
    for (let tap = 0; tap < down.taps; tap += 2) {
      const upper = down.weights[row * down.taps + tap]!;
      const lower = tap + 1 < down.taps ? down.weights[row * down.taps + tap + 1]! : 0;
      if (!upper && !lower) continue;
      const next = lower ? length * pixelStride : 0;
      let from = offset + (down.firsts[row]! + tap) * length * pixelStride;
      for (let x = 0; x < length; x++, from += pixelStride) {
        line[x]! += data[from]! * upper + data[from + next]! * lower;
      }
    }
  }

  function mixColumns(row: number) {
    const { taps, firsts, weights } = across;
    for (let x = 0, at = 0; x < width; x++) {
      let total = 0x8000;
      for (let from = firsts[x]!, end = from + taps; from < end; from++) total += line[from]! * weights[at++]!;
      scaled[row * width + x] = total >> 16;
    }
  }

  return (plane) => {
    for (let row = 0; row < height; row++) {
      mixRows(plane, row);
      mixColumns(row);
    }
    return { data: scaled, offset: 0, pixelStride: 1, width, height };
  };
}
