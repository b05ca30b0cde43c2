import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { snapped, union } from '@/rendering/geometry';
import { graphics } from '@/rendering/graphics';
import type { Raster, Rect } from '@/rendering/types';
import type { Painting } from './painting.types';

function createPainting(width: number, height: number, density: number): Painting {
  const size = { width: Math.ceil(width * density), height: Math.ceil(height * density) };
  let target: { raster: Raster; image: ImageData; context: CanvasRenderingContext2D } | undefined;
  let painted: Rect | undefined;

  function attach(element: HTMLCanvasElement) {
    const raster = graphics.createRaster(size);
    const image = new ImageData(new Uint8ClampedArray(raster.pixels.buffer as ArrayBuffer), size.width);
    target = { raster, image, context: element.getContext('2d', { willReadFrequently: true })! };
    return () => {
      target = undefined;
      raster.dispose();
    };
  }

  return {
    canvas: <canvas ref={attach} {...size} style={{ display: 'block', width, height }} />,
    paint(draw, area = { x: 0, y: 0, width, height }) {
      if (!target) return;
      const inPixels = {
        x: area.x * density,
        y: area.y * density,
        width: area.width * density,
        height: area.height * density,
      };
      const dirty = snapped(union(painted, inPixels), size, 1);
      painted = inPixels;
      target.raster.repaint(dirty, (canvas) => {
        canvas.scale(size.width / width, size.height / height);
        draw(canvas);
      });
      target.context.putImageData(target.image, 0, 0, dirty.x, dirty.y, dirty.width, dirty.height);
    },
  };
}

/**
 * Paints on the CPU, as an export does. Skia's own web canvas opens a WebGL context and compiles shaders for
 * each view, asks for every animation frame even when idle, and tags its sRGB pixels as Display P3.
 */
export function usePainting(width: number, height: number): Painting {
  const density = useWindowDimensions().scale;
  return useMemo(() => createPainting(width, height, density), [width, height, density]);
}
