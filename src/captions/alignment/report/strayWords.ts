import { clamp, sum } from '@/utils/numbers';
import { lengthDeviations } from '../search/lattice';
import type { Fitted } from '../search/misfit';
import { FRAME_MS } from '../audio/spectrum';
import type { Pronunciation } from '../spelling/pronounce';
import { quantiles } from '../statistics';
import { tempoOf } from '../search/tempo';
import { STRAYS } from '../tuning';

/**
 * The better words of a text show how well right words can fit this recording, and the bar moves with them. It rises
 * only a little, or a wholly wrong text would excuse itself.
 */
const USUAL_WORD_MS = 330;

/** Wrong words can be made to fit the sound, but only by squeezing some of their sounds and stretching others. */
function wrongnessOf({ phones }: Pronunciation, fitted: Fitted, tempo: number): number {
  const { match, misfit, start, phoneEnds } = fitted;
  if (match !== 'heard') return match === 'absent' ? STRAYS.absentWrongness : STRAYS.worstWrongness;
  const strains = phones.map(({ ms }, at) => {
    const frames = Math.max(0.5, phoneEnds[at]! - (phoneEnds[at - 1] ?? start));
    return Math.min(STRAYS.worstDeviations, Math.abs(lengthDeviations(frames, (ms * tempo) / FRAME_MS))) ** 2;
  });
  return Math.min(STRAYS.worstWrongness, misfit + STRAYS.rhythmWeight * (sum(strains) / strains.length - 1));
}

/** Which words lie in runs that fit badly. Single words prove little, so this is a two-state Viterbi search. */
export function strayWords(words: Pronunciation[], fitted: Fitted[]): boolean[] {
  const tempo = tempoOf(words, fitted);
  const wrongness = words.map((word, at) =>
    word.phones.length || fitted[at]!.match === 'absent' ? wrongnessOf(word, fitted[at]!, tempo) : null,
  );
  const [better] = quantiles(
    wrongness.filter((value) => value !== null),
    [STRAYS.betterShare],
  );
  const bar =
    STRAYS.strayWrongness +
    STRAYS.barGive * (clamp(better, STRAYS.betterLeast, STRAYS.betterMost) - STRAYS.betterUsual);
  // Each entry is by how much the best path that ends astray beats the best that ends on the text.
  let lead = -STRAYS.switchCost;
  const leads = wrongness.map((value, at) => {
    const evidence = ((value ?? bar) - bar) * Math.sqrt(words[at]!.ms / USUAL_WORD_MS);
    return (lead = clamp(lead, -STRAYS.switchCost, STRAYS.switchCost) + evidence);
  });
  let astray = lead > STRAYS.endingShare * STRAYS.switchCost;
  const isAllAstray = leads.every((value) => value > -STRAYS.switchCost);
  return leads
    .reverse()
    .map(
      (value) =>
        (astray = value > STRAYS.switchCost || (astray && value > -STRAYS.switchCost)) || isAllAstray,
    )
    .reverse();
}
