import { clamp } from '@/utils/numbers';
import { type Captions, firstEndingAfter, type Span, type TimedWord } from '../model';
import { byStart, gapsIn, holds, middleOf } from '../spans';
import { lengthOf, spanOf } from '../timing';
import type { Gap } from './schema';

/** A dropped line that is also in the words this near was heard again, and is not lost. */
const SAME_LINE_MS = 3000;
/** What is left of a gap once captions are put in it still shows when it is this long. */
const SHORTEST_REST_MS = 700;

/** The items that overlap a span. They are in order. */
export const overlapping = <T extends Span>(items: readonly T[], span: Span): T[] =>
  items
    .slice(firstEndingAfter(items, span.startMs), firstEndingAfter(items, span.endMs) + 1)
    .filter((item) => item.startMs < span.endMs);

/** How many of the words come before a span. */
export function placeAmong(words: readonly Span[], span: Span): number {
  const next = firstEndingAfter(words, middleOf(span));
  return words[next] && middleOf(words[next]) < middleOf(span) ? next + 1 : next;
}

const lettersOf = (words: readonly TimedWord[]) =>
  ` ${words.map(({ text }) => text.toLowerCase().replace(/\p{P}/gu, '')).join(' ')} `;

/**
 * The gaps of a transcript: one for each place between two words that holds speech without words, a dropped line,
 * or both. A gap never overlaps a word, so that of a line for which there was no room has no length.
 */
export function gapsAmong(
  words: readonly TimedWord[],
  missing: readonly Span[],
  droppedLines: readonly TimedWord[][],
): Gap[] {
  const byPlace = new Map<number, Gap>();
  function add(span: Span, line: TimedWord[] = []) {
    const place = placeAmong(words, span);
    const inRoom = (ms: number) => clamp(ms, words[place - 1]?.endMs ?? 0, words[place]?.startMs ?? Infinity);
    const known: Gap = byPlace.get(place) ?? span;
    const earlier = known.dropped ?? [];
    const dropped = lettersOf(earlier).includes(lettersOf(line)) ? earlier : [...earlier, ...line];
    byPlace.set(place, {
      startMs: inRoom(Math.min(span.startMs, known.startMs)),
      endMs: inRoom(Math.max(span.endMs, known.endMs)),
      ...(dropped.length > 0 && { dropped }),
    });
  }

  for (const span of missing) add(span);
  for (const line of [...droppedLines].sort((a, b) => byStart(a[0]!, b[0]!))) {
    const span = spanOf(line);
    const near = { startMs: span.startMs - SAME_LINE_MS, endMs: span.endMs + SAME_LINE_MS };
    if (!lettersOf(overlapping(words, near)).includes(lettersOf(line))) add(span, line);
  }
  return [...byPlace.values()].sort(byStart);
}

/**
 * The gaps that review shows: the stored ones, less what captions have covered since. So any way of adding words
 * fills a gap, and deleting them opens it again.
 */
export function openGaps({ gaps = [], segments }: Pick<Captions, 'gaps' | 'segments'>): Gap[] {
  return gaps.flatMap((gap) => {
    const filling = overlapping(segments, gap).filter(({ words }) => words.some((word) => holds(gap, word)));
    if (!filling.length) return gap;
    return gapsIn(filling, gap)
      .filter((rest) => lengthOf(rest) >= SHORTEST_REST_MS)
      .map((rest) => (gap.dropped && holds(rest, spanOf(gap.dropped)) ? { ...gap, ...rest } : rest));
  });
}
