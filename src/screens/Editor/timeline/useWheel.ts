import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface WheelActions {
  scrollBy: (points: number) => void;
  zoomBy: (factor: number) => void;
}

/** Phones have no wheel. */
export const useWheel: (view: RefObject<View | null>, actions: WheelActions) => void = () => undefined;
