/** Scores are log likelihoods in whole numbers, which an interpreter adds fastest: this many to one unit. */
export const UNIT = 64;

/** The values below which each of the given shares of the list lies. */
export function quantiles<const T extends readonly number[]>(values: ArrayLike<number>, shares: T) {
  const sorted = new Float32Array(values).sort();
  const last = sorted.length - 1;
  return shares.map((share) => sorted[Math.round(share * last)] ?? 0) as { [K in keyof T]: number };
}

export const median = (values: ArrayLike<number>): number => quantiles(values, [0.5])[0];

/** The values within `reach` places of an index. */
export const around = <T>(values: readonly T[], index: number, reach: number): T[] =>
  values.slice(Math.max(0, index - reach), index + reach + 1);

export const minus = (a: Float32Array, b: Float32Array): Float32Array => a.map((value, at) => value - b[at]!);

/** Each value's mean with its neighbours within `reach` places. */
export function movingMean(values: ArrayLike<number>, reach: number): Float32Array {
  const { length } = values;
  const totals = new Float64Array(length + 1);
  for (let at = 0; at < length; at++) totals[at + 1] = totals[at]! + values[at]!;
  const means = new Float32Array(length);
  for (let at = 0; at < length; at++) {
    const from = at > reach ? at - reach : 0;
    const to = at + reach < length ? at + reach + 1 : length;
    means[at] = (totals[to]! - totals[from]!) / (to - from);
  }
  return means;
}

/** The log density, up to a constant, of a bell curve whose heavy tails forgive outliers. */
export const forgivingBell = (deviations: number): number => -3 * Math.log(1 + (deviations * deviations) / 5);

/** A function that solves `matrix · x = b` for a symmetric positive definite matrix, by Cholesky's method. */
export function solverFor(matrix: readonly Float64Array[]): (b: Float64Array) => Float64Array {
  const size = matrix.length;
  const lower = matrix.map((row) => row.slice());
  lower.forEach((row, i) => {
    for (let j = 0; j <= i; j++) {
      const other = lower[j]!;
      let rest = row[j]!;
      for (let k = 0; k < j; k++) rest -= row[k]! * other[k]!;
      row[j] = i === j ? Math.sqrt(Math.max(rest, 1e-6)) : rest / other[j]!;
    }
  });
  return (b) => {
    const x = b.slice();
    for (let i = 0; i < size; i++) {
      for (let k = 0; k < i; k++) x[i]! -= lower[i]![k]! * x[k]!;
      x[i]! /= lower[i]![i]!;
    }
    for (let i = size - 1; i >= 0; i--) {
      for (let k = i + 1; k < size; k++) x[i]! -= lower[k]![i]! * x[k]!;
      x[i]! /= lower[i]![i]!;
    }
    return x;
  };
}
