import type { Size } from './model';

export const ASPECTS = ['portrait', 'square', 'landscape'] as const;
export type Aspect = (typeof ASPECTS)[number];

export function aspectOf({ width, height }: Size): Aspect {
  const ratio = width / height;
  if (ratio < 0.9) return 'portrait';
  return ratio <= 1.1 ? 'square' : 'landscape';
}
