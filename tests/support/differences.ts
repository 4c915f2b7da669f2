/** Returns the difference of each value from the one before it. */
export function getDifferences(values) {
  return values.slice(1).map((value, index) => value - values[index]);
}

export function getRowGapsMs(samples) {
  return getDifferences(samples.map(sample => sample.timestampMs));
}
