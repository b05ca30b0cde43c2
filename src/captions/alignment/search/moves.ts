import type { Fitted } from './misfit';
import type { Pronunciation } from '../spelling/pronounce';

/** By how much less a run of words must misfit, on average, to be moved far from its rough times. */
const EARNED_MISFIT = 0.04;
/** Shorter moves need no proof, as the exact search can undo them. */
const FREE_FRAMES = 60;

/**
 * Joins a placing close to the rough times with one from a wide search. Laughter or wind can draw faint words
 * seconds away, so where the two differ, the far places are taken only if the words sound clearly better there.
 */
export function withEarnedMoves(words: Pronunciation[], close: Fitted[], far: Fitted[]): Fitted[] {
  const chosen: Fitted[] = [];
  let gain = 0;
  let isFree = true;
  far.forEach((placed, at) => {
    gain += words[at]!.ms * (close[at]!.misfit - placed.misfit - EARNED_MISFIT);
    isFree &&= Math.abs(placed.start - close[at]!.start) <= FREE_FRAMES;
    const endsRun = at === far.length - 1 || placed.end === close[at]!.end;
    if (!endsRun) return;
    for (const kept of (isFree || gain > 0 ? far : close).slice(chosen.length, at + 1)) chosen.push(kept);
    gain = 0;
    isFree = true;
  });
  return chosen;
}
