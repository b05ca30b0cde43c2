import type { BlendMode, MipmapMode, TileMode, VertexMode } from '@shopify/react-native-skia';
import { toByteArray } from 'base64-js';
import { decodeImage } from '@/rendering/images';
import { SMOOTH } from '@/rendering/skiaEnums';
import type { Size } from '@/captions/model';
import type { Graphics } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import type { Photo } from '../images/photo';
import type { FramesJob } from '../media/types';
import { planMesh } from './camera';
import type { Scene } from './scene';

export const CLIP_SECONDS = 6;
export const FRAME_RATE = 24;
const FRAME_PIXELS = 1280 * 720;
const LEAST_SIDE = 64;
const LONGEST_SHAPE = 3;

const TRIANGLES: VertexMode.Triangles = 0;
const CLAMP: TileMode.Clamp = 0;
const NO_MIPMAP: MipmapMode.None = 0;
const SOURCE: BlendMode.Src = 1;

/** The photo's shape at the area of 720p. Refuses a photo that would make no usable video. */
export function clipSize({ width, height }: Size): Size {
  const shortSide = Math.min(width, height);
  if (Math.max(width, height) > shortSide * LONGEST_SHAPE) {
    throw new AppError('tools.errors.photoTooLong', { times: LONGEST_SHAPE });
  }
  if (shortSide < LEAST_SIDE) throw new AppError('tools.errors.photoTooSmall', { pixels: LEAST_SIDE });
  const scale = Math.sqrt(FRAME_PIXELS / (width * height));
  const even = (side: number) => 2 * Math.round((side * scale) / 2);
  return { width: even(width), height: even(height) };
}

/** The frames of a camera move through the scene. */
export function openFilm(graphics: Graphics, photo: Photo, scene: Scene): FramesJob & { dispose(): void } {
  const { Skia } = graphics;
  const size = clipSize(photo);
  const frameCount = CLIP_SECONDS * FRAME_RATE;
  const mesh = planMesh(scene, size);
  const sources = mesh.corners.map(({ x, y }) => ({ x: x * photo.width, y: y * photo.height }));

  const image = decodeImage(Skia, toByteArray(photo.jpeg))!;
  const shader = image.makeShaderOptions(CLAMP, CLAMP, SMOOTH, NO_MIPMAP);
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setBlendMode(SOURCE);
  const raster = graphics.createRaster(size);

  return {
    ...size,
    frameCount,
    frameRate: FRAME_RATE,
    frame(index) {
      const places = mesh.placesAt(index / (frameCount - 1));
      const sheet = Skia.MakeVertices(TRIANGLES, places, sources, undefined, mesh.triangles);
      raster.repaint({ x: 0, y: 0, ...size }, (canvas) => canvas.drawVertices(sheet, SOURCE, paint));
      sheet.dispose();
      return raster.pixels;
    },
    dispose: () => [raster, paint, shader, image].forEach((held) => held.dispose()),
  };
}
