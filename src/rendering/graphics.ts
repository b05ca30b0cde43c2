import { Skia } from '@shopify/react-native-skia';
import { createSkiaRaster } from './skiaRaster';
import type { Graphics } from './types';

export const graphics: Graphics = { Skia, createRaster: (size) => createSkiaRaster(Skia, size) };
