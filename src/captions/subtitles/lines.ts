import { wrapLines } from '../lines';
import { type Captions, firstEndingAfter, type Segment, type Span, textOf, type Word } from '../model';
import { pagesOf } from '../pages';
import { byStart, middleOf } from '../spans';
import { segmentsOfTrack, showOf } from '../tracks';

/** A caption as plain files carry it: its lines, then those of the second language. */
export interface TextCue extends Span {
  main: string[];
  second: string[];
}

export interface WriteOptions {
  /** A cue for each page of words at once, in place of full lines. */
  pages?: boolean;
}

const linesOf = (words: readonly Word[] = []) => wrapLines(words).map((line) => textOf({ words: line }));

/** The tracks on show. A second line's words go with the caption that is up as they are said. */
export function textCuesOf(captions: Captions, { pages }: WriteOptions = {}): TextCue[] {
  const { main, second } = showOf(captions);
  const full = segmentsOfTrack(captions, main);
  const segments = pages && captions.wordsPerCaption ? pagesOf(full, captions.wordsPerCaption) : full;
  const under = new Map<Segment, Word[]>();
  const alone: TextCue[] = [];
  for (const { startMs, endMs, words } of second ? segmentsOfTrack(captions, second) : []) {
    let at = firstEndingAfter(segments, startMs);
    if (!((segments[at]?.startMs ?? Infinity) < endMs)) {
      alone.push({ startMs, endMs, main: [], second: linesOf(words) });
      continue;
    }
    for (const word of words) {
      while ((segments[at + 1]?.startMs ?? Infinity) <= middleOf(word)) at++;
      under.set(segments[at]!, [...(under.get(segments[at]!) ?? []), word]);
    }
  }
  return segments
    .map((segment) => ({
      startMs: segment.startMs,
      endMs: segment.endMs,
      main: linesOf(segment.words),
      second: linesOf(under.get(segment)),
    }))
    .concat(alone)
    .sort(byStart);
}
