import { BLANK } from '../draft';
import type { ScriptLanguage } from '../model';

/** `language`: the wrong letters altogether. `register`: written Sinhala where spoken was asked for. */
export type LanguageFault = 'language' | 'register';

/** The least share of words in Sinhala letters. Brand names and borrowed words stay Latin in each. */
const LEAST_SINHALA = { spoken: 0.5, formal: 0.5, mixed: 0.25 };
const MOST_STRAY = 0.1;

/** Verb endings that only written Sinhala has: යමි, ගියෙමු, ගියේය, කළාය, කරන ලදී. */
const LITERARY_ENDING = /(?:මි|ෙමු|[ේෝ]ය|(?:ුණා|ුවා|ළා|ියා)ය|ලද[ීි]|න්නෙහි|නු ඇත)$/;
const MOST_LITERARY = 0.25;

export function languageFault(spoken: string, language: ScriptLanguage): LanguageFault | null {
  const text = spoken.normalize('NFC').replace(BLANK, ' ');
  const words = text.split(/\s+/).filter((word) => /\p{L}/u.test(word));
  if (words.length === 0) return null;
  const share = (pattern: RegExp) => words.filter((word) => pattern.test(word)).length / words.length;

  const sinhala = share(/[\u0D80-\u0DFF]/);
  if (1 - share(/[A-Za-z\u0D80-\u0DFF]/) > MOST_STRAY) return 'language';
  if (language === 'english') return sinhala > MOST_STRAY ? 'language' : null;
  if (sinhala < LEAST_SINHALA[language]) return 'language';
  if (language === 'formal') return null;

  const sentences = text
    .split(/[.!?\n]+/)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
  const literary = sentences.filter((sentence) => LITERARY_ENDING.test(sentence)).length;
  return literary > MOST_LITERARY * sentences.length ? 'register' : null;
}

const LANGUAGE_NAME =
  /english|sinhal|singlish|tamil|hindi|translat|language|සිංහල|ඉංග්‍?ර[ීි]සි|ඉංග්ලිෂ්|දෙමළ|දෙමල|පරිවර්ත|භාෂා/i;

/** Whether an instruction may be asking for another language. */
export const asksForLanguage = (instruction: string): boolean => LANGUAGE_NAME.test(instruction);
