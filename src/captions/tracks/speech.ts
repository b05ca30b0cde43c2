import { endsSentence } from '../breaks';
import { firstEndingAfter, type Segment, type Word } from '../model';
import { sentencesOf } from '../sentences';
import { holds, middleOf } from '../spans';
import type { Entry } from './schema';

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
const runsOn = ({ words, holders }: Speech, index: number): boolean =>
  index > 0 && holders[index] === holders[index - 1] && !endsSentence(words[index - 1]!);

/** The words that each entry translates. No word belongs to two, and the ranges are in order. */
export function rangesOf(speech: Speech, entries: readonly Entry[]): Range[] {
  const { words, indexOf } = speech;
  const anchors = entries.map(({ from, to }) => [indexOf.get(from), indexOf.get(to)]);
  const limits: number[] = [];
  for (let at = entries.length - 1, limit = words.length; at >= 0; at--) {
    limits[at] = limit;
    limit = Math.min(limit, anchors[at]![0] ?? anchors[at]![1] ?? limit);
  }

  let free = 0;
  const ranges = entries.map((entry, at) => {
    const [first, last] = anchors[at]!;
    const limit = Math.max(free, limits[at]!);
    let from = first ?? firstEndingAfter(words, entry.startMs);
    if (first === undefined && words[from] && middleOf(words[from]!) < entry.startMs) from++;
    from = Math.min(limit, Math.max(free, Math.min(from, last ?? from)));
    let to = Math.min(limit, Math.max(from, (last ?? first ?? -1) + 1));
    if (last === undefined) while (to < limit && holds(entry, words[to]!)) to++;
    if (to > from) free = to;
    return { from, to };
  });

  // Words typed at either end of a sentence belong to it.
  const held = ranges.filter(({ from, to }) => to > from);
  held.forEach((range, at) => {
    while (range.from > (held[at - 1]?.to ?? 0) && runsOn(speech, range.from)) range.from--;
    while (range.to < (held[at + 1]?.from ?? words.length) && runsOn(speech, range.to)) range.to++;
  });
  return ranges;
}
