// Each statistic ignores unread values, and gives NaN when none was read.

const ROUNDING_EPSILON = 1e-6;

/** Ignores binary rounding: 0.85 - 0.8 is just under 0.05. False for NaN. */
export function isAtLeast(value: number, threshold: number): boolean {
  return value >= threshold - ROUNDING_EPSILON;
}

function getReadValues(values: Float64Array): Float64Array {
  return values.filter(value => !Number.isNaN(value));
}

export function getMean(values: Float64Array): number {
  const readValues = getReadValues(values);

  return readValues.reduce((sum, value) => sum + value, 0) / readValues.length;
}

export function getMedian(values: Float64Array): number {
  const sortedValues = getReadValues(values).sort();

  return sortedValues[Math.floor(sortedValues.length / 2)] ?? NaN;
}

/** Returns the first index of the largest value, or -1 when none was read. */
export function findMaxIndex(values: Float64Array): number {
  let maxIndex = -1;
  let max = -Infinity;

  for (let index = 0; index < values.length; index++) {
    if (values[index] > max) {
      max = values[index];
      maxIndex = index;
    }
  }

  return maxIndex;
}

export function getMax(values: Float64Array): number {
  return values[findMaxIndex(values)] ?? NaN;
}

export function getMin(values: Float64Array): number {
  return -getMax(values.map(value => -value));
}
