import { lengthOf, MAX_SEGMENT_MS } from '../timing';
import { type Cue, type CueWord, isTimed, sameWords } from './cues';

// Some programs animate captions by writing the same words into cue after cue. Here each is kept once.

/** Cues this close follow each other on screen. */
const TOUCH_MS = 50;

const isUniform = ({ words }: Cue) => words.every((word) => word.markup === words[0]!.markup);

/** The word that each copy of a line highlights, or -1. Words still to come always look alike. */
function highlightedWords(copies: readonly Cue[]): number[] {
  const first = copies.find((cue) => !isUniform(cue))?.words;
  return copies.map((cue) => {
    if (!first) return -1;
    if (isUniform(cue)) return cue.words[0]!.markup === first[0]!.markup ? first.length - 1 : -1;
    return cue.words.map((word) => word.markup !== first.at(-1)!.markup).lastIndexOf(true);
  });
}

/** One cue for each time that the highlight travels along the line. */
function joinCopies(copies: readonly Cue[]): readonly Cue[] {
  const highlighted = highlightedWords(copies);
  if (copies.some(isTimed) || new Set(highlighted.filter((index) => index >= 0)).size < 2) return copies;
  const joined: Cue[] = [];
  let reached = Infinity;
  copies.forEach((copy, at) => {
    const index = highlighted[at]!;
    const saidAgain =
      index >= 0 ? index < reached : reached === copy.words.length - 1 && highlighted[at + 1] === 0;
    if (at === 0 || saidAgain) {
      joined.push({ ...copy, words: copy.words.map(({ text, breakAfter }) => ({ text, breakAfter })) });
      reached = -1;
    }
    const open = joined.at(-1)!;
    open.endMs = Math.max(open.endMs, copy.endMs);
    // Words that light up together share the cue's start, and are parted later.
    while (reached < index) open.words[++reached]!.startMs = copy.startMs;
    if (index >= 0) open.words[index]!.endMs = copy.endMs;
  });
  return joined;
}

/** Whisper's `--highlight_words` and its kin repeat a line for each of its words. */
function joinHighlights(cues: readonly Cue[]): Cue[] {
  const lines: Cue[][] = [];
  for (const cue of cues) {
    const last = lines.at(-1)?.at(-1);
    if (last && cue.startMs - last.endMs < MAX_SEGMENT_MS && sameWords(last.words, cue.words))
      lines.at(-1)!.push(cue);
    else lines.push([cue]);
  }
  return lines.flatMap(joinCopies);
}

const MOST_CARRIED_WORDS = 60;

/** Whether a cue's last `count` words are whole lines. */
const endsWithLines = ({ words }: Cue, count: number) =>
  count === words.length || words[words.length - count - 1]?.breakAfter === true;

/** How many of a cue's first words are the last of the cue before it. */
function carriedWords(before: Cue | undefined, cue: Cue): number {
  if (!before || cue.startMs - before.endMs > TOUCH_MS) return 0;
  const carries = (count: number) =>
    (count > 1 || endsWithLines(before, count)) &&
    sameWords(before.words.slice(-count), cue.words.slice(0, count));
  const all = cue.words.length;
  // A cue with nothing new only holds the last line, unless the line is said again.
  const holds = lengthOf(cue) <= TOUCH_MS || (before.words.length > all && !isTimed(cue));
  if (holds && endsWithLines(before, all) && carries(all)) return all;
  let count = Math.min(before.words.length, all - 1, MOST_CARRIED_WORDS);
  while (count > 0 && !carries(count)) count--;
  return count;
}

/** Words that come up with their cue start with it. */
const startingAt = (words: readonly CueWord[], startMs: number) =>
  words.map((word, index) => (index === 0 ? { ...word, startMs: word.startMs ?? startMs } : word));

/**
 * YouTube's automatic captions carry each line into the next cue, and other programs add a word at a time.
 * A song may repeat a line too, so words are dropped only from a file that does this throughout.
 */
function dropCarried(cues: readonly Cue[]): readonly Cue[] {
  const carried = cues.map((cue, index) => carriedWords(cues[index - 1], cue));
  const carrying = carried.filter(Boolean).length;
  const touching = cues.filter((cue, index) => index > 0 && cue.startMs - cues[index - 1]!.endMs <= TOUCH_MS);
  const adding = cues.some((cue, index) => carried[index]! > 0 && carried[index]! < cue.words.length);
  if (!(adding || cues.some((cue) => lengthOf(cue) <= TOUCH_MS && cue.words.length > 1))) return cues;
  if (carrying < Math.max(2, touching.length / 2)) return cues;

  const kept: Cue[] = [];
  cues.forEach((cue, index) => {
    const count = carried[index]!;
    const added = startingAt(cue.words.slice(count), cue.startMs);
    const open = kept.at(-1);
    const startsLine = count === 0 || cue.words[count - 1]!.breakAfter;
    if (!open || (startsLine && added.length > 0)) return kept.push({ ...cue, words: added });
    for (const word of added) open.words.push(word);
    open.endMs = Math.max(open.endMs, cue.endMs);
  });
  return kept;
}

export const withoutRepeats = (cues: readonly Cue[]): readonly Cue[] => dropCarried(joinHighlights(cues));
