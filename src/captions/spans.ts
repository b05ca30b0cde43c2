import type { Span } from '@/captions/model';
import { lengthOf } from '@/captions/timing';
import { sum } from '@/utils/numbers';

export const totalLength = (spans: readonly Span[]): number => sum(spans.map(lengthOf));

export const middleOf = ({ startMs, endMs }: Span): number => (startMs + endMs) / 2;

export const holds = (span: Span, item: Span): boolean =>
  middleOf(item) >= span.startMs && middleOf(item) < span.endMs;

export const overlaps = (a: Span, b: Span): boolean => a.startMs < b.endMs && a.endMs > b.startMs;

export const shifted = <T extends Span>(items: readonly T[], byMs: number): T[] =>
  items.map((item) => ({ ...item, startMs: item.startMs + byMs, endMs: item.endMs + byMs }));

export const byStart = (a: Span, b: Span): number => a.startMs - b.startMs;

export const padded = (spans: readonly Span[], byMs: number): Span[] =>
  spans.map(({ startMs, endMs }) => ({ startMs: startMs - byMs, endMs: endMs + byMs }));

/** The spans in order, with those at most `gapMs` apart made one. */
export function joined(spans: readonly Span[], gapMs = 0): Span[] {
  const result: Span[] = [];
  for (const { startMs, endMs } of [...spans].sort(byStart)) {
    const last = result[result.length - 1];
    if (last && startMs - last.endMs <= gapMs) last.endMs = Math.max(last.endMs, endMs);
    else result.push({ startMs, endMs });
  }
  return result;
}

/** The parts of the spans that lie inside the bounds. */
export const within = (spans: readonly Span[], bounds: Span): Span[] =>
  spans
    .map((span) => ({
      startMs: Math.max(span.startMs, bounds.startMs),
      endMs: Math.min(span.endMs, bounds.endMs),
    }))
    .filter((span) => lengthOf(span) > 0);

/** The parts of the bounds that no span covers. */
export function gapsIn(spans: readonly Span[], bounds: Span): Span[] {
  const covered = joined(within(spans, bounds));
  return [...covered, { startMs: bounds.endMs }]
    .map(({ startMs }, i) => ({ startMs: covered[i - 1]?.endMs ?? bounds.startMs, endMs: startMs }))
    .filter((gap) => lengthOf(gap) > 0);
}
