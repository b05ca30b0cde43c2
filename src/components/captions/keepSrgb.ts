import type { CanvasRef } from '@shopify/react-native-skia';
import type { LayoutChangeEvent } from 'react-native';

/** A phone's canvas obeys its `colorSpace`, and takes no layout handler. */
export const keepSrgb: ((event: LayoutChangeEvent, canvas: CanvasRef | null) => void) | undefined = undefined;
