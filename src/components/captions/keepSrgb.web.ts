import type { CanvasRef } from '@shopify/react-native-skia';
import type { View } from 'react-native';

/** At each layout Skia's web canvas declares its sRGB pixels to be Display P3, which oversaturates them. */
export function keepSrgb(host: View | null, canvas: CanvasRef | null): void {
  const context = (host as unknown as HTMLElement | null)?.querySelector('canvas')?.getContext('webgl2');
  if (context) context.drawingBufferColorSpace = 'srgb';
  canvas?.redraw();
}
