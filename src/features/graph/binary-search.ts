/**
 * Returns the first index from `startIndex` whose value is at least `target`,
 * or the length of `sortedValues` when there is none.
 */
export function findLowerBound(
  sortedValues: Float64Array,
  target: number,
  startIndex = 0
): number {
  let low = startIndex;
  let high = sortedValues.length;

  while (low < high) {
    const middle = (low + high) >>> 1;

    if (sortedValues[middle] < target) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }

  return low;
}

/** Returns the index of the value nearest to `target`; -1 without values. */
export function findNearestIndex(
  sortedValues: Float64Array,
  target: number
): number {
  const index = Math.min(
    findLowerBound(sortedValues, target),
    sortedValues.length - 1
  );

  return index > 0 &&
    target - sortedValues[index - 1] <= sortedValues[index] - target
    ? index - 1
    : index;
}
