import { clamp, sum } from '@/utils/numbers';
import { lengthDeviations } from '../search/lattice';
import type { Fitted } from '../search/misfit';
import { FRAME_MS } from '../audio/spectrum';
import type { Pronunciation } from '../spelling/pronounce';
import { quantiles } from '../statistics';
import { tempoOf } from '../search/tempo';

/** Right words have a wrongness of about 0.25, and wrong ones about 0.45. */
const STRAY_WRONGNESS = 0.35;
const WORST_WRONGNESS = 0.75;
/** Noise alone can make the search pass over a word, so that counts for less than other speech in its place. */
const ABSENT_WRONGNESS = 0.55;
const RHYTHM_WEIGHT = 0.1;
const WORST_DEVIATIONS = 3;
/**
 * The better words of a text show how well right words can fit this recording, and the bar moves with them. It rises
 * only a little, or a wholly wrong text would excuse itself.
 */
const BETTER_SHARE = 0.3;
const BETTER_LEAST = 0.03;
const BETTER_USUAL = 0.13;
const BETTER_MOST = 0.21;
const BAR_GIVE = 0.5;
const USUAL_WORD_MS = 330;
/** The evidence, in usual words' wrongness, that it takes to leave the text or come back to it. */
const SWITCH_COST = 0.82;
/** A run that reaches the end of the text never has to come back. */
const ENDING_SHARE = 0.3;

/** Wrong words can be made to fit the sound, but only by squeezing some of their sounds and stretching others. */
function wrongnessOf({ phones }: Pronunciation, fitted: Fitted, tempo: number): number {
  const { match, misfit, start, phoneEnds } = fitted;
  if (match !== 'heard') return match === 'absent' ? ABSENT_WRONGNESS : WORST_WRONGNESS;
  const strains = phones.map(({ ms }, at) => {
    const frames = Math.max(0.5, phoneEnds[at]! - (phoneEnds[at - 1] ?? start));
    return Math.min(WORST_DEVIATIONS, Math.abs(lengthDeviations(frames, (ms * tempo) / FRAME_MS))) ** 2;
  });
  return Math.min(WORST_WRONGNESS, misfit + RHYTHM_WEIGHT * (sum(strains) / strains.length - 1));
}

/** Which words lie in runs that fit badly. Single words prove little, so this is a two-state Viterbi search. */
export function strayWords(words: Pronunciation[], fitted: Fitted[]): boolean[] {
  const tempo = tempoOf(words, fitted);
  const wrongness = words.map((word, at) =>
    word.phones.length || fitted[at]!.match === 'absent' ? wrongnessOf(word, fitted[at]!, tempo) : null,
  );
  const [better] = quantiles(
    wrongness.filter((value) => value !== null),
    [BETTER_SHARE],
  );
  const bar = STRAY_WRONGNESS + BAR_GIVE * (clamp(better, BETTER_LEAST, BETTER_MOST) - BETTER_USUAL);
  // Each entry is by how much the best path that ends astray beats the best that ends on the text.
  let lead = -SWITCH_COST;
  const leads = wrongness.map((value, at) => {
    const evidence = ((value ?? bar) - bar) * Math.sqrt(words[at]!.ms / USUAL_WORD_MS);
    return (lead = clamp(lead, -SWITCH_COST, SWITCH_COST) + evidence);
  });
  let astray = lead > ENDING_SHARE * SWITCH_COST;
  const isAllAstray = leads.every((value) => value > -SWITCH_COST);
  return leads
    .reverse()
    .map((value) => (astray = value > SWITCH_COST || (astray && value > -SWITCH_COST)) || isAllAstray)
    .reverse();
}
