import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Rect } from '@/rendering/types';

/** A canvas that a worklet keeps up to date, in the sRGB colours that an export has. */
export interface Painting {
  canvas: ReactElement;
  /** Replaces the picture. `area`, in points, holds all that `draw` draws. A worklet. */
  paint: (draw: (canvas: SkCanvas) => void, area?: Rect) => void;
}
