import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Downloads and starts Skia's engine for browsers. Nothing may draw with Skia until it has finished. */
export async function loadCanvasKit(): Promise<void> {
  const { default: start } = await import('canvaskit-wasm/bin/full/canvaskit');
  const kit = await start({ locateFile: () => Asset.fromModule(wasm).uri });
  // Not a copy: its views of memory are replaced whenever that grows.
  Object.setPrototypeOf((globalThis as unknown as { CanvasKit: object }).CanvasKit, kit);
}
