import { formatReading } from '../../lib/format';
import type { ChartLane } from './chart.types';
import { clampValue, getFraction, getSpan, type Interval } from './interval';
import { getTraceExtent } from './trace';

/** All lanes share one canvas, which must fit the GPU's texture size. */
export const MAX_LANE_COUNT = 10;
/** A larger font scale would leave too little height for the plots. */
export const MAX_CHART_FONT_SCALE = 1.3;

const AXIS_FONT_SIZE = 11;
/** The advance of a digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;
const MIN_AXIS_LABEL_LENGTH = 3;
export const AXIS_LABEL_MARGIN = 6;
const READOUT_ROW_HEIGHT = 20;
const LANE_MARGIN = 6;
/** From this width, at a font scale of 1, a readout row holds four series. */
const WIDE_READOUT_WIDTH = 560;
/** Below this width, two series in a row would lose their names. */
const NARROW_READOUT_WIDTH = 240;
/** Bounds of a plot's height, as fractions of the preferred height. */
const PLOT_HEIGHT_FRACTIONS: Interval = { min: 0.2, max: 0.9 };

export interface ChartSize {
  width: number;
  /** The lanes share this height, as far as `PLOT_HEIGHT_FRACTIONS` allows. */
  preferredHeight: number;
  fontScale: number;
}

export interface LaneLayout {
  readoutTop: number;
  plotTop: number;
  plotHeight: number;
}

/** Positions in points from the chart's top-left corner. */
export interface ChartLayout {
  width: number;
  height: number;
  plotLeft: number;
  plotWidth: number;
  /** The bottom of the last lane. The x axis labels follow. */
  plotBottom: number;
  axisFontSize: number;
  readoutRowHeight: number;
  seriesPerReadoutRow: number;
  lanes: readonly LaneLayout[];
}

/** Covers every zoom level, so that the plot never shifts during a gesture. */
function getMaxAxisLabelLength(lanes: readonly ChartLane[]): number {
  const labelLengths = lanes.flatMap(({ series, decimalPlaces }) =>
    series
      .flatMap(({ trace }) => Object.values(getTraceExtent(trace) ?? {}))
      .map(value => formatReading(value, decimalPlaces).length)
  );

  return Math.max(MIN_AXIS_LABEL_LENGTH, ...labelLengths);
}

function getSeriesPerReadoutRow(
  lanes: readonly ChartLane[],
  unscaledWidth: number
): number {
  const hasSeriesNames = lanes.some(({ title }) => title === null);

  if (hasSeriesNames && unscaledWidth < NARROW_READOUT_WIDTH) {
    return 1;
  }

  return unscaledWidth < WIDE_READOUT_WIDTH ? 2 : 4;
}

export function computeChartLayout(
  lanes: readonly ChartLane[],
  { width, preferredHeight, fontScale }: ChartSize
): ChartLayout {
  const axisFontSize = AXIS_FONT_SIZE * fontScale;
  const readoutRowHeight = Math.ceil(READOUT_ROW_HEIGHT * fontScale);
  const seriesPerReadoutRow = getSeriesPerReadoutRow(lanes, width / fontScale);
  const readoutHeights = lanes.map(
    ({ series }) =>
      Math.ceil(series.length / seriesPerReadoutRow) * readoutRowHeight
  );
  const freeHeight = readoutHeights.reduce(
    (height, readoutHeight) => height - readoutHeight - LANE_MARGIN,
    preferredHeight
  );
  const plotHeight = Math.floor(
    preferredHeight *
      clampValue(
        freeHeight / preferredHeight / Math.max(lanes.length, 1),
        PLOT_HEIGHT_FRACTIONS
      )
  );
  const plotLeft = Math.ceil(
    getMaxAxisLabelLength(lanes) * axisFontSize * DIGIT_WIDTH_RATIO +
      AXIS_LABEL_MARGIN
  );
  const laneLayouts: LaneLayout[] = [];
  let plotBottom = -LANE_MARGIN;

  for (const readoutHeight of readoutHeights) {
    const readoutTop = plotBottom + LANE_MARGIN;
    const plotTop = readoutTop + readoutHeight;
    laneLayouts.push({ readoutTop, plotTop, plotHeight });
    plotBottom = plotTop + plotHeight;
  }

  return {
    width,
    height: plotBottom + readoutRowHeight,
    plotLeft,
    plotWidth: Math.max(Math.floor(width - plotLeft), 1),
    plotBottom,
    axisFontSize,
    readoutRowHeight,
    seriesPerReadoutRow,
    lanes: laneLayouts
  };
}

/** Converts a value of the x axis to a horizontal position in the chart. */
export function projectX(
  x: number,
  viewport: Interval,
  layout: ChartLayout
): number {
  return layout.plotLeft + getFraction(x, viewport) * layout.plotWidth;
}

/** Converts a horizontal position to 0 at the plot's left edge, 1 at its right. */
export function getPlotFraction(position: number, layout: ChartLayout): number {
  return clampValue((position - layout.plotLeft) / layout.plotWidth, {
    min: 0,
    max: 1
  });
}

/** The inverse of `projectX`, limited to `viewport`. */
export function unprojectX(
  position: number,
  viewport: Interval,
  layout: ChartLayout
): number {
  return viewport.min + getPlotFraction(position, layout) * getSpan(viewport);
}

/** Converts a value of a lane to a vertical position in the chart. */
export function projectY(
  y: number,
  yDomain: Interval,
  { plotTop, plotHeight }: LaneLayout
): number {
  return plotTop + (1 - getFraction(y, yDomain)) * plotHeight;
}
