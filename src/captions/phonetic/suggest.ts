import { sum } from '@/utils/numbers';
import { COMMON_WORDS } from './commonWords';
import {
  CONSONANTS,
  FIRST_VOWELS,
  HABITS,
  LAST_VOWELS,
  type Spelling,
  spellings,
  VOWEL_SIGNS,
  VOWELS,
} from './sounds';

const HAL = '\u0DCA';
const JOINER = '\u200D';
const MAX_LETTERS = 30;
const BEAM = 32;

/** What a spelling gains for each letter of a known word that it starts with, and for being one. */
const KNOWN = { perLetter: 0.55, leastLetters: 3, whole: 20 };

const anyOf = (typings: Iterable<string>) => [...typings].sort((a, b) => b.length - a.length).join('|');
const SYLLABLE = new RegExp(
  `(${anyOf(CONSONANTS.keys())})?(?:(ru(?<=[^aeiour]ru)|ai(?=[^aeiou])|${anyOf(VOWELS.keys())}))?`,
  'g',
);

const combine = (heads: readonly Spelling[], tails: readonly Spelling[]): Spelling[] =>
  heads.flatMap((head) =>
    tails.map((tail) => ({ text: head.text + tail.text, cost: head.cost + tail.cost })),
  );

/** A consonant with no vowel. `rest` is what follows it in the typed word. */
function bareSpellings(consonant: string, rest: string): Spelling[] {
  if (consonant === 'ng' && !rest) return spellings('ං');
  if (consonant === 'n') return spellings(/^[khsg]/.test(rest) ? 'ං න්:0.7' : 'න් ං:1.8 ණ්:3');
  const joins = /^[ry][aeiou]/.test(rest) && !/^[ry]$/.test(consonant);
  return combine(CONSONANTS.get(consonant)!, spellings(joins ? `${HAL}${JOINER} ${HAL}:2` : HAL));
}

/** A vowel as it is written after a consonant. */
function signsOf(vowel: string, letters: readonly Spelling[]): Spelling[] {
  if (vowel === 'ru') return spellings(`ෘ ${HAL}${JOINER}රු:0.8 ෲ:2.5 ${HAL}${JOINER}රූ:2.5`);
  if (vowel === 'ai') return spellings('යි ෛ:0.8 ායි:1.5 ැයි:2');
  return letters.map(({ text, cost }) => ({ text: VOWEL_SIGNS[text]!, cost }));
}

/** The ways to write each syllable of a word. */
function syllablesOf(typed: string): Spelling[][] {
  // A vowel after another is spoken with a glide: "hondai" is හොඳයි.
  const word = typed.replace(/([eou]|a(?=i(?:[aeiou]|$)))i/g, '$1yi').replace(/i([aou])/g, 'iy$1');
  return [...word.matchAll(SYLLABLE)]
    .filter(([match]) => match)
    .map(({ 0: match, 1: consonant, 2: vowel, index }) => {
      const rest = word.slice(index + match.length);
      if (!vowel) return bareSpellings(consonant!, rest);
      const isFirst = !/[aeiou]/.test(word.slice(0, index));
      const letters =
        (rest ? isFirst && FIRST_VOWELS.get(vowel) : LAST_VOWELS.get(vowel)) || VOWELS.get(vowel) || [];
      if (consonant) return combine(CONSONANTS.get(consonant)!, signsOf(vowel, letters));
      return vowel === 'ai' ? spellings('අයි ඓ:1 ආයි:1 ඇයි:1') : vowel === 'ru' ? spellings('රු') : letters;
    });
}

/**
 * Offers Sinhala spellings for a word typed in Latin letters. Words found in `texts`, such as the rest of the
 * transcript and the glossary, and everyday words come first, and lend their stems to their other forms.
 */
export function createSuggester(texts: readonly string[]): (typed: string, count?: number) => string[] {
  const known = new Set([...COMMON_WORDS, ...(texts.join(' ').match(/[\u0D80-\u0DFF\u200D]+/g) ?? [])]);
  const starts = new Set<string>();
  for (const word of known) {
    for (let end = Math.min(word.length, MAX_LETTERS); end > 0; end--) starts.add(word.slice(0, end));
  }

  function stemGain(text: string): number {
    let length = text.length;
    while (length >= KNOWN.leastLetters && !starts.has(text.slice(0, length))) length--;
    return length >= KNOWN.leastLetters ? (length - KNOWN.leastLetters + 1) * KNOWN.perLetter : 0;
  }
  const wordGain = (text: string) =>
    (known.has(text) ? KNOWN.whole : stemGain(text)) +
    sum(HABITS.map(([habit, gain]) => (habit.test(text) ? gain : 0)));

  const best = (all: Spelling[], gainOf: (text: string) => number) =>
    all
      .map((spelling) => ({ spelling, rank: spelling.cost - gainOf(spelling.text) }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ spelling }) => spelling);

  return (typed, count = 4) => {
    if (!/^[a-z]+$/i.test(typed) || typed.length > MAX_LETTERS) return [];
    const soFar = (text: string) => (starts.has(text) ? KNOWN.whole : wordGain(text));
    let beam = spellings('');
    for (const ways of syllablesOf(typed.toLowerCase()))
      beam = best(combine(beam.slice(0, BEAM), ways), soFar);
    return [...new Set(best(beam, wordGain).map(({ text }) => text))].slice(0, count);
  };
}

/** The Latin letters that end at the caret, if the caret is at the end of a word. */
export function latinWordBefore(text: string, caret: number): string {
  if (/^[a-z]/i.test(text.slice(caret))) return '';
  return /[a-z]*$/i.exec(text.slice(Math.max(0, caret - MAX_LETTERS - 1), caret))![0];
}
