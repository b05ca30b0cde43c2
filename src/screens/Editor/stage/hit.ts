import type { Look, Size } from '@/captions/model';
import type { Area } from '@/captions/placement';
import type { TitleBounds } from '@/components/captions/CaptionOverlay';

/** A caption on a phone's preview is thinner than a finger, so this many points around it count too. */
const SLOP = 10;

/** Whether a touch, in points of the picture on screen, is on an area that is given in shares of it. */
export function isOn(area: Area | null, { x, y }: Look['position'], { width, height }: Size): boolean {
  if (!area) return false;
  const within = (at: number, from: number, length: number) => at > from - SLOP && at < from + length + SLOP;
  return within(x, area.x * width, area.width * width) && within(y, area.y * height, area.height * height);
}

/** The id of the frontmost title under a touch. */
export const titleUnder = (
  titles: readonly TitleBounds[],
  touch: Look['position'],
  shown: Size,
): string | undefined => titles.filter(({ rect }) => isOn(rect, touch, shown)).at(-1)?.id;
