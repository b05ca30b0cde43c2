import { sum } from '@/utils/numbers';
import type { Phone } from './sounds';
import { englishPhones } from './english';
import { spellNumbers, type Language } from '../../spokenNumbers';
import { sinhalaPhones } from './sinhala';

export interface Pronunciation {
  /** Empty for punctuation, emoji and scripts that the aligner cannot read. */
  phones: Phone[];
  /** Its length at an ordinary pace. */
  ms: number;
  /** It has letters or digits, so it is said aloud even if its sounds are unknown. */
  spoken: boolean;
  /** Punctuation follows, so a pause is likely. */
  endsPhrase: boolean;
}

const SINHALA = /[\u0d80-\u0dff]/;
/** Nobody says a longer run of characters as one word; the cap bounds the work that one can cause. */
const MAX_CHARACTERS = 60;
const UNKNOWN_LETTER_MS = 70;

function pronounceWord(text: string, language: Language): Pronunciation {
  const plain = spellNumbers(text.slice(0, MAX_CHARACTERS), language)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]|\u200c|\u200d/g, '')
    .normalize('NFC');
  const phones = (plain.match(/[a-z]+|[\u0d80-\u0dff]+/gi) ?? []).flatMap((run) =>
    SINHALA.test(run) ? sinhalaPhones(run) : englishPhones(run),
  );
  const spoken = /[\p{L}\p{N}]/u.test(plain);
  const ms = sum(phones.map((phone) => phone.ms)) || (spoken ? plain.length * UNKNOWN_LETTER_MS : 0);
  return { phones, ms, spoken, endsPhrase: /[.,;:!?…—෴]["'”’)]*$/.test(text.slice(-4)) };
}

/** How the word at an index is likely said. Numbers are read in Sinhala when a word near them is Sinhala. */
export function createPronouncer(texts: readonly string[]): (index: number) => Pronunciation {
  const known = new Map<string, Pronunciation>();
  return (index) => {
    const text = texts[index]!;
    const language = SINHALA.test(texts.slice(Math.max(0, index - 2), index + 3).join('')) ? 'si' : 'en';
    const key = language + text;
    if (!known.has(key)) known.set(key, pronounceWord(text, language));
    return known.get(key)!;
  };
}
