import type { Pronunciation } from '../spelling/pronounce';
import { UNIT } from '../statistics';
import { addPhones, type Placement } from './decoder';
import { IMPOSSIBLE } from './lattice';
import type { Fitted } from './misfit';
import type { Scores } from './scores';
import { DOUBTS } from '../tuning';

export interface Checked extends Fitted {
  /** How much better its own sounds explain its place than unknown speech does. Right words have about 1.5. */
  support: number;
}

/**
 * Forces a word into its place, even where the search preferred other speech there. That tells a word that was only
 * slurred from one that is not there at all. Frames err in both directions, so the total grows as their square root.
 */
export function supportFor(
  word: Pronunciation,
  { start, end }: Placement,
  scores: Scores,
  tempo: number,
): number {
  const from = Math.max(0, start - DOUBTS.slackFrames);
  const unknown = scores.aside.slice(from, end + DOUBTS.slackFrames + 1);
  const paths = unknown.slice().fill(IMPOSSIBLE, start + DOUBTS.slackFrames + 1 - from);
  addPhones(paths, from, word, scores, tempo);
  const gains = paths
    .map((score, at) => score - unknown[at]!)
    .subarray(Math.max(0, end - DOUBTS.slackFrames - from));
  return Math.max(IMPOSSIBLE, ...gains) / UNIT / Math.sqrt(Math.max(3, end - start));
}
