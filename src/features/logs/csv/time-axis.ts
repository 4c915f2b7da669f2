import { UserError } from '../../../lib/errors';

/** Even spacing may move a row by this many of the column's smallest steps. */
const MAX_SHIFT_STEP_COUNT = 2;
/** No logger is this slow, so a column without a unit must be in milliseconds. */
const MAX_UNLABELLED_STEP_MS = 5000;
const MIN_UNIT_CHECK_ROW_COUNT = 10;

export interface TimeAxis {
  /** Starts at 0 and strictly increases. */
  timesMs: Float64Array;
  isTimeRebuilt: boolean;
}

/** Drops the binary noise of a subtraction: 39.99999999996 is 40. */
function roundToMicroseconds(timeMs: number): number {
  return Math.round(timeMs * 1000) / 1000;
}

function hasRepeats(timesMs: Float64Array): boolean {
  return timesMs.some((timeMs, index) => timeMs === timesMs[index - 1]);
}

/** Returns each increase from one row to the next, in ascending order. */
function getSortedStepsMs(timesMs: Float64Array): Float64Array {
  return timesMs
    .map((timeMs, index) => timeMs - timesMs[index - 1])
    .filter(stepMs => stepMs > 0)
    .sort();
}

/** Returns the index nearest the middle whose time is neither end's, or -1. */
function findSplitIndex(timesMs: Float64Array): number {
  const lastMs = timesMs[timesMs.length - 1];
  const lowIndex = timesMs.findIndex(timeMs => timeMs > timesMs[0]);
  const highIndex = timesMs.indexOf(lastMs) - 1;

  return lowIndex > highIndex
    ? -1
    : Math.min(Math.max(timesMs.length >> 1, lowIndex), highIndex);
}

/** `timesMs` holds two times, over `spanMs` apart. Each row stays on its side. */
function spreadAroundPause(timesMs: Float64Array, spanMs: number): void {
  const lastIndex = timesMs.length - 1;
  const stepMs = spanMs / timesMs.length;

  timesMs.set(
    timesMs.map((timeMs, index) =>
      roundToMicroseconds(
        timeMs + stepMs * (timeMs === timesMs[0] ? index : index - lastIndex)
      )
    )
  );
}

/**
 * Spaces rows evenly between the first and last time, in place. Where that
 * would move a row too far, as across a pause, each half is spaced on its own.
 */
function spreadEvenly(timesMs: Float64Array, maxShiftMs: number): void {
  const firstMs = timesMs[0];
  const stepMs = (timesMs[timesMs.length - 1] - firstMs) / (timesMs.length - 1);
  const evenTimesMs = timesMs.map((_, index) =>
    roundToMicroseconds(firstMs + index * stepMs)
  );
  const exceedsMaxShift = timesMs.some(
    (timeMs, index) => Math.abs(timeMs - evenTimesMs[index]) > maxShiftMs
  );
  const splitIndex = findSplitIndex(timesMs);

  if (!exceedsMaxShift) {
    timesMs.set(evenTimesMs);
  } else if (splitIndex === -1) {
    spreadAroundPause(timesMs, maxShiftMs / MAX_SHIFT_STEP_COUNT);
  } else {
    spreadEvenly(timesMs.subarray(0, splitIndex + 1), maxShiftMs);
    spreadEvenly(timesMs.subarray(splitIndex), maxShiftMs);
  }
}

/** `loggedTimesMs` may start anywhere and repeat, but never decreases. */
export function buildTimeAxis(
  loggedTimesMs: readonly number[],
  isUnitKnown: boolean
): TimeAxis {
  const timesMs = Float64Array.from(loggedTimesMs, timeMs =>
    roundToMicroseconds(timeMs - loggedTimesMs[0])
  );
  const stepsMs = getSortedStepsMs(timesMs);
  const medianStepMs = stepsMs[Math.floor((stepsMs.length - 1) / 2)];
  const isTimeRebuilt = hasRepeats(timesMs);

  if (isTimeRebuilt && stepsMs.length > 0) {
    spreadEvenly(timesMs, MAX_SHIFT_STEP_COUNT * stepsMs[0]);
  }

  if (hasRepeats(timesMs)) {
    throw new UserError(
      'The time column does not advance, so the rows cannot be placed.'
    );
  }

  if (
    !isUnitKnown &&
    timesMs.length >= MIN_UNIT_CHECK_ROW_COUNT &&
    medianStepMs >= MAX_UNLABELLED_STEP_MS
  ) {
    throw new UserError(
      `Time rises by ${medianStepMs / 1000} in a typical row, which does not look like seconds. Name the column “Time (ms)” or “Time (s)”.`
    );
  }

  return { timesMs, isTimeRebuilt };
}
