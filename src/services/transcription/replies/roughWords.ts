import { type AlignedWord, alignWords } from '@/captions/alignment';
import type { LanguageMode, Span, TimedWord } from '@/captions/model';
import { spread } from '@/captions/timing';
import { splitWords } from '@/captions/units';
import type { Audio } from '../audio';
import { withoutLoops } from './loops';
import type { Reply } from './reply';
import { byStart, totalLength, within } from '@/captions/spans';
import { hasForeignScript, isInWrongAlphabet, spokenText } from './text';
import { readTimes, repairTimes } from './times';
import { REPLIES } from '../tuning';

export interface RoughLine {
  /** Google timed it over a neighbouring line, as it does when two people talk at once. */
  overlaps: boolean;
}

export interface RoughWord extends AlignedWord {
  /** Shared by the words of one line of a reply. */
  line: RoughLine;
}

export interface RoughTranscript {
  /** In the order they are said, with Google's rough times. */
  words: RoughWord[];
  problem?: Reply['problem'] | 'wrongScript';
}

const overlap = (a: Span, b?: Span) => !!b && totalLength(within([a], b)) > REPLIES.overlapMs;

function wordsOf(phrases: TimedWord[], durationMs: number): RoughWord[] {
  return repairTimes(phrases, durationMs).flatMap((phrase, i) => {
    if (hasForeignScript(phrase.text)) return [];
    const line = {
      ...phrase,
      overlaps: [i - 1, i + 1].some((other) => overlap(phrases[i]!, phrases[other])),
    };
    const words = splitWords(phrase.text).map((text) => ({ text, line }));
    return spread(words, { ...phrase, endMs: Math.max(phrase.endMs, phrase.startMs + words.length) });
  });
}

/** Turns a reply into words. What has to be dropped is left as speech with no words, to be asked for again. */
export async function roughWordsOf(
  reply: Reply,
  { samples, bounds: { endMs: durationMs } }: Audio,
  options: { languageMode: LanguageMode; anyAlphabet: boolean; signal?: AbortSignal },
): Promise<RoughTranscript> {
  const lines = reply.lines.map((line) => ({ ...line, text: spokenText(line.text) }));
  const phrases = withoutLoops(readTimes(lines, durationMs), durationMs, reply.problem === 'cutShort');
  const texts = phrases.map(({ text }) => text);
  if (!options.anyAlphabet && isInWrongAlphabet(texts, options.languageMode)) {
    return { words: [], problem: 'wrongScript' };
  }

  let words = wordsOf(phrases, durationMs);
  // Either the times or the lines are out of order, and only the audio can say which.
  if (phrases.some((phrase, i) => i > 0 && byStart(phrase, phrases[i - 1]!) < 0)) {
    const doubts = async (order: RoughWord[]) =>
      (await alignWords(samples, order, options)).filter(({ weak }) => weak).length;
    const sorted = wordsOf([...phrases].sort(byStart), durationMs);
    if ((await doubts(sorted)) < (await doubts(words))) words = sorted;
  }
  return { words, problem: reply.problem ?? (texts.some(hasForeignScript) ? 'wrongScript' : undefined) };
}
