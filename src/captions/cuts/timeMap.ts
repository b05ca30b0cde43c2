import { firstEndingAfter, type Span } from '../model';
import { gapsIn } from '../spans';

/** A stretch of the source that the output holds, and where in the output it starts. */
export interface KeptRange extends Span {
  outputMs: number;
}

const NO_CUTS: readonly Span[] = [];
const known = new WeakMap<readonly Span[], Map<number, KeptRange[]>>();

/** What the cuts leave of a source. The same cuts give the same array, so it can key a cache. */
export function keptRanges(cuts: readonly Span[] | undefined, durationMs: number): KeptRange[] {
  // The preview asks with an endless length, and must not displace the answer for the real one.
  const byLength = known.get(cuts ?? NO_CUTS) ?? new Map<number, KeptRange[]>();
  const held = byLength.get(durationMs);
  if (held) return held;
  let outputMs = 0;
  const kept = gapsIn(cuts ?? NO_CUTS, { startMs: 0, endMs: durationMs }).map((span) => {
    const range = { ...span, outputMs };
    outputMs += span.endMs - span.startMs;
    return range;
  });
  known.set(cuts ?? NO_CUTS, byLength.set(durationMs, kept));
  return kept;
}

export function outputLength(kept: readonly KeptRange[]): number {
  'worklet';
  const last = kept[kept.length - 1];
  return last ? last.outputMs + last.endMs - last.startMs : 0;
}

/** Where a moment of the source falls in the output. One that is cut falls on its join. */
export function outputTime(kept: readonly KeptRange[], sourceMs: number): number {
  'worklet';
  const range = kept[firstEndingAfter(kept, sourceMs)];
  return range ? range.outputMs + Math.max(0, sourceMs - range.startMs) : outputLength(kept);
}

/** The moment of the source that the output shows. A join shows what follows it. */
export function sourceTime(kept: readonly KeptRange[], outputMs: number): number {
  'worklet';
  let low = 0;
  let high = kept.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (kept[middle]!.outputMs <= outputMs) low = middle;
    else high = middle - 1;
  }
  const range = kept[low];
  return range ? Math.min(range.endMs, range.startMs + Math.max(0, outputMs - range.outputMs)) : 0;
}

/** How much of a span the output holds. */
export const keptLength = (kept: readonly KeptRange[], { startMs, endMs }: Span): number =>
  outputTime(kept, endMs) - outputTime(kept, startMs);

/** A word counts as cut when the output holds less than half of it. */
export const isCut = (kept: readonly KeptRange[], word: Span): boolean =>
  keptLength(kept, word) * 2 < word.endMs - word.startMs;
