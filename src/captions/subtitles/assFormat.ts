import { guardBackslashes } from './markup';

export const centis = (timeMs: number): number => Math.round(timeMs / 10);
export const tenths = (value: number): number => Math.round(value * 10) / 10;

/** libass draws `\{` as a brace. Other renderers open a comment there, which the empty block closes. */
export const escapeText = (text: string): string => guardBackslashes(text).replaceAll('{', '\\{{}');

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
  singlish: 'singlish',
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
