import { readFileSync } from 'node:fs';
import { join } from 'node:path';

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
