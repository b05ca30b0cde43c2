import type { Captions, Span } from '../model';
import { holds, overlaps } from '../spans';
import { restoreCuts, isTrim, setTrim, trimOf } from './edits';

/**
 * The document of a clip: the passage's captions with all that shows beside them, trimmed to it. Its times are
 * still the source's, so that its trim can be widened again.
 */
export function clipOf(captions: Captions, span: Span, durationMs: number): Captions {
  const touches = (item: Span) => overlaps(item, span);
  const { segments, titles, gaps, tracks } = captions;
  // The post's text is about the whole video.
  const { post: _, ...whole } = captions;
  const trim = trimOf(captions, durationMs);
  const inside = { startMs: Math.max(span.startMs, trim.startMs), endMs: Math.min(span.endMs, trim.endMs) };
  const clip = {
    ...restoreCuts(whole, (cut) => isTrim(cut) || !touches(cut)),
    segments: segments.filter(({ words }) => words.some((word) => holds(span, word))),
    ...(titles && { titles: titles.filter(touches) }),
    ...(gaps && { gaps: gaps.filter(touches) }),
    ...(tracks && { tracks: tracks.map((track) => ({ ...track, entries: track.entries.filter(touches) })) }),
  };
  return setTrim(clip, inside, durationMs);
}
