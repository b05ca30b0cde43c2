import { diffArrays } from 'diff';

const matches = (indexes: number[]) => indexes.filter((index) => index >= 0).length;

/** For each item of `after`, the index of the item of `before` that it keeps, or -1. */
export function keptIndexes(before: readonly string[], after: readonly string[]): number[] {
  const kept: number[] = [];
  let old = 0;
  for (const { added, removed, count } of diffArrays([...before], [...after])) {
    for (let step = 0; step < count && !removed; step++) kept.push(added ? -1 : old + step);
    if (!added) old += count;
  }
  if (before.length !== after.length) return kept;
  // Among equally good matches, a respelt word keeps its place.
  const inPlace = after.map((item, index) => (item === before[index] ? index : -1));
  return matches(inPlace) === matches(kept) ? inPlace : kept;
}
