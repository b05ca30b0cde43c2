import { imageSize } from 'image-size';
import { AppError } from '@/utils/errors';
import { isCutShort, isPngOrJpeg } from '../images/wholeFile';
import { checkPhoto } from '../sharing/pickRules';

/** Refuses what is not a whole PNG or JPEG within the photo limit. */
export function checkPictureFile(bytes: Uint8Array): void {
  if (!isPngOrJpeg(bytes)) throw new AppError('pictures.errors.wrongKind');
  let size;
  try {
    size = imageSize(bytes);
  } catch (cause) {
    throw new AppError('pictures.errors.damaged', {}, { cause });
  }
  checkPhoto(size);
  if (isCutShort(bytes)) throw new AppError('pictures.errors.damaged');
}
