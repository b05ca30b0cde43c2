import type { TimedWord } from '@/captions/model';
import { lengthOf } from '@/captions/timing';
import { driftAt } from './coverage';
import { plain } from '../replies/loops';
import { byStart, gapsIn, holds, shifted } from '@/captions/spans';
import { MERGING } from '../tuning';

const ALL_TIME = { startMs: -Infinity, endMs: Infinity };

/** Words that both lists hold, from `old` and `fresh` on. */
interface Run {
  old: number;
  fresh: number;
  length: number;
  /** How much later the old words are timed. */
  offsetMs: number;
}

function commonRuns(old: readonly TimedWord[], fresh: readonly TimedWord[]): Run[] {
  const oldKeys = old.map(({ text }) => plain(text));
  const freshKeys = fresh.map(({ text }) => plain(text));
  const same = (i: number, j: number) => oldKeys[i] !== undefined && oldKeys[i] === freshKeys[j];
  const runs: Run[] = [];
  old.forEach(({ startMs }, i) =>
    fresh.forEach((word, j) => {
      if (!same(i, j) || same(i - 1, j - 1)) return;
      let length = 1;
      while (same(i + length, j + length)) length++;
      const offsetMs = startMs - word.startMs;
      const reachMs = Math.min(
        MERGING.reachOfOneWordMs + (length - 1) * MERGING.reachPerWordMs,
        driftAt(startMs) * 1.5,
      );
      if (Math.abs(offsetMs) <= reachMs) runs.push({ old: i, fresh: j, length, offsetMs });
    }),
  );

  const precedes = (a: Run, b: Run) => a.old + a.length <= b.old && a.fresh + a.length <= b.fresh;
  const chosen: Run[] = [];
  for (const run of runs.sort((a, b) => b.length - a.length || Math.abs(a.offsetMs) - Math.abs(b.offsetMs))) {
    if (chosen.every((other) => precedes(run, other) || precedes(other, run))) chosen.push(run);
  }
  return chosen.sort((a, b) => a.old - b.old);
}

/** Adds the fresh words that fall where the old ones leave room. */
function interleave<T extends TimedWord>(old: readonly T[], fresh: readonly T[]): T[] {
  const room = gapsIn(old, ALL_TIME).filter((gap) => lengthOf(gap) >= MERGING.roomForNewWordsMs);
  const result = [...old];
  for (const word of fresh.filter((each) => room.some((gap) => holds(gap, each)))) {
    const next = result.findIndex((other) => byStart(other, word) > 0);
    result.splice(next < 0 ? result.length : next, 0, word);
  }
  return result;
}

/**
 * Adds what a repair heard in one piece of audio to the words so far. The two are joined where their text agrees,
 * so that no word is doubled or lost however far the old times have drifted.
 */
export function mergeRepair<T extends TimedWord>(old: readonly T[], fresh: readonly T[]): T[] {
  const runs = commonRuns(old, fresh);
  const merged: T[] = [];
  let from = { old: 0, fresh: 0, offsetMs: runs[0]?.offsetMs ?? 0 };
  for (const run of [...runs, undefined]) {
    const olds = old.slice(from.old, run?.old);
    const news = shifted(fresh.slice(from.fresh, run?.fresh), from.offsetMs);
    const isBetweenRuns = run !== undefined && run !== runs[0];
    merged.push(...(isBetweenRuns ? (news.length > olds.length ? news : olds) : interleave(olds, news)));
    if (!run) break;
    merged.push(...old.slice(run.old, run.old + run.length));
    from = { old: run.old + run.length, fresh: run.fresh + run.length, offsetMs: run.offsetMs };
  }
  return merged;
}
