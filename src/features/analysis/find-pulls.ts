import type { Pull } from './analysis.types';
import { sliceRows, type RowRange, type Series } from './role-series';
import { getMax, getMedian, getMin, isAtLeast } from './statistics';

export const FULL_PEDAL_PERCENT = 90;
export const MIN_PULL_DURATION_MS = 1000;
export const MIN_PULL_CLIMB_RPM = 1000;
const MAX_PEDAL_DIP_MS = 300;
/** Rows further apart than the slowest sample interval allows mark a pause. */
const MAX_ROW_INTERVAL_MS = 2000;
/** Under full pedal, only an upshift lowers the engine speed this much. */
const SHIFT_DROP_RPM = 500;
const MAX_GEAR = 10;

export interface PullSignals {
  timesMs: Float64Array;
  rpms: Float64Array;
  pedalPercents: Float64Array;
  gear: Series | null;
}

/** Finds the segments of full pedal in one gear, with short dips joined. */
function findSegments(signals: PullSignals): RowRange[] {
  const { timesMs, rpms, pedalPercents, gear } = signals;
  const segments: RowRange[] = [];
  let segment: RowRange | null = null;
  let segmentGear = NaN;
  let peakRpm = 0;

  for (let rowIndex = 0; rowIndex < timesMs.length; rowIndex++) {
    const rpm = rpms[rowIndex];

    if (!(pedalPercents[rowIndex] >= FULL_PEDAL_PERCENT) || Number.isNaN(rpm)) {
      continue;
    }

    const rowGear = gear ? gear.values[rowIndex] : NaN;
    const hasShifted = Number.isNaN(rowGear - segmentGear)
      ? rpm < peakRpm - SHIFT_DROP_RPM
      : rowGear !== segmentGear;

    if (!segment || hasShifted || !isJoined(timesMs, segment, rowIndex)) {
      segment = { startRowIndex: rowIndex, endRowIndex: rowIndex };
      segments.push(segment);
      segmentGear = NaN;
      peakRpm = rpm;
    }

    segment.endRowIndex = rowIndex;
    segmentGear = Number.isNaN(rowGear) ? segmentGear : rowGear;
    peakRpm = Math.max(peakRpm, rpm);
  }

  return segments;
}

function isJoined(
  timesMs: Float64Array,
  { endRowIndex }: RowRange,
  rowIndex: number
): boolean {
  return (
    timesMs[rowIndex] - timesMs[endRowIndex + 1] < MAX_PEDAL_DIP_MS &&
    timesMs[rowIndex] - timesMs[endRowIndex] <= MAX_ROW_INTERVAL_MS
  );
}

/** Finds the rows between which the engine speed climbs most. */
function findClimb(rpms: Float64Array, segment: RowRange): RowRange {
  let troughIndex = segment.startRowIndex;
  let climb = { startRowIndex: troughIndex, endRowIndex: troughIndex };

  for (let index = troughIndex; index <= segment.endRowIndex; index++) {
    if (rpms[index] < rpms[troughIndex]) {
      troughIndex = index;
    } else if (rpms[index] - rpms[troughIndex] > getClimbRpm(rpms, climb)) {
      climb = { startRowIndex: troughIndex, endRowIndex: index };
    }
  }

  return climb;
}

function getClimbRpm(rpms: Float64Array, range: RowRange): number {
  return rpms[range.endRowIndex] - rpms[range.startRowIndex];
}

/**
 * A gear channel changes before or after the shift itself, so a segment can
 * start or end with the engine speed falling. Those rows are cut off.
 */
function trimShifts(
  rpms: Float64Array,
  segment: RowRange,
  climb: RowRange
): RowRange {
  const head = { ...segment, endRowIndex: climb.startRowIndex };
  const tail = { ...segment, startRowIndex: climb.endRowIndex };
  const hasDrop = (range: RowRange): boolean =>
    getMax(sliceRows(rpms, range)) - getMin(sliceRows(rpms, range)) >
    SHIFT_DROP_RPM / 2;

  return {
    startRowIndex: (hasDrop(head) ? climb : segment).startRowIndex,
    endRowIndex: (hasDrop(tail) ? climb : segment).endRowIndex
  };
}

/**
 * Lists that count gears from 1 give the channel the unit "gear". Without that
 * unit the count may start at 0, so the gear is unknown.
 */
function getCertainGear(gear: Series | null, range: RowRange): number | null {
  if (gear?.channel.unit.toLowerCase() !== 'gear') {
    return null;
  }

  const value = getMedian(sliceRows(gear.values, range));

  return Number.isInteger(value) && value >= 1 && value <= MAX_GEAR
    ? value
    : null;
}

export function findPulls(signals: PullSignals): Pull[] {
  const { timesMs, rpms, gear } = signals;

  return findSegments(signals).flatMap(segment => {
    const climb = findClimb(rpms, segment);

    if (!isAtLeast(getClimbRpm(rpms, climb), MIN_PULL_CLIMB_RPM)) {
      return [];
    }

    const range = trimShifts(rpms, segment, climb);
    const pull = {
      ...range,
      startMs: timesMs[range.startRowIndex],
      endMs: timesMs[range.endRowIndex],
      gear: getCertainGear(gear, range),
      startRpm: rpms[range.startRowIndex],
      endRpm: rpms[range.endRowIndex]
    };

    return isAtLeast(pull.endMs - pull.startMs, MIN_PULL_DURATION_MS)
      ? [pull]
      : [];
  });
}
