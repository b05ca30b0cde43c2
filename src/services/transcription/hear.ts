import { alignWords } from '@/captions/alignment/align';
import type { LanguageMode, TimedWord } from '@/captions/model';
import { spread } from '@/captions/timing';
import { splitWords } from '@/captions/units';
import type { Watch } from '../media/types';
import type { Splice } from './audio';
import { withoutLoops } from './loops';
import type { Reply } from './reply';
import { byStart } from './spans';
import { hasForeignScript, isInWrongAlphabet, spokenText } from './text';
import { readTimes, repairTimes } from './times';

export interface Heard {
  /** Aligned, in the time of the audio that the splice was cut from. */
  words: TimedWord[];
  problem?: Reply['problem'] | 'wrongScript';
}

const wordsOf = (phrase: TimedWord): TimedWord[] => {
  const texts = splitWords(phrase.text).map((text) => ({ text }));
  return spread(texts, { ...phrase, endMs: Math.max(phrase.endMs, phrase.startMs + texts.length) });
};

async function align(phrases: TimedWord[], { samples, durationMs }: Splice, watch: Watch) {
  const words = repairTimes(phrases, durationMs)
    .filter(({ text }) => !hasForeignScript(text))
    .flatMap(wordsOf);
  return words.length ? alignWords(samples, words, watch) : [];
}

const doubts = (words: TimedWord[]) => words.filter(({ unsure }) => unsure).length;

/** Turns a reply into words that the audio bears out. What it has to drop is left as speech with no words. */
export async function hear(
  reply: Reply,
  audio: Splice,
  options: Watch & { languageMode: LanguageMode; anyAlphabet: boolean },
): Promise<Heard> {
  const lines = reply.lines.map((line) => ({ ...line, text: spokenText(line.text) }));
  const timed = readTimes(lines, audio.durationMs);
  const phrases = withoutLoops(timed, audio.durationMs, reply.problem === 'cutShort');
  const texts = phrases.map(({ text }) => text);
  if (!options.anyAlphabet && isInWrongAlphabet(texts, options.languageMode)) {
    return { words: [], problem: 'wrongScript' };
  }

  let words = await align(phrases, audio, options);
  // Either the times or the lines are out of order, and only the audio can say which.
  if (phrases.some((phrase, i) => i > 0 && byStart(phrase, phrases[i - 1]!) < 0)) {
    const sorted = await align([...phrases].sort(byStart), audio, options);
    if (doubts(sorted) < doubts(words)) words = sorted;
  }
  return {
    words: words.map((word) => audio.restore(word)),
    problem: reply.problem ?? (texts.some(hasForeignScript) ? 'wrongScript' : undefined),
  };
}
