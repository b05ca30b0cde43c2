import { clamp } from '@/utils/numbers';
import type { WritableStore } from '@/utils/store';

/** From about ten seconds across a phone to half of one. */
export const zoomBy = (zoom: WritableStore<number>, factor: number): void =>
  zoom.set(clamp(zoom.get() * factor, 0.04, 0.8));
