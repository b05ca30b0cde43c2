import { AppError } from '@/utils/errors';
import { clamp, sum } from '@/utils/numbers';
import type { Span } from './model';
import { lineSteps } from './units';

/** A word is never pushed shorter than this. */
export const MIN_WORD_MS = 40;
export const MIN_SEGMENT_MS = 800;
export const MAX_SEGMENT_MS = 7000;
/** A longer gap between two words starts a new segment. */
export const MAX_GAP_MS = 400;

export const lengthOf = (span: Span): number => span.endMs - span.startMs;

/** From the start of the first to the end of the last. There is at least one. */
export const spanOf = (spans: readonly Span[]): Span => ({
  startMs: spans[0]!.startMs,
  endMs: spans[spans.length - 1]!.endMs,
});

/** The same object when the times are already these. */
export const withTimes = <T extends Span>(item: T, startMs: number, endMs: number): T =>
  item.startMs === startMs && item.endMs === endMs ? item : { ...item, startMs, endMs };

/** The shortest that each of `count` words may be inside the span. */
function shortestIn(span: Span, count: number): number {
  const shortest = Math.min(MIN_WORD_MS, Math.floor(lengthOf(span) / count));
  if (shortest < 1) throw new AppError('transcript.errors.tooManyWords');
  return shortest;
}

/** Puts words in order inside the span, in whole milliseconds, and moves only those that break a rule. */
export function confine<T extends Span>(words: readonly T[], span: Span): T[] {
  if (words.length === 0) return [];
  const shortest = shortestIn(span, words.length);
  let earliest = span.startMs;
  const plans = words.map((word) => {
    const ownMs = Math.round(word.endMs) - Math.round(word.startMs);
    const leastMs = ownMs > 0 ? Math.min(ownMs, shortest) : shortest;
    const startMs = Math.max(Math.round(word.startMs), earliest);
    earliest = startMs + leastMs;
    return { startMs, leastMs };
  });

  const placed = words.slice();
  let latest = span.endMs;
  for (let index = words.length - 1; index >= 0; index--) {
    const word = words[index]!;
    const { leastMs, startMs: wanted } = plans[index]!;
    const startMs = Math.min(wanted, latest - leastMs);
    placed[index] = withTimes(word, startMs, clamp(Math.round(word.endMs), startMs + leastMs, latest));
    latest = startMs;
  }
  return placed;
}

/** Fills the span with the words, giving longer ones more of it: a guess until the audio is heard. */
export function spread<T extends { text: string }>(words: readonly T[], span: Span): (T & Span)[] {
  if (words.length === 0) return [];
  const shortest = shortestIn(span, words.length);
  const weights = words.map((word) => lineSteps(word.text));
  const spareMsPerStep = (lengthOf(span) - shortest * words.length) / sum(weights);
  let steps = 0;
  let endMs = span.startMs;
  return words.map((word, index) => {
    const startMs = endMs;
    steps += weights[index]!;
    endMs = span.startMs + shortest * (index + 1) + Math.round(steps * spareMsPerStep);
    return { ...word, startMs, endMs };
  });
}
