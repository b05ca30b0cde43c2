import type { Pacer } from '@/utils/pacer';
import { SHAPE_COUNT, SHAPE_STEPS } from '../audio/evidence';
import { SOUNDS } from '../spelling/sounds';
import { solverFor, UNIT } from '../statistics';
import { REFINING } from '../tuning';

/** Marks a frame that teaches nothing, such as one of a misheard word. */
export const UNLABELLED = 255;

const WEIGHT_BITS = 12;

/** Per sound, the sum of each measure over its frames, and then their number. */
type Tally = Float64Array[];
const emptyTally = (): Tally => SOUNDS.map(() => new Float64Array(SHAPE_COUNT + 1));

function tallyOf(shapes: Int16Array[], labels: Uint8Array, from: number, to: number): Tally {
  const tally = emptyTally();
  for (let at = from; at < to; at++) {
    const sums = tally[labels[at]!];
    if (!sums) continue;
    for (let measure = 0; measure < SHAPE_COUNT; measure++) sums[measure]! += shapes[measure]![at]!;
    sums[SHAPE_COUNT]!++;
  }
  return tally;
}

function add(into: Float64Array, from: Float64Array, times = 1): Float64Array {
  for (let at = 0, count = into.length; at < count; at++) into[at]! += times * from[at]!;
  return into;
}

/** Each sound's mean shape. A rare sound borrows from the sounds made in the same manner. */
function meansOf(tally: Tally): Float64Array[] {
  const meanOf = (sums: Float64Array, prior: Float64Array) => {
    const pooled = add(sums.slice(), prior, REFINING.priorFrames);
    return add(new Float64Array(SHAPE_COUNT + 1), pooled, 1 / (pooled[SHAPE_COUNT]! || 1));
  };
  const none = (): Float64Array => new Float64Array(SHAPE_COUNT + 1);
  const everything = none();
  const byManner = new Map(SOUNDS.map(({ manner }) => [manner, none()]));
  SOUNDS.forEach(({ manner }, sound) => {
    add(everything, tally[sound]!);
    add(byManner.get(manner)!, tally[sound]!);
  });
  const overall = meanOf(everything, none());
  for (const [manner, sums] of byManner) byManner.set(manner, meanOf(sums, overall));
  return SOUNDS.map(({ manner }, sound) => meanOf(tally[sound]!, byManner.get(manner)!));
}

/** How frames scatter about their sound's mean. Neighbours are alike, so a sample of them is enough. */
async function scatterOf(shapes: Int16Array[], labels: Uint8Array, means: Float64Array[], pacer: Pacer) {
  const sample: number[] = [];
  for (let at = 0; at < labels.length; at += 2) if (labels[at] !== UNLABELLED) sample.push(at);
  const count = sample.length;
  const residuals: Int32Array[] = [];
  const scatter = shapes.map(() => new Float64Array(SHAPE_COUNT));
  for (let i = 0; i < SHAPE_COUNT; i++) {
    const row = shapes[i]!;
    const own = new Int32Array(count);
    const centres = Int32Array.from(means, (mean) => Math.round(mean[i]!));
    for (let at = 0; at < count; at++) own[at] = row[sample[at]!]! - centres[labels[sample[at]!]!]!;
    residuals.push(own);
    residuals.forEach((other, j) => (scatter[i]![j] = dot(own, other) / (count || 1)));
    scatter[i]![i]! += (REFINING.noiseDb * SHAPE_STEPS) ** 2;
    await pacer.breathe();
  }
  return scatter;
}

function dot(a: Int32Array | Float64Array, b: Int32Array | Float64Array): number {
  let total = 0;
  for (let at = 0, count = a.length; at < count; at++) total += a[at]! * b[at]!;
  return total;
}

/** Adds six measures' weighted values to each total. Unrolled, as this is the aligner's busiest loop. */
function addSix(totals: Int32Array, rows: Int16Array[], weights: Int32Array, first: number): void {
  const a = rows[first]!,
    b = rows[first + 1]!,
    c = rows[first + 2]!,
    d = rows[first + 3]!,
    e = rows[first + 4]!,
    f = rows[first + 5]!;
  const wa = weights[first]!,
    wb = weights[first + 1]!,
    wc = weights[first + 2]!,
    wd = weights[first + 3]!,
    we = weights[first + 4]!,
    wf = weights[first + 5]!;
  for (let at = 0, count = totals.length; at < count; at++) {
    totals[at]! += wa * a[at]! + wb * b[at]! + wc * c[at]! + wd * d[at]! + we * e[at]! + wf * f[at]!;
  }
}

/**
 * Learns how this speaker makes each sound from a first labelling of the frames, by linear discriminant
 * analysis, and blends that with the described fits. Each few seconds are scored by a model of all the
 * others, so a mistake in the labels cannot vouch for itself.
 */
export async function learnFits(
  shapes: Int16Array[],
  described: Int16Array[],
  labels: Uint8Array,
  pacer: Pacer,
): Promise<Int16Array[]> {
  const frames = labels.length;
  const folds = [];
  const whole = emptyTally();
  for (let from = 0; from < frames; from += REFINING.foldFrames) {
    const to = Math.min(frames, from + REFINING.foldFrames);
    const tally = tallyOf(shapes, labels, from, to);
    whole.forEach((sums, sound) => add(sums, tally[sound]!));
    folds.push({ from, to, tally });
    await pacer.breathe();
  }
  const solve = solverFor(await scatterOf(shapes, labels, meansOf(whole), pacer));
  const fits = described.map(() => new Int16Array(frames));
  for (const { from, to, tally } of folds) {
    const others = whole.map((sums, sound) => add(sums.slice(), tally[sound]!, -1));
    const taught = others.reduce(
      (total, sums, sound) => total + (SOUNDS[sound]!.manner === 'quiet' ? 0 : sums[SHAPE_COUNT]!),
      0,
    );
    const trust = taught / (taught + REFINING.halfTrustFrames);
    const scale = trust * REFINING.learnedWeight * UNIT * 2 ** WEIGHT_BITS;
    const keep = Math.round((1 - trust * (1 - REFINING.describedWeight)) * 2 ** WEIGHT_BITS);
    const rows = shapes.map((row) => row.subarray(from, to));
    const totals = new Int32Array(to - from);
    meansOf(others).forEach((mean, sound) => {
      const direction = solve(mean.subarray(0, SHAPE_COUNT));
      const weights = new Int32Array(direction.map((weight) => Math.round(weight * scale)));
      totals.fill((-dot(direction, mean) * scale) / 2);
      for (let first = 0; first < SHAPE_COUNT; first += 6) addSix(totals, rows, weights, first);
      const [fit, prior] = [fits[sound]!, described[sound]!];
      for (let at = from; at < to; at++) fit[at] = (totals[at - from]! + keep * prior[at]!) >> 12;
    });
    await pacer.breathe();
  }
  return fits;
}
