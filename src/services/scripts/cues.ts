import { type Pace, syllablesMs } from '@/captions/speaking/pace';
import { spokenParts, syllablesOf } from './draft';
import type { Draft } from './model';

/** One sentence on the teleprompter, and when it is due at the user's pace. */
export interface Cue {
  text: string;
  startMs: number;
  endMs: number;
  endsPart: boolean;
}

/** A full stop after a title or a currency does not end a sentence. */
const SENTENCE_END = /(?<=[.!?…]["”’]?)(?<!\b(?:Rs|Mrs?|Ms|Dr|No)\.|(?:^|\s)රු\.)\s+|\n+/;
/** A line could break at this space, and leave the mark alone on the next. */
const SPACE_BEFORE_STOP = /\s+(?=[.,!?…]+(?:\s|$))/g;
/** Keeps time moving through a line with nothing to count, such as a row of dots. */
const LEAST_CUE_MS = 300;

export const sentencesIn = (spoken: string): string[] =>
  spoken
    .replace(SPACE_BEFORE_STOP, '')
    .split(SENTENCE_END)
    .map((text) => text.trim())
    .filter(Boolean);

export function cuesOf(draft: Draft, pace: Pace): Cue[] {
  let endMs = 0;
  return spokenParts(draft).flatMap((part) =>
    sentencesIn(part.spoken).map((text, index, all) => {
      const startMs = endMs;
      endMs += Math.max(LEAST_CUE_MS, syllablesMs(syllablesOf(text, draft.language), pace));
      return { text, startMs, endMs, endsPart: index === all.length - 1 };
    }),
  );
}
