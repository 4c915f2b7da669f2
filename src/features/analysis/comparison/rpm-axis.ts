import type { Pull } from '../analysis.types';

const RANGE_STEP_RPM = 100;
const MIN_RANGE_RPM = 300;
const GRID_STEP_RPM = 10;

/** Spaces points over the engine speeds of both pulls; none if too few are shared. */
export function createCommonRpms(first: Pull, second: Pull): Float64Array {
  const minRpm =
    Math.ceil(Math.max(first.startRpm, second.startRpm) / RANGE_STEP_RPM) *
    RANGE_STEP_RPM;
  const maxRpm =
    Math.floor(Math.min(first.endRpm, second.endRpm) / RANGE_STEP_RPM) *
    RANGE_STEP_RPM;
  const pointCount =
    maxRpm - minRpm < MIN_RANGE_RPM ? 0 : (maxRpm - minRpm) / GRID_STEP_RPM + 1;

  return new Float64Array(pointCount).map(
    (_, index) => minRpm + index * GRID_STEP_RPM
  );
}

/**
 * Returns the fractional row of a pull at which it first reaches each of
 * `gridRpms`, which ascend and lie within the pull.
 */
export function findRowPositions(
  pullRpms: Float64Array,
  gridRpms: Float64Array
): Float64Array {
  let belowIndex = 0;
  let index = 0;

  return gridRpms.map(rpm => {
    while (!(pullRpms[index] >= rpm) && index < pullRpms.length - 1) {
      belowIndex = Number.isNaN(pullRpms[index]) ? belowIndex : index;
      index++;
    }

    const riseRpm = pullRpms[index] - pullRpms[belowIndex];

    return riseRpm > 0
      ? index - ((pullRpms[index] - rpm) / riseRpm) * (index - belowIndex)
      : index;
  });
}

/** Interpolates between rows. A point next to an unread row is unread. */
export function interpolateRows(
  values: Float64Array,
  rowPositions: Float64Array
): Float64Array {
  return rowPositions.map(position => {
    const lowValue = values[Math.floor(position)];

    return lowValue + (values[Math.ceil(position)] - lowValue) * (position % 1);
  });
}

/** Returns the rows from the first position to the last, as they were logged. */
export function sliceCoveredRows(
  values: Float64Array,
  rowPositions: Float64Array
): Float64Array {
  return values.subarray(
    Math.ceil(rowPositions[0]),
    Math.floor(rowPositions[rowPositions.length - 1]) + 1
  );
}
