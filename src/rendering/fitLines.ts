import type { Size } from '@/captions/model';
import { sum } from '@/utils/numbers';

/** Text shrinks this far to keep its lines before it takes another. */
const LEAST_SHRINK = 0.8;

export interface Piece extends Size {
  /** The line must end here. */
  breakAfter: boolean;
}

export interface Fit<T> {
  lines: T[][];
  /** At most 1. */
  scale: number;
}

export const lineWidth = (line: readonly Piece[], gap: number): number =>
  sum(line.map((piece) => piece.width)) + gap * (line.length - 1);

export const lineHeight = (line: readonly Piece[]): number =>
  line.reduce((tallest, piece) => Math.max(tallest, piece.height), 0);

function fill<T extends Piece>(pieces: readonly T[], gap: number, width: number): T[][] {
  const lines: T[][] = [];
  let used = Infinity;
  for (const piece of pieces) {
    used += gap + piece.width;
    if (used > width) {
      lines.push([]);
      used = piece.width;
    }
    lines[lines.length - 1]!.push(piece);
    if (piece.breakAfter) used = Infinity;
  }
  return lines;
}

/** The narrowest way to set the pieces on `count` lines. */
function balance<T extends Piece>(pieces: readonly T[], gap: number, count: number): T[][] {
  let tooNarrow = 0;
  let wideEnough = lineWidth(pieces, gap) + 1;
  for (let round = 0; round < 16; round++) {
    const width = (tooNarrow + wideEnough) / 2;
    if (fill(pieces, gap, width).length <= count) wideEnough = width;
    else tooNarrow = width;
  }
  return fill(pieces, gap, wideEnough);
}

/**
 * Keeps the preferred lines if they fit by their shaped width. Else it wraps one line into two, then shrinks
 * the text a little, and only then adds lines. Whatever comes, the result fits inside `room`.
 */
export function fitLines<T extends Piece>(preferred: T[][], gap: number, room: Size): Fit<T> {
  const pieces = preferred.flat();
  const heightScale = (lines: T[][]) => room.height / sum(lines.map(lineHeight));
  const fitOf = (lines: T[][]): Fit<T> => {
    const width = lines.reduce((widest, line) => Math.max(widest, lineWidth(line, gap)), 0);
    return { lines, scale: Math.min(1, room.width / width, heightScale(lines)) };
  };
  // No wrapping can do better than the widest piece allows.
  const ceiling = pieces.reduce((least, piece) => Math.min(least, room.width / piece.width), 1);
  const goodEnough = ({ lines, scale }: Fit<T>) =>
    scale >= ceiling * (lines.length > 1 ? LEAST_SHRINK : 0.92);

  let best = fitOf(preferred);
  for (let count = preferred.length; count <= pieces.length && !goodEnough(best); count++) {
    const fit = fitOf(balance(pieces, gap, count));
    if (fit.scale > best.scale) best = fit;
    if (heightScale(fit.lines) <= best.scale) break;
  }
  return best;
}
