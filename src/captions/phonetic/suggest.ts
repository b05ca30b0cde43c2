import { COMMON_WORDS } from './commonWords';
import { CONSONANTS, VOWEL_SIGNS, VOWELS } from './sounds';

const HAL = '\u0DCA';
const JOINER = '\u200D';
const MAX_LETTERS = 30;
const BEAM = 24;

const anyOf = (spellings: Iterable<string>) => [...spellings].sort((a, b) => b.length - a.length).join('|');
const SYLLABLE = new RegExp(`(${anyOf(CONSONANTS.keys())})?(${anyOf(VOWELS.keys())})?`, 'g');

interface Spelling {
  text: string;
  /** How far it is from the likeliest reading of each letter. */
  cost: number;
}

const ranked = (texts: readonly string[]): Spelling[] => texts.map((text, cost) => ({ text, cost }));

/** A consonant with no vowel. `rest` is what follows it in the typed word. */
function bareSpellings(consonant: string, rest: string): Spelling[] {
  if (consonant === 'ng' && !rest) return ranked(['ං']);
  const stopped = CONSONANTS.get(consonant)!.map((letter) => letter + HAL);
  if (consonant === 'n') return ranked(/^[khs]/.test(rest) ? ['ං', ...stopped] : [...stopped, 'ං']);
  const joins = /^[ry][aeiou]/.test(rest) && !/^[ry]$/.test(consonant);
  return ranked(joins ? [...stopped.map((text) => text + JOINER), ...stopped] : stopped);
}

function vowelSpellings(vowel: string, before: string, rest: string): Spelling[] {
  // Verbs end in a long -vaa and -laa that nobody types.
  const long = !rest && vowel === 'a' && /(?:n[ae][vw]|[^l]{3}al)$/.test(before);
  return ranked(long ? ['ආ', 'අ'] : VOWELS.get(vowel)!);
}

/** The ways to write each syllable of a word. */
function syllablesOf(typed: string): Spelling[][] {
  // A vowel after another is spoken with a glide: "hondai" is හොඳයි.
  const word = typed.replace(/([aeou])i/g, '$1yi').replace(/i([aou])/g, 'iy$1');
  return [...word.matchAll(SYLLABLE)]
    .filter(([match]) => match)
    .map(({ 0: match, 1: consonant, 2: vowel, index }) => {
      const rest = word.slice(index + match.length);
      if (!vowel) return bareSpellings(consonant!, rest);
      const vowels = vowelSpellings(vowel, word.slice(0, index) + (consonant ?? ''), rest);
      if (!consonant) return vowels;
      return ranked(CONSONANTS.get(consonant)!).flatMap((letter) =>
        vowels.map(({ text, cost }) => ({
          text: letter.text + VOWEL_SIGNS[text]!,
          cost: letter.cost + cost,
        })),
      );
    });
}

function likeliest(syllables: readonly Spelling[][], mayContinue: (start: string) => boolean): string[] {
  let beam: Spelling[] = [{ text: '', cost: 0 }];
  for (const ways of syllables) {
    beam = beam
      .flatMap((start) =>
        ways.map(({ text, cost }) => ({ text: start.text + text, cost: start.cost + cost })),
      )
      .filter(({ text }) => mayContinue(text))
      .sort((a, b) => a.cost - b.cost)
      .slice(0, BEAM);
  }
  return beam.map(({ text }) => text);
}

/**
 * Offers Sinhala spellings for a word typed in Latin letters. Words found in `texts`, such as the rest of
 * the transcript and the glossary, and everyday words come before spellings made by rule alone.
 */
export function createSuggester(texts: readonly string[]): (typed: string, count?: number) => string[] {
  const known = new Set([...COMMON_WORDS, ...(texts.join(' ').match(/[\u0D80-\u0DFF\u200D]+/g) ?? [])]);
  const starts = new Set<string>();
  for (const word of known) {
    for (let end = Math.min(word.length, MAX_LETTERS); end > 0; end--) starts.add(word.slice(0, end));
  }

  return (typed, count = 4) => {
    if (!/^[a-z]+$/i.test(typed) || typed.length > MAX_LETTERS) return [];
    const syllables = syllablesOf(typed.toLowerCase());
    const familiar = likeliest(syllables, (start) => starts.has(start)).filter((word) => known.has(word));
    return [...new Set([...familiar, ...likeliest(syllables, () => true)])].slice(0, count);
  };
}

/** The Latin letters that end at the caret, if the caret is at the end of a word. */
export function latinWordBefore(text: string, caret: number): string {
  if (/^[a-z]/i.test(text.slice(caret))) return '';
  return /[a-z]*$/i.exec(text.slice(Math.max(0, caret - MAX_LETTERS - 1), caret))![0];
}
