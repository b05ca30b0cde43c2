import { buildSegments } from './lines';
import type { Captions, Look, TimedWord } from './model';
import { DEFAULT_LOOK } from './styles/presets';

export function createCaptions(
  words: readonly TimedWord[],
  { durationMs, look = DEFAULT_LOOK }: { durationMs?: number; look?: Look },
): Captions {
  return { segments: buildSegments(words, { durationMs }), look, wordsPerCaption: null };
}
