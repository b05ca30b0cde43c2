import type { CanvasRef } from '@shopify/react-native-skia';
import type { View } from 'react-native';

/** A phone's canvas obeys its `colorSpace`, and takes no layout handler. */
export const keepSrgb: ((host: View | null, canvas: CanvasRef | null) => void) | undefined = undefined;
