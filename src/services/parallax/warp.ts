import type { BlendMode, MipmapMode, VertexMode } from '@shopify/react-native-skia';
import { CLAMP, SMOOTH } from '@/rendering/skiaEnums';
import type { OpenWarp } from './warp.types';

const TRIANGLES: VertexMode.Triangles = 0;
const NO_MIPMAP: MipmapMode.None = 0;
const SOURCE: BlendMode.Src = 1;

/** A phone has no JIT, and its Skia has vector instructions, so Skia does the work. */
export const openWarp: OpenWarp = ({ Skia, createRaster }, { image, corners, triangles }, frame) => {
  const shader = image.makeShaderOptions(CLAMP, CLAMP, SMOOTH, NO_MIPMAP);
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setBlendMode(SOURCE);
  const raster = createRaster(frame);
  return {
    draw(places) {
      const vertices = Skia.MakeVertices(TRIANGLES, places, corners, undefined, triangles);
      raster.repaint({ x: 0, y: 0, ...frame }, (canvas) => canvas.drawVertices(vertices, SOURCE, paint));
      vertices.dispose();
      return raster.pixels;
    },
    dispose: () => [raster, paint, shader].forEach((held) => held.dispose()),
  };
};
