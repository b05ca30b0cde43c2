import { AppError } from '@/utils/errors';
import { clamp } from '@/utils/numbers';
import { formatClock } from '../clock';
import type { Captions, Segment, Span, TimedWord, Word } from '../model';
import { confine, lengthOf, MIN_WORD_MS, spanOf, withTimes } from '../timing';
import { onSegment, reachBetween, reshape, sameItems, shortestOf, splice, splicePushing } from './splice';

/** The span in whole milliseconds, if a segment of `wordCount` words may take it between its neighbours. */
export function checkedSpan(
  wanted: Span,
  wordCount: number,
  around: { before?: Segment; after?: Segment; durationMs: number },
): Span {
  const span = { startMs: Math.round(wanted.startMs), endMs: Math.round(wanted.endMs) };
  const { before, after, durationMs } = around;
  const reach = reachBetween(before?.words.at(-1), after?.words[0], durationMs);
  if (!(span.startMs < span.endMs)) throw new AppError('transcript.errors.endBeforeStart');
  if (span.startMs < reach.startMs)
    throw new AppError('transcript.errors.tooEarly', { time: formatClock(reach.startMs) });
  if (span.endMs > reach.endMs) {
    const code = after ? 'transcript.errors.tooLate' : 'transcript.errors.pastVideo';
    throw new AppError(code, { time: formatClock(reach.endMs) });
  }
  if (lengthOf(span) < wordCount * MIN_WORD_MS) throw new AppError('transcript.errors.tooManyWords');
  return span;
}

/** Trims the outer words where that is enough, and otherwise scales them all into the span. */
function fitWords(words: readonly Word[], span: Span): Word[] {
  const reach = reachBetween(words.at(-1), words[0], 0);
  if (span.startMs <= reach.endMs && span.endMs >= reach.startMs) return confine(words, span);
  const old = spanOf(words);
  const scale = (timeMs: number) => span.startMs + ((timeMs - old.startMs) * lengthOf(span)) / lengthOf(old);
  return confine(
    words.map((word) => withTimes(word, scale(word.startMs), scale(word.endMs))),
    span,
  );
}

/** Pushes a neighbour's nearest word where it overlaps. Throws the cause when the times break a rule. */
export const setSegmentTimes = (captions: Captions, segmentId: string, wanted: Span, durationMs: number) =>
  onSegment(captions, segmentId, (segment, index) => {
    if (wanted.startMs === segment.startMs && wanted.endMs === segment.endMs) return captions;
    const around = { before: captions.segments[index - 1], after: captions.segments[index + 1], durationMs };
    const span = checkedSpan(wanted, segment.words.length, around);
    return splicePushing(captions, index, index + 1, reshape(segment, fitWords(segment.words, span), span));
  });

function placeWord(
  captions: Captions,
  ids: { segmentId: string; wordId: string },
  durationMs: number,
  place: (word: Word, reach: Span) => Word,
): Captions {
  return onSegment(captions, ids.segmentId, (segment, index) => {
    const at = segment.words.findIndex((word) => word.id === ids.wordId);
    const word = segment.words[at];
    if (!word) return captions;
    const before = segment.words[at - 1] ?? captions.segments[index - 1]?.words.at(-1);
    const after = segment.words[at + 1] ?? captions.segments[index + 1]?.words[0];
    const placed = place(word, reachBetween(before, after, Math.max(durationMs, word.endMs)));

    const words = segment.words.map((other, position) => {
      if (position < at) return withTimes(other, other.startMs, Math.min(other.endMs, placed.startMs));
      if (position > at) return withTimes(other, Math.max(other.startMs, placed.endMs), other.endMs);
      return placed;
    });
    // An edge of the segment that lay on its outer word goes with that word.
    const span = {
      startMs: segment.startMs === word.startMs ? placed.startMs : Math.min(segment.startMs, placed.startMs),
      endMs: segment.endMs === word.endMs ? placed.endMs : Math.max(segment.endMs, placed.endMs),
    };
    return splicePushing(captions, index, index + 1, reshape(segment, words, span));
  });
}

/** Drags one edge. The next word, in this segment or the next, is pushed down to 40 ms; then the drag stops. */
export const moveWordEdge = (
  captions: Captions,
  segmentId: string,
  wordId: string,
  edge: 'start' | 'end',
  toMs: number,
  durationMs: number,
) =>
  placeWord(captions, { segmentId, wordId }, durationMs, (word, reach) =>
    edge === 'start'
      ? withTimes(word, clamp(Math.round(toMs), reach.startMs, word.endMs - shortestOf(word)), word.endMs)
      : withTimes(word, word.startMs, clamp(Math.round(toMs), word.startMs + shortestOf(word), reach.endMs)),
  );

/** Drags a whole word, which keeps its length and pushes its neighbours as `moveWordEdge` does. */
export const moveWord = (
  captions: Captions,
  segmentId: string,
  wordId: string,
  toStartMs: number,
  durationMs: number,
) =>
  placeWord(captions, { segmentId, wordId }, durationMs, (word, reach) => {
    const startMs = clamp(Math.round(toStartMs), reach.startMs, reach.endMs - lengthOf(word));
    return withTimes(word, startMs, startMs + lengthOf(word));
  });

/** The time that words `from` up to `to` may fill without moving another word or the segment's edges. */
export const roomFor = (segment: Segment, from: number, to: number): Span => ({
  startMs: segment.words[from - 1]?.endMs ?? segment.startMs,
  endMs: segment.words[to]?.startMs ?? segment.endMs,
});

/**
 * Gives a run of words the times that the aligner found for them. If any of them has been edited since
 * `run` was read, the answer is stale and nothing changes.
 */
export const retimeWords = (
  captions: Captions,
  segmentId: string,
  run: readonly Word[],
  heard: readonly TimedWord[],
) =>
  onSegment(captions, segmentId, (segment, index) => {
    const from = segment.words.indexOf(run[0]!);
    const to = from + run.length;
    if (from < 0 || heard.length !== run.length || !sameItems(segment.words.slice(from, to), run))
      return captions;
    const timed = run.map((word, at) => {
      const { startMs, endMs, loudnessDb = word.loudnessDb } = heard[at]!;
      return withTimes(loudnessDb === word.loudnessDb ? word : { ...word, loudnessDb }, startMs, endMs);
    });
    const placed = confine(timed, roomFor(segment, from, to));
    const words = segment.words.map((word, at) => placed[at - from] ?? word);
    return splice(captions, index, index + 1, [reshape(segment, words)]);
  });
