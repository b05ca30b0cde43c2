import { fromByteArray } from 'base64-js';
import MurmurHash3 from 'imurmurhash';
import { decodeImage } from '@/rendering/images';
import { LINEAR_MIPMAP, SMOOTH } from '@/rendering/skiaEnums';
import type { Graphics } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import { paintImage, sizeOf } from '../images/photo';
import { checkPictureFile } from './checkFile';

/** A logo keeps its transparency. A photo fills a frame, and is larger. */
const KINDS = {
  logo: { longSide: 1080, format: 'png', extension: 'png', paper: null },
  photo: { longSide: 2160, format: 'jpeg', extension: 'jpg', paper: 'white' },
} as const;
export type PictureKind = keyof typeof KINDS;

/** A PNG or JPEG file redrawn upright, no larger than a video needs and without its metadata. Else it throws the cause. */
export function preparePicture(graphics: Graphics, file: Uint8Array, kind: PictureKind) {
  checkPictureFile(file);
  const image = decodeImage(graphics.Skia, file);
  if (!image) throw new AppError('pictures.errors.damaged');
  try {
    const { longSide, format, extension, paper } = KINDS[kind];
    const full = { x: 0, y: 0, ...sizeOf(image) };
    const scale = Math.min(1, longSide / Math.max(full.width, full.height));
    const [width, height] = [full.width, full.height].map((side) =>
      Math.max(1, Math.round(side * scale)),
    ) as [number, number];
    const bytes = paintImage(
      graphics,
      { width, height },
      format,
      (canvas) =>
        canvas.drawImageRectOptions(image, full, { x: 0, y: 0, width, height }, SMOOTH, LINEAR_MIPMAP),
      paper,
    );
    const hash = MurmurHash3(fromByteArray(bytes)).result().toString(16);
    return { imageId: `${hash}${bytes.length.toString(16)}.${extension}`, aspect: width / height, bytes };
  } finally {
    image.dispose();
  }
}
