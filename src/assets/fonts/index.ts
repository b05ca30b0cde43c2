/* eslint-disable @typescript-eslint/no-require-imports */
import type { BundledFontId } from '@/captions/styles/fonts';

// `tools/fonts/generate.mjs` writes these files from the font packages.

export const FONT_ASSETS = {
  'noto-sans-sinhala': require('./generated/noto-sans-sinhala.ttf') as number,
  yaldevi: require('./generated/yaldevi.ttf') as number,
  'gemunu-libre': require('./generated/gemunu-libre.ttf') as number,
  'abhaya-libre': require('./generated/abhaya-libre.ttf') as number,
  'noto-serif-sinhala': require('./generated/noto-serif-sinhala.ttf') as number,
  'stick-no-bills': require('./generated/stick-no-bills.ttf') as number,
  poppins: require('./generated/poppins.ttf') as number,
  montserrat: require('./generated/montserrat.ttf') as number,
  inter: require('./generated/inter.ttf') as number,
  anton: require('./generated/anton.ttf') as number,
  fredoka: require('./generated/fredoka.ttf') as number,
  bangers: require('./generated/bangers.ttf') as number,
  'dm-serif-display': require('./generated/dm-serif-display.ttf') as number,
  'courier-prime': require('./generated/courier-prime.ttf') as number,
  'noto-sans-tamil': require('./generated/noto-sans-tamil.ttf') as number,
  catamaran: require('./generated/catamaran.ttf') as number,
  'baloo-thambi': require('./generated/baloo-thambi.ttf') as number,
  'noto-serif-tamil': require('./generated/noto-serif-tamil.ttf') as number,
  symbols: require('./generated/symbols.ttf') as number,
  brackets: require('./generated/brackets.ttf') as number,
  twemoji: require('./generated/twemoji.ttf') as number,
} satisfies Record<BundledFontId, number>;

export const fontLicence = (id: BundledFontId): string =>
  (require('./generated/licences.json') as Record<BundledFontId, string>)[id];
