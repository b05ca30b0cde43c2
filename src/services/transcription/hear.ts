import { alignWords } from '@/captions/alignment/align';
import type { LanguageMode, TimedWord } from '@/captions/model';
import { spread } from '@/captions/timing';
import { splitWords } from '@/captions/units';
import type { Audio } from './audio';
import { withoutLoops } from './loops';
import type { Reply } from './reply';
import { byStart } from './spans';
import { hasForeignScript, isInWrongAlphabet, spokenText } from './text';
import { readTimes, repairTimes } from './times';

export interface HeardWord extends TimedWord {
  /** Shared by the words of one line of a reply. */
  line: object;
}

export interface Heard {
  /** In the order they are said, with Google's rough times. */
  words: HeardWord[];
  problem?: Reply['problem'] | 'wrongScript';
}

function wordsOf(phrases: TimedWord[], durationMs: number): HeardWord[] {
  return repairTimes(phrases, durationMs).flatMap((line) => {
    if (hasForeignScript(line.text)) return [];
    const words = splitWords(line.text).map((text) => ({ text, line }));
    return spread(words, { ...line, endMs: Math.max(line.endMs, line.startMs + words.length) });
  });
}

/** Turns a reply into words. What has to be dropped is left as speech with no words, to be asked for again. */
export async function hear(
  reply: Reply,
  { samples, bounds: { endMs: durationMs } }: Audio,
  options: { languageMode: LanguageMode; anyAlphabet: boolean; signal?: AbortSignal },
): Promise<Heard> {
  const lines = reply.lines.map((line) => ({ ...line, text: spokenText(line.text) }));
  const phrases = withoutLoops(readTimes(lines, durationMs), durationMs, reply.problem === 'cutShort');
  const texts = phrases.map(({ text }) => text);
  if (!options.anyAlphabet && isInWrongAlphabet(texts, options.languageMode)) {
    return { words: [], problem: 'wrongScript' };
  }

  let words = wordsOf(phrases, durationMs);
  // Either the times or the lines are out of order, and only the audio can say which.
  if (phrases.some((phrase, i) => i > 0 && byStart(phrase, phrases[i - 1]!) < 0)) {
    const doubts = async (order: HeardWord[]) =>
      (await alignWords(samples, order, options)).filter(({ unsure }) => unsure).length;
    const sorted = wordsOf([...phrases].sort(byStart), durationMs);
    if ((await doubts(sorted)) < (await doubts(words))) words = sorted;
  }
  return { words, problem: reply.problem ?? (texts.some(hasForeignScript) ? 'wrongScript' : undefined) };
}
