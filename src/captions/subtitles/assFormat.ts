import type { Size } from '../model';
import { BUNDLED_FONTS, bundledFont } from '../styles/fonts';

/** Each font's Windows ascent plus descent. ASS sizes a font by that, where we size it by its em. */
export const LINE_HEIGHTS_EM: Record<(typeof BUNDLED_FONTS)[number]['id'], number> = {
  'noto-sans-sinhala': 1.304,
  yaldevi: 1.56,
  'gemunu-libre': 1.196,
  'abhaya-libre': 1.18,
  'noto-serif-sinhala': 1.304,
  'stick-no-bills': 1.859,
  poppins: 1.762,
  montserrat: 1.562,
  inter: 1.43,
  anton: 1.733,
  fredoka: 1.251,
  bangers: 1.757,
  'dm-serif-display': 1.371,
  'courier-prime': 1.318,
};
const USUAL_LINE_HEIGHT_EM = 1.25;

/** The ASS font size that draws a font as large as the app draws it at a size of 1. */
export function assSizeOf(fontId = ''): number {
  const font = BUNDLED_FONTS.find(({ id }) => id === fontId);
  return font ? LINE_HEIGHTS_EM[font.id] * font.scale : USUAL_LINE_HEIGHT_EM;
}

const ONE_WEIGHT: readonly string[] = ['anton', 'bangers', 'dm-serif-display'];

/** The bundled fonts are their families' bold faces. Asking for a bold that doesn't exist smears the letters. */
export const isBold = (fontId: string): boolean =>
  bundledFont(fontId) !== undefined && !ONE_WEIGHT.includes(fontId);

/** Our sizes are points on a frame whose shorter side is 1080. */
export const pixelsPerPoint = (frame: Size): number => Math.min(frame.width, frame.height) / 1080;

const byte = (value: number) => value.toString(16).padStart(2, '0');

/** `#RRGGBB[AA]` as `&HAABBGGRR`, whose alpha counts transparency. */
export function toAssColour(colour: string): string {
  const [red, green, blue, opacity = 'ff'] = colour.slice(1).match(/../g)!;
  return `&H${byte(255 - parseInt(opacity, 16))}${blue}${green}${red}`.toUpperCase();
}

export function fromAssColour(text = ''): string | null {
  const digits = /^&H([0-9a-f]{1,8})&?$/i.exec(text)?.[1];
  if (!digits) return null;
  const [transparency, blue, green, red] = digits.padStart(8, '0').match(/../g)!;
  const opacity = transparency === '00' ? '' : byte(255 - parseInt(transparency, 16));
  return `#${red}${green}${blue}${opacity}`.toUpperCase();
}

export const PROJECT_STYLE = 'Default';

/** A header line with this key and a style's name notes the look that the style was made from. */
export const LOOK_KEY = 'Caption Studio Look ';

/** What an event of ours is, in its Effect column, when it is not a caption's first line. Players ignore these. */
export const EFFECTS = {
  wrapped: 'next line',
  broken: 'new line',
  cutWord: 'rest of word',
  second: 'second language',
  title: 'title',
  shape: 'shape',
} as const;

/** A value that players pass over, with nothing in it that could end a tag, a block or a line. */
export const writeNote = (value: unknown): string =>
  JSON.stringify(value).replace(/[%{}()\\\u2028\u2029]/g, (sign) =>
    /[()]/.test(sign) ? `%${sign.charCodeAt(0).toString(16)}` : encodeURIComponent(sign),
  );

/** Undefined when the note is damaged. */
export function readNote(note: string): unknown {
  try {
    return JSON.parse(decodeURIComponent(note.replace(/[()]/g, '')));
  } catch {
    return undefined;
  }
}
