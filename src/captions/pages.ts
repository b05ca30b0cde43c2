import { breakCost, cheapestCuts, endsSentence } from './breaks';
import type { Segment, Word } from './model';
import type { Shown } from './shown';
import { withTimes } from './timing';
import { LINE_STEPS, lineSteps } from './units';
import { withBreak } from './words';

/** A page that shows for less than this is a flicker. */
const LEAST_PAGE_MS = 300;
/** A page stays up through a gap this short, so that the screen does not blink between two captions. */
const BRIDGED_GAP_MS = 250;

// What a choice of pages costs, in the units of `breakCost`.
const EXTRA_PAGE = 0.5;
const UNEVEN_PAGES = 0.6;
const FLICKER = 4;
const CROWDED = 3;
/** Past this share of a subtitle line, a page at reel size takes more than two lines. */
const ROOMY_LOAD = 0.7;

function cutIntoPages({ words, startMs, endMs }: Segment, most: number) {
  const opensAt = (index: number) => (index === 0 ? startMs : (words[index]?.startMs ?? endMs));
  return cheapestCuts(words.length, (from, page) => {
    let load = 0;
    for (let to = from + 1; to <= Math.min(words.length, from + most); to++) {
      const [last, next] = [words[to - 1]!, words[to]];
      load += lineSteps(last.text) / LINE_STEPS;
      const haste = Math.max(0, 1 - (opensAt(to) - opensAt(from)) / LEAST_PAGE_MS);
      const fill = UNEVEN_PAGES * ((to - from) / most) ** 2 + CROWDED * Math.max(0, load - ROOMY_LOAD);
      page(to, EXTRA_PAGE + fill + FLICKER * haste + (next ? breakCost(last, next) : 0));
      if (last.breakAfter || endsSentence(last)) return;
    }
  });
}

const unbroken = (words: Word[]) => words.map((word) => withBreak(word, false));

function paginate(segment: Segment, most: number): Shown[] {
  const { words } = segment;
  const cuts = cutIntoPages(segment, most);
  if (cuts.length === 1) return [segment];
  return cuts.map(([from, to]) => ({
    ...segment,
    startMs: from === 0 ? segment.startMs : words[from]!.startMs,
    endMs: words[to]?.startMs ?? segment.endMs,
    words: unbroken(words.slice(from, to)),
    whole: { words, from },
  }));
}

const known = new WeakMap<Segment, { most: number; endMs: number; pages: Shown[] }>();

/**
 * The captions as they show with at most `most` words at once. A page has its caption's id and look, and stays
 * until the next one opens. It ends with a sentence, or where the user broke the line.
 */
export function pagesOf(segments: readonly Segment[], most: number): Shown[] {
  const all: Shown[] = [];
  segments.forEach((segment, index) => {
    const nextMs = segments[index + 1]?.startMs ?? Infinity;
    const endMs = nextMs - segment.endMs <= BRIDGED_GAP_MS ? nextMs : segment.endMs;
    let entry = known.get(segment);
    if (entry?.most !== most || entry.endMs !== endMs) {
      entry = { most, endMs, pages: paginate(withTimes(segment, segment.startMs, endMs), most) };
      known.set(segment, entry);
    }
    for (const page of entry.pages) all.push(page);
  });
  return all;
}
