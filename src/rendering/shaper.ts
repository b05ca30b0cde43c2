import type { SkCanvas, SkFont, SkPaint, SkParagraph, SkTypeface } from '@shopify/react-native-skia';
import { bundledFont, isBundledFontId, isTamilFont, SPARE_FONTS } from '@/captions/styles/fonts';
import { clamp } from '@/utils/numbers';
import { release } from './release';
import { type FontChoice, type Run, splitRuns } from './runs';
import { ROUND_JOIN, STROKE } from './skiaEnums';
import type { SkiaApi } from './types';

/** Text is shaped at this one size and scaled as it is drawn, so that it wraps alike at every resolution. */
export const EM = 100;

const UNBOUNDED_WIDTH = 1_000_000;
const MOST_CACHED_WORDS = 4000;
/** Bounds on the room that a font's own metrics ask for. Tamil's signs reach past them, and a user's font may have long swashes. */
const ROOM = {
  bundled: { overhang: 0.25, above: [0.8, 1.5], below: [0.2, 0.36] },
  tamil: { overhang: 0.25, above: [1.05, 1.5], below: [0.55, 0.55] },
  added: { overhang: 0.8, above: [0.8, 1.5], below: [0.2, 0.9] },
} as const;

/** As shares of the text size. The ink stays within `above` and `below` the baseline, and `overhang` of each end. */
export interface Measure {
  width: number;
  above: number;
  below: number;
  overhang: number;
}

interface Brushwork {
  /** A fill. */
  paint: SkPaint;
  /** Emoji keep their own colours, or are left out. */
  emoji: boolean;
  /** Paints a band that reaches this far from the letters' edges, and not the letters. */
  spreadEm?: number;
}

export interface Shaper {
  measure(text: string, fonts: FontChoice): Measure;
  runsOf(text: string, fonts: FontChoice): Run[];
  /** Paints from the left end of the baseline. */
  paint(canvas: SkCanvas, text: string, fonts: FontChoice, how: Brushwork): void;
  dispose(): void;
}

function readFace(Skia: SkiaApi, id: string, typeface: SkTypeface) {
  const font: SkFont = Skia.Font(typeface, EM);
  const { bounds, ascent, descent } = font.getMetrics();
  const room = !isBundledFontId(id) ? ROOM.added : isTamilFont(id) ? ROOM.tamil : ROOM.bundled;
  const scale = bundledFont(id)?.scale ?? 1;
  const known = new Map<string, boolean>();
  // Trial fonts map their digits to empty glyphs.
  const hasInk = (glyph: number) =>
    isBundledFontId(id) || font.getGlyphIntercepts([glyph], [{ x: 0, y: 0 }], -3 * EM, 3 * EM).length > 0;
  return {
    font,
    scale,
    overhang: room.overhang,
    above: clamp(-(bounds?.y ?? ascent) / EM, room.above[0], room.above[1]) * scale,
    below: clamp((bounds ? bounds.y + bounds.height : descent) / EM, room.below[0], room.below[1]) * scale,
    draws(character: string): boolean {
      if (!known.has(character)) {
        const [glyph] = typeface.getGlyphIDs(character, 1);
        known.set(character, !!glyph && hasInk(glyph));
      }
      return known.get(character)!;
    },
  };
}

/**
 * Shapes with Skia Paragraph alone: `drawText` and letter spacing both break Sinhala. `thickening` says by what
 * share of the text size a font's strokes grow on each side.
 */
export function createShaper(
  Skia: SkiaApi,
  typefaces: ReadonlyMap<string, SkTypeface>,
  thickening?: ReadonlyMap<string, number>,
): Shaper {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [id, typeface] of typefaces) provider.registerFont(typeface, id);
  const faces = new Map([...typefaces].map(([id, typeface]) => [id, readFace(Skia, id, typeface)]));
  const draws = (id: string, character: string) => faces.get(id)?.draws(character) ?? false;

  // One builder keeps one shaping cache, so a word's outline, shadow and colours are shaped once.
  const builder = Skia.ParagraphBuilder.Make({ disableHinting: true }, provider);
  const solid = Skia.Paint();
  const invisible = Skia.Paint();
  invisible.setAlphaf(0);
  const words = new Map<string, { runs: Run[]; measure: Measure }>();

  const isEmoji = (run: Run) => run.fontId === SPARE_FONTS.emoji.id;
  const thickeningOf = (run: Run) => thickening?.get(run.fontId) ?? 0;

  function shape(runs: Run[], paintOf: (run: Run) => SkPaint): SkParagraph {
    builder.reset();
    for (const run of runs) {
      const style = { fontFamilies: [run.fontId], fontSize: EM * (faces.get(run.fontId)?.scale ?? 1) };
      // Without a background paint, the web build makes one for each run and never frees it.
      builder.pushStyle(style, paintOf(run), invisible);
      // Skia swallows the first variation selector, and the emoji font needs one to join ❤️‍🔥 or 🏃‍♀️.
      builder.addText(isEmoji(run) ? run.text.replace(/\uFE0F/g, '$&$&') : run.text);
      builder.pop();
    }
    const paragraph = builder.build();
    paragraph.layout(UNBOUNDED_WIDTH);
    return paragraph;
  }

  function wordOf(text: string, fonts: FontChoice) {
    const key = `${fonts.sinhalaFontId} ${fonts.englishFontId} ${text}`;
    const known = words.get(key);
    if (known) return known;
    const runs = splitRuns(text, fonts, draws);
    const paragraph = shape(runs, () => solid);
    const most = (side: 'above' | 'below' | 'overhang', otherwise: number) =>
      runs.reduce((all, run) => Math.max(all, faces.get(run.fontId)?.[side] ?? otherwise), 0);
    const width = paragraph.getMaxIntrinsicWidth() / EM;
    paragraph.dispose();
    const measure = {
      width,
      above: most('above', 1),
      below: most('below', 0.4),
      overhang: most('overhang', 0),
    };
    if (words.size >= MOST_CACHED_WORDS) words.clear();
    words.set(key, { runs, measure });
    return { runs, measure };
  }

  function draw(canvas: SkCanvas, runs: Run[], paintOf: (run: Run) => SkPaint) {
    const paragraph = shape(runs, paintOf);
    paragraph.paint(canvas, 0, -(paragraph.getLineMetrics()[0]?.baseline ?? 0));
    paragraph.dispose();
  }

  return {
    measure: (text, fonts) => wordOf(text, fonts).measure,
    runsOf: (text, fonts) => wordOf(text, fonts).runs,
    paint(canvas, text, fonts, { paint, emoji, spreadEm = 0 }) {
      const { runs } = wordOf(text, fonts);
      if (!spreadEm) draw(canvas, runs, (run) => (!isEmoji(run) ? paint : emoji ? solid : invisible));
      if (!spreadEm && !runs.some(thickeningOf)) return;
      const stroke = paint.copy();
      stroke.setStyle(STROKE);
      stroke.setStrokeJoin(ROUND_JOIN);
      draw(canvas, runs, (run) => {
        const reachEm = spreadEm + thickeningOf(run);
        stroke.setStrokeWidth(2 * reachEm * EM);
        return reachEm > 0 && !isEmoji(run) ? stroke : invisible;
      });
      stroke.dispose();
    },
    dispose() {
      release(builder);
      for (const { font } of faces.values()) font.dispose();
      for (const each of [solid, invisible, provider]) each.dispose();
    },
  };
}
