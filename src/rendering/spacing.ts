import { isGlow, shadowsOf, type Ink, type Palette } from '@/captions/styles/inks';
import type { Emphasis } from '@/captions/styles/smart';

// Every length here is a share of the text size.

/** Sinhala's vowel signs stack above and hang below, so its lines are taller. */
export const LINE_HEIGHT = { sinhala: 1.36, latin: 1.16 };

/** How far the baseline lies under the middle of a line. */
export const BASELINE = { sinhala: 0.31, latin: 0.33, capitals: 0.37 };

export const PILL = { paddingX: 0.2, radius: 0.26 };
export const UNDERLINE = { thickness: 0.11 };
export const CARET = { gap: 0.07, width: 0.08, height: 0.95 };
export const BACKGROUND = { radius: 0.28, lines: { x: 0.38, y: 0.17 }, block: { x: 0.5, y: 0.28 } };

const SPACE = 0.25;

/** A blur has faded to nothing at about this many times its radius. */
const BLUR_REACH = 2.6;

export function wordGap({ plain, highlight, highlightShape }: Palette): number {
  const pills = highlight !== null && highlightShape !== 'letters' && highlightShape !== 'underline';
  return SPACE + (plain.outline?.widthEm ?? 0) * (pills ? 1.5 : 1) + (pills ? 0.06 : 0);
}

/** The room that a word's sticker takes on each side. */
export const stickerPadding = ({ badge }: Emphasis): number => (badge ? PILL.paddingX : 0);

/** How far a shadow's shape stands out from the letters, before it is blurred. */
export function shadowSpread({ outline, shadow }: Ink): number {
  if (!shadow) return 0;
  const around = outline?.widthEm ?? 0;
  if (isGlow(shadow)) return around + 0.07;
  if (shadow.blurEm > 0) return Math.max(around, 0.06);
  // A stroke is hollow, which shows once it has moved out from under a thin outline.
  return Math.hypot(shadow.xEm, shadow.yEm) > 2 * around ? 0 : around;
}

/** How far outlines and shadows stand out from the letters. */
export function bleedOf(palette: Palette) {
  const outline = palette.plain.outline?.widthEm ?? 0;
  const bleed = { side: outline, above: outline, below: outline };
  for (const ink of shadowsOf(palette)) {
    const { blurEm = 0, xEm = 0, yEm = 0 } = ink.shadow ?? {};
    const shadow = shadowSpread(ink) + blurEm * BLUR_REACH;
    bleed.side = Math.max(bleed.side, shadow + Math.abs(xEm));
    bleed.above = Math.max(bleed.above, shadow - yEm);
    bleed.below = Math.max(bleed.below, shadow + yEm);
  }
  return bleed;
}
