import type { Segment } from '../model';
import { type Sentence, sentencesOf } from '../sentences';
import { spanOf } from '../timing';
import { isCut, type KeptRange } from './timeMap';

/** The sentences without their cut words, still in the source's time. */
export const keptSentences = (segments: readonly Segment[], kept: readonly KeptRange[]): Sentence[] =>
  sentencesOf(segments).flatMap((sentence) => {
    const words = sentence.words.filter((word) => !isCut(kept, word));
    return words.length ? { ...spanOf(words), words } : [];
  });
