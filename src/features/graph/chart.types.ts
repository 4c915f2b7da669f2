import type { Interval } from './interval';
import type { Tick } from './ticks';
import type { Trace } from './trace';
import type { ViewportLimits } from './viewport';

export interface ChartSeries {
  /** Announced by screen readers. */
  name: string;
  /** Shown before the value in the lane's readout. May be empty. */
  label: string;
  /** Selects one of the theme's series colours. A target is drawn dashed. */
  appearance: { colorIndex: number } | 'target';
  trace: Trace;
}

/** Series that share a y axis. */
export interface ChartLane {
  key: string;
  /** Shown before the readout, for series whose labels do not name them. */
  title: string | null;
  unit: string;
  decimalPlaces: number;
  series: readonly ChartSeries[];
}

export interface ChartXAxis extends ViewportLimits {
  /** The x values that the cursor snaps to, in ascending order. */
  cursorStops: Float64Array;
  createTicks(viewport: Interval, maxStepCount: number): Tick[];
  formatValue(x: number): string;
}

export interface ChartModel {
  xAxis: ChartXAxis;
  lanes: readonly ChartLane[];
  /** Intervals of the x axis that are shaded in every lane. */
  bands: readonly Interval[];
}
