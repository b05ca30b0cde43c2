import { toByteArray } from 'base64-js';
import { decodeImage } from '@/rendering/images';
import type { Size } from '@/captions/model';
import type { Graphics } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import type { Photo } from '../images/photo';
import type { FramesJob } from '../media/types';
import { planMesh } from './camera';
import type { Scene } from './scene';
import { openWarp } from './warp';

export const CLIP_SECONDS = 6;
export const FRAME_RATE = 24;
const FRAME_PIXELS = 1280 * 720;
const LEAST_SIDE = 64;
const LONGEST_SHAPE = 3;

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
export function openFilm(
  graphics: Graphics,
  photo: Photo,
  scene: Scene,
  open = openWarp,
): FramesJob & { dispose(): void } {
  const size = clipSize(photo);
  const frameCount = CLIP_SECONDS * FRAME_RATE;
  const mesh = planMesh(scene, size);
  const corners = mesh.corners.map(({ x, y }) => ({ x: x * photo.width, y: y * photo.height }));
  const image = decodeImage(graphics.Skia, toByteArray(photo.jpeg))!;
  const warp = open(graphics, { image, corners, triangles: mesh.triangles }, size);
  return {
    ...size,
    frameCount,
    frameRate: FRAME_RATE,
    frame: (index) => warp.draw(mesh.placesAt(index / (frameCount - 1))),
    dispose: () => [warp, image].forEach((held) => held.dispose()),
  };
}
