import type { SkTypeface } from '@shopify/react-native-skia';
import { FALLBACK_FONT_IDS } from '@/captions/styles/fonts';
import { INPUT_LIMITS } from '@/config/limits';
import { openTypeface } from '@/rendering/renderer';
import { createShaper, EM } from '@/rendering/shaper';
import type { Graphics } from '@/rendering/types';
import { AppError } from '@/utils/errors';
import { readFontNames, type FontNames } from './fontFile';

const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SINHALA_LETTERS = 'අකගමය';
const GREEK_AND_CYRILLIC = 'αβγабв';

/** No usable font's letters are narrower or wider than this on average, as a share of the text size. */
const LETTER_WIDTH = { least: 0.1, most: 3 };
const PROOF = { x: 0, y: 0, width: 4 * EM, height: 2 * EM };

const covers = (typeface: SkTypeface, letters: string) =>
  typeface.getGlyphIDs(letters).every((id) => id !== 0);

/** A font can open and still be broken inside, so its letters are tried. */
function draws({ Skia, createRaster }: Graphics, typeface: SkTypeface, letters: string): boolean {
  const fonts = { englishFontId: 'tried', sinhalaFontId: FALLBACK_FONT_IDS.sinhala };
  const shaper = createShaper(Skia, new Map([[fonts.englishFontId, typeface]]));
  const raster = createRaster(PROOF);
  const paint = Skia.Paint();
  try {
    const width = shaper.measure(letters, fonts).width / letters.length;
    raster.repaint(PROOF, (canvas) => {
      canvas.translate(0, 1.4 * EM);
      shaper.paint(canvas, letters, fonts, { paint, emoji: false });
    });
    return (
      width >= LETTER_WIDTH.least && width <= LETTER_WIDTH.most && raster.pixels.some((value) => value > 0)
    );
  } finally {
    for (const each of [paint, raster, shaper]) each.dispose();
  }
}

/** Gives the names of a font that can draw English captions. Otherwise it throws the cause. */
export function checkEnglishFont(graphics: Graphics, bytes: Uint8Array, fileName: string): FontNames {
  if (bytes.length > INPUT_LIMITS.fontBytes) {
    throw new AppError('fonts.errors.tooLarge', { limit: INPUT_LIMITS.fontBytes / 2 ** 20 });
  }
  const names = readFontNames(bytes, fileName);
  const typeface = openTypeface(graphics.Skia, bytes);
  if (!typeface) throw new AppError('fonts.errors.damaged');
  try {
    // Most Sinhala fonts carry English letters too. One that has many more scripts is nobody's Sinhala font.
    if (covers(typeface, SINHALA_LETTERS) && !covers(typeface, GREEK_AND_CYRILLIC)) {
      throw new AppError('fonts.errors.sinhala', { name: names.name });
    }
    // Display fonts often have only one case.
    const letters = [CAPITALS, CAPITALS.toLowerCase()].find((each) => covers(typeface, each));
    if (!letters) throw new AppError('fonts.errors.notLatin', { name: names.name });
    if (!draws(graphics, typeface, letters)) throw new AppError('fonts.errors.damaged');
    return names;
  } finally {
    typeface.dispose();
  }
}
