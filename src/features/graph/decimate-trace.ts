import { findLowerBound } from './binary-search';
import { getSpan, type Interval } from './interval';
import { queryExtent } from './min-max-pyramid';
import { isJoinedToPrevious, type Trace } from './trace';

export interface Point {
  x: number;
  y: number;
}

/** Points joined by a line. A polyline of one point is drawn as a dot. */
export type Polyline = Point[];

/**
 * Splits `viewport` into `columnCount` pixel columns. Column `i` holds the
 * samples from `boundaries[i]` up to but excluding `boundaries[i + 1]`.
 */
export function findColumnBoundaries(
  xValues: Float64Array,
  viewport: Interval,
  columnCount: number
): number[] {
  const columnSpan = getSpan(viewport) / columnCount;
  const boundaries: number[] = [];
  let index = 0;

  for (let column = 0; column < columnCount; column++) {
    index = findLowerBound(xValues, viewport.min + column * columnSpan, index);
    boundaries.push(index);
  }

  // The last column includes the samples on its right edge.
  index = findLowerBound(xValues, viewport.max, index);

  while (xValues[index] === viewport.max) {
    index++;
  }

  return [...boundaries, index];
}

/** Returns the point at `x` on the line that ends at the sample at `index`. */
function interpolatePoint(trace: Trace, index: number, x: number): Point {
  const { xValues, yValues } = trace;
  const fraction =
    (x - xValues[index - 1]) / (xValues[index] - xValues[index - 1]);

  return {
    x,
    y: yValues[index - 1] + (yValues[index] - yValues[index - 1]) * fraction
  };
}

/** Appends a column's minimum and maximum, in the direction of its trend. */
function appendColumn(
  polyline: Polyline,
  { xValues, yValues }: Trace,
  firstIndex: number,
  lastIndex: number,
  { min, max }: Interval
): void {
  const isFalling = yValues[firstIndex] > yValues[lastIndex];
  polyline.push({ x: xValues[firstIndex], y: isFalling ? max : min });

  if (min !== max) {
    polyline.push({ x: xValues[lastIndex], y: isFalling ? min : max });
  }
}

/**
 * Reduces the part of `trace` inside `viewport` to the minimum and maximum of
 * each pixel column, so that a one-sample spike shows at any zoom.
 * `boundaries` comes from `findColumnBoundaries`. Points are in data units.
 */
export function decimateTrace(
  trace: Trace,
  viewport: Interval,
  boundaries: readonly number[]
): Polyline[] {
  const columnCount = boundaries.length - 1;
  const polylines: Polyline[] = [];

  if (isJoinedToPrevious(trace, boundaries[0])) {
    polylines.push([interpolatePoint(trace, boundaries[0], viewport.min)]);
  }

  for (let column = 0; column < columnCount; column++) {
    const startIndex = boundaries[column];
    const endIndex = boundaries[column + 1];
    const extent = queryExtent(trace.pyramid, startIndex, endIndex);

    if (extent !== null) {
      if (!isJoinedToPrevious(trace, startIndex)) {
        polylines.push([]);
      }

      const polyline = polylines[polylines.length - 1];
      appendColumn(polyline, trace, startIndex, endIndex - 1, extent);
    }
  }

  if (isJoinedToPrevious(trace, boundaries[columnCount])) {
    polylines[polylines.length - 1].push(
      interpolatePoint(trace, boundaries[columnCount], viewport.max)
    );
  }

  return polylines;
}
