import { Skia } from '@shopify/react-native-skia';
import type { CanvasKit } from 'canvaskit-wasm';
import { createCanvasKitRaster } from './canvasKitRaster';
import type { Graphics } from './types';

/** `loadCanvasKit` leaves it there before any screen that draws opens. */
const loadedKit = () => (globalThis as unknown as { CanvasKit: CanvasKit }).CanvasKit;

export const graphics: Graphics = {
  Skia,
  createRaster: (size) => createCanvasKitRaster(loadedKit(), Skia, size),
};
