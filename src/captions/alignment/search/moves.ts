import type { Fitted } from './misfit';
import type { Pronunciation } from '../spelling/pronounce';
import { LOCATING } from '../tuning';

/**
 * Joins a placing close to the rough times with one from a wide search. Laughter or wind can draw faint words
 * seconds away, so where the two differ, the far places are taken only if the words sound clearly better there.
 */
export function withEarnedMoves(words: Pronunciation[], close: Fitted[], far: Fitted[]): Fitted[] {
  const chosen: Fitted[] = [];
  let gain = 0;
  let isFree = true;
  far.forEach((placed, at) => {
    gain += words[at]!.ms * (close[at]!.misfit - placed.misfit - LOCATING.earnedMisfit);
    isFree &&= Math.abs(placed.start - close[at]!.start) <= LOCATING.freeFrames;
    const endsRun = at === far.length - 1 || placed.end === close[at]!.end;
    if (!endsRun) return;
    for (const kept of (isFree || gain > 0 ? far : close).slice(chosen.length, at + 1)) chosen.push(kept);
    gain = 0;
    isFree = true;
  });
  return chosen;
}
