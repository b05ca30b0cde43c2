import type { Rect } from '@/rendering/types';

/** A4. Lengths are points from the top left corner. */
export const PAGE = { width: 595, height: 842 } as const;

export const INK = {
  paper: '#FFFFFF',
  text: '#14232A',
  soft: '#55636B',
  accent: '#0F766E',
  wash: '#E8F5F3',
  rule: '#D5DDE0',
} as const;

export type Weight = 'regular' | 'strong';

export interface Style {
  size: number;
  weight: Weight;
  color: string;
}

/** Text in one font. `plain` text is set letter by letter, and the rest needs shaping. */
export interface Run {
  text: string;
  plain: boolean;
  style: Style;
  width: number;
}

/** `y` is the baseline. */
export type PlacedRun = Run & { x: number; y: number };

/** Boxes are painted first. */
export interface Page {
  boxes: (Rect & { color: string })[];
  runs: PlacedRun[];
}
