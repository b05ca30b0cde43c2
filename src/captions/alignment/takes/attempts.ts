import { clamp, sum } from '@/utils/numbers';
import type { Span } from '../../model';
import { ATTEMPTS, TAKES } from '../tuning';

/** A word of a take, with its place in the script and how well its sounds bear it out. */
export interface Reading extends Span {
  index: number;
  support: number;
}

/** The words of a take from `from` up to `to`, which are said elsewhere in it too, and can go. */
export interface Attempt {
  from: number;
  to: number;
  /** Both readings were plainly heard. */
  sure: boolean;
}

/** One word, however right or wrong, counts for no more than this. */
const SUPPORT = { least: -2, most: 5 };

/** The places of a take's words, divided wherever the speaker does not go on to the script's next word. */
function runsIn(words: readonly Reading[]): number[][] {
  const runs: number[][] = [];
  words.forEach(({ index }, at) =>
    index - 1 === words[at - 1]?.index ? runs.at(-1)!.push(at) : runs.push([at]),
  );
  return runs;
}

const meanSupport = (words: readonly (Reading | undefined)[]) =>
  sum(words.map((word) => clamp(word?.support ?? SUPPORT.least, SUPPORT.least, SUPPORT.most))) / words.length;

const opensLine = (words: readonly Reading[], at: number) =>
  at <= 0 || words[at]!.startMs - words[at - 1]!.endMs >= TAKES.linePauseMs;

/**
 * Where a new reading takes over from the one before. "Sorry, again" can pass for the last words of the line before,
 * so a few words that a pause parts from the rest, and that now fit worse, are kept from the earlier one.
 */
function takeOverAt(words: readonly Reading[], run: number[], kept: number[]): number {
  const earlier = new Map(kept.map((place) => [words[place]!.index, place]));
  const head = run.slice(0, ATTEMPTS.remarkWords + 1).map((place) => words[place]!);
  const before = head.map(({ index }) => earlier.get(index) ?? -1);
  const margin = opensLine(words, before[0]!) ? ATTEMPTS.worseAtLine : ATTEMPTS.worse;
  for (let at = head.length - 1; at > 0; at--) {
    if (before[at]! < 0 || head[at]!.startMs - head[at - 1]!.endMs < ATTEMPTS.remarkPauseMs) continue;
    const worse =
      meanSupport(before.slice(0, at).map((place) => words[place])) - meanSupport(head.slice(0, at));
    if (worse > margin) return at;
  }
  return 0;
}

/** The last reading of a passage stays, unless the speaker gave it up short of an earlier one and went on from there. */
function placesKept(words: readonly Reading[]): number[] {
  let kept: number[] = [];
  const indexAt = (place = -1) => words[place]?.index;
  runsIn(words).forEach((run, at, runs) => {
    const isGivenUp =
      indexAt(run.at(-1))! < (indexAt(kept.at(-1)) ?? -1) &&
      (indexAt(runs[at + 1]?.[0]) ?? Infinity) > indexAt(run[0])!;
    if (isGivenUp) return;
    const standing = run.slice(takeOverAt(words, run, kept));
    kept = [...kept.filter((place) => indexAt(place)! < indexAt(standing[0])!), ...standing];
  });
  return kept;
}

/** The stretches of a take to drop, so that each word of the script is said once. */
export function findAttempts(words: readonly Reading[]): Attempt[] {
  const kept = placesKept(words);
  const standing = new Map(kept.map((place) => [words[place]!.index, words[place]!]));
  return [...kept, words.length].flatMap((to, at) => {
    const from = (kept[at - 1] ?? -1) + 1;
    const dropped = words.slice(from, to);
    if (!dropped.length) return [];
    const again = dropped.map(({ index }) => standing.get(index));
    // Talk outside the script can be made to fit a few of its words, but not as well as the words themselves do.
    const [first, second] = [meanSupport(dropped), meanSupport(again)];
    const isAlike = Math.abs(first - second) <= ATTEMPTS.unlike + ATTEMPTS.unlikePerWord * dropped.length;
    const isHeard = Math.min(first, second) * Math.sqrt(dropped.length) >= ATTEMPTS.support;
    const fewest = opensLine(words, from) ? ATTEMPTS.fewestWords : ATTEMPTS.fewestInLine;
    return { from, to, sure: dropped.length >= fewest && !again.includes(undefined) && isAlike && isHeard };
  });
}
