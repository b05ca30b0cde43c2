import type { Segment } from '../model';
import { scriptOf, splitWords } from '../units';

/** Sample words take turns at being usual, quick and quiet, or slow and loud, so that every smart style shows. */
const DELIVERIES = [
  { ms: 420, loudnessDb: 0 },
  { ms: 240, loudnessDb: -6 },
  { ms: 700, loudnessDb: 6 },
  { ms: 420, loudnessDb: 0 },
  { ms: 420, loudnessDb: 3 },
];
const HOLD_MS = 600;

/** A caption for previews, spoken from time zero. A new line in the text is a new line in the caption. */
export function sampleSegment(text: string): Segment {
  let endMs = 0;
  const words = text
    .split('\n')
    .flatMap((line) => splitWords(line).map((word, at, all) => ({ word, breakAfter: at === all.length - 1 })))
    .map(({ word, breakAfter }, index) => {
      const { ms, loudnessDb } = DELIVERIES[index % DELIVERIES.length]!;
      endMs += ms;
      return {
        id: `${index}`,
        text: word,
        script: scriptOf(word),
        startMs: endMs - ms,
        endMs,
        loudnessDb,
        breakAfter,
      };
    });
  return { id: 'sample', startMs: 0, endMs: endMs + HOLD_MS, words };
}
