import type { Size } from '@/captions/model';
import type { ShownLook } from '@/captions/shown';
import { clamp } from '@/utils/numbers';
import type { Arrangement, Rect } from './types';

/** The most of the frame's height that a caption's text takes. */
const TALLEST_SHARE = 0.8;
/** What the seam leaves above and below itself, as shares of the frame's shorter side. */
const BESIDE_SEAM = { above: 0.3, below: 0.17 };
/** About how much taller than its lines a caption's ink and motion reach, as a share of the text size. */
const INK_BEYOND_LINES = { above: 1.6, below: 0.7 };

/** The seam depends on no text, so the second line stays still while the captions above it change. */
function seamOf({ position }: ShownLook, { width, height }: Size): number {
  const side = Math.min(width, height);
  return Math.round(clamp(position.y * height, BESIDE_SEAM.above * side, height - BESIDE_SEAM.below * side));
}

/** The height in pixels that a caption's lines may take, given its text size. */
export function heightAllowed(look: ShownLook, frame: Size, em: number): number {
  if (!look.side) return TALLEST_SHARE * frame.height;
  const free = look.side === 'above' ? seamOf(look, frame) : frame.height - seamOf(look, frame);
  return Math.max(free / 2.6, free - INK_BEYOND_LINES[look.side] * em);
}

/** The centres that keep `bounds` inside the frame. If none does, the one that shares out the loss. */
function rangeOf(bounds: Rect, frame: Size): Rect {
  const spareX = frame.width - bounds.width;
  const spareY = frame.height - bounds.height;
  return {
    x: Math.min(0, spareX / 2) - bounds.x,
    y: Math.min(0, spareY / 2) - bounds.y,
    width: Math.max(0, spareX),
    height: Math.max(0, spareY),
  };
}

/** Where a caption's centre goes. Beside a second line, all of `bounds` stays on the caption's side of the seam. */
export function placeIn(
  frame: Size,
  look: ShownLook,
  bounds: Rect,
): Pick<Arrangement, 'anchor' | 'range' | 'seam'> {
  const x = look.position.x * frame.width;
  const range = rangeOf(bounds, frame);
  if (!look.side) return { anchor: { x, y: look.position.y * frame.height }, range };
  const seam = seamOf(look, frame);
  const drop = look.side === 'above' ? Math.floor(-bounds.y - bounds.height) : Math.ceil(-bounds.y);
  const [highest, lowest] = [0, 1].map((y) => seamOf({ ...look, position: { x, y } }, frame)) as [
    number,
    number,
  ];
  return {
    seam,
    anchor: { x, y: seam + drop },
    range: { ...range, y: highest + drop, height: lowest - highest },
  };
}
