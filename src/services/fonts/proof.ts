import type { SkTypeface } from '@shopify/react-native-skia';
import type { Size } from '@/captions/model';
import { SPARE_FONTS } from '@/captions/styles/fonts';
import { createShaper, EM } from '@/rendering/shaper';
import type { Graphics } from '@/rendering/types';

/** Small enough to be quick on a phone, and large enough that a vowel sign is several pixels. */
const PIXELS_TO_EM = 28;
const SHEET = { x: 0, y: 0, width: 5 * PIXELS_TO_EM, height: 2.25 * PIXELS_TO_EM };

/** Ink from 0 to 255, cropped to its edges. Empty for text that leaves none. */
export interface Print extends Size {
  ink: Uint8Array;
}

function cropped(pixels: Uint8Array): Print {
  let [left, top, right, bottom] = [SHEET.width, SHEET.height, 0, 0];
  for (let at = 3; at < pixels.length; at += 4) {
    if (pixels[at] === 0) continue;
    const [x, y] = [(at >> 2) % SHEET.width, Math.floor((at >> 2) / SHEET.width)];
    left = Math.min(left, x);
    right = Math.max(right, x + 1);
    top = Math.min(top, y);
    bottom = y + 1;
  }
  const [width, height] = [Math.max(0, right - left), Math.max(0, bottom - top)];
  const ink = new Uint8Array(width * height);
  for (let at = 0; at < ink.length; at++) {
    ink[at] = pixels[4 * ((top + Math.floor(at / width)) * SHEET.width + left + (at % width)) + 3]!;
  }
  return { width, height, ink };
}

/** Prints text in one font alone, as captions would draw it. A font can open and still be broken inside. */
export function openProof({ Skia, createRaster }: Graphics, typeface: SkTypeface, thickenEm = 0) {
  const fonts = { englishFontId: 'tried', sinhalaFontId: 'tried' };
  const ids = ['tried', SPARE_FONTS.tamil.id];
  const shaper = createShaper(
    Skia,
    new Map(ids.map((id) => [id, typeface])),
    new Map([['tried', thickenEm]]),
  );
  const raster = createRaster(SHEET);
  const paint = Skia.Paint();
  return {
    /** Whether the font has a glyph for every character, with ink or without. */
    covers: (text: string) => typeface.getGlyphIDs(text).every((id) => id !== 0),
    /** Whether it has ink for every character, if only in the other case. */
    draws: (text: string) => shaper.runsOf(text, fonts).every((run) => !run.missing),
    widthOf: (text: string) => shaper.measure(text, fonts).width,
    print(this: void, text: string): Print {
      raster.repaint(SHEET, (canvas) => {
        canvas.translate(PIXELS_TO_EM / 2, 1.5 * PIXELS_TO_EM);
        canvas.scale(PIXELS_TO_EM / EM, PIXELS_TO_EM / EM);
        shaper.paint(canvas, text, fonts, { paint, emoji: false });
      });
      return cropped(raster.pixels);
    },
    dispose() {
      for (const each of [paint, raster, shaper]) each.dispose();
    },
  };
}

export type Proof = ReturnType<typeof openProof>;
