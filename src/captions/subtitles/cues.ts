import { groupWords } from '../lines';
import type { Segment, Span } from '../model';
import { confine, lengthOf, MIN_SEGMENT_MS, spread } from '../timing';
import { createSegment, createWord, type TypedWord } from '../words';

/** A caption as a file gives it. */
export interface Cue extends Span {
  words: TypedWord[];
  /** When each word starts, where the file says so. */
  wordStartsMs?: number[];
  position?: { x: number; y: number };
}

/** What a format's reader finds: null stands for a broken cue. */
export type FoundCues = (Cue | null)[];

/** A cue longer than this could never be read on screen, so it is cut into lines. */
const MAX_CUE_WORDS = 100;

/** No word is this long, and drawing one would stall the preview. */
const MAX_WORD_CHARACTERS = 500;

export const isUsable = (cue: Cue | null): cue is Cue =>
  cue !== null && cue.words.length > 0 && cue.words.every((word) => word.text.length <= MAX_WORD_CHARACTERS);

const sameCue = (a: Cue, b: Cue) =>
  a.startMs === b.startMs &&
  a.endMs === b.endMs &&
  a.words.length === b.words.length &&
  a.words.every((word, index) => word.text === b.words[index]!.text);

/**
 * Puts cues in order, one at a time. A cue ends early where the next begins, if that leaves it long enough
 * to read; otherwise the two become one, a line each. A cue repeated exactly, as ASS layers are, counts once.
 */
export function resolveOverlaps(cues: readonly Cue[]): Cue[] {
  const sorted = cues.slice().sort((a, b) => a.startMs - b.startMs);
  const resolved: Cue[] = [];
  sorted.forEach((cue, index) => {
    if (index > 0 && sameCue(sorted[index - 1]!, cue)) return;
    let open = resolved.at(-1);
    const leftMs = open ? cue.startMs - open.startMs : 0;
    if (open && leftMs < Math.max(open.words.length, Math.min(MIN_SEGMENT_MS, lengthOf(open) / 2))) {
      open.words.push({ ...open.words.pop()!, breakAfter: true });
      for (const word of cue.words) open.words.push(word);
      open.wordStartsMs = undefined;
    } else {
      if (open) open.endMs = Math.min(open.endMs, cue.startMs);
      open = { ...cue, words: cue.words.slice() };
      resolved.push(open);
    }
    // Every word needs a millisecond of its own.
    open.endMs = Math.max(open.endMs, cue.endMs, open.startMs + open.words.length);
  });
  return resolved;
}

export function segmentsOf(cue: Cue): Segment[] {
  const starts = cue.wordStartsMs;
  const timed = starts
    ? confine(
        cue.words.map((word, index) => ({
          ...word,
          startMs: starts[index]!,
          endMs: starts[index + 1] ?? cue.endMs,
        })),
        cue,
      )
    : spread(cue.words, cue);
  const words = timed.map(createWord);
  return words.length > MAX_CUE_WORDS ? groupWords(words, cue) : [createSegment(words, cue)];
}
