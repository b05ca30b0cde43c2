import { FALLBACK_FONT_IDS, SPARE_FONTS, tamilFontBeside } from '@/captions/styles/fonts';
import type { CaptionStyle } from '@/captions/styles/schema';
import { splitUnits } from '@/captions/units';

export type FontChoice = Pick<CaptionStyle, 'sinhalaFontId' | 'englishFontId'>;

/** Text that one font draws. */
export interface Run {
  fontId: string;
  text: string;
  /** No font that is loaded has it. A phone may find one of its own; a browser draws boxes. */
  missing?: boolean;
}

/** Whether a font is loaded and has ink for a character. */
export type Draws = (fontId: string, character: string) => boolean;

// ©, ®, ™, ✔ and ✖ are emoji only when a variation selector asks for it.
const PICTOGRAPH =
  '(?![©®™✔✖](?!\\uFE0F))\\p{Extended_Pictographic}|\\p{Regional_Indicator}|[\\d#*]\\uFE0F?\\u20E3';
const EMOJI = new RegExp(`^(?:${PICTOGRAPH})`, 'u');
const SINHALA = /^[\u0D80-\u0DFF]/;
const TAMIL = /^[\u0B80-\u0BFF]/;
const SYMBOL = /^[\u2010-\u2BFF]/;
const BRACKET = /^[\u3001-\u301B]/;
const LETTER = /^\p{L}/u;
/** Joiners, selectors and tags steer the shaper, and need no glyph. */
const UNSEEN = /[\s\p{Cf}]|[\uFE00-\uFE0F]/gu;

export type UnitKind = 'sinhala' | 'tamil' | 'emoji' | 'latin';

export function kindOf(unit: string): UnitKind {
  if (unit.length === 1 && unit <= '~') return 'latin';
  return SINHALA.test(unit) ? 'sinhala' : TAMIL.test(unit) ? 'tamil' : EMOJI.test(unit) ? 'emoji' : 'latin';
}

/** The fonts that may draw a unit, best first. */
export function candidatesFor(unit: string, { sinhalaFontId, englishFontId }: FontChoice): string[] {
  const kind = kindOf(unit);
  if (kind === 'sinhala') return [sinhalaFontId, FALLBACK_FONT_IDS.sinhala];
  if (kind === 'tamil') return [tamilFontBeside(englishFontId)];
  return [
    ...(kind === 'emoji' ? [SPARE_FONTS.emoji.id] : []),
    englishFontId,
    FALLBACK_FONT_IDS.latin,
    ...(SYMBOL.test(unit) ? [SPARE_FONTS.symbols.id] : []),
    ...(BRACKET.test(unit) ? [SPARE_FONTS.brackets.id] : []),
    FALLBACK_FONT_IDS.sinhala,
  ];
}

/** Old keyboards spell a vowel as another one and a sign, which a shaper would put on a dotted circle. */
const WHOLE_VOWELS: Record<string, string> = {
  අා: 'ආ',
  අැ: 'ඇ',
  අෑ: 'ඈ',
  උෟ: 'ඌ',
  ඍෘ: 'ඎ',
  එ්: 'ඒ',
  එෙ: 'ඓ',
  ඔ්: 'ඕ',
  ඔෟ: 'ඖ',
};
const SPLIT_VOWEL = new RegExp(Object.keys(WHOLE_VOWELS).join('|'), 'g');

/**
 * Cuts a word where its font changes. Its English letters all come from one font: the chosen one, in the case
 * that it has if it has only one, or else the fallback.
 */
export function splitRuns(word: string, fonts: FontChoice, draws: Draws): Run[] {
  const has = (fontId: string, text: string) =>
    [...text.replace(UNSEEN, '')].every((character) => draws(fontId, character));
  const isEnglish = (unit: string) => kindOf(unit) === 'latin' && LETTER.test(unit);
  const whole = word.normalize().replace(SPLIT_VOWEL, (pair) => WHOLE_VOWELS[pair]!);
  const units = [whole, whole.toUpperCase(), whole.toLowerCase()]
    .map(splitUnits)
    .find((each) => has(fonts.englishFontId, each.filter(isEnglish).join('')));
  const choice = units ? fonts : { ...fonts, englishFontId: FALLBACK_FONT_IDS.latin };

  const runs: Run[] = [];
  for (const unit of units ?? splitUnits(whole)) {
    const found = candidatesFor(unit, choice).find((fontId) => has(fontId, unit));
    const run: Run = found
      ? { fontId: found, text: unit }
      : { fontId: FALLBACK_FONT_IDS.latin, text: unit, missing: true };
    const last = runs.at(-1);
    if (last?.fontId === run.fontId && last.missing === run.missing) last.text += unit;
    else runs.push(run);
  }
  return runs;
}
