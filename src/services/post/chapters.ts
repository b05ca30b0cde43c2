import { type KeptRange, outputLength, outputTime } from '@/captions/cuts';
import type { Post } from '@/captions/post';
import { formatDuration } from '@/utils/format';

/** YouTube takes a shorter video for a Short, which has no chapters. */
export const LONG_VIDEO_MS = 180_000;
/** YouTube shows chapters only if there are three, the first at 0:00, and each lasts ten seconds. */
const LEAST_CHAPTERS = 3;
const SHORTEST_CHAPTER_MS = 10_000;

/** The lines for a YouTube description, in the output's time. Empty where YouTube would not take them. */
export function chaptersText(chapters: Post['chapters'], kept: readonly KeptRange[]): string {
  const wholeSeconds = (ms: number) => Math.floor(ms / 1000) * 1000;
  const starts = chapters.map(({ startMs }) => wholeSeconds(outputTime(kept, startMs)));
  const endMs = wholeSeconds(outputLength(kept));
  // One that is cut, or nearly, gives its time to the chapter before it.
  const lasting = chapters.flatMap(({ title }, at) =>
    (starts[at + 1] ?? endMs) - starts[at]! >= SHORTEST_CHAPTER_MS ? { title, startMs: starts[at]! } : [],
  );
  if (lasting.length < LEAST_CHAPTERS) return '';
  return lasting.map(({ title, startMs }, at) => `${formatDuration(at ? startMs : 0)} ${title}`).join('\n');
}
