import { replaceSpan } from '../edits';
import { splice } from '../edits/splice';
import { type Captions, firstEndingAfter, type Span, type TimedWord } from '../model';
import { byStart } from '../spans';
import { confine, lengthOf, spanOf, spread } from '../timing';
import { createWord } from '../words';
import { openGaps, placeAmong } from './find';
import type { Gap } from './schema';

/** With less time than this for each word, a line could not be read as a caption of its own. */
const READABLE_WORD_MS = 150;

/** Puts other gaps, or none, in place of those that lie within a span. */
function replaceGaps(captions: Captions, span: Span, others: readonly Gap[] = []): Captions {
  const isInside = (gap: Span) => gap.startMs >= span.startMs && gap.endMs <= span.endMs;
  const { gaps: _, ...rest } = captions;
  const gaps = [...openGaps(captions).filter((gap) => !isInside(gap)), ...others].sort(byStart);
  return gaps.length ? { ...rest, gaps } : rest;
}

export const dismissGap = (captions: Captions, gap: Span): Captions => replaceGaps(captions, gap);

/** Puts a passage that was transcribed again in place, with the gaps that it still has. */
export const fillGap = (
  captions: Captions,
  span: Span,
  { words, gaps }: { words: readonly TimedWord[]; gaps: readonly Gap[] },
): Captions => replaceGaps(replaceSpan(captions, span, words), span, gaps);

/** Adds words to the caption beside a gap, whose own words make room for them. */
function squeezeIn(captions: Captions, gap: Span, added: readonly TimedWord[]): Captions {
  const { segments } = captions;
  const next = firstEndingAfter(segments, gap.startMs - 1);
  const index = Math.min(next, segments.length - 1);
  const segment = segments[index]!;
  const place = placeAmong(segment.words, gap);
  const words = [...segment.words.slice(0, place), ...added.map(createWord), ...segment.words.slice(place)];
  const span = {
    startMs: Math.max(segments[index - 1]?.endMs ?? 0, Math.min(segment.startMs, gap.startMs)),
    endMs: Math.min(segments[index + 1]?.startMs ?? Infinity, Math.max(segment.endMs, gap.endMs)),
  };
  return splice(captions, index, index + 1, [{ ...segment, ...span, words: confine(words, span) }]);
}

/** Takes back a line that was dropped as invented. */
export function restoreDropped(captions: Captions, gap: Gap): Captions {
  const { dropped = [] } = gap;
  if (!dropped.length) return captions;
  const rest = dismissGap(captions, gap);
  const neededMs = dropped.length * READABLE_WORD_MS;
  if (lengthOf(gap) < neededMs && rest.segments.length) return squeezeIn(rest, gap, dropped);
  const found = spanOf(dropped);
  const keepsTimes = lengthOf(found) >= neededMs && lengthOf(found) <= lengthOf(gap);
  const room = { startMs: gap.startMs, endMs: Math.max(gap.endMs, gap.startMs + neededMs) };
  return replaceSpan(rest, room, keepsTimes ? dropped : spread(dropped, room));
}
