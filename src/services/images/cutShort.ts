const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

const holds = (bytes: Uint8Array, at: number, text: string) =>
  [...text].every((letter, i) => bytes[at + i] === letter.charCodeAt(0));

function jpegEnds(bytes: Uint8Array, view: DataView): boolean {
  let at = 2;
  // The headers are stepped over, since the thumbnail among them has an end of its own.
  while (at + 4 <= bytes.length && !(bytes[at] === 0xff && bytes[at + 1] === START_OF_SCAN)) {
    at += bytes[at] === 0xff && bytes[at + 1] !== 0xff ? 2 + view.getUint16(at + 2) : 1;
  }
  while ((at = bytes.indexOf(0xff, at + 1)) >= 0) if (bytes[at + 1] === END_OF_IMAGE) return true;
  return false;
}

function pngEnds(bytes: Uint8Array, view: DataView): boolean {
  for (let at = 8; at + 8 <= bytes.length; at += 12 + view.getUint32(at)) {
    if (holds(bytes, at + 4, 'IEND')) return true;
  }
  return false;
}

/** Skia opens a file that stops early without complaint, and draws the missing part black. */
export function isCutShort(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (holds(bytes, 0, '\xff\xd8')) return !jpegEnds(bytes, view);
  if (holds(bytes, 1, 'PNG')) return !pngEnds(bytes, view);
  return holds(bytes, 8, 'WEBP') && view.getUint32(4, true) + 8 > bytes.length;
}
