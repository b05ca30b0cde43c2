import type { Captions, Segment, Span } from '../model';
import { lengthOf, MIN_WORD_MS, withTimes } from '../timing';

/** Runs `change` on a segment. An edit to one that no longer exists does nothing. */
export function onSegment(
  captions: Captions,
  segmentId: string,
  change: (segment: Segment, index: number) => Captions,
): Captions {
  const index = captions.segments.findIndex((segment) => segment.id === segmentId);
  return index < 0 ? captions : change(captions.segments[index]!, index);
}

export const sameItems = <T>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Replaces the segments from `from` up to `to`. */
export function splice(captions: Captions, from: number, to: number, added: readonly Segment[]): Captions {
  const { segments } = captions;
  if (sameItems(segments.slice(from, to), added)) return captions;
  return { ...captions, segments: segments.slice(0, from).concat(added, segments.slice(to)) };
}

/** The segment with these words and times, or itself when nothing differs. */
export const reshape = (segment: Segment, words: Segment['words'], span: Span = segment): Segment =>
  withTimes(sameItems(segment.words, words) ? segment : { ...segment, words }, span.startMs, span.endMs);

/** Makes the segment start no earlier than `timeMs`, and its first word with it. */
const pushStart = (segment: Segment, timeMs: number): Segment =>
  segment.startMs >= timeMs
    ? segment
    : reshape(
        segment,
        segment.words.map((word) => withTimes(word, Math.max(word.startMs, timeMs), word.endMs)),
        { startMs: timeMs, endMs: segment.endMs },
      );

/** Makes the segment end no later than `timeMs`, and its last word with it. */
const pushEnd = (segment: Segment, timeMs: number): Segment =>
  segment.endMs <= timeMs
    ? segment
    : reshape(
        segment,
        segment.words.map((word) => withTimes(word, word.startMs, Math.min(word.endMs, timeMs))),
        { startMs: segment.startMs, endMs: timeMs },
      );

export const shortestOf = (word: Span): number => Math.min(MIN_WORD_MS, lengthOf(word));

/** How far something between two words can reach, by pushing each down to its shortest. */
export const reachBetween = (
  before: Span | undefined,
  after: Span | undefined,
  durationMs: number,
): Span => ({
  startMs: before ? before.startMs + shortestOf(before) : 0,
  endMs: after ? after.endMs - shortestOf(after) : durationMs,
});

/** As `splice`, for one segment that may overlap the nearest word on each side, which gives way. */
export function splicePushing(captions: Captions, from: number, to: number, segment: Segment): Captions {
  const before = captions.segments[from - 1];
  const after = captions.segments[to];
  return splice(captions, before ? from - 1 : from, after ? to + 1 : to, [
    ...(before ? [pushEnd(before, segment.startMs)] : []),
    segment,
    ...(after ? [pushStart(after, segment.endMs)] : []),
  ]);
}
