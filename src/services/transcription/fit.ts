import { alignWords } from '@/captions/alignment/align';
import type { Span } from '@/captions/model';
import { sum } from '@/utils/numbers';
import type { Watch } from '../media/types';
import { type Audio, splice } from './audio';
import type { HeardWord } from './hear';
import { gapsIn, totalLength, within } from './spans';

const LEAST_UNSURE_SHARE = 0.6;
/** An invented line finds less than this share of the speech that real lines of its length take. */
const MOST_SPEECH_SHARE = 0.5;
const USUAL_MS_PER_LETTER = 65;

/** Lines that the audio does not bear out: they match no sound, and there is no speech left over for them. */
function inventedLines(words: readonly HeardWord[], { speech }: Audio): Set<object> {
  const lines = new Map<object, HeardWord[]>();
  for (const word of words) lines.set(word.line, [...(lines.get(word.line) ?? []), word]);
  const speechPerLetter = (some: readonly HeardWord[]) =>
    sum(some.map((word) => totalLength(within(speech, word)))) / sum(some.map(({ text }) => text.length));
  const usual = speechPerLetter(words.filter(({ unsure }) => !unsure)) || USUAL_MS_PER_LETTER;

  const invented = new Set<object>();
  for (const [line, own] of lines) {
    const unsure = own.filter((word) => word.unsure).length / own.length;
    // One short word, such as "a", is often squeezed and unsure though it was said.
    const isJudged = own.length > 1;
    if (isJudged && unsure >= LEAST_UNSURE_SHARE && speechPerLetter(own) < usual * MOST_SPEECH_SHARE)
      invented.add(line);
  }
  return invented;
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
  const invented = inventedLines(words, audio);
  return invented.size ? align(rough.filter(({ line }) => !invented.has(line))) : words;
}
