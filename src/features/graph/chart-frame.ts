import {
  projectX,
  projectY,
  type ChartLayout,
  type LaneLayout
} from './chart-layout';
import type { ChartLane, ChartModel } from './chart.types';
import {
  decimateTrace,
  findColumnBoundaries,
  type Polyline
} from './decimate-trace';
import {
  clampValue,
  getSpan,
  mergeIntervals,
  padInterval,
  widenInterval,
  type Interval
} from './interval';
import { createRoundTicks, type Tick } from './ticks';

/**
 * One column per point, up to this many. That bounds the cost in landscape,
 * where a column is then about as wide as the line.
 */
const MAX_COLUMN_COUNT = 450;
const Y_PADDING_FRACTION = 0.1;
/** Less than the padding, so that no label touches the readout above. */
const Y_TICK_PADDING_FRACTION = 0.04;
const MAX_Y_STEP_COUNT = 6;
// The space that one axis label needs, in multiples of the font size.
const X_LABEL_WIDTH_RATIO = 4.2;
const Y_LABEL_HEIGHT_RATIO = 1.5;

export interface PositionedTick extends Tick {
  position: number;
}

export interface LaneFrame {
  /** Null when the lane has no value inside the viewport. */
  yDomain: Interval | null;
  yTicks: PositionedTick[];
  /** One entry per series of the lane. */
  seriesPolylines: Polyline[][];
}

/** Everything that the canvas draws for one viewport, in chart positions. */
export interface ChartFrame {
  xTicks: PositionedTick[];
  bands: Interval[];
  lanes: LaneFrame[];
}

function getYExtent(polylines: readonly Polyline[]): Interval | null {
  let min = Infinity;
  let max = -Infinity;

  for (const polyline of polylines) {
    for (const { y } of polyline) {
      min = y < min ? y : min;
      max = y > max ? y : max;
    }
  }

  return min <= max ? { min, max } : null;
}

/** Fits the y axis to the visible values and projects them in place. */
function projectLane(
  lane: ChartLane,
  seriesPolylines: Polyline[][],
  viewport: Interval,
  layout: ChartLayout,
  laneLayout: LaneLayout
): LaneFrame {
  const extent = mergeIntervals(seriesPolylines.map(getYExtent));

  if (extent === null) {
    return { yDomain: null, yTicks: [], seriesPolylines };
  }

  // Without a minimum span a constant channel would have no scale.
  const resolution = 10 ** -lane.decimalPlaces;
  const valueRange = widenInterval(extent, 2 * resolution);
  const yDomain = padInterval(valueRange, Y_PADDING_FRACTION);

  // `projectX` and `projectY`, inlined: this loop runs for every point.
  const xScale = layout.plotWidth / getSpan(viewport);
  const yScale = laneLayout.plotHeight / getSpan(yDomain);

  for (const polyline of seriesPolylines.flat()) {
    for (const point of polyline) {
      point.x = layout.plotLeft + (point.x - viewport.min) * xScale;
      point.y = laneLayout.plotTop + (yDomain.max - point.y) * yScale;
    }
  }

  const maxYStepCount =
    laneLayout.plotHeight / (layout.axisFontSize * Y_LABEL_HEIGHT_RATIO);
  const yTicks = createRoundTicks(
    padInterval(valueRange, Y_TICK_PADDING_FRACTION),
    Math.min(maxYStepCount, MAX_Y_STEP_COUNT),
    resolution
  ).map(tick => ({
    ...tick,
    position: projectY(tick.value, yDomain, laneLayout)
  }));

  return { yDomain, yTicks, seriesPolylines };
}

/** Computes one zoom or pan step. Its cost depends on the width, not the data. */
export function computeChartFrame(
  { xAxis, lanes, bands }: ChartModel,
  viewport: Interval,
  layout: ChartLayout
): ChartFrame {
  const columnCount = Math.min(layout.plotWidth, MAX_COLUMN_COUNT);
  // Series that share their x values share one search.
  const boundariesByXValues = new Map<Float64Array, number[]>();

  function getBoundaries(xValues: Float64Array): number[] {
    const boundaries =
      boundariesByXValues.get(xValues) ??
      findColumnBoundaries(xValues, viewport, columnCount);
    boundariesByXValues.set(xValues, boundaries);

    return boundaries;
  }

  const maxXStepCount =
    layout.plotWidth / (layout.axisFontSize * X_LABEL_WIDTH_RATIO);

  return {
    xTicks: xAxis.createTicks(viewport, maxXStepCount).map(tick => ({
      ...tick,
      position: projectX(tick.value, viewport, layout)
    })),
    bands: bands
      .filter(band => band.max > viewport.min && band.min < viewport.max)
      .map(band => ({
        min: projectX(clampValue(band.min, viewport), viewport, layout),
        max: projectX(clampValue(band.max, viewport), viewport, layout)
      })),
    lanes: lanes.map((lane, laneIndex) =>
      projectLane(
        lane,
        lane.series.map(({ trace }) =>
          decimateTrace(trace, viewport, getBoundaries(trace.xValues))
        ),
        viewport,
        layout,
        layout.lanes[laneIndex]
      )
    )
  };
}
