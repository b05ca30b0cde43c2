import type { Size } from '@/captions/model';
import { bundledFont } from '@/captions/styles/fonts';
import { paletteOf } from '@/captions/styles/inks';
import type { CaptionStyle } from '@/captions/styles/schema';
import { tenths, toAssColour } from '@/captions/subtitles/assFormat';
import { readFontFacts, readPlayerMetrics } from '../../fonts/fontFile';
import { colourTags, edgeOf, edgeTags, type Tags } from './tags';

/** A font as a player finds and sizes it. Lengths are shares of our text size. */
export interface AssFont {
  family: string;
  bold: boolean;
  ascent: number;
  descent: number;
}

export function assFontOf(id: string, bytes: Uint8Array): AssFont {
  const { bold, ascent, descent } = readPlayerMetrics(bytes);
  const scale = bundledFont(id)?.scale ?? 1;
  // The name comes from a file, and must not end its field or tag.
  const family = readFontFacts(bytes, id)
    .family.replace(/[\s,{}()\\]+/g, ' ')
    .trim();
  return { family, bold, ascent: ascent * scale, descent: descent * scale };
}

/** ASS sizes a font by its ascent plus its descent, where we size it by its em. */
export const fontTags = ({ family, bold, ascent, descent }: AssFont, emPx: number) => ({
  fn: family,
  fs: tenths(emPx * (ascent + descent)),
  b: Number(bold),
});

export const STYLE_COLUMNS =
  'Name, Fontname, Fontsize, PrimaryColour, SecondaryColour, OutlineColour, BackColour, Bold, Italic, Underline, StrikeOut, ScaleX, ScaleY, Spacing, Angle, BorderStyle, Outline, Shadow, Alignment, MarginL, MarginR, MarginV, Encoding';

export interface AssStyle {
  name: string;
  line: string;
  /** What is in force at the start of an event in this style. */
  tags: Tags;
}

export function assStyleOf(name: string, style: CaptionStyle, font: AssFont, frame: Size): AssStyle {
  const emPx = (style.sizePt * Math.min(frame.width, frame.height)) / 1080;
  const { plain, highlight, highlightShape } = paletteOf(style);
  const primary = (highlightShape === 'letters' && highlight) || style.color;
  const edge = edgeOf(plain, emPx);
  const depth = Math.max(0, edge.yshad);
  const { fn, fs, b } = fontTags(font, emPx);
  const colours = [primary, style.color, edge.outline, edge.shadow].map(toAssColour);
  // Spacing stays 0: any letter spacing turns off shaping, and Sinhala falls apart.
  const fields = [name, fn, fs, ...colours, -b, 0, 0, 0, 100, 100, 0, 0, 1, edge.bord, depth, 5, 0, 0, 0, 1];
  const ink = { ...colourTags(1, primary), ...colourTags(2, style.color), ...edgeTags(plain, emPx) };
  return {
    name,
    line: `Style: ${fields.join(',')}`,
    tags: { fn, fs, b, i: 0, fsp: 0, ...ink, blur: 0, xshad: depth, yshad: depth },
  };
}
