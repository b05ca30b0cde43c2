import type { Captions, Segment, Span } from '../model';
import { withTimes } from '../timing';
import { trackInOutput } from '../tracks/inOutput';
import { isCut, keptLength, type KeptRange, keptRanges, outputTime } from './timeMap';

const inOutput = <T extends Span>(kept: readonly KeptRange[], item: T): T =>
  withTimes(item, outputTime(kept, item.startMs), outputTime(kept, item.endMs));

/** The items that the output holds any of, in its time. */
export const spansInOutput = <T extends Span>(kept: readonly KeptRange[], items: readonly T[]): T[] =>
  items.filter((item) => keptLength(kept, item) > 0).map((item) => inOutput(kept, item));

const moved = new WeakMap<readonly KeptRange[], WeakMap<Segment, Segment[]>>();

/** Captions without their cut words, in the output's time. Each is worked out once for the same cuts. */
export function segmentsInOutput(kept: readonly KeptRange[], segments: readonly Segment[]): Segment[] {
  if (!moved.has(kept)) moved.set(kept, new WeakMap());
  const cache = moved.get(kept)!;
  return segments.flatMap((segment) => {
    if (kept[0]?.startMs === 0 && segment.endMs <= kept[0].endMs) return segment;
    if (!cache.has(segment)) {
      const words = segment.words.filter((word) => !isCut(kept, word)).map((word) => inOutput(kept, word));
      cache.set(segment, words.length ? [{ ...inOutput(kept, segment), words }] : []);
    }
    return cache.get(segment)!;
  });
}

const applied = new WeakMap<Captions, { kept: readonly KeptRange[]; result: Captions }>();

/** The document as it would be for a source that was already cut: in the output's time, and with no cuts. */
export function applyCuts(captions: Captions, durationMs: number): Captions {
  const { cuts, gaps, titles, shape, tracks, ...rest } = captions;
  if (!cuts?.length) return captions;
  const kept = keptRanges(cuts, durationMs);
  const held = applied.get(captions);
  if (held?.kept === kept) return held.result;
  const result: Captions = {
    ...rest,
    segments: segmentsInOutput(kept, captions.segments),
    ...(tracks && { tracks: tracks.map((track) => trackInOutput(kept, captions, track)) }),
    ...(titles && { titles: spansInOutput(kept, titles) }),
    ...(shape && { shape: { ...shape, reframes: shape.reframes && spansInOutput(kept, shape.reframes) } }),
  };
  applied.set(captions, { kept, result });
  return result;
}
