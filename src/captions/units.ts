import type { Word } from './model';

const SINHALA_UNIT = '[\\u0D85-\\u0DC6](?:(?:\\u0DCA\\u200D|\\u200D\\u0DCA)[\\u0D9A-\\u0DC6])*';
/** க்ஷ and ஸ்ரீ are each one shape. */
const TAMIL_UNIT = '\\u0B95\\u0BCD\\u0BB7|[\\u0BB6\\u0BB8]\\u0BCD\\u0BB0(?=\\u0BC0)';
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const EMOJI_MODIFIERS = '(?:\\uFE0F|[\\u{1F3FB}-\\u{1F3FF}]|[\\u{E0020}-\\u{E007F}])*';
const EMOJI = `\\p{Extended_Pictographic}${EMOJI_MODIFIERS}`;
const SIGNS = '[\\p{M}\\u200C\\u200D]*';
const UNIT = new RegExp(
  `(?:${SINHALA_UNIT}|${TAMIL_UNIT}|${FLAG}|${EMOJI}(?:\\u200D${EMOJI})*|[^])${SIGNS}`,
  'gu',
);

/**
 * Cuts text into the smallest pieces that keep their shape when drawn alone: a Sinhala or Tamil letter with
 * the consonants joined to it and its signs, a whole emoji, or any other character with its accents.
 * Unicode's graphemes will not do, since they cut ශ්‍රී in two.
 */
export const splitUnits = (text: string): string[] => text.match(UNIT) ?? [];

const SINHALA = /[\u0D80-\u0DFF]/;
const TAMIL = /[\u0B80-\u0BFF]/;

/** Sinhala and Tamil write a syllable as one unit, with signs above and below it. */
export const isSyllabic = (text: string): boolean => SINHALA.test(text) || TAMIL.test(text);

/** A word that mixes scripts, such as "videoඑක", counts as Sinhala. */
export const scriptOf = (text: string): Word['script'] => (SINHALA.test(text) ? 'sinhala' : 'latin');

// eslint-disable-next-line no-control-regex
const WORD = /[^\s\u0000-\u001F\u007F-\u009F]+/g;
const VISIBLE = /[^\u200B-\u200F\u2060]/;

/** Splits at white space and control characters. Joiners stay inside their words. */
export const splitWords = (text: string): string[] =>
  (text.match(WORD) ?? []).filter((word) => VISIBLE.test(word));

/** A line holds 32 Sinhala units, 28 Tamil ones or 42 other characters. In these steps all are whole numbers. */
export const LINE_STEPS = 672;
const SINHALA_STEPS = LINE_STEPS / 32;
const TAMIL_STEPS = LINE_STEPS / 28;
export const CHARACTER_STEPS = LINE_STEPS / 42;
const ASCII = /^[ -~]*$/;

export function lineSteps(text: string): number {
  if (ASCII.test(text)) return text.length * CHARACTER_STEPS;
  let steps = 0;
  for (const unit of splitUnits(text))
    steps += SINHALA.test(unit) ? SINHALA_STEPS : TAMIL.test(unit) ? TAMIL_STEPS : CHARACTER_STEPS;
  return steps;
}

/** The share of a line that the text takes: Sinhala units / 32 + Tamil units / 28 + other characters / 42. */
export const lineLoad = (text: string): number => lineSteps(text) / LINE_STEPS;
