import { alignWords } from '@/captions/alignment/align';
import type { Span } from '@/captions/model';
import { sum } from '@/utils/numbers';
import type { Watch } from '../media/types';
import { type Audio, splice } from './audio';
import type { HeardWord } from './hear';
import { gapsIn, totalLength, within } from './spans';

const LEAST_UNSURE_SHARE = 0.6;
/** A hurried phrase can take half the usual time for its letters, but not under a third. */
const MOST_SOUND_SHARE = 0.3;
const USUAL_MS_PER_LETTER = 65;

/**
 * Lines that the audio does not bear out: they are unsure, and there is no sound for them, either where Google
 * put them or after aligning. Losing a true line is worse than keeping a doubtful one, so all three must hold.
 */
function inventedLines(
  rough: readonly HeardWord[],
  aligned: readonly HeardWord[],
  { sound }: Audio,
): Set<object> {
  const soundPerLetter = (some: readonly HeardWord[]) =>
    sum(some.map((word) => totalLength(within(sound, word)))) / sum(some.map(({ text }) => text.length));
  const usual = soundPerLetter(aligned.filter(({ unsure }) => !unsure)) || USUAL_MS_PER_LETTER;

  const doubted = new Set(aligned.filter(({ unsure }) => unsure).map(({ line }) => line));
  return new Set(
    [...doubted].filter((line) => {
      const [claimed = [], found = []] = [rough, aligned].map((words) =>
        words.filter((word) => word.line === line),
      );
      // One short word, such as "a", is often squeezed and unsure though it was said.
      const mostSound = found.length > 1 ? usual * MOST_SOUND_SHARE : 0;
      return (
        found.filter(({ unsure }) => unsure).length >= found.length * LEAST_UNSURE_SHARE &&
        Math.max(soundPerLetter(claimed), soundPerLetter(found)) <= mostSound
      );
    }),
  );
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
  const pieces = gapsIn(wordless, audio.bounds);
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
