import type { Pull } from '../analysis.types';
import { FULL_PEDAL_PERCENT, type PullSignals } from '../find-pulls';
import { formatRpm } from '../pull-format';
import { sliceRows, type RowRange } from '../role-series';
import { findMaxIndex, getMedian } from '../statistics';

/** Targets jump when the pedal goes down, and no actual value can follow at once. */
const SETTLING_MS = 300;
/** Targets can fall a row or two before a slower pedal reading does. */
const LIFT_MS = 150;
/** A check that has no reading for longer than this cannot pass. */
const MAX_UNREAD_MS = 500;

/** The rows of one pull. Every index in a check counts from its first row. */
export interface PullRows {
  range: RowRange;
  timesMs: Float64Array;
  rpms: Float64Array;
  /** The ranges between pedal dips, without their transients. */
  steadyRanges: readonly RowRange[];
}

/** Returns the first index from `startIndex` on whose time reaches `timeMs`. */
export function findTimeIndex(
  timesMs: Float64Array,
  startIndex: number,
  timeMs: number
): number {
  let index = startIndex;

  while (index < timesMs.length && timesMs[index] < timeMs) {
    index++;
  }

  return index;
}

/** Finds each run of consecutive rows of `range` that satisfy `predicate`. */
export function findRuns(
  range: RowRange,
  predicate: (index: number) => boolean
): RowRange[] {
  const runs: RowRange[] = [];

  for (let index = range.startRowIndex; index <= range.endRowIndex; index++) {
    const lastRun = runs[runs.length - 1];

    if (!predicate(index)) {
      continue;
    } else if (lastRun?.endRowIndex === index - 1) {
      lastRun.endRowIndex = index;
    } else {
      runs.push({ startRowIndex: index, endRowIndex: index });
    }
  }

  return runs;
}

/** Returns the index of the largest value within `ranges`, or -1. */
export function findMaxIndexInRanges(
  values: Float64Array,
  ranges: readonly RowRange[]
): number {
  const selectedValues = new Float64Array(values.length).fill(NaN);
  ranges.forEach(range =>
    selectedValues.set(sliceRows(values, range), range.startRowIndex)
  );

  return findMaxIndex(selectedValues);
}

/** A run lasts until the row after it. */
export function getRunDurationMs(timesMs: Float64Array, run: RowRange): number {
  const endIndex = Math.min(run.endRowIndex + 1, timesMs.length - 1);

  return timesMs[endIndex] - timesMs[run.startRowIndex];
}

export function selectPullRows(signals: PullSignals, pull: Pull): PullRows {
  const timesMs = sliceRows(signals.timesMs, pull);
  const pedalPercents = sliceRows(signals.pedalPercents, pull);
  const steadyRanges = findRuns(
    { startRowIndex: 0, endRowIndex: timesMs.length - 1 },
    index => !(pedalPercents[index] < FULL_PEDAL_PERCENT)
  ).flatMap(run =>
    findRuns(
      run,
      index =>
        timesMs[index] >= timesMs[run.startRowIndex] + SETTLING_MS &&
        timesMs[index] <= timesMs[run.endRowIndex] - LIFT_MS
    )
  );

  return {
    range: pull,
    timesMs,
    rpms: sliceRows(signals.rpms, pull),
    steadyRanges
  };
}

/** False when unread values or missing rows delay a reading for too long. */
export function isFullyRead(
  { timesMs }: PullRows,
  values: Float64Array
): boolean {
  const getIntervalsMs = (times: Float64Array): Float64Array =>
    times.subarray(1).map((timeMs, index) => timeMs - times[index]);
  const maxIntervalMs = getMedian(getIntervalsMs(timesMs)) + MAX_UNREAD_MS;
  const readTimesMs = timesMs.filter(
    (_, index) =>
      index === 0 ||
      index === timesMs.length - 1 ||
      !Number.isNaN(values[index])
  );

  return (
    !values.every(Number.isNaN) &&
    getIntervalsMs(readTimesMs).every(intervalMs => intervalMs <= maxIntervalMs)
  );
}

/** Formats the engine speed of a row, or the last one read before it. */
export function formatRowRpm({ rpms }: PullRows, index: number): string {
  let readIndex = index;

  // A pull's first row always has an engine speed.
  while (Number.isNaN(rpms[readIndex])) {
    readIndex--;
  }

  return formatRpm(rpms[readIndex]);
}
