import { keptRanges, outputTime, sourceTime } from './cuts';
import { type Captions, firstEndingAfter, type Span } from './model';
import { showOf } from './tracks';

/** Playback goes on this far, and a sentence reaches less far, past the stretch that is asked for. */
const MARGIN_MS = 60_000;
/** A document with fewer captions is quick to lay out whole. */
const FEW_CAPTIONS = 100;
const ENDLESS_MS = Number.MAX_SAFE_INTEGER;

/**
 * The part of a document that shows the same as the whole in a stretch of the source. The preview lays out only
 * this, so that neither opening nor editing an hour costs more than a few minutes would.
 */
export function nearby(captions: Captions, span: Span): Captions {
  const { segments: all, cuts } = captions;
  if (all.length < FEW_CAPTIONS) return captions;
  const kept = keptRanges(cuts, ENDLESS_MS);
  const startMs = Math.min(span.startMs, sourceTime(kept, outputTime(kept, span.startMs) - MARGIN_MS));
  const endMs = sourceTime(kept, outputTime(kept, span.endMs) + MARGIN_MS);
  const segments = all.slice(
    Math.max(0, firstEndingAfter(all, startMs) - 1),
    firstEndingAfter(all, endMs) + 2,
  );

  const { main, second } = showOf(captions);
  const shown = captions.tracks?.filter(({ id }) => id === main || id === second) ?? [];
  const wordIds = new Set<string | undefined>(
    shown.length ? segments.flatMap(({ words }) => words.map(({ id }) => id)) : [],
  );
  const tracks = shown.map((track) => ({
    ...track,
    entries: track.entries.filter(
      (entry) =>
        wordIds.has(entry.from) || wordIds.has(entry.to) || (entry.endMs > startMs && entry.startMs < endMs),
    ),
  }));
  // A second line anywhere in the video moves every caption up to make room for it.
  if (tracks.some(({ id, entries }) => id === second && entries.length === 0)) return captions;
  return { ...captions, segments, tracks };
}
