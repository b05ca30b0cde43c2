import { endsSentence } from '../breaks';
import type { Segment, Word } from '../model';
import { sentencesOf } from '../sentences';

/** A project's words in one list. */
export interface Speech {
  words: Word[];
  /** The caption that holds each word. */
  holders: Segment[];
  indexOf: Map<string | undefined, number>;
}

/** Words `from` up to `to`, by their places in the speech. */
export interface Range {
  from: number;
  to: number;
}

const known = new WeakMap<readonly Segment[], Speech>();

export function speechOf(segments: readonly Segment[]): Speech {
  let speech = known.get(segments);
  if (!speech) {
    known.set(segments, (speech = { words: [], holders: [], indexOf: new Map() }));
    for (const segment of segments) {
      for (const word of segment.words) {
        speech.indexOf.set(word.id, speech.words.push(word) - 1);
        speech.holders.push(segment);
      }
    }
  }
  return speech;
}

export function sentencesIn({ words, holders }: Speech, { from, to }: Range): Range[] {
  const parts: Segment[] = [];
  for (let at = from; at < to; at++) {
    if (at === from || holders[at] !== holders[at - 1]) parts.push({ ...holders[at]!, words: [] });
    parts.at(-1)!.words.push(words[at]!);
  }
  return sentencesOf(parts).map((sentence) => ({ from, to: (from += sentence.words.length) }));
}

/** The word at `index` carries on the sentence of the one before it, in the same caption. */
export const runsOn = ({ words, holders }: Speech, index: number): boolean =>
  index > 0 && holders[index] === holders[index - 1] && !endsSentence(words[index - 1]!);
