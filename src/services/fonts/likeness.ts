import { sum } from '@/utils/numbers';
import type { Print, Proof } from './proof';

const GRID = 6;

/** Where a letter's ink lies, whatever its size and weight: a vector of mean 0 and length 1. */
function shapeOf({ width, height, ink }: Print): number[] {
  const cells = Array.from({ length: GRID * GRID }, (_, cell) => {
    const span = (step: number, length: number) =>
      [Math.floor((step * length) / GRID), Math.ceil(((step + 1) * length) / GRID)] as const;
    const [[left, right], [top, bottom]] = [span(cell % GRID, width), span(Math.floor(cell / GRID), height)];
    let total = 0;
    for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) total += ink[y * width + x]!;
    return total / Math.max(1, (right - left) * (bottom - top));
  });
  const mean = sum(cells) / cells.length;
  const length = Math.hypot(...cells.map((cell) => cell - mean)) || 1;
  return cells.map((cell) => (cell - mean) / length);
}

/**
 * How much more each letter resembles the same letter of a plain font than it does the others. Pictures and
 * legacy Sinhala on the keys A to Z come near 0, and ornate scripts and blackletter lie above 0.15.
 */
export function likenessOf(tried: Proof, plain: Proof, alphabet: string): number {
  const [ours, theirs] = [tried, plain].map((proof) =>
    [...alphabet].map((letter) => shapeOf(proof.print(letter))),
  );
  const margins = ours!.map((shape, index) => {
    const matches = theirs!.map((other) => sum(shape.map((cell, at) => cell * other[at]!)));
    return matches[index]! - sum(matches) / matches.length;
  });
  return sum(margins) / margins.length;
}
