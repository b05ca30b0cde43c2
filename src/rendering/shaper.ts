import type { SkCanvas, SkPaint, SkParagraph, SkTypeface } from '@shopify/react-native-skia';
import { bundledFont, FALLBACK_FONT_IDS, isBundledFontId, SPARE_FONTS } from '@/captions/styles/fonts';
import type { CaptionStyle } from '@/captions/styles/schema';
import { clamp } from '@/utils/numbers';
import { release } from './release';
import { splitRuns, type Run } from './runs';
import type { SkiaApi } from './types';

/** Text is shaped at this one size and scaled as it is drawn, so that it wraps alike at every resolution. */
export const EM = 100;

const UNBOUNDED_WIDTH = 1_000_000;
const MOST_CACHED_MEASURES = 4000;
/** A user's font may have long swashes. The built-in ones are known to need less room. */
const ROOM = { bundled: { overhang: 0.25, below: 0.36 }, added: { overhang: 0.8, below: 0.9 } };

export type FontChoice = Pick<CaptionStyle, 'sinhalaFontId' | 'englishFontId'>;

/** As shares of the text size. The ink stays within `above` and `below` the baseline, and `overhang` of each end. */
export interface Measure {
  width: number;
  above: number;
  below: number;
  overhang: number;
}

export interface Shaper {
  measure(text: string, fonts: FontChoice): Measure;
  /** Paints from the left end of the baseline. Emoji keep their own colours, or are left out. */
  paint(canvas: SkCanvas, text: string, fonts: FontChoice, how: { paint: SkPaint; emoji: boolean }): void;
  dispose(): void;
}

/** Shapes with Skia Paragraph alone: `drawText` and letter spacing both break Sinhala. */
export function createShaper(Skia: SkiaApi, typefaces: ReadonlyMap<string, SkTypeface>): Shaper {
  const provider = Skia.TypefaceFontProvider.Make();
  const extents = new Map<string, Omit<Measure, 'width'>>();
  for (const [id, typeface] of typefaces) {
    provider.registerFont(typeface, id);
    const font = Skia.Font(typeface, EM);
    const { bounds, ascent, descent } = font.getMetrics();
    font.dispose();
    const room = isBundledFontId(id) ? ROOM.bundled : ROOM.added;
    extents.set(id, {
      overhang: room.overhang,
      above: clamp(-(bounds?.y ?? ascent) / EM, 0.8, 1.5),
      below: clamp((bounds ? bounds.y + bounds.height : descent) / EM, 0.2, room.below),
    });
  }

  // One builder keeps one shaping cache, so a word's outline, shadow and colours are shaped once.
  const builder = Skia.ParagraphBuilder.Make({ disableHinting: true }, provider);
  const solid = Skia.Paint();
  const invisible = Skia.Paint();
  invisible.setAlphaf(0);
  const measures = new Map<string, Measure>();

  function fontsFor({ kind }: Run, { sinhalaFontId, englishFontId }: FontChoice) {
    const { sinhala, latin } = FALLBACK_FONT_IDS;
    const wanted = {
      sinhala: [sinhalaFontId, sinhala],
      latin: [englishFontId, latin, sinhala],
      emoji: [SPARE_FONTS.emoji.id, latin],
      tamil: [SPARE_FONTS.tamil.id, latin],
    }[kind];
    const families = wanted.filter((id) => typefaces.has(id));
    const first = families[0] ?? latin;
    return { families, first, scale: bundledFont(first)?.scale ?? 1 };
  }

  function shape(text: string, fonts: FontChoice, paint: SkPaint, emoji: boolean): SkParagraph {
    builder.reset();
    for (const run of splitRuns(text)) {
      const { families, scale } = fontsFor(run, fonts);
      const foreground = run.kind !== 'emoji' ? paint : emoji ? solid : invisible;
      // Without a background paint, the web build makes one for each run and never frees it.
      builder.pushStyle({ fontFamilies: families, fontSize: EM * scale }, foreground, invisible);
      // Skia swallows the first variation selector, and the emoji font needs one to join ❤️‍🔥 or 🏃‍♀️.
      builder.addText(run.kind === 'emoji' ? run.text.replace(/\uFE0F/g, '$&$&') : run.text);
      builder.pop();
    }
    const paragraph = builder.build();
    paragraph.layout(UNBOUNDED_WIDTH);
    return paragraph;
  }

  function measure(text: string, fonts: FontChoice): Measure {
    const paragraph = shape(text, fonts, solid, true);
    const size = { width: paragraph.getMaxIntrinsicWidth() / EM, above: 0, below: 0, overhang: 0 };
    paragraph.dispose();
    for (const run of splitRuns(text)) {
      const { first, scale } = fontsFor(run, fonts);
      size.overhang = Math.max(size.overhang, extents.get(first)?.overhang ?? 0);
      size.above = Math.max(size.above, (extents.get(first)?.above ?? 1) * scale);
      size.below = Math.max(size.below, (extents.get(first)?.below ?? 0.4) * scale);
    }
    return size;
  }

  return {
    measure(text, fonts) {
      const key = `${fonts.sinhalaFontId} ${fonts.englishFontId} ${text}`;
      if (measures.size >= MOST_CACHED_MEASURES) measures.clear();
      const size = measures.get(key) ?? measure(text, fonts);
      measures.set(key, size);
      return size;
    },
    paint(canvas, text, fonts, { paint, emoji }) {
      const paragraph = shape(text, fonts, paint, emoji);
      paragraph.paint(canvas, 0, -(paragraph.getLineMetrics()[0]?.baseline ?? 0));
      paragraph.dispose();
    },
    dispose() {
      release(builder);
      for (const each of [solid, invisible, provider]) each.dispose();
    },
  };
}
