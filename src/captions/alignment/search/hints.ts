import type { Placement, Target } from './decoder';
import { FRAME_MS } from '../audio/spectrum';
import type { Pronunciation } from '../spelling/pronounce';
import { around, median, movingMean } from '../statistics';
import { HINTS } from '../tuning';

/** The starts that came with some words, in frames and in order. */
export interface Rough {
  starts: number[];
  /** They were shared out within phrases. Even where most are close, the rest are not, so none is held firmly. */
  byPhrase: boolean;
}

/**
 * What the rough starts are worth, judged by a placing: their slow drift is taken out, and the scatter that
 * remains says how firmly each holds its word. Starts that agree with the audio hold it very firmly.
 */
export function hintsFrom({ starts: rough, byPhrase }: Rough, placed: Placement[]): Target['hint'][] {
  const errors = placed.map(({ start }, at) => start - rough[at]!);
  const drift = movingMean(
    errors.map((_, at) => median(around(errors, at, HINTS.driftWords))),
    HINTS.driftWords / 2,
  );
  const sizes = errors.map(Math.abs);
  const scatter = errors.map((error, at) => Math.abs(error - drift[at]!));
  return rough.map((start, at) => {
    if (!byPhrase && median(around(sizes, at, HINTS.spreadWords)) <= HINTS.goodFrames)
      return { start, spread: HINTS.goodSpread, weight: HINTS.goodWeight };
    const spread = Math.max(HINTS.leastSpread, 1.5 * median(around(scatter, at, HINTS.spreadWords)));
    return { start: start + drift[at]!, spread, weight: HINTS.hintWeight };
  });
}

/** The pause before each word that the rough starts leave room for, in frames. */
export const roughGaps = (words: Pronunciation[], rough: number[], tempo: number) =>
  rough.map((start, at) =>
    at ? Math.max(0, Math.round(start - rough[at - 1]! - (words[at - 1]!.ms * tempo) / FRAME_MS)) : undefined,
  );
