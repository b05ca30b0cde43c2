import { alignWords } from '@/captions/alignment';
import type { Span, TimedWord } from '@/captions/model';
import type { Watch } from '../../media/types';
import { type Audio, splice } from '../audio';
import type { RoughWord } from '../replies/roughWords';
import { judgeLines } from './invented';
import { gapsIn, padded } from '@/captions/spans';
import { HOLES } from '../tuning';

export interface Fit {
  words: RoughWord[];
  /** The lines that were dropped as invented, each where the aligner would have put it. */
  dropped: TimedWord[][];
}

/**
 * Times words by the audio, drops invented lines and marks doubtful ones as unsure. Speech that is known to have no
 * words is cut out first, or its neighbours would be spread over it.
 */
export async function fitToAudio(
  audio: Audio,
  rough: readonly RoughWord[],
  wordless: readonly Span[],
  watch: Watch,
): Promise<Fit> {
  const pieces = gapsIn(padded(wordless, -HOLES.edgeMs), audio.bounds);
  if (!rough.length || !pieces.length) return { words: [], dropped: [] };
  const { samples, restore, timeOf } = splice(audio, pieces);
  const byPhrase = new Set(rough.map(({ line }) => line)).size < rough.length * HOLES.wordLinesShare;

  async function align(words: readonly RoughWord[]) {
    const guesses = words.map(({ text, startMs, endMs }) => ({
      text,
      startMs: timeOf(startMs),
      endMs: timeOf(endMs),
    }));
    const aligned = await alignWords(samples, guesses, { ...watch, byPhrase });
    return aligned.map((word, i) => ({ ...restore(word), line: words[i]!.line }));
  }

  const words = await align(rough);
  const { invented, doubtful } = judgeLines(rough, words, audio);
  const kept = invented.size ? await align(rough.filter(({ line }) => !invented.has(line))) : words;
  return {
    words: kept.map((word) => (doubtful.has(word.line) ? { ...word, unsure: true } : word)),
    dropped: [...invented].map((line) =>
      words
        .filter((word) => word.line === line)
        .map(({ text, startMs, endMs }) => ({ text, startMs, endMs })),
    ),
  };
}
