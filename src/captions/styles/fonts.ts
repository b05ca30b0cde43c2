export type FontScript = 'sinhala' | 'latin';

export interface FontInfo {
  id: string;
  family: string;
  script: FontScript;
}

/** Nobody picks these. Each is loaded only for text that needs it. */
export const SPARE_FONTS = {
  emoji: { id: 'twemoji', family: 'Twemoji', scale: 0.95 },
  symbols: { id: 'symbols', family: 'DejaVu Sans', scale: 1 },
  brackets: { id: 'brackets', family: 'Noto Sans Yi', scale: 1 },
  tamil: { id: 'noto-sans-tamil', family: 'Noto Sans Tamil', scale: 0.92 },
  heavyTamil: { id: 'catamaran', family: 'Catamaran', scale: 1 },
  roundTamil: { id: 'baloo-thambi', family: 'Baloo Thambi 2', scale: 1 },
  serifTamil: { id: 'noto-serif-tamil', family: 'Noto Serif Tamil', scale: 0.9 },
} as const;

/** `scale` evens out how large the families look at one size, so that any Sinhala font sits well beside any English one. */
export const BUNDLED_FONTS = [
  { id: 'noto-sans-sinhala', family: 'Noto Sans Sinhala', script: 'sinhala', scale: 0.96 },
  { id: 'yaldevi', family: 'Yaldevi', script: 'sinhala', scale: 1 },
  { id: 'gemunu-libre', family: 'Gemunu Libre', script: 'sinhala', scale: 1.24 },
  { id: 'abhaya-libre', family: 'Abhaya Libre', script: 'sinhala', scale: 1.26 },
  { id: 'noto-serif-sinhala', family: 'Noto Serif Sinhala', script: 'sinhala', scale: 0.96 },
  { id: 'stick-no-bills', family: 'Stick No Bills', script: 'sinhala', scale: 1.14 },
  { id: 'poppins', family: 'Poppins', script: 'latin', scale: 1 },
  { id: 'montserrat', family: 'Montserrat', script: 'latin', scale: 0.98 },
  { id: 'inter', family: 'Inter', script: 'latin', scale: 1 },
  { id: 'anton', family: 'Anton', script: 'latin', scale: 0.92 },
  { id: 'fredoka', family: 'Fredoka', script: 'latin', scale: 1.06 },
  { id: 'bangers', family: 'Bangers', script: 'latin', scale: 1.08 },
  { id: 'dm-serif-display', family: 'DM Serif Display', script: 'latin', scale: 1.08 },
  { id: 'courier-prime', family: 'Courier Prime', script: 'latin', scale: 1.06 },
] as const satisfies readonly (FontInfo & { scale: number })[];

export const ALL_FONTS = [...BUNDLED_FONTS, ...Object.values(SPARE_FONTS)];

export type BundledFontId = (typeof ALL_FONTS)[number]['id'];

/** These draw the characters that a chosen font lacks, and stand in for a font that was removed. */
export const FALLBACK_FONT_IDS = {
  sinhala: 'noto-sans-sinhala',
  latin: 'inter',
} as const satisfies Record<FontScript, BundledFontId>;

const TAMIL_BESIDE = new Map<string, BundledFontId>([
  ['montserrat', SPARE_FONTS.heavyTamil.id],
  ['anton', SPARE_FONTS.heavyTamil.id],
  ['fredoka', SPARE_FONTS.roundTamil.id],
  ['bangers', SPARE_FONTS.roundTamil.id],
  ['dm-serif-display', SPARE_FONTS.serifTamil.id],
  ['courier-prime', SPARE_FONTS.serifTamil.id],
]);

/** Tamil is drawn in the font whose character is nearest to the style's English one. */
export const tamilFontBeside = (englishFontId: string): BundledFontId =>
  TAMIL_BESIDE.get(englishFontId) ?? SPARE_FONTS.tamil.id;

export const isTamilFont = (id: BundledFontId): boolean =>
  id === SPARE_FONTS.tamil.id || [...TAMIL_BESIDE.values()].includes(id);

export const bundledFont = (id: string) => ALL_FONTS.find((font) => font.id === id);

export const isBundledFontId = (id: string): id is BundledFontId => bundledFont(id) !== undefined;
