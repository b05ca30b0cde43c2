import diffSequences from '@jest/diff-sequences';

/** For each item of `after`, the index of the item of `before` that it keeps, or -1. */
export function keptIndexes(before: readonly string[], after: readonly string[]): number[] {
  const kept = after.map(() => -1);
  let count = 0;
  diffSequences(
    before.length,
    after.length,
    (old, fresh) => before[old] === after[fresh],
    (length, old, fresh) => {
      for (let step = 0; step < length; step++) kept[fresh + step] = old + step;
      count += length;
    },
  );
  if (before.length !== after.length) return kept;
  // Among equally good matches, a respelt word keeps its place.
  const inPlace = after.map((item, index) => (item === before[index] ? index : -1));
  return inPlace.filter((index) => index >= 0).length === count ? inPlace : kept;
}
