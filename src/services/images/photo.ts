import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';
import type { RequestPart } from '@/api/google/wire';
import type { Size } from '@/captions/model';
import { decodeImage } from '@/rendering/images';
import { JPEG, NEAREST_MIPMAP, PNG, RGBA_8888, SMOOTH, STRAIGHT_ALPHA } from '@/rendering/skiaEnums';
import type { Graphics } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import { checkPhoto } from '../sharing/pickRules';
import { isCutShort } from './wholeFile';

const FORMATS = { jpeg: JPEG, png: PNG };
const QUALITY = 90;
const LONG_SIDE = 1536;

/** A picked photo, redrawn upright and small. None of the original's metadata is in it. */
export interface Photo extends Size {
  name: string;
  /** Base64. */
  jpeg: string;
}

export const photoPart = ({ jpeg }: Photo): RequestPart => ({
  inlineData: { mimeType: 'image/jpeg', data: jpeg },
});

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

/** Paints on paper of a colour, or on none, and gives the image file. */
export function paintImage(
  { Skia, createRaster }: Graphics,
  size: Size,
  format: keyof typeof FORMATS,
  paint: (canvas: SkCanvas) => void,
  paper: string | null = 'white',
): Uint8Array {
  const raster = createRaster(size);
  let image: SkImage | null = null;
  try {
    raster.repaint({ x: 0, y: 0, ...size }, (canvas) => {
      if (paper) canvas.drawColor(Skia.Color(paper));
      paint(canvas);
    });
    const info = { ...size, colorType: RGBA_8888, alphaType: STRAIGHT_ALPHA };
    image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(raster.pixels), size.width * 4);
    return image!.encodeToBytes(FORMATS[format], QUALITY);
  } finally {
    image?.dispose();
    raster.dispose();
  }
}

export function preparePhoto(
  graphics: Graphics,
  { name, bytes }: { name: string; bytes: Uint8Array },
): Photo {
  if (isCutShort(bytes)) throw new AppError('tools.errors.photoCutShort');
  const image = decodeImage(graphics.Skia, bytes);
  if (!image) throw new AppError('exports.errors.unreadablePhoto');
  try {
    const full = sizeOf(image);
    checkPhoto(full);
    const scale = Math.min(1, LONG_SIDE / Math.max(full.width, full.height));
    const scaled = (side: number) => Math.max(1, Math.round(side * scale));
    const size = { width: scaled(full.width), height: scaled(full.height) };
    const jpeg = paintImage(graphics, size, 'jpeg', (canvas) => {
      canvas.scale(size.width / full.width, size.height / full.height);
      canvas.drawImageOptions(image, 0, 0, SMOOTH, NEAREST_MIPMAP);
    });
    return { ...size, name, jpeg: fromByteArray(jpeg) };
  } finally {
    image.dispose();
  }
}
