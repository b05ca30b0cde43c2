import { clamp } from '@/utils/numbers';
import type { Look } from './model';

/** A rectangle in shares of the frame. */
export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What each app's own buttons and text leave clear of a 9:16 video, roughly: they change with its updates. */
export const SAFE_ZONES = {
  TikTok: { x: 0.06, y: 0.08, width: 0.81, height: 0.69 },
  Reels: { x: 0.06, y: 0.12, width: 0.83, height: 0.66 },
  Shorts: { x: 0.05, y: 0.1, width: 0.8, height: 0.7 },
} as const satisfies Record<string, Area>;
export type SafeZoneName = keyof typeof SAFE_ZONES;

export const ROWS = { top: 0.18, middle: 0.5, bottom: 0.72 } as const;

const SNAP = 0.02;

function snapAxis(wanted: number, size: number, lines: number[]) {
  'worklet';
  const half = Math.min(size / 2, 0.5);
  const line = lines.find((each) => Math.abs(each - wanted) < SNAP);
  const at = clamp(line ?? wanted, half, 1 - half);
  return { at: Math.round(at * 1000) / 1000, snapped: at === line };
}

/** Where a dragged caption's centre settles: inside the frame, drawn to its middle and to the safe zone's edges. */
export function snapPosition(
  wanted: Look['position'],
  size: Pick<Area, 'width' | 'height'>,
  zone: Area | null,
) {
  'worklet';
  const within = (from: number, length: number, own: number) => [from + own / 2, from + length - own / 2];
  const x = snapAxis(wanted.x, size.width, [0.5, ...(zone ? within(zone.x, zone.width, size.width) : [])]);
  const y = snapAxis(wanted.y, size.height, [0.5, ...(zone ? within(zone.y, zone.height, size.height) : [])]);
  return { x: x.at, y: y.at, snappedX: x.snapped, snappedY: y.snapped };
}
