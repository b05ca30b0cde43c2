import { AppError } from '@/utils/errors';

const SINGLE_FONTS = ['\0\u0001\0\0', 'true', 'OTTO'];
const WEB_FONTS = ['wOFF', 'wOF2'];
const COLLECTION = 'ttcf';

const TYPOGRAPHIC_FAMILY = 16;
const FAMILY = 1;
const FULL_NAME = 4;
const MACINTOSH = 1;
const AMERICAN_ENGLISH = 0x409;
const LONGEST_NAME = 60;

export interface FontNames {
  /** As subtitle players know it. */
  family: string;
  /** With its weight, to tell it from others of the family. */
  name: string;
}

const tagAt = (bytes: Uint8Array, at: number) => String.fromCharCode(...bytes.subarray(at, at + 4));

/** https://learn.microsoft.com/typography/opentype/spec/otff#table-directory */
function readTables(bytes: Uint8Array): Map<string, DataView> {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const tables = new Map<string, DataView>();
  for (let index = 0; index < file.getUint16(4); index++) {
    const record = 12 + 16 * index;
    const [offset, length] = [file.getUint32(record + 8), file.getUint32(record + 12)];
    if (offset + length > bytes.length) throw new RangeError('A table runs past the end of the file');
    tables.set(tagAt(bytes, record), new DataView(bytes.buffer, bytes.byteOffset + offset, length));
  }
  return tables;
}

/** https://learn.microsoft.com/typography/opentype/spec/name */
function readName(table: DataView, nameId: number): string | undefined {
  let found: string | undefined;
  for (let index = 0; index < table.getUint16(2); index++) {
    const field = (at: number) => table.getUint16(6 + 12 * index + at);
    if (field(6) !== nameId || (found && field(4) !== AMERICAN_ENGLISH)) continue;
    const start = table.getUint16(4) + field(10);
    const size = field(0) === MACINTOSH ? 1 : 2;
    const codes = Array.from({ length: Math.min(field(8) / size, LONGEST_NAME) }, (_, at) =>
      size === 1 ? table.getUint8(start + at) : table.getUint16(start + 2 * at),
    );
    found =
      String.fromCharCode(...codes)
        .replace(/\p{C}/gu, '')
        .trim() || found;
  }
  return found;
}

/** Checks that the bytes are one whole TrueType or OpenType font, before Skia sees them, and reads its names. */
export function readFontNames(bytes: Uint8Array, fileName: string): FontNames {
  const signature = tagAt(bytes, 0);
  if (WEB_FONTS.includes(signature)) throw new AppError('fonts.errors.webFont');
  if (signature === COLLECTION) throw new AppError('fonts.errors.collection');
  if (!SINGLE_FONTS.includes(signature)) throw new AppError('fonts.errors.notFont');
  try {
    const table = readTables(bytes).get('name');
    const named = (id: number) => table && readName(table, id);
    const family =
      named(FAMILY) ?? named(TYPOGRAPHIC_FAMILY) ?? fileName.replace(/\.\w+$/, '').slice(0, LONGEST_NAME);
    return { family, name: named(FULL_NAME)?.replace(/ Regular$/, '') ?? family };
  } catch (cause) {
    throw new AppError('fonts.errors.damaged', {}, { cause });
  }
}
