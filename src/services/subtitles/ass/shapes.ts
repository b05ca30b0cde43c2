import { tenths } from '@/captions/subtitles/assFormat';
import type { Rect } from '@/rendering/types';

/** How near to a corner its curve's control points lie, as a share of the radius. */
const CONTROL = 0.45;

/** A rounded rectangle as an ASS drawing, in frame pixels. */
export function roundedRect({ x, y, width, height }: Rect, radius: number): string {
  const r = Math.min(radius, width / 2, height / 2);
  const c = r * CONTROL;
  const [right, bottom] = [x + width, y + height];
  // prettier-ignore
  const path = [
    'm', x + r, y,
    'l', right - r, y, 'b', right - c, y, right, y + c, right, y + r,
    'l', right, bottom - r, 'b', right, bottom - c, right - c, bottom, right - r, bottom,
    'l', x + r, bottom, 'b', x + c, bottom, x, bottom - c, x, bottom - r,
    'l', x, y + r, 'b', x, y + c, x + c, y, x + r, y,
  ];
  return path.map((part) => (typeof part === 'number' ? tenths(part) : part)).join(' ');
}
