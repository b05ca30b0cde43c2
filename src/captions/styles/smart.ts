import { clamp } from '@/utils/numbers';
import type { Word } from '../model';
import { splitUnits } from '../units';
import { COMMON_WORDS, NUMBER_WORDS, QUESTION_WORDS, SINHALA_NUMBER_STEMS } from './wordLists';

/** How a smart style sets one word apart. */
export interface Emphasis {
  scale?: number;
  color?: string;
  /** The word is printed on a sticker of this colour. */
  badge?: string;
  /** Clockwise, in degrees. */
  turn?: number;
  /** Leans forward by this share of its height. */
  lean?: number;
}

type SmartRule = (words: readonly Word[]) => Emphasis[];

const YELLOW = '#FFE11A';
const GREEN = '#3DFF6E';
const AMBER = '#FFB020';
const RED = '#FF4530';
const SKY = '#5CE1FF';
const MAGENTA = '#E0147A';

/** About how long a syllable lasts in ordinary speech, in both languages. */
const USUAL_SYLLABLE_MS = 190;

const bare = ({ text }: Word) =>
  text
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[^\u0D80-\u0DFFa-z0-9'\-\u200D]/g, '');

/** A Sinhala unit says about as much as a syllable; for English, runs of vowels are close enough. */
const syllablesOf = (word: Word) =>
  Math.max(
    1,
    word.script === 'sinhala'
      ? splitUnits(bare(word)).filter((unit) => !unit.endsWith('\u0DCA')).length
      : (bare(word).match(/[aeiouy]+|\d/g)?.length ?? 0),
  );

function isNumber(word: Word): boolean {
  const text = bare(word);
  return (
    /\d/.test(text) ||
    text.split('-').every((part) => NUMBER_WORDS.has(part)) ||
    SINHALA_NUMBER_STEMS.has(text.replace(/(කින්|කට|ක්|යි|ට)$/, ''))
  );
}

/** Zero for a word that cannot be a key word. Longer and louder words weigh more. */
function weightOf(word: Word): number {
  const text = bare(word);
  const length = word.script === 'sinhala' ? splitUnits(text).length * 1.8 : text.length;
  if (/\d/.test(text)) return 9;
  if (length < 4 || COMMON_WORDS.has(text)) return 0;
  return Math.min(length, 10) + clamp(word.loudnessDb ?? 0, -6, 6) / 2;
}

const keywords: SmartRule = (words) => {
  const [first, second] = words
    .map((word, index) => ({ index, weight: weightOf(word) }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight || a.index - b.index);
  return words.map((_, index) => {
    if (index === first?.index) return { color: GREEN, scale: 1.25 };
    return index === second?.index && words.length >= 5 ? { color: YELLOW, scale: 1.1 } : {};
  });
};

/** Words that were never measured against the audio go by their exclamation marks. */
const loudness: SmartRule = (words) =>
  words.map((word) => {
    const db = word.loudnessDb ?? (word.text.includes('!') ? 6 : 0);
    if (db >= 5) return { color: RED, scale: 1.32, turn: -2 };
    if (db >= 2) return { color: AMBER, scale: 1.18 };
    return db <= -5 ? { scale: 0.82 } : {};
  });

const pace: SmartRule = (words) =>
  words.map((word) => {
    const stretch = (word.endMs - word.startMs) / (syllablesOf(word) * USUAL_SYLLABLE_MS);
    if (stretch >= 1.6) return { color: AMBER, scale: 1.22 };
    return stretch <= 0.7 ? { color: SKY, scale: 0.92, lean: 0.24 } : {};
  });

/** A sentence asks if it ends in a question mark, or runs on past the caption after a word that only asks. */
const questions: SmartRule = (words) => {
  const emphases: Emphasis[] = [];
  let sentence: Word[] = [];
  for (const [index, word] of words.entries()) {
    sentence.push(word);
    const ending = /[.!?෴]+(?=["'”’)]*$)/.exec(word.text)?.[0];
    if (ending === undefined && index < words.length - 1) continue;
    const asking = sentence.findIndex((each) => QUESTION_WORDS.has(bare(each)));
    // "What" also joins clauses, so in English it counts only where it opens the sentence.
    const opens =
      sentence[asking]?.script === 'sinhala' || (asking === 0 && /^[A-Z]/.test(sentence[0]!.text));
    const asks = ending === undefined ? opens : ending.includes('?');
    const stickerAt = asking >= 0 ? asking : sentence.length - 1;
    for (let at = 0; at < sentence.length; at++) {
      if (!asks) emphases.push({});
      else emphases.push(at === stickerAt ? { badge: YELLOW, scale: 1.1, turn: -3 } : { color: MAGENTA });
    }
    sentence = [];
  }
  return emphases;
};

const SMART_RULES = {
  keywords,
  numbers: (words) => words.map((word) => (isNumber(word) ? { badge: GREEN, scale: 1.2, turn: -2 } : {})),
  loudness,
  script: (words) => words.map((word) => ({ color: word.script === 'sinhala' ? '#FFCB47' : SKY })),
  pace,
  questions,
} satisfies Record<string, SmartRule>;

export type SmartId = keyof typeof SMART_RULES;
export const SMART_IDS = Object.keys(SMART_RULES) as SmartId[];

/** One emphasis for each word. A rule sees one caption alone, so an edit elsewhere never changes it. */
export function emphasesOf(smart: string | null, words: readonly Word[]): Emphasis[] {
  const id = SMART_IDS.find((each) => each === smart);
  return id ? SMART_RULES[id](words) : words.map(() => ({}));
}
