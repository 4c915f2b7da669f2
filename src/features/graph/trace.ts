import { findNearestIndex } from './binary-search';
import type { Interval } from './interval';
import {
  createMinMaxPyramid,
  queryExtent,
  type MinMaxPyramid
} from './min-max-pyramid';

export interface TraceData {
  /** In ascending order. */
  xValues: Float64Array;
  /** One value per entry of `xValues`. NaN is a gap. */
  yValues: Float64Array;
  /** Consecutive samples further apart than this have a gap between them. */
  maxXStep: number;
}

/** The samples of one line, indexed for decimation. */
export interface Trace extends TraceData {
  pyramid: MinMaxPyramid;
}

export function createTrace(data: TraceData): Trace {
  return { ...data, pyramid: createMinMaxPyramid(data.yValues) };
}

/** Returns the extent of all y values, or null when all of them are NaN. */
export function getTraceExtent(trace: Trace): Interval | null {
  return queryExtent(trace.pyramid, 0, trace.yValues.length);
}

/** True when a line joins the sample at `index` to the sample before it. */
export function isJoinedToPrevious(trace: Trace, index: number): boolean {
  const { xValues, yValues } = trace;

  return (
    index > 0 &&
    index < xValues.length &&
    xValues[index] - xValues[index - 1] <= trace.maxXStep &&
    !Number.isNaN(yValues[index] + yValues[index - 1])
  );
}

/**
 * Returns the y value of the sample nearest to `x`, never an interpolation.
 * Returns NaN where the trace has neither a sample nor a line.
 */
export function readTraceValue(trace: Trace, x: number): number {
  const index = findNearestIndex(trace.xValues, x);

  if (index === -1) {
    return NaN;
  }

  const nearestX = trace.xValues[index];
  const isCovered =
    x === nearestX ||
    isJoinedToPrevious(trace, x > nearestX ? index + 1 : index);

  return isCovered ? trace.yValues[index] : NaN;
}
