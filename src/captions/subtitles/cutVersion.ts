import { segmentsInOutput } from '../cuts/apply';
import { type KeptRange, keptRanges, outputLength, sourceTime } from '../cuts/timeMap';
import { type Captions, firstEndingAfter, type Segment, type Span } from '../model';
import { joined, middleOf, totalLength, within } from '../spans';
import { lengthOf } from '../timing';
import type { Subtitles } from './read';

/** The time that both cover, as a share of the time that either does. */
function agreement(a: readonly Span[], b: readonly Span[]): number {
  const either = totalLength(joined([...a, ...b]));
  return (totalLength(a) + totalLength(b) - either) / either;
}

const inSource = <T extends Span>(kept: readonly KeptRange[], item: T): T => ({
  ...item,
  startMs: sourceTime(kept, item.startMs),
  endMs: sourceTime(kept, item.endMs - 1) + 1,
});

/** A word that lay across a join keeps to one side of it, or it would count as cut. */
function segmentInSource(kept: readonly KeptRange[], segment: Segment): Segment {
  const words = segment.words.map((word) => {
    const range = kept[firstEndingAfter(kept, sourceTime(kept, Math.floor(middleOf(word))))]!;
    return { ...word, ...within([inSource(kept, word)], range)[0] };
  });
  return { ...inSource(kept, segment), words };
}

/**
 * A file may be timed to the source or, as our own are, to the video that the cuts leave. It is taken for
 * whichever agrees better with the project's captions, and given in the source's time.
 */
export function inSourceTime(file: Subtitles, { segments, cuts }: Captions, durationMs: number): Subtitles {
  if (!cuts?.length) return file;
  const kept = keptRanges(cuts, durationMs);
  const lengthMs = outputLength(kept);
  const heard = segmentsInOutput(kept, segments);
  if (!(agreement(file.segments, heard) > agreement(file.segments, segments))) return file;

  const moved = file.segments.flatMap((segment) => {
    const words = segment.words.filter((word) => middleOf(word) < lengthMs);
    return words.length > 0
      ? segmentInSource(kept, { ...segment, words, endMs: Math.min(segment.endMs, lengthMs) })
      : [];
  });
  // The aligner would hear what is cut out of a cue too, and move words into it.
  const lengths = new Map(file.segments.map((segment) => [segment.id, lengthOf(segment)]));
  const unjoined = moved.filter((segment) => lengthOf(segment) <= lengths.get(segment.id)!);
  return {
    ...file,
    segments: moved,
    guessed: new Set(unjoined.map(({ id }) => id).filter((id) => file.guessed.has(id))),
    translation: file.translation
      ?.filter(({ startMs }) => startMs < lengthMs)
      .map((cue) => inSource(kept, { ...cue, endMs: Math.min(cue.endMs, lengthMs) })),
  };
}
