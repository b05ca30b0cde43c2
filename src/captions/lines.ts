import { breakCost, cheapestCuts } from './breaks';
import type { Segment, Span, TimedWord, Word } from './model';
import { confine, lengthOf, MAX_GAP_MS, MAX_SEGMENT_MS, MIN_SEGMENT_MS, spanOf, withTimes } from './timing';
import { CHARACTER_STEPS, LINE_STEPS, lineSteps } from './units';
import { createSegment, createWord, singleWords } from './words';

export const MAX_LINES = 2;

// What a choice of breaks costs, in the units of `breakCost`.
const EXTRA_LINE = 100;
const UNEVEN_LINES = 4;
const EXTRA_SEGMENT = 0.6;
const UNEVEN_SEGMENTS = 0.1;
const TOO_SHORT = 50;

const costsOfBreaks = (words: readonly Word[]) =>
  words.map((word, index) => (index + 1 < words.length ? breakCost(word, words[index + 1]!) : 0));

/**
 * The fewest lines that hold the words, evenly filled and broken at punctuation or pauses where possible.
 * A break that the user typed is kept. A word too long for a line gets one to itself.
 */
export function wrapLines(words: readonly Word[]): Word[][] {
  const steps = words.map((word) => lineSteps(word.text));
  const breaks = costsOfBreaks(words);
  return cheapestCuts(words.length, (from, line) => {
    let filled = -CHARACTER_STEPS;
    for (let last = from; last < words.length; last++) {
      filled += CHARACTER_STEPS + steps[last]!;
      if (filled > LINE_STEPS && last > from) return;
      line(last + 1, EXTRA_LINE + UNEVEN_LINES * Math.min(1, filled / LINE_STEPS) ** 2 + breaks[last]!);
      if (words[last]!.breakAfter) return;
    }
  }).map(([from, to]) => words.slice(from, to));
}

function cutIntoSegments(words: readonly Word[], room: Span) {
  const steps = words.map((word) => lineSteps(word.text));
  const breaks = costsOfBreaks(words);
  return cheapestCuts(words.length, (from, segment) => {
    const { startMs } = words[from]!;
    let lines = 1;
    let filled = steps[from]!;
    for (let to = from + 1; ; to++) {
      const last = words[to - 1]!;
      const next = words[to];
      const canLastMs = (next?.startMs ?? room.endMs) - startMs;
      const load = Math.min(MAX_LINES, lines - 1 + filled / LINE_STEPS);
      const short = canLastMs < MIN_SEGMENT_MS ? TOO_SHORT : 0;
      segment(to, EXTRA_SEGMENT + UNEVEN_SEGMENTS * load ** 2 + breaks[to - 1]! + short);

      if (!next) return;
      if (next.startMs - last.endMs > MAX_GAP_MS || next.endMs - startMs > MAX_SEGMENT_MS) return;
      filled += CHARACTER_STEPS + steps[to]!;
      if (filled > LINE_STEPS || last.breakAfter) {
        if (++lines > MAX_LINES) return;
        filled = steps[to]!;
      }
    }
  });
}

/** Groups words that are already in order inside `room`. Neither their times nor their ids change. */
export function groupWords(words: readonly Word[], room: Span): Segment[] {
  let freeFromMs = room.startMs;
  return cutIntoSegments(words, room).map(([from, to]) => {
    const held = words.slice(from, to);
    const spoken = spanOf(held);
    const freeUntilMs = words[to]?.startMs ?? room.endMs;
    const endMs = Math.min(freeUntilMs, Math.max(spoken.endMs, spoken.startMs + MIN_SEGMENT_MS));
    // A line may also open early to last long enough.
    const startMs = Math.max(freeFromMs, Math.min(spoken.startMs, endMs - MIN_SEGMENT_MS));
    freeFromMs = endMs;
    return createSegment(held, { startMs, endMs });
  });
}

/** Makes words of entries whose times may overlap, run backwards or lie outside `room`. */
export const wordsWithin = (entries: readonly TimedWord[], room: Span): Word[] =>
  confine(singleWords(entries), room).map((word) =>
    createWord(withTimes(word, word.startMs, word.startMs + Math.min(lengthOf(word), MAX_SEGMENT_MS))),
  );

export interface LineOptions {
  durationMs?: number;
}

/**
 * A gap over 400 ms, a third line or the eighth second starts a new segment. Among the groupings that
 * keep those rules, this is the one that reads best. Segments last 0.8 s wherever overlap allows.
 */
export function buildSegments(words: readonly TimedWord[], options: LineOptions = {}): Segment[] {
  const room = { startMs: 0, endMs: options.durationMs ?? Infinity };
  return groupWords(wordsWithin(words, room), room);
}
