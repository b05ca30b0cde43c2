import { clockFields } from '../clock';

/**
 * SRT has no escapes and ASS has few. This invisible character, put inside text that would read as markup,
 * keeps it text in any player. Reading a file takes it out again.
 */
export const WORD_JOINER = '\u2060';

export const withoutJoiners = (text: string): string => text.replaceAll(WORD_JOINER, '');

/** Keeps a backslash from starting one of the escapes that ASS renderers know, in SRT files too. */
export const guardBackslashes = (text: string): string =>
  text.replace(/\\(?=[Nnh{}]|$)/g, `\\${WORD_JOINER}`);

export function formatTimestamp(timeMs: number, separator: ',' | '.'): string {
  const { hours, minutes, seconds, millis } = clockFields(timeMs);
  return `${String(hours).padStart(2, '0')}:${minutes}:${seconds}${separator}${millis}`;
}
