import type { Pacer } from '@/utils/pacer';
import { BREATH, FIRST_SPOKEN, SILENCE, soundNamed } from '../spelling/sounds';
import { UNIT } from '../statistics';
import { EVIDENCE } from '../tuning';

/** Running totals of frame scores, so that any stretch is scored with one subtraction. */
export interface Scores {
  /** Frames to one step. A coarse search takes several at a time. */
  stride: number;
  steps: number;
  sounds: Int32Array[];
  /** Speech that matches no particular text. */
  anySpeech: Int32Array;
  /** Quiet, breath and stray noises between two words. */
  pause: Int32Array;
  /** Speech that the text leaves out, with its pauses. */
  aside: Int32Array;
  /** What a sound picked at random scores. */
  chance: Int32Array;
  /** The score for a sound starting at each step. */
  changes: Int16Array;
}

function raise(best: Int16Array, row: Int16Array): void {
  for (let at = 0, count = best.length; at < count; at++) if (row[at]! > best[at]!) best[at] = row[at]!;
}

function totalsOf(row: Int16Array, best: Int16Array, stride: number): Int32Array {
  const count = row.length;
  const totals = new Int32Array(Math.ceil(count / stride) + 1);
  const worst = Math.round(-EVIDENCE.worstFrame * UNIT);
  for (let at = 0, step = 1, total = 0, left = stride; at < count; at++) {
    const behind = row[at]! - best[at]!;
    totals[step] = total += behind > worst ? behind : worst;
    if (--left === 0) {
      left = stride;
      step++;
    }
  }
  return totals;
}

function accumulate(totals: Int32Array, row: Int16Array, best: Int16Array): void {
  const worst = Math.round(-EVIDENCE.worstFrame * UNIT);
  for (let at = 0, count = totals.length; at < count; at++) {
    const behind = row[at]! - best[at]!;
    totals[at]! += behind > worst ? behind : worst;
  }
}

/** Vowels, nasals, friction and stops in about the shares that speech has them. */
const SAMPLE_SOUNDS = ['iy', 'ih', 'ah', 'ao', 'l', 'n', 's', 'd', 'closure'].map(soundNamed);

/**
 * Scores each sound relative to the frame's best. Unknown speech scores part of the way from the best sound
 * to chance: worse than the right words and better than wrong ones, however clear or noisy the recording is.
 */
export async function totalScores(
  fits: Int16Array[],
  changes: Int16Array,
  stride: number,
  pacer: Pacer,
): Promise<Scores> {
  const spoken = fits[FIRST_SPOKEN]!.slice();
  for (const row of fits.slice(FIRST_SPOKEN + 1)) {
    raise(spoken, row);
    await pacer.breathe();
  }
  const quiet = fits[BREATH]!.map((fit) => fit - EVIDENCE.breathCost * UNIT);
  raise(quiet, fits[SILENCE]!);
  const best = spoken.slice();
  raise(best, quiet);
  const behind = new Int32Array(best.length);
  for (const sound of SAMPLE_SOUNDS) accumulate(behind, fits[sound]!, best);
  const towardsChance = (share: number) =>
    spoken.map((fit, at) => fit + (share * behind[at]!) / SAMPLE_SOUNDS.length);
  const orQuiet = (row: Int16Array) => {
    raise(row, quiet);
    return row;
  };
  const totals = async (row: Int16Array) => {
    await pacer.breathe();
    return totalsOf(row, best, stride);
  };

  const sounds: Int32Array[] = [];
  for (const row of fits) sounds.push(await totals(row));
  const steps = Math.ceil(best.length / stride);
  return {
    stride,
    steps,
    sounds,
    anySpeech: await totals(towardsChance(EVIDENCE.anySpeechShare)),
    pause: await totals(orQuiet(towardsChance(EVIDENCE.noiseShare))),
    aside: await totals(orQuiet(towardsChance(EVIDENCE.asideShare))),
    chance: await totals(towardsChance(1)),
    changes: stride === 1 ? changes : new Int16Array(steps + 1),
  };
}
