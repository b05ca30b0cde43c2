import { clamp } from '@/utils/numbers';
import type { Word } from '../model';
import { isSyllabic, splitUnits } from '../units';
import { COMMON_WORDS, NUMBER_WORDS, QUESTION_WORDS, SINHALA_NUMBER_STEMS } from './wordLists';

/** How one word is set apart. */
export interface Emphasis {
  scale?: number;
  color?: string;
  /** Somebody chose the colour, so it is not shaded for contrast. */
  exact?: boolean;
  /** The word keeps its colour while it is spoken. */
  held?: boolean;
  /** The word is printed on a sticker of this colour. */
  badge?: string;
  /** Clockwise, in degrees. */
  turn?: number;
  /** Leans forward by this share of its height. */
  lean?: number;
  /** It has its smart style's main mark. */
  key?: boolean;
  /** It has a line to itself. */
  alone?: boolean;
}

/** What a smart style does to a word. `slot` is the place of its colour among the style's. */
interface Mark extends Pick<Emphasis, 'scale' | 'turn' | 'lean'> {
  slot?: number;
  sticker?: boolean;
}

type SmartRule = (words: readonly Word[]) => (Mark | null)[];

interface SmartStyle {
  rule: SmartRule;
  colors: string[];
  /** What a word gets when the user marks it. */
  main: Mark;
  /** On a page, the rule still needs the whole caption. */
  readsSentences?: boolean;
}

const YELLOW = '#FFE11A';
const GREEN = '#3DFF6E';
const AMBER = '#FFB020';
const RED = '#FF4530';
const SKY = '#5CE1FF';
const MAGENTA = '#E0147A';

const KEY_WORD = { slot: 0, scale: 1.25 };
const NUMBER = { slot: 0, sticker: true, scale: 1.2, turn: -2 };
const SHOUTED = { slot: 0, scale: 1.32, turn: -2 };
const DRAWN_OUT = { slot: 0, scale: 1.22 };
const ASKING = { slot: 0, sticker: true, scale: 1.1, turn: -3 };
const OWN_TONGUE = { slot: 0 };

/** About how long a syllable lasts in ordinary speech, in both languages. */
const USUAL_SYLLABLE_MS = 190;

const bare = ({ text }: Word) =>
  text
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[^\u0B80-\u0BFF\u0D80-\u0DFFa-z0-9'\-\u200D]/g, '');

/** A Sinhala or Tamil unit says about as much as a syllable; for English, runs of vowels are close enough. */
const syllablesOf = (word: Word) =>
  Math.max(
    1,
    isSyllabic(word.text)
      ? splitUnits(bare(word)).filter((unit) => !/[\u0DCA\u0BCD]$/.test(unit)).length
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
  const length = isSyllabic(text) ? splitUnits(text).length * 1.8 : text.length;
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
    if (index === first?.index) return KEY_WORD;
    return index === second?.index && words.length >= 5 ? { slot: 1, scale: 1.1 } : null;
  });
};

/** Words that were never measured against the audio go by their exclamation marks. */
const loudness: SmartRule = (words) =>
  words.map((word) => {
    const db = word.loudnessDb ?? (word.text.includes('!') ? 6 : 0);
    if (db >= 5) return SHOUTED;
    if (db >= 2) return { slot: 1, scale: 1.18 };
    return db <= -5 ? { scale: 0.82 } : null;
  });

const pace: SmartRule = (words) =>
  words.map((word) => {
    const stretch = (word.endMs - word.startMs) / (syllablesOf(word) * USUAL_SYLLABLE_MS);
    if (stretch >= 1.6) return DRAWN_OUT;
    return stretch <= 0.7 ? { slot: 1, scale: 0.92, lean: 0.24 } : null;
  });

/** A sentence asks if it ends in a question mark, or runs on past the caption after a word that only asks. */
const questions: SmartRule = (words) => {
  const marks: (Mark | null)[] = [];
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
      if (!asks) marks.push(null);
      else marks.push(at === stickerAt ? ASKING : { slot: 1 });
    }
    sentence = [];
  }
  return marks;
};

const SMART_STYLES = {
  keywords: { rule: keywords, colors: [GREEN, YELLOW], main: KEY_WORD },
  numbers: {
    rule: (words) => words.map((word) => (isNumber(word) ? NUMBER : null)),
    colors: [GREEN],
    main: NUMBER,
  },
  loudness: { rule: loudness, colors: [RED, AMBER], main: SHOUTED },
  script: {
    rule: (words) => words.map((word) => (isSyllabic(word.text) ? OWN_TONGUE : { slot: 1 })),
    colors: ['#FFCB47', SKY],
    main: OWN_TONGUE,
  },
  pace: { rule: pace, colors: [AMBER, SKY], main: DRAWN_OUT },
  questions: { rule: questions, colors: [YELLOW, MAGENTA], main: ASKING, readsSentences: true },
} satisfies Record<string, SmartStyle>;

export type SmartId = keyof typeof SMART_STYLES;
export const SMART_IDS = Object.keys(SMART_STYLES) as SmartId[];

/** A rule sees one caption alone, so an edit elsewhere never changes it. Undefined for an id that is not known. */
export const smartStyleOf = (id: string | null): SmartStyle | undefined =>
  SMART_IDS.includes(id as SmartId) ? SMART_STYLES[id as SmartId] : undefined;
