import { clamp } from '@/utils/numbers';
import type { Captions, Span, Word } from '../model';
import { MIN_WORD_MS, spanOf, withTimes } from '../timing';
import { shortestOf } from './splice';

/** Captions that are further out than this belong to another video. */
const MOST_SHIFT_MS = 60_000;

/** Puts spans in order inside the video. Those that run over an edge are squeezed against it. */
function squeezeInto<T extends Span>(spans: readonly T[], durationMs: number): T[] {
  const leastMs = Math.max(1, Math.min(MIN_WORD_MS, Math.floor(durationMs / spans.length)));
  const leastOf = (span: Span) => clamp(shortestOf(span), 1, leastMs);
  let freeFromMs = 0;
  const placed = spans.map((span) => {
    const startMs = Math.max(span.startMs, freeFromMs);
    freeFromMs = Math.max(span.endMs, startMs + leastOf(span));
    return withTimes(span, startMs, freeFromMs);
  });
  let freeUntilMs = durationMs;
  for (let index = placed.length - 1; index >= 0 && placed[index]!.endMs > freeUntilMs; index--) {
    const span = placed[index]!;
    placed[index] = withTimes(span, Math.min(span.startMs, freeUntilMs - leastOf(span)), freeUntilMs);
    freeUntilMs = placed[index]!.startMs;
  }
  return placed;
}

/**
 * Moves every caption and its translations. Cuts, titles and crops belong to the picture, and stay. What the
 * video's edges squeeze is remembered, so that shifting back gives every word its own times again.
 */
export function shiftAll(captions: Captions, byMs: number, durationMs: number): Captions {
  const { shift, ...unshifted } = captions;
  const fromMs = shift?.totalMs ?? 0;
  const totalMs = clamp(fromMs + Math.round(byMs), -MOST_SHIFT_MS, MOST_SHIFT_MS);
  const by = totalMs - fromMs;
  if (by === 0 || captions.segments.length === 0) return captions;

  const remembered = new Map(shift?.squeezed.map((each) => [each.id, each]));
  const squeezed: NonNullable<typeof shift>['squeezed'] = [];
  function moved<T extends Span>(item: T, id: string): T {
    const known = remembered.get(id);
    const untouched = known?.shown.startMs === item.startMs && known.shown.endMs === item.endMs;
    const { startMs, endMs } = untouched ? known.wanted : item;
    return { ...item, startMs: startMs + by, endMs: endMs + by };
  }
  function remember(id: string, wanted: Span, shown: Span) {
    if (shown !== wanted) squeezed.push({ id, wanted: spanOf([wanted]), shown: spanOf([shown]) });
  }
  function slide<T extends Span>(items: readonly T[], idOf: (item: T, index: number) => string): T[] {
    const wanted = items.map((item, index) => moved(item, remembered.size ? idOf(item, index) : ''));
    const shown = squeezeInto(wanted, durationMs);
    shown.forEach(
      (item, index) => item !== wanted[index] && remember(idOf(item, index), wanted[index]!, item),
    );
    return shown;
  }

  // `flatMap` takes several times as long over an hour of words.
  const spoken: Word[] = [];
  for (const segment of captions.segments) spoken.push(...segment.words);
  const words = slide(spoken, (word) => word.id);
  let taken = 0;
  let freeFromMs = 0;
  const segments = captions.segments.map((segment) => {
    const held = words.slice(taken, (taken += segment.words.length));
    const wanted = moved({ ...segment, words: held }, segment.id);
    const startMs = clamp(wanted.startMs, freeFromMs, held[0]!.startMs);
    freeFromMs = clamp(wanted.endMs, held.at(-1)!.endMs, words[taken]?.startMs ?? durationMs);
    const shown = withTimes(wanted, startMs, freeFromMs);
    remember(segment.id, wanted, shown);
    return shown;
  });
  const tracks = captions.tracks?.map((track) => ({
    ...track,
    entries: slide(track.entries, (_, index) => `${track.id} ${index}`),
  }));

  return {
    ...unshifted,
    segments,
    ...(tracks && { tracks }),
    ...((totalMs !== 0 || squeezed.length > 0) && { shift: { totalMs, squeezed } }),
  };
}
