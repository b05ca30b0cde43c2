import { buf as crc32 } from 'crc-32';

const PNG = { start: [0x89, 0x50, 0x4e, 0x47], firstChunk: 8, end: [0x49, 0x45, 0x4e, 0x44] };
const JPEG = { start: [0xff, 0xd8, 0xff], scan: 0xda, end: [0xff, 0xd9] };
const WEBP = { name: [0x57, 0x45, 0x42, 0x50], at: 8 };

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

export const isPngOrJpeg = (bytes: Uint8Array): boolean =>
  holdsAt(bytes, PNG.start, 0) || holdsAt(bytes, JPEG.start, 0);

/** Skia opens a file that stops early without complaint, and draws the missing part black. */
export function isCutShort(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (holdsAt(bytes, JPEG.start, 0)) return !isWholeJpeg(bytes, view);
  if (holdsAt(bytes, PNG.start, 0)) return !isWholePng(bytes, view);
  return holdsAt(bytes, WEBP.name, WEBP.at) && view.getUint32(4, true) + 8 > bytes.length;
}
