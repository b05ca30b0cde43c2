import tinycolor from 'tinycolor2';
import { smartColorsOf, withSmartColor } from '@/captions/styles/emphasis';
import type { CaptionStyle } from '@/captions/styles/schema';

const OUTLINE_EM = 0.08;
const SHADOW = { blurEm: 0.12, xEm: 0, yEm: 0.05 };

export const opacityOf = (color: string) => tinycolor(color).getAlpha();
export const withOpacity = (color: string, opacity: number) =>
  tinycolor(color).setAlpha(opacity).toHex8String();

/** How a coloured part is read from a style and written to it. Null switches an optional part off. */
interface ColourPart {
  optional?: boolean;
  read: (style: CaptionStyle) => string | null;
  write: (color: string | null, style: CaptionStyle) => Partial<CaptionStyle>;
}

/** A smart style's own colours, the main one first. */
const smartPart = (index: number): ColourPart => ({
  read: (style) => smartColorsOf(style)[index] ?? null,
  write: (color, style) => (color ? withSmartColor(style, index, color) : {}),
});

const PARTS = {
  text: { read: (style) => style.color, write: (color, style) => ({ color: color ?? style.color }) },
  smart1: smartPart(0),
  smart2: smartPart(1),
  highlight: { optional: true, read: (style) => style.highlight, write: (highlight) => ({ highlight }) },
  outline: {
    optional: true,
    read: (style) => style.outline?.color ?? null,
    write: (color, style) => ({
      outline: color === null ? null : { color, widthEm: style.outline?.widthEm ?? OUTLINE_EM },
    }),
  },
  background: {
    optional: true,
    read: (style) => style.background,
    write: (color, style) => ({
      background: color && withOpacity(color, opacityOf(style.background ?? color)),
    }),
  },
  shadow: {
    optional: true,
    read: (style) => style.shadow?.color ?? null,
    write: (color, { shadow }) => ({
      shadow:
        color === null
          ? undefined
          : { ...SHADOW, ...shadow, color: withOpacity(color, opacityOf(shadow?.color ?? color)) },
    }),
  },
  gradient: {
    optional: true,
    read: (style) => style.gradient ?? null,
    write: (color) => ({ gradient: color ?? undefined }),
  },
} satisfies Record<string, ColourPart>;

export type PartName = keyof typeof PARTS;
export const COLOUR_PARTS: Record<PartName, ColourPart> = PARTS;

/** The parts that a style has, or could be given. */
export const partsOf = (style: CaptionStyle): PartName[] =>
  (Object.keys(PARTS) as PartName[]).filter(
    (name) => COLOUR_PARTS[name].optional || COLOUR_PARTS[name].read(style),
  );
