import { clamp } from '@/utils/numbers';
import { forgivingBell, UNIT } from '../statistics';
import { SEARCH } from '../tuning';

/** The steps of the search. Each works on `paths`: the best score of the text so far at each step of time. */

export const IMPOSSIBLE = -(2 ** 29);

/** Origins that are not steps: the path came straight through, or it skipped the word. */
export const DIRECT = -1;
export const SKIPPED = -2;

/** How unusual a sound's length is. Short sounds are measured coarsely, so their lengths seem to vary more. */
export const lengthDeviations = (steps: number, usual: number): number =>
  Math.log(steps / usual) / Math.hypot(SEARCH.lengthSpread, 0.35 / usual);

const lengthTables = new Map<number, Int32Array>();

/** The score of each length, from none at all, for a sound that usually lasts `steps`. */
export function lengthScores(steps: number, mayLinger: boolean): Int32Array {
  const eighths = clamp(Math.round(steps * 8), 4, 200);
  const key = mayLinger ? -eighths : eighths;
  let table = lengthTables.get(key);
  if (!table) {
    const usual = eighths / 8;
    const linger = mayLinger ? SEARCH.finalStretch : 1;
    table = new Int32Array(Math.ceil(usual * SEARCH.longestStretch * linger) + 1).map((_, length) => {
      if (length === 0) return -UNIT * SEARCH.droppedSoundCost * Math.min(1.5, Math.sqrt(usual / 3));
      const deviations = lengthDeviations(length, usual) / (length > usual ? linger : 1);
      return (-UNIT * deviations * deviations) / 2;
    });
    lengthTables.set(key, table);
  }
  return table;
}

/** Extends every path in `paths` by one sound, in place, and returns the length each one chose. */
export function addSound(
  paths: Int32Array,
  totals: Int32Array,
  changes: Int16Array,
  lengths: Int32Array,
): Uint8Array {
  const count = paths.length;
  const longest = lengths.length - 1;
  const dropped = lengths[0]!;
  const chosen = new Uint8Array(count);
  const entries = new Int32Array(count);
  for (let end = 0; end < count; end++) {
    const total = totals[end]!;
    const before = paths[end]! - total;
    entries[end] = before + changes[end]!;
    let best = before + dropped;
    let bestLength = 0;
    for (let length = end < longest ? end : longest; length > 0; length--) {
      const score = entries[end - length]! + lengths[length]!;
      if (score > best) {
        best = score;
        bestLength = length;
      }
    }
    paths[end] = best + total;
    chosen[end] = bestLength;
  }
  return chosen;
}

/**
 * Offers `paths` the alternative of leaving `sources` earlier and covering the steps between with `totals`.
 * Where that wins, `origins` gets the step at which it left.
 */
export function offerStretch(
  paths: Int32Array,
  origins: Int32Array,
  sources: Int32Array,
  totals: Int32Array,
  shortest: number,
  cost: number,
): void {
  let best = 2 * IMPOSSIBLE;
  let bestOrigin = 0;
  for (let end = shortest, count = paths.length; end < count; end++) {
    const origin = end - shortest;
    const entry = sources[origin]! - totals[origin]!;
    if (entry > best) {
      best = entry;
      bestOrigin = origin;
    }
    const score = best + totals[end]! - cost;
    if (score > paths[end]!) {
      paths[end] = score;
      origins[end] = bestOrigin;
    }
  }
}

/** The frame at which a word is thought to start, how far off that may be, and how much it counts. */
export interface Hint {
  start: number;
  spread: number;
  weight: number;
}

const HINT_STEPS = 16;
const HINT_SCORES = Float32Array.from(
  { length: 40 * HINT_STEPS },
  (_, at) => UNIT * forgivingBell(at / HINT_STEPS),
);

export function addHint(
  paths: Int32Array,
  from: number,
  stride: number,
  { start, spread, weight }: Hint,
): void {
  const scale = HINT_STEPS / spread;
  const last = HINT_SCORES.length - 1;
  for (let at = 0, count = paths.length; at < count; at++) {
    const off = ((from + at) * stride - start) * scale;
    const distance = (off < 0 ? -off : off) | 0;
    paths[at]! += (weight * HINT_SCORES[distance < last ? distance : last]!) | 0;
  }
}

/**
 * Passes over a word. A run of skipped words pays `openCost` once, so `skipping` carries the paths that are
 * inside such a run. Returns, for each step, whether its run began before this word.
 */
export function skipWord(
  skipping: Int32Array,
  starts: Int32Array,
  openCost: number,
  wordCost: number,
): Uint8Array {
  const continued = new Uint8Array(skipping.length);
  for (let at = 0, count = skipping.length; at < count; at++) {
    const opened = starts[at]! - openCost;
    if (skipping[at]! > opened) continued[at] = 1;
    else skipping[at] = opened;
    skipping[at]! -= wordCost;
  }
  return continued;
}

/** Takes the scores of `others` where they are better, and sets `origins` to `mark` there. */
export function offer(paths: Int32Array, origins: Int32Array, others: Int32Array, mark: number): void {
  for (let at = 0, count = paths.length; at < count; at++) {
    if (others[at]! > paths[at]!) {
      paths[at] = others[at]!;
      origins[at] = mark;
    }
  }
}

const GAP_COSTS = Int32Array.from({ length: SEARCH.gapSlackFrames + SEARCH.gapWorstFrames + 1 }, (_, off) =>
  Math.round(UNIT * SEARCH.gapWeight * Math.max(0, off - SEARCH.gapSlackFrames)),
);

/**
 * Charges each gap, or the lack of one, for how far it is from the `expected` number of frames. Rough times
 * that have drifted still know where the long pauses are, which counts most when music fills them.
 */
export function weighGaps(
  paths: Int32Array,
  origins: Int32Array,
  sources: Int32Array,
  expected: number,
  stride: number,
): void {
  const costs = GAP_COSTS;
  const last = costs.length - 1;
  const direct = costs[Math.min(expected, last)]!;
  for (let at = 0, count = paths.length; at < count; at++) {
    const origin = origins[at]!;
    const straight = sources[at]! - direct;
    if (origin >= 0) {
      const over = (at - origin) * stride - expected;
      const off = over < 0 ? -over : over;
      if ((paths[at]! -= costs[off < last ? off : last]!) > straight) continue;
    }
    paths[at] = straight;
    origins[at] = DIRECT;
  }
}
