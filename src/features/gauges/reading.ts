/** NaN is unread. */
export interface Reading {
  value: number;
  min: number;
  max: number;
}

export const EMPTY_READING: Reading = { value: NaN, min: NaN, max: NaN };

/** The readings of several gauges, which reach the UI thread in one copy. */
export type PackedReadings = Float64Array;

const FIELD_COUNT = 3;

/**
 * Always allocates. Worklets caches the UI thread's copy of an array by the
 * array's identity, so changes to a reused array would never arrive.
 */
export function packReadings(readings: readonly Reading[]): PackedReadings {
  const packedReadings = new Float64Array(readings.length * FIELD_COUNT);

  readings.forEach(({ value, min, max }, index) => {
    const offset = index * FIELD_COUNT;

    packedReadings[offset] = value;
    packedReadings[offset + 1] = min;
    packedReadings[offset + 2] = max;
  });

  return packedReadings;
}

/** An `index` past the end is unread. */
export function unpackReading(
  packedReadings: PackedReadings,
  index: number
): Reading {
  'worklet';

  const offset = index * FIELD_COUNT;

  return {
    value: packedReadings[offset] ?? NaN,
    min: packedReadings[offset + 1] ?? NaN,
    max: packedReadings[offset + 2] ?? NaN
  };
}
