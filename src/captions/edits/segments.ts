import { AppError } from '@/utils/errors';
import { newId } from '../ids';
import { groupWords, wordsWithin } from '../lines';
import { type Captions, firstEndingAfter, type Segment, type Span, type TimedWord } from '../model';
import { MIN_SEGMENT_MS, MIN_WORD_MS, spread } from '../timing';
import { middleOf } from '../spans';
import { createSegment, createWord, typedWords, withBreak } from '../words';
import { onSegment, reshape, sameItems, splice, splicePushing } from './splice';
import { checkedSpan } from './times';

/** Cuts a segment before its word at `wordIndex`. Both halves keep its look; the first keeps its id. */
export const splitSegment = (captions: Captions, segmentId: string, wordIndex: number) =>
  onSegment(captions, segmentId, (segment, index) => {
    const last = segment.words[wordIndex - 1];
    const next = segment.words[wordIndex];
    if (!last || !next) return captions;
    const endMs = Math.min(next.startMs, Math.max(last.endMs, segment.startMs + MIN_SEGMENT_MS));
    return splice(captions, index, index + 1, [
      { ...segment, endMs, words: [...segment.words.slice(0, wordIndex - 1), withBreak(last, false)] },
      { ...segment, id: newId(), startMs: next.startMs, words: segment.words.slice(wordIndex) },
    ]);
  });

/** The merged segment has the id and look of the first. */
export const mergeWithNext = (captions: Captions, segmentId: string) =>
  onSegment(captions, segmentId, (segment, index) => {
    const next = captions.segments[index + 1];
    if (!next) return captions;
    return splice(captions, index, index + 2, [
      { ...segment, endMs: next.endMs, words: segment.words.concat(next.words) },
    ]);
  });

export const deleteSegment = (captions: Captions, segmentId: string) =>
  onSegment(captions, segmentId, (_, index) => splice(captions, index, index + 1, []));

/** Pushes a neighbour's nearest word where it overlaps. Throws the cause when the times break a rule. */
export function addSegment(captions: Captions, wanted: Span, text: string, durationMs: number): Captions {
  const typed = typedWords(text);
  if (typed.length === 0) throw new AppError('transcript.errors.noText');
  const { segments } = captions;
  const index = firstEndingAfter(segments, (wanted.startMs + wanted.endMs) / 2);
  const around = { before: segments[index - 1], after: segments[index], durationMs };
  const span = checkedSpan(wanted, typed.length, around);
  return splicePushing(captions, index, index, createSegment(spread(typed, span).map(createWord), span));
}

const NEW_SEGMENT = { leastMs: 300, usualMs: 2500 };

/** Times to offer for a new caption: the first silence from `fromMs` on that can hold one. */
export function freeSpanFrom({ segments }: Captions, fromMs: number, durationMs: number): Span | null {
  for (let index = firstEndingAfter(segments, fromMs); index <= segments.length; index++) {
    const startMs = Math.max(Math.round(fromMs), segments[index - 1]?.endMs ?? 0);
    const endMs = Math.min(segments[index]?.startMs ?? durationMs, startMs + NEW_SEGMENT.usualMs);
    if (endMs - startMs >= NEW_SEGMENT.leastMs) return { startMs, endMs };
  }
  return null;
}

/**
 * Times that `addSegment` accepts, as near `fromMs` as may be: the silence there, or the start of the next word
 * where two captions touch, or else any silence. Null when captions fill the video.
 */
export function spanForNewSegment(captions: Captions, fromMs: number, durationMs: number): Span | null {
  const { segments } = captions;
  const index = firstEndingAfter(segments, fromMs);
  const under = (segments[index]?.startMs ?? Infinity) < fromMs ? segments[index] : undefined;
  const startMs = under?.endMs ?? Math.floor(fromMs);
  const free = freeSpanFrom(captions, startMs, durationMs);
  if (free?.startMs === startMs) return free;
  const next = segments[under ? index + 1 : index]?.words[0];
  const endMs = next ? Math.min(Math.floor(middleOf(next)), next.endMs - MIN_WORD_MS) : 0;
  if (endMs - startMs >= NEW_SEGMENT.leastMs) return { startMs, endMs: startMs + NEW_SEGMENT.leastMs };
  return (
    free ??
    freeSpanFrom(captions, segments[index - 1]?.endMs ?? 0, durationMs) ??
    freeSpanFrom(captions, 0, durationMs)
  );
}

const withLookOf = (source: Segment | undefined, segment: Segment): Segment =>
  source?.look ? { ...segment, look: source.look } : segment;

/** Replaces the words whose middle lies in the span, such as with a passage transcribed again. */
export function replaceSpan(captions: Captions, span: Span, heard: readonly TimedWord[]): Captions {
  const { segments } = captions;
  const from = firstEndingAfter(segments, span.startMs);
  let to = from;
  while (to < segments.length && segments[to]!.startMs < span.endMs) to++;
  const touched = segments.slice(from, to);
  const first = touched[0];
  const last = touched.at(-1);

  const head = first?.words.filter((word) => middleOf(word) < span.startMs) ?? [];
  const tail = last?.words.filter((word) => middleOf(word) >= span.endMs) ?? [];
  const room = {
    startMs: Math.max(span.startMs, head.at(-1)?.endMs ?? 0),
    endMs: Math.min(span.endMs, tail[0]?.startMs ?? Infinity),
  };
  const fresh = groupWords(wordsWithin(heard, room), room);

  const added = fresh.map((segment) => withLookOf(first, segment));
  if (first && head.length > 0)
    added.unshift(reshape(first, head, { startMs: first.startMs, endMs: room.startMs }));
  if (last && tail.length > 0) {
    const rest = reshape(last, tail, { startMs: room.endMs, endMs: last.endMs });
    added.push(last === first && head.length > 0 ? { ...rest, id: newId() } : rest);
  }
  return splice(captions, from, to, added);
}

/** Groups the same words into full lines again, which discards splits and merges. Words keep their times. */
export function rebuildLines(captions: Captions, durationMs: number): Captions {
  const old = captions.segments;
  const room = { startMs: 0, endMs: Math.max(durationMs, old.at(-1)?.endMs ?? 0) };
  const words = old.flatMap((segment) => segment.words);
  const segments = groupWords(words, room).map((segment) => {
    const source = old[firstEndingAfter(old, segment.words[0]!.startMs)]!;
    return sameItems(source.words, segment.words)
      ? reshape(source, source.words, segment)
      : withLookOf(source, segment);
  });
  return splice(captions, 0, old.length, segments);
}
