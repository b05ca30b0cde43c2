import type { SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from './types';

/** A logo and the photo behind it. */
const MOST_DECODED = 2;

/** Skia turns the image as its EXIF orientation says. Null when the bytes are no image. */
export function decodeImage(Skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/** Decodes image files as they are asked for, and holds only the latest. */
export function createImageCache(Skia: SkiaApi, files: ReadonlyMap<string, Uint8Array> = new Map()) {
  const decoded = new Map<string, SkImage | null>();
  return {
    imageOf(this: void, id: string): SkImage | null {
      const bytes = files.get(id);
      const image = decoded.get(id) ?? (bytes ? decodeImage(Skia, bytes) : null);
      decoded.delete(id);
      decoded.set(id, image);
      for (const [oldId, old] of [...decoded].slice(0, -MOST_DECODED)) {
        old?.dispose();
        decoded.delete(oldId);
      }
      return image;
    },
    dispose() {
      for (const image of decoded.values()) image?.dispose();
      decoded.clear();
    },
  };
}
