import { animationOf } from '../animations';
import { hueOf, inkOn, isDark, opacityOf, readsOn, shadeFor, tintOf } from './colours';
import type { CaptionStyle } from './schema';
import type { Emphasis } from './smart';

const LENT_HIGHLIGHT = { letters: '#FFE11A', pill: '#7C3AED' };

const HALO = { blurEm: 0.07, xEm: 0, yEm: 0.02 };

/** Everything that goes into drawing one word, from the back to the front. */
export interface Ink {
  pill?: string;
  underline?: string;
  shadow?: CaptionStyle['shadow'];
  outline: CaptionStyle['outline'];
  color: string;
  /** The colour that the letters fade to at the bottom. */
  gradient?: string;
}

/** A style with its gaps filled, so that any mix of the user's choices stays legible. */
export interface Palette {
  plain: Ink;
  /** Neither an outline nor a background stands between the letters and the footage. */
  bare: boolean;
  /** What the letters are read against. */
  ground: string;
  highlight: string | null;
  highlightShape: NonNullable<CaptionStyle['highlightShape']> | 'travellingPill';
}

export function paletteOf(style: CaptionStyle): Palette {
  const animation = animationOf(style.animation);
  const outline = style.outline?.widthEm ? style.outline : null;
  const panel = style.background !== null && opacityOf(style.background) >= 0.4 ? style.background : null;
  const ground = outline?.color ?? panel ?? inkOn(style.color);

  const pill = animation?.travellingPill || style.highlightShape === 'pill';
  const lent = pill ? LENT_HIGHLIGHT.pill : shadeFor(LENT_HIGHLIGHT.letters, ground);
  return {
    plain: { color: style.color, gradient: style.gradient, outline, shadow: style.shadow },
    bare: !outline && !panel,
    ground,
    highlight: style.highlight ?? (animation?.needsHighlight ? lent : null),
    highlightShape: animation?.travellingPill ? 'travellingPill' : (style.highlightShape ?? 'letters'),
  };
}

export const isGlow = ({ color, blurEm, xEm, yEm }: NonNullable<Ink['shadow']>): boolean =>
  blurEm > 0 && xEm === 0 && yEm === 0 && !isDark(color);

const sticker = (pill: string): Ink => ({ pill, color: inkOn(pill), outline: null });

/** Bare letters would vanish on footage of their own tone, so they get a halo of the opposite one. */
function lettersIn(color: string, { plain, bare }: Palette): Ink {
  const { shadow, outline } = plain;
  if (color === plain.color && (!bare || (shadow && readsOn(color, shadow.color)))) return plain;
  const gradient = plain.gradient && (color === plain.color ? plain.gradient : color);
  const ink = {
    ...plain,
    color: gradient && color !== plain.color && !isDark(color) ? tintOf(color) : color,
    gradient,
  };
  if (bare && !(shadow && readsOn(color, shadow.color)))
    return { ...ink, shadow: { ...HALO, color: inkOn(color) } };
  // A glow is the light of its letters.
  if (bare || !shadow || !isGlow(shadow)) return ink;
  const tube = outline && { ...outline, color: shadeFor(hueOf(color, 0.2), ink.color) };
  return { ...ink, outline: tube, shadow: { ...shadow, color: hueOf(color, 0.5) } };
}

/** Every shadow that a word in this palette can have, whatever its colour. */
export const shadowsOf = ({ plain, bare }: Palette): Ink[] =>
  bare ? [plain, { ...plain, shadow: { ...HALO, color: plain.color } }] : [plain];

/** A word that is not being spoken. */
export function restingInk(palette: Palette, { badge, color, exact }: Emphasis): Ink {
  if (badge) return sticker(badge);
  return lettersIn(
    color && !exact ? shadeFor(color, palette.ground) : (color ?? palette.plain.color),
    palette,
  );
}

/** The word being spoken. Null if it looks no different. */
export function spokenInk(palette: Palette, emphasis: Emphasis): Ink | null {
  const { highlight, highlightShape } = palette;
  if (highlight === null) return null;
  if (emphasis.badge) return sticker(highlight);
  const resting = restingInk(palette, emphasis);
  if (highlightShape === 'letters') return emphasis.held ? null : lettersIn(highlight, palette);
  if (highlightShape === 'underline') return { ...resting, underline: highlight };

  const letters = resting.outline
    ? { ...resting, shadow: undefined }
    : { color: inkOn(highlight), outline: null };
  return highlightShape === 'pill' ? { ...letters, pill: highlight } : letters;
}
