import { buf as crc32 } from 'crc-32';
import { imageSize } from 'image-size';
import { AppError } from '@/utils/errors';
import { checkPhoto } from '../sharing/pickRules';

const PNG = { start: [0x89, 0x50, 0x4e, 0x47], firstChunk: 8, end: [0x49, 0x45, 0x4e, 0x44] };
const JPEG = { start: [0xff, 0xd8, 0xff], scan: 0xda, end: [0xff, 0xd9] };

const holdsAt = (bytes: Uint8Array, mark: number[], at: number) =>
  mark.every((byte, step) => bytes[at + step] === byte);

/** Every chunk matches its checksum, up to the last: https://www.w3.org/TR/png-3/#5Chunk-layout */
function isWholePng(bytes: Uint8Array, view: DataView): boolean {
  for (let at = PNG.firstChunk; at + 12 <= bytes.length;) {
    const end = at + 8 + view.getUint32(at);
    if (end + 4 > bytes.length || crc32(bytes.subarray(at + 4, end)) !== view.getInt32(end)) return false;
    if (holdsAt(bytes, PNG.end, at + 4)) return true;
    at = end + 4;
  }
  return false;
}

/** Its picture has an end. A thumbnail among the headers has one too, so they are skipped. */
function isWholeJpeg(bytes: Uint8Array, view: DataView): boolean {
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at + 1] !== JPEG.scan) {
    at += bytes[at] === 0xff && bytes[at + 1] !== 0xff ? 2 + view.getUint16(at + 2) : 1;
  }
  while (at >= 0 && !holdsAt(bytes, JPEG.end, at)) at = bytes.indexOf(0xff, at + 1);
  return at >= 0;
}

/** Refuses what is not a whole PNG or JPEG within the photo limit. Skia would draw half a file as half a picture. */
export function checkPictureFile(bytes: Uint8Array): void {
  const isWhole = holdsAt(bytes, PNG.start, 0) ? isWholePng : holdsAt(bytes, JPEG.start, 0) && isWholeJpeg;
  if (!isWhole) throw new AppError('pictures.errors.wrongKind');
  let size;
  try {
    size = imageSize(bytes);
  } catch (cause) {
    throw new AppError('pictures.errors.damaged', {}, { cause });
  }
  checkPhoto(size);
  if (!isWhole(bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length))) {
    throw new AppError('pictures.errors.damaged');
  }
}
