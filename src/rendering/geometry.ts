import type { Size } from '@/captions/model';
import { clamp } from '@/utils/numbers';
import type { Arrangement, Point, Rect } from './types';

export function centred({ width, height }: Size, x = 0, y = 0): Rect {
  'worklet';
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function grown({ x, y, width, height }: Rect, byX: number, byY: number): Rect {
  'worklet';
  return { x: x - byX, y: y - byY, width: width + 2 * byX, height: height + 2 * byY };
}

export function moved(rect: Rect, by: Point): Rect {
  'worklet';
  return { x: rect.x + by.x, y: rect.y + by.y, width: rect.width, height: rect.height };
}

export function scaled({ x, y, width, height }: Rect, byX: number, byY: number): Rect {
  'worklet';
  return { x: x * byX, y: y * byY, width: width * byX, height: height * byY };
}

export function union(a: Rect | null | undefined, b: Rect): Rect {
  'worklet';
  if (!a) return b;
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  const right = Math.max(a.x + a.width, b.x + b.width);
  return { x, y, width: right - x, height: Math.max(a.y + a.height, b.y + b.height) - y };
}

export const overlaps = (a: Rect, b: Rect): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** The smallest rectangle on a grid of `step` pixels that holds the part of `rect` inside `within`. */
export function snapped(rect: Rect, within: Size, step: number): Rect {
  const edges = (from: number, length: number, limit: number) => {
    const end = Math.ceil(limit / step) * step;
    const low = clamp(Math.floor(from / step) * step, 0, end - step);
    return [low, clamp(Math.ceil((from + length) / step) * step, low + step, end) - low] as const;
  };
  const [x, width] = edges(rect.x, rect.width, within.width);
  const [y, height] = edges(rect.y, rect.height, within.height);
  return { x, y, width, height };
}

/** The caption's centre in whole frame pixels, kept inside the frame. `offset` is in shares of the frame. */
export function centreOf({ anchor, range, frame }: Arrangement, offset?: Point): Point {
  'worklet';
  return {
    x: Math.round(clamp(anchor.x + (offset?.x ?? 0) * frame.width, range.x, range.x + range.width)),
    y: Math.round(clamp(anchor.y + (offset?.y ?? 0) * frame.height, range.y, range.y + range.height)),
  };
}

/** The caption's box, in shares of the frame. */
export function boxInShares(arrangement: Arrangement): Rect {
  const { box, frame } = arrangement;
  const { x, y } = centreOf(arrangement);
  return centred(
    { width: box.width / frame.width, height: box.height / frame.height },
    x / frame.width,
    y / frame.height,
  );
}

/** The box that a drag moves, in shares of the frame. With a second line it holds both, centred on their seam. */
export function captionBox(showing: readonly Arrangement[]): Rect | null {
  const [first] = showing;
  if (!first) return null;
  const box = showing.map(boxInShares).reduce(union);
  if (first.seam === undefined) return box;
  const seam = first.seam / first.frame.height;
  const half = Math.max(seam - box.y, box.y + box.height - seam);
  return { ...box, y: seam - half, height: 2 * half };
}
