import englishSyllables from 'syllable';
import { spellNumbers } from '../spokenNumbers';
import { scriptOf } from '../units';

/** Syllables to be spoken in each language. A heavy English syllable counts for more than a light one. */
export interface Syllables {
  sinhala: number;
  latin: number;
}
export type Tongue = keyof Syllables;

const TOKEN = /[\u0D80-\u0DFF\u200D]+|[A-Za-zÀ-ɏ]+(?:['’][A-Za-z]+)*|\d+(?:[,.]\d+)*%?|[&@+]/g;

/** A vowel, or a consonant that keeps its vowel: one with no hal sign, which a touching joiner may precede. */
const SINHALA_NUCLEUS = /[\u0D85-\u0D96]|[\u0D9A-\u0DC6](?!\u200D?\u0DCA)/g;
/** යි and වු close the syllable before them, as in ලස්සනයි and කවුද. */
const SINHALA_GLIDE = /[^\u0DCA\u200D](?=යි|වු)/g;

const matches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

// The library tries dozens of patterns on each word, and the editor counts on every keystroke.
const REMEMBERED_WORDS = 5000;
const remembered = new Map<string, number>();

/**
 * English syllables differ too much to be counted alike: "strength" outlasts "a", and those of a long word are
 * hurried. These weights are a least-squares fit to 203 words of unscripted speech, scaled so that an average
 * syllable is 1.
 */
const weighEnglish = (word: string) =>
  0.49 + 0.15 * Math.max(1, englishSyllables(word)) + 0.26 * matches(word, /[b-df-hj-np-tv-xz]/gi);

function inEnglishWord(word: string): number {
  if (word === 'Rs' || word === 'LKR') return 2;
  if (/^[A-Z]{2,3}$|^[B-DF-HJ-NP-TV-XZ]+$/.test(word)) return word.length + 2 * matches(word, /W/g);
  if (remembered.size > REMEMBERED_WORDS) remembered.clear();
  if (!remembered.has(word)) remembered.set(word, weighEnglish(word));
  return remembered.get(word)!;
}

function inSinhalaWord(word: string): number {
  if (word === 'රු') return 3;
  return Math.max(0, matches(word, SINHALA_NUCLEUS) - matches(word, SINHALA_GLIDE));
}

/** The syllables of a number written in digits, such as `2,500`, `4.5`, `20%`, `1998` or a phone number. */
export function numeralSyllables(numeral: string, tongue: Tongue): number {
  if (tongue === 'sinhala') return inSinhalaWord(spellNumbers(numeral, 'si'));
  // The library hears the silent e of "nineteen" and "ninety".
  return englishSyllables(spellNumbers(numeral, 'en').replace(/ninet/g, 'nint'));
}

/** Digits are read in `numbersIn`: Sinhala where the text has any, unless the caller knows better. */
export function countSyllables(text: string, numbersIn: Tongue = scriptOf(text)): Syllables {
  const count = { sinhala: 0, latin: 0 };
  for (const token of text.normalize('NFC').match(TOKEN) ?? []) {
    if (/^\d/.test(token)) count[numbersIn] += numeralSyllables(token, numbersIn);
    else if (token >= '\u0D80') count.sinhala += inSinhalaWord(token);
    else count.latin += inEnglishWord(token);
  }
  return count;
}
