import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';
import { AppError } from '@/utils/errors';

const DETECTION_BYTES = 64 * 1024;
/** Accented Latin letters, Tamil, Sinhala, typographic punctuation and emoji. */
const SOUND_UTF8 = /[\u00A0-\u00FF\u0B80-\u0DFF\u2000-\u27BF\uD83C-\uD83E]/;

/** Null when the bytes are not text in that encoding. Hermes's own decoder knows only UTF-8. */
function decodeAs(encoding: string, bytes: Uint8Array): string | null {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Reads UTF-8, UTF-16 and Windows-1252. Anything else is refused, since a wrong guess would garble it. */
export function decodeText(bytes: Uint8Array): string {
  const marked = getBOMEncoding(bytes);
  const unicode = decodeAs(marked ?? 'utf-8', bytes);
  // UTF-16 without its mark can pass for UTF-8, with a zero beside each letter.
  if (unicode !== null && (marked || !unicode.slice(0, 2).includes('\0'))) return unicode;

  const told = marked ?? detect(bytes.subarray(0, DETECTION_BYTES)) ?? '';
  const text = decodeAs(told, bytes);
  if (text !== null && /^utf-16/i.test(told)) return text;

  // The library takes UTF-8 with one broken character for Windows-1252.
  const lines = new TextDecoder().decode(bytes).split('\n');
  if (!/^utf-16/i.test(told) && lines.some((line) => SOUND_UTF8.test(line)))
    throw new AppError('subtitles.errors.brokenCharacter', {
      line: lines.findIndex((line) => line.includes('\uFFFD')) + 1,
    });
  if (text !== null && text === decodeAs('windows-1252', bytes)) return text;
  throw new AppError('subtitles.errors.encoding');
}
