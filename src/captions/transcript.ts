import { replaceSpan } from './edits';
import type { Gap } from './gaps';
import { buildSegments } from './lines';
import type { Captions, Span, TimedWord } from './model';
import { byStart } from './spans';
import { lengthOf } from './timing';

/**
 * Puts what was heard in a span, as a rule all that the trim leaves, in place of its captions and their gaps.
 * Captions outside it stay, for when the trim is widened. The new words have never been shifted.
 */
export function withTranscript(
  { shift: _, ...captions }: Captions,
  { words, gaps = [] }: { words: readonly TimedWord[]; gaps?: Gap[] },
  span: Span,
  durationMs: number,
): Captions {
  if (lengthOf(span) === durationMs)
    return { ...captions, segments: buildSegments(words, { durationMs }), gaps };
  const outside = captions.gaps?.filter((gap) => gap.endMs < span.startMs || gap.startMs > span.endMs) ?? [];
  // Emptied first, so that the look of the span's first caption is not passed on to all the new ones.
  const emptied = replaceSpan(captions, span, []);
  return { ...replaceSpan(emptied, span, words), gaps: [...outside, ...gaps].sort(byStart) };
}
