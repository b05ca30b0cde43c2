import type { CanvasRef } from '@shopify/react-native-skia';
import type { LayoutChangeEvent } from 'react-native';

/** At each layout Skia's web canvas declares its sRGB pixels to be Display P3, which oversaturates them. */
export function keepSrgb(event: LayoutChangeEvent, canvas: CanvasRef | null): void {
  const { target } = event.nativeEvent as unknown as { target: HTMLElement };
  const context = target.querySelector('canvas')?.getContext('webgl2');
  if (context) context.drawingBufferColorSpace = 'srgb';
  canvas?.redraw();
}
