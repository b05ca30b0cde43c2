import type { SkCanvas, SkParagraph, SkTypeface } from '@shopify/react-native-skia';
import { splitUnits } from '@/captions/units';
import { release } from '@/rendering/release';
import type { SkiaApi } from '@/rendering/types';
import type { PlacedRun, Run, Style, Weight } from './page';
import { type SpareKind, splitScripts } from './scripts';

export type FontId = `${'plain' | 'latin' | 'sinhala'}-${Weight}` | SpareKind;
export type Fonts = ReadonlyMap<FontId, { bytes: Uint8Array; typeface: SkTypeface }>;

/** The characters that a PDF holds as ordinary text, with their codes in its WinAnsiEncoding. */
export const PLAIN_CODES: ReadonlyMap<string, number> = new Map([
  ...Array.from({ length: 256 }, (_, code) => [String.fromCharCode(code), code] as const).filter(
    ([character]) => !/\p{C}/u.test(character),
  ),
  ...Object.entries({
    '€': 128,
    '…': 133,
    '‘': 145,
    '’': 146,
    '“': 147,
    '”': 148,
    '•': 149,
    '–': 150,
    '—': 151,
    '™': 153,
  }),
]);

/** Text is measured and shaped at this one size, the fonts' own, and scaled as it is drawn. */
const EM = 2048;
const SHAPING_EM = 100;
const UNBOUNDED_WIDTH = 1_000_000;
/** A PDF sets plain text by the letters' widths alone, so a picture does too. */
const LETTER_BY_LETTER = ['kern', 'calt', 'liga', 'ccmp'].map((name) => ({ name, value: 0 }));
const INVISIBLE = /[\p{Cf}\uFE00-\uFE0F]/u;

/** Measures and paints an invoice's text. Shaping is Skia Paragraph's, as for captions. */
export function createTypesetter(Skia: SkiaApi, fonts: Fonts) {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [id, { typeface }] of fonts) provider.registerFont(typeface, id);
  const builder = Skia.ParagraphBuilder.Make({ disableHinting: true }, provider);
  const faces = new Map([...fonts].map(([id, { typeface }]) => [id, Skia.Font(typeface, EM)]));
  const shapedWidths = new Map<string, number>();

  function widthsOf(weight: Weight): ReadonlyMap<string, number> {
    const face = faces.get(`plain-${weight}`)!;
    const characters = [...PLAIN_CODES.keys()];
    const widths = face.getGlyphWidths(face.getGlyphIDs(characters.join('')));
    return new Map(characters.map((character, index) => [character, widths[index]! / EM]));
  }
  /** As shares of the text size. */
  const plainWidths = { regular: widthsOf('regular'), strong: widthsOf('strong') };

  function shape({ text, plain, style }: Omit<Run, 'width'>): SkParagraph {
    const look = { fontSize: SHAPING_EM, color: Skia.Color(style.color) };
    builder.reset();
    if (plain) {
      builder.pushStyle({ ...look, fontFamilies: [`plain-${style.weight}`], fontFeatures: LETTER_BY_LETTER });
      builder.addText(text);
    }
    for (const run of plain ? [] : splitScripts(text)) {
      builder.pushStyle({
        ...look,
        fontFamilies: [
          run.kind === 'latin' || run.kind === 'sinhala' ? `${run.kind}-${style.weight}` : run.kind,
        ],
      });
      builder.addText(run.text);
      builder.pop();
    }
    const paragraph = builder.build();
    paragraph.layout(UNBOUNDED_WIDTH);
    return paragraph;
  }

  function widthOf(run: Omit<Run, 'width'>): number {
    const { text, style } = run;
    if (run.plain)
      return [...text].reduce((sum, character) => sum + plainWidths[style.weight].get(character)!, 0);
    const key = `${style.weight} ${text}`;
    if (!shapedWidths.has(key)) {
      const paragraph = shape(run);
      shapedWidths.set(key, paragraph.getMaxIntrinsicWidth() / SHAPING_EM);
      paragraph.dispose();
    }
    return shapedWidths.get(key)!;
  }

  return {
    Skia,
    plainWidths,
    plainFont: (weight: Weight) => fonts.get(`plain-${weight}`)!.bytes,

    runsOf(text: string, style: Style): Run[] {
      const runs: Omit<Run, 'width'>[] = [];
      for (const unit of splitUnits(text)) {
        const plain = PLAIN_CODES.has(unit);
        const last = runs.at(-1);
        if (last?.plain === plain) last.text += unit;
        else runs.push({ text: unit, plain, style });
      }
      return runs.map((run) => ({ ...run, width: widthOf(run) * style.size }));
    },

    /** The characters of a text that none of the fonts has. */
    lacks: (text: string): string[] =>
      [...new Set(text)].filter(
        (character) =>
          !INVISIBLE.test(character) && [...faces.values()].every((face) => !face.getGlyphIDs(character)[0]),
      ),

    paint(this: void, canvas: SkCanvas, run: PlacedRun) {
      const paragraph = shape(run);
      const scale = run.style.size / SHAPING_EM;
      canvas.save();
      canvas.translate(run.x, run.y);
      canvas.scale(scale, scale);
      paragraph.paint(canvas, 0, -(paragraph.getLineMetrics()[0]?.baseline ?? 0));
      canvas.restore();
      paragraph.dispose();
    },

    dispose() {
      release(builder);
      for (const each of [provider, ...faces.values()]) each.dispose();
    },
  };
}
export type Typesetter = ReturnType<typeof createTypesetter>;
