import { alignWords } from '@/captions/alignment/align';
import type { Span } from '@/captions/model';
import { sum } from '@/utils/numbers';
import type { Watch } from '../media/types';
import { type Audio, splice } from './audio';
import type { HeardWord } from './hear';
import { gapsIn, padded, totalLength, within } from './spans';

const LEAST_UNSURE_SHARE = 0.6;
/** Shares of the usual sound per letter: a hurried phrase can take half of it, but none takes under a third. */
const HURRIED = 0.6;
const IMPOSSIBLE = 0.3;
/** Google put a line over silence where less than this share of its time has sound. */
const OVER_SILENCE = 0.75;
const USUAL_MS_PER_LETTER = 65;
/** The edges of a hole in rough times are not exact, so this much of it stays in reach of its neighbours. */
const HOLE_EDGE_MS = 400;

/**
 * Lines that the audio does not bear out: unsure, short of sound after aligning, and put by Google where they could
 * not have been said. Losing a true line is worse than keeping a doubtful one, so all three must hold.
 */
function inventedLines(
  rough: readonly HeardWord[],
  aligned: readonly HeardWord[],
  { sound }: Audio,
): Set<object> {
  const soundUnder = (some: readonly HeardWord[]) =>
    sum(some.map((word) => totalLength(within(sound, word))));
  const perLetter = (some: readonly HeardWord[]) =>
    soundUnder(some) / sum(some.map(({ text }) => text.length));
  const usual = perLetter(aligned.filter(({ unsure }) => !unsure)) || USUAL_MS_PER_LETTER;

  function isInvented(line: object): boolean {
    const [claimed = [], found = []] = [rough, aligned].map((words) =>
      words.filter((word) => word.line === line),
    );
    // One short word, such as "a", is often squeezed and unsure though it was said.
    if (found.length === 1) return soundUnder(found) === 0 && soundUnder(claimed) === 0;
    return (
      found.filter(({ unsure }) => unsure).length >= found.length * LEAST_UNSURE_SHARE &&
      perLetter(found) <= usual * HURRIED &&
      (perLetter(claimed) <= usual * IMPOSSIBLE || soundUnder(claimed) < totalLength(claimed) * OVER_SILENCE)
    );
  }

  const doubted = new Set(aligned.filter(({ unsure }) => unsure).map(({ line }) => line));
  return new Set([...doubted].filter(isInvented));
}

/**
 * Times words by the audio, and drops invented lines. Speech that is known to have no words is cut out first,
 * or its neighbours would be spread over it.
 */
export async function fitToAudio(
  audio: Audio,
  rough: readonly HeardWord[],
  wordless: readonly Span[],
  watch: Watch,
): Promise<HeardWord[]> {
  const pieces = gapsIn(padded(wordless, -HOLE_EDGE_MS), audio.bounds);
  if (!rough.length || !pieces.length) return [];
  const { samples, restore, timeOf } = splice(audio, pieces);

  async function align(words: readonly HeardWord[]) {
    const guesses = words.map(({ text, startMs, endMs }) => ({
      text,
      startMs: timeOf(startMs),
      endMs: timeOf(endMs),
    }));
    const aligned = await alignWords(samples, guesses, watch);
    return aligned.map((word, i) => ({ ...restore(word), line: words[i]!.line }));
  }

  const words = await align(rough);
  const invented = inventedLines(rough, words, audio);
  return invented.size ? align(rough.filter(({ line }) => !invented.has(line))) : words;
}
