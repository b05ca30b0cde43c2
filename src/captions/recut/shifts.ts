import type { Pacer } from '@/utils/pacer';
import { CODE_BITS, type Soundprint } from './soundprint';

/** A word of the old recording, or a short stretch between words, in frames. */
export interface Unit {
  from: number;
  to: number;
}

/** Unrelated speech agrees in half of its bits, and the same speech in 70% under music and 90% without. */
export const AGREEMENT = 0.62;
/** What a cut must gain, in frames that agree wholly, to be believed. */
const CUT_COST = 1.5;
/** A code that is commoner than this, such as silence's, says nothing about a place. */
const COMMONEST = 200;
const NEIGHBOURS = 6;
const SHIFTS_TRIED = 4;
const PATHS_KEPT = 6;

const ONES = new Uint8Array(2 ** CODE_BITS);
for (let code = 1; code < ONES.length; code++) ONES[code] = ONES[code >> 1]! + (code & 1);

function framesByCode({ codes }: Soundprint): Map<number, number[]> {
  const index = new Map<number, number[]>();
  codes.forEach((code, frame) => index.get(code)?.push(frame) ?? index.set(code, [frame]));
  return index;
}

type Votes = [shift: number, count: number][];

const leading = (votes: Iterable<Votes[number]>, count: number): Votes =>
  [...votes].sort((a, b) => b[1] - a[1]).slice(0, count);

function pooled(all: Votes[]): Votes {
  const totals = new Map<number, number>();
  for (const [shift, count] of all.flat()) totals.set(shift, (totals.get(shift) ?? 0) + count);
  return leading(totals, SHIFTS_TRIED);
}

interface Step {
  shift: number | null;
  /** How well this unit alone fits, and all the units up to it. */
  fit: number;
  total: number;
  before?: Step;
}

/**
 * For each unit, how many frames later it comes in the new recording, or null where it is not there. Frames with
 * equal codes propose shifts, and the path through them with the best agreement and the fewest cuts is taken.
 */
export async function findShifts(
  units: readonly Unit[],
  [old, next]: [Soundprint, Soundprint],
  isLoud: (frame: number) => boolean,
  pacer: Pacer,
): Promise<Pick<Step, 'shift' | 'fit'>[]> {
  const index = framesByCode(next);
  const votes: Votes[] = [];
  for (const { from, to } of units) {
    const counts = new Map<number, number>();
    for (let frame = from; frame < to; frame++) {
      const places = (isLoud(frame) && index.get(old.codes[frame]!)) || [];
      if (places.length > COMMONEST) continue;
      for (const place of places) counts.set(place - frame, (counts.get(place - frame) ?? 0) + 1);
    }
    votes.push(leading(counts, 4 * SHIFTS_TRIED));
    await pacer.breathe();
  }

  function fitOf({ from, to }: Unit, shift: number | null): number {
    // Ever so slightly, a quiet stretch would rather follow its neighbours than be lost.
    if (shift === null) return -0.001;
    let fit = 0;
    for (let frame = from; frame < to; frame++) {
      if (!isLoud(frame)) continue;
      const code = next.codes[frame + shift];
      fit += (code === undefined ? 0.5 : 1 - ONES[code ^ old.codes[frame]!]! / CODE_BITS) - AGREEMENT;
    }
    return fit;
  }

  let paths: Step[] = [];
  for (const [at, unit] of units.entries()) {
    const proposed = [
      ...votes[at]!.slice(0, SHIFTS_TRIED),
      ...pooled(votes.slice(at, at + NEIGHBOURS)),
      ...pooled(votes.slice(Math.max(0, at - NEIGHBOURS), at + 1)),
    ];
    const shifts = new Set([null, ...paths.map(({ shift }) => shift), ...proposed.map(([shift]) => shift)]);
    const steps = [...shifts].map((shift): Step => {
      const fit = fitOf(unit, shift);
      const [best, same] = [paths[0], paths.find((path) => path.shift === shift)];
      const afterCut = best ? best.total - CUT_COST : 0;
      return same && same.total >= afterCut
        ? { shift, fit, total: same.total + fit, before: same }
        : { shift, fit, total: afterCut + fit, before: best };
    });
    paths = steps.sort((a, b) => b.total - a.total).slice(0, PATHS_KEPT);
    pacer.report(at / units.length);
    await pacer.breathe();
  }

  const chosen: Step[] = [];
  for (let step = paths[0]; step; step = step.before) chosen.push(step);
  return chosen.reverse();
}
