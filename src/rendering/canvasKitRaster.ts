import type { CanvasKit, SkPicture } from 'canvaskit-wasm';
import type { Size } from '@/captions/model';
import type { Raster, Rect, SkiaApi } from './types';

/** 255 / alpha, in 16.16 fixed point. */
const RECIPROCALS = Uint32Array.from({ length: 256 }, (_, alpha) =>
  alpha ? Math.floor((255 << 16) / alpha) : 0,
);

function unpremultiply(from: Uint32Array, to: Uint32Array, stride: number, { x, y, width, height }: Rect) {
  for (let row = y; row < y + height; row++) {
    const end = row * stride + x + width;
    for (let at = end - width; at < end; at++) {
      const pixel = from[at]!;
      const alpha = pixel >>> 24;
      if (alpha === 0 || alpha === 255) {
        to[at] = pixel;
        continue;
      }
      const factor = RECIPROCALS[alpha]!;
      const red = Math.min(255, ((pixel & 255) * factor + 0x8000) >>> 16);
      const green = Math.min(255, (((pixel >>> 8) & 255) * factor + 0x8000) >>> 16);
      const blue = Math.min(255, (((pixel >>> 16) & 255) * factor + 0x8000) >>> 16);
      to[at] = (alpha << 24) | (blue << 16) | (green << 8) | red;
    }
  }
}

/**
 * The raster for browsers and Node. There `Surface.Make` gives a straight-alpha surface, which CanvasKit fills
 * five to twenty times slower than a premultiplied one, and CanvasKit's own conversion is as slow again.
 */
export function createCanvasKitRaster(kit: CanvasKit, Skia: SkiaApi, { width, height }: Size): Raster {
  const memory = kit.Malloc(Uint32Array, width * height);
  const format = {
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Premul,
    colorSpace: kit.ColorSpace.SRGB,
  };
  const surface = kit.MakeRasterDirectSurface({ width, height, ...format }, memory, width * 4);
  if (!surface) throw new Error(`No memory for a ${width}×${height} surface`);
  const canvas = surface.getCanvas();
  const straight = new Uint32Array(width * height);
  const recorder = Skia.PictureRecorder();
  return {
    pixels: new Uint8Array(straight.buffer),
    repaint(area, paint) {
      paint(recorder.beginRecording(area));
      const picture = recorder.finishRecordingAsPicture();
      canvas.save();
      canvas.clipRect(kit.XYWHRect(area.x, area.y, area.width, area.height), kit.ClipOp.Intersect, false);
      canvas.clear(kit.TRANSPARENT);
      canvas.drawPicture((picture as unknown as { ref: SkPicture }).ref);
      canvas.restore();
      picture.dispose();
      unpremultiply(memory.toTypedArray() as Uint32Array, straight, width, area);
    },
    dispose() {
      recorder.dispose();
      surface.delete();
      kit.Free(memory);
    },
  };
}
