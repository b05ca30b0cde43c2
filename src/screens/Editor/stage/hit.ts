import type { Look, Size } from '@/captions/model';
import type { Area } from '@/captions/placement';

/** A caption on a phone's preview is thinner than a finger, so this many points around it count too. */
const SLOP = 10;

/** Whether a touch, in points of the picture on screen, is on an area that is given in shares of it. */
export function isOn(area: Area | null, { x, y }: Look['position'], { width, height }: Size): boolean {
  if (!area) return false;
  const within = (at: number, from: number, length: number) => at > from - SLOP && at < from + length + SLOP;
  return within(x, area.x * width, area.width * width) && within(y, area.y * height, area.height * height);
}
