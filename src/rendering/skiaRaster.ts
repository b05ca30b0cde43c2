import type { Size } from '@/captions/model';
import { INTERSECT, RGBA_8888, STRAIGHT_ALPHA } from './skiaEnums';
import type { Raster, SkiaApi } from './types';

/** The phone's raster. It is on the CPU, because iOS forbids the GPU to an app in the background. */
export function createSkiaRaster(Skia: SkiaApi, { width, height }: Size): Raster {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`No memory for a ${width}×${height} surface`);
  const canvas = surface.getCanvas();
  const pixels = new Uint8Array(width * height * 4);
  return {
    pixels,
    repaint(area, paint) {
      canvas.save();
      canvas.clipRect(area, INTERSECT, false);
      canvas.clear(Skia.Color('transparent'));
      paint(canvas);
      canvas.restore();
      // Whole rows go back in one copy, which costs Hermes less than a copy for each row.
      const format = { width, height: area.height, colorType: RGBA_8888, alphaType: STRAIGHT_ALPHA };
      const rows = canvas.readPixels(0, area.y, format);
      if (!rows) throw new Error('The surface could not be read');
      pixels.set(rows, area.y * width * 4);
    },
    dispose: () => surface.dispose(),
  };
}
