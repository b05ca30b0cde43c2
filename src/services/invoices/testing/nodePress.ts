import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { openTypeface } from '@/rendering/renderer';
import { bundledFontPath, loadNodeSkia } from '../../../../tools/skia/nodeRenderer';
import { createPress } from '../paper/press';
import { createTypesetter, type FontId } from '../paper/typesetter';

const published = (path: string) => join(__dirname, '../../../../node_modules/@expo-google-fonts', path);
const generated = (name: string) => join(dirname(bundledFontPath('twemoji')), name);

export const FONT_PATHS: Record<FontId, string> = {
  'plain-regular': generated('invoice-regular.ttf'),
  'plain-strong': generated('invoice-strong.ttf'),
  'latin-regular': published('inter/400Regular/Inter_400Regular.ttf'),
  'latin-strong': published('inter/600SemiBold/Inter_600SemiBold.ttf'),
  'sinhala-regular': published('noto-sans-sinhala/400Regular/NotoSansSinhala_400Regular.ttf'),
  'sinhala-strong': published('noto-sans-sinhala/600SemiBold/NotoSansSinhala_600SemiBold.ttf'),
  tamil: generated('invoice-tamil.ttf'),
  emoji: generated('twemoji.ttf'),
};

export const readFont = async (id: FontId) => new Uint8Array(await readFile(FONT_PATHS[id]));

export const loadNodePress = async () => createPress(await loadNodeSkia(), readFont);

export async function loadNodeTypesetter() {
  const Skia = await loadNodeSkia();
  const fonts = (Object.keys(FONT_PATHS) as FontId[]).map(async (id) => {
    const bytes = await readFont(id);
    return [id, { bytes, typeface: openTypeface(Skia, bytes)! }] as const;
  });
  return createTypesetter(Skia, new Map(await Promise.all(fonts)));
}
