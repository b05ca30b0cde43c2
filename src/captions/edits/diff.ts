/** Past this many pairs, what lies between the common ends counts as rewritten. */
const MAX_COMPARISONS = 250_000;

/** For each item of `after`, the index of the item of `before` that it keeps, or -1. */
export function keptIndexes(before: readonly string[], after: readonly string[]): number[] {
  const kept = after.map(() => -1);
  let head = 0;
  while (head < after.length && before[head] === after[head]) kept[head] = head++;
  let oldEnd = before.length;
  let newEnd = after.length;
  while (oldEnd > head && newEnd > head && before[oldEnd - 1] === after[newEnd - 1])
    kept[--newEnd] = --oldEnd;

  const rows = oldEnd - head;
  const columns = newEnd - head;
  if (rows * columns > MAX_COMPARISONS) return kept;

  // The length of the longest common subsequence of each pair of tails.
  const width = columns + 1;
  const common = new Uint16Array((rows + 1) * width);
  const same = (row: number, column: number) => before[head + row] === after[head + column];
  for (let row = rows - 1; row >= 0; row--) {
    for (let column = columns - 1; column >= 0; column--) {
      const cell = row * width + column;
      common[cell] = same(row, column)
        ? common[cell + width + 1]! + 1
        : Math.max(common[cell + width]!, common[cell + 1]!);
    }
  }
  for (let row = 0, column = 0; row < rows && column < columns;) {
    const cell = row * width + column;
    // Where skipping costs nothing, stay near the diagonal: a respelt word then keeps its place.
    if (same(row, column)) kept[head + column++] = head + row++;
    else if (common[cell + width + 1] === common[cell]) [row, column] = [row + 1, column + 1];
    else if (common[cell + width] === common[cell]) row++;
    else column++;
  }
  return kept;
}
