import { TextDecoder } from 'node:util';
import { useRef } from 'react';
import { View } from 'react-native';

/** The API on CanvasKit, once `loadSkia` has run. */
export const Skia = {};

export async function loadSkia() {
  // CanvasKit wants UTF-16, which the app's decoder, like a phone's, lacks.
  const own = globalThis.TextDecoder;
  globalThis.TextDecoder = TextDecoder;
  const kit = await require('canvaskit-wasm/bin/full/canvaskit.js')();
  globalThis.TextDecoder = own;
  Object.assign(Skia, require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(kit));
}

module.exports = Object.assign(module.exports, require('@shopify/react-native-skia/lib/commonjs/skia/types'));
export const useCanvasRef = () => useRef(null);
export const Canvas = ({ style, children }) => <View style={style}>{children}</View>;
export const Picture = ({ picture }) => <View testID="picture" picture={picture} />;
