import MurmurHash3 from 'imurmurhash';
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

/** A variable font that is lighter than this by default is thickened, since a phone cannot set its weight. */
const READABLE = { fromWeight: 400, toWeight: 550, emPerWeight: 0.00009 };
const PANOSE_PICTORIAL = 5;
const SYMBOLIC_CLASS = 12;

export interface FontFacts {
  /** As subtitle players know it. */
  family: string;
  /** With its weight, to tell it from others of the family. */
  name: string;
  /** Tells one file from another, by its tables' checksums. */
  edition: string;
  /** Its maker calls it a font of pictures. */
  symbolic: boolean;
  /** The share of the text size by which its strokes must grow on each side to be read on footage. */
  thickenEm: number;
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

/** https://learn.microsoft.com/typography/opentype/spec/os2 */
function readDesign(tables: Map<string, DataView>): Pick<FontFacts, 'symbolic' | 'thickenEm'> {
  const table = tables.get('OS/2');
  if (!table) return { symbolic: false, thickenEm: 0 };
  const weight = table.getUint16(4);
  const hairline = tables.has('fvar') && weight < READABLE.fromWeight;
  return {
    symbolic: table.getUint8(30) === SYMBOLIC_CLASS || table.getUint8(32) === PANOSE_PICTORIAL,
    thickenEm: hairline ? (READABLE.toWeight - weight) * READABLE.emPerWeight : 0,
  };
}

/** Checks that the bytes are one whole TrueType or OpenType font, before Skia sees them, and reads its facts. */
export function readFontFacts(bytes: Uint8Array, fileName: string): FontFacts {
  const signature = tagAt(bytes, 0);
  if (WEB_FONTS.includes(signature)) throw new AppError('fonts.errors.webFont');
  if (signature === COLLECTION) throw new AppError('fonts.errors.collection');
  if (!SINGLE_FONTS.includes(signature)) throw new AppError('fonts.errors.notFont');
  try {
    const tables = readTables(bytes);
    const table = tables.get('name');
    const named = (id: number) => table && readName(table, id);
    const family =
      named(FAMILY) ?? named(TYPOGRAPHIC_FAMILY) ?? fileName.replace(/\.\w+$/, '').slice(0, LONGEST_NAME);
    // A variable font's full name is that of its default weight, such as Thin.
    const name = tables.has('fvar') ? named(TYPOGRAPHIC_FAMILY) : named(FULL_NAME)?.replace(/ Regular$/, '');
    const edition = MurmurHash3(bytes.subarray(0, 12 + 16 * tables.size).join())
      .result()
      .toString(16);
    return { family, name: name ?? family, edition, ...readDesign(tables) };
  } catch (cause) {
    throw new AppError('fonts.errors.damaged', {}, { cause });
  }
}

const BOLD_BIT = 0x20;

/** How subtitle players choose and size a font: by its Windows ascent and descent, here as shares of its em. */
export function readPlayerMetrics(bytes: Uint8Array) {
  const tables = readTables(bytes);
  const [os2, hhea, em] = [tables.get('OS/2'), tables.get('hhea')!, tables.get('head')!.getUint16(18)];
  const forWindows = os2 && os2.byteLength >= 78 && os2.getUint16(74) > 0;
  return {
    bold: ((os2?.getUint16(62) ?? 0) & BOLD_BIT) !== 0,
    ascent: (forWindows ? os2.getInt16(74) : hhea.getInt16(4)) / em,
    descent: (forWindows ? os2.getInt16(76) : -hhea.getInt16(6)) / em,
  };
}
