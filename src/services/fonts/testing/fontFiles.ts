import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import decompress from 'wawoff2/decompress';

const packaged = (path) => readFileSync(join(__dirname, '../../../../node_modules', path));

/** A weight that the app does not bundle. */
export const englishFont = () =>
  packaged('@expo-google-fonts/courier-prime/400Regular_Italic/CourierPrime_400Regular_Italic.ttf');
export const sinhalaFont = () =>
  packaged('@expo-google-fonts/abhaya-libre/400Regular/AbhayaLibre_400Regular.ttf');
export const iconFont = () =>
  packaged('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf');
export const webFont = () => packaged('@fontsource/yaldevi/files/yaldevi-latin-700-normal.woff2');

/** The part of a font file that holds one table. Writing to it changes the file. */
export function tableOf(font, tag) {
  const record = font.indexOf(tag, 12, 'latin1');
  const offset = font.readUInt32BE(record + 8);
  return font.subarray(offset, offset + font.readUInt32BE(record + 12));
}

const unpacked = async (path) => Buffer.from(await decompress(packaged(path)));

/** Its default weight is Thin. */
export const variableFont = () =>
  unpacked('@fontsource-variable/montserrat/files/montserrat-latin-wght-normal.woff2');
/** As published, before the app mends it. */
export const misspellingFont = () => unpacked('@fontsource/yaldevi/files/yaldevi-sinhala-400-normal.woff2');

/** Replaces a font's character map. `glyphs` holds `[character, glyph id]` pairs. */
export function remapped(original, glyphs) {
  const size = 28 + 12 * glyphs.length;
  const font = Buffer.concat([original, Buffer.alloc(size)]);
  const record = font.indexOf('cmap', 12, 'latin1');
  [glyphs.length, original.length, size].forEach((value, field) =>
    font.writeUInt32BE(value, record + 4 + 4 * field),
  );
  const cmap = tableOf(font, 'cmap');
  const groups = [...new Map(glyphs)].sort(([a], [b]) => a.codePointAt(0) - b.codePointAt(0));
  [0, 1, 3, 10, 0, 12, 12].forEach((value, at) => cmap.writeUInt16BE(value, 2 * at));
  cmap.writeUInt32BE(16 + 12 * groups.length, 16);
  cmap.writeUInt32BE(groups.length, 24);
  groups.forEach(([character, glyph], at) => {
    const code = character.codePointAt(0);
    [code, code, glyph].forEach((value, field) => cmap.writeUInt32BE(value, 28 + 12 * at + 4 * field));
  });
  return font;
}

/** Changes a word in a font's names for another as long. */
export function renamed(font, from, to) {
  const names = tableOf(font, 'name');
  const [old, fresh] = [from, to].map((text) => Buffer.from(text, 'utf16le').swap16());
  for (let at; (at = names.indexOf(old)) >= 0;) fresh.copy(names, at);
  return font;
}
