import { sliceRows, type RowRange } from '../role-series';
import { findMaxIndex, getMax, getMin } from '../statistics';
import { findTimeIndex, type PullRows } from './pull-rows';

export const BOOST_TOLERANCE_KPA = 15;
const LOOKAHEAD_MS = 500;
/** A turbo that adds less than this within the lookahead has stopped spooling. */
const STALL_RISE_KPA = 5;

/** The charge pressure and its target in each row of a pull. */
interface Pressures {
  actualKpa: Float64Array;
  targetKpa: Float64Array;
}

/** Returns the first row that reaches the target or stalls short of it, or -1. */
function findSpooledIndex(
  timesMs: Float64Array,
  range: RowRange,
  { actualKpa, targetKpa }: Pressures
): number {
  const rangeKpa = sliceRows(actualKpa, range);
  // Pressure is flat at first too, until the turbo starts to spool.
  const midpointKpa = (getMin(rangeKpa) + getMax(rangeKpa)) / 2;
  let lookaheadIndex = range.startRowIndex;

  for (let index = range.startRowIndex; index <= range.endRowIndex; index++) {
    lookaheadIndex = findTimeIndex(
      timesMs,
      lookaheadIndex,
      timesMs[index] + LOOKAHEAD_MS
    );

    // A target that is still being raised has not been reached.
    const risingTargetKpa = Math.max(
      targetKpa[index],
      targetKpa[Math.min(lookaheadIndex, range.endRowIndex)]
    );

    if (actualKpa[index] >= risingTargetKpa - BOOST_TOLERANCE_KPA) {
      return index;
    }

    const peakIndex =
      index + findMaxIndex(actualKpa.subarray(index, lookaheadIndex + 1));

    if (
      lookaheadIndex <= range.endRowIndex &&
      actualKpa[index] >= midpointKpa &&
      actualKpa[peakIndex] - actualKpa[index] < STALL_RISE_KPA
    ) {
      return peakIndex;
    }
  }

  return -1;
}

/** Narrows each steady range to the rows after the turbo has spooled. */
export function findSpooledRanges(
  { timesMs, steadyRanges }: PullRows,
  pressures: Pressures
): RowRange[] {
  return steadyRanges.flatMap(range => {
    const startRowIndex = findSpooledIndex(timesMs, range, pressures);

    return startRowIndex === -1 ? [] : [{ ...range, startRowIndex }];
  });
}
