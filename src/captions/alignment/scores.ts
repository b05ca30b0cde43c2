import { UNIT } from './evidence';
import type { Pacer } from './pacer';
import { BREATH, FIRST_SPOKEN, SILENCE } from './sounds';

/** Running totals of frame scores, so that any stretch is scored with one subtraction. */
export interface Scores {
  /** Frames to one step. A coarse search takes several at a time. */
  stride: number;
  steps: number;
  sounds: Int32Array[];
  /** Speech that matches no particular text. */
  babble: Int32Array;
  /** What may lie between two words: quiet, breath, or speech that the text leaves out. */
  gap: Int32Array;
  /** The score for a sound starting at each step. */
  changes: Int16Array;
}

const WORST_FRAME = 5;
const BREATH_COST = 0.3;
const GAP_BABBLE_COST = 0.2;

function raise(best: Int16Array, row: Int16Array): void {
  for (let at = 0, count = best.length; at < count; at++) if (row[at]! > best[at]!) best[at] = row[at]!;
}

function totalsOf(row: Int16Array, best: Int16Array, stride: number): Int32Array {
  const count = row.length;
  const totals = new Int32Array(Math.ceil(count / stride) + 1);
  const worst = Math.round(-WORST_FRAME * UNIT);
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

/**
 * Scores each sound relative to the frame's best. Unknown speech scores `babbleCost` under the best spoken
 * sound: worse than the right words, which stay near the best, and better than wrong ones.
 */
export async function totalScores(
  fits: Int16Array[],
  changes: Int16Array,
  { stride, babbleCost }: { stride: number; babbleCost: number },
  pacer: Pacer,
): Promise<Scores> {
  const frames = fits[0]!.length;
  const spoken = fits[FIRST_SPOKEN]!.slice();
  for (const row of fits.slice(FIRST_SPOKEN + 1)) {
    raise(spoken, row);
    await pacer.breathe();
  }
  const pause = fits[BREATH]!.map((fit) => fit - BREATH_COST * UNIT);
  raise(pause, fits[SILENCE]!);
  const best = spoken.slice();
  raise(best, pause);
  const babble = spoken.map((fit, at) => fit - babbleCost * UNIT - Math.max(0, pause[at]! - fit));
  const gap = babble.map((fit) => fit - GAP_BABBLE_COST * UNIT);
  raise(gap, pause);

  const sounds: Int32Array[] = [];
  for (const row of fits) {
    sounds.push(totalsOf(row, best, stride));
    await pacer.breathe();
  }
  const steps = Math.ceil(frames / stride);
  return {
    stride,
    steps,
    sounds,
    babble: totalsOf(babble, best, stride),
    gap: totalsOf(gap, best, stride),
    changes: stride === 1 ? changes : new Int16Array(steps + 1),
  };
}
