import { formatQuantity } from '../../lib/format';
import type { PullComparison } from '../analysis/analysis.types';
import { MAX_LANE_COUNT } from '../graph/chart-layout';
import type { ChartLane, ChartSeries, ChartXAxis } from '../graph/chart.types';
import { widenInterval } from '../graph/interval';
import { createRoundTicks } from '../graph/ticks';
import { createTrace } from '../graph/trace';

const MIN_SPAN_RPM = 200;

/** The pull under review is the candidate. It is measured against the baseline. */
export type ComparisonSide = 'candidate' | 'baseline';

export const SIDE_NAMES: Record<ComparisonSide, string> = {
  candidate: 'After',
  baseline: 'Before'
};

export const SIDE_APPEARANCES: Record<
  ComparisonSide,
  ChartSeries['appearance']
> = {
  candidate: { colorIndex: 0 },
  baseline: { colorIndex: 1 }
};

export const COMPARISON_SIDES = ['baseline', 'candidate'] as const;

/** Creates the x axis for `rpms`, which must not be empty. */
export function createRpmAxis(rpms: Float64Array): ChartXAxis {
  return {
    domain: widenInterval(
      { min: rpms[0], max: rpms[rpms.length - 1] },
      MIN_SPAN_RPM
    ),
    minSpan: MIN_SPAN_RPM,
    cursorStops: rpms,
    createTicks: createRoundTicks,
    formatValue: rpm => formatQuantity(rpm, 0, 'rpm')
  };
}

/** Creates one lane per quantity, with a line for each pull. */
export function createComparisonLanes({
  rpms,
  series
}: PullComparison): ChartLane[] {
  return series.slice(0, MAX_LANE_COUNT).map(quantity => ({
    key: quantity.label,
    title: quantity.label,
    unit: quantity.unit,
    decimalPlaces: quantity.decimalPlaces,
    series: COMPARISON_SIDES.map(side => ({
      name: `${quantity.label} ${SIDE_NAMES[side].toLowerCase()}`,
      label: '',
      appearance: SIDE_APPEARANCES[side],
      trace: createTrace({
        xValues: rpms,
        yValues: quantity[`${side}Values`],
        maxXStep: Infinity
      })
    }))
  }));
}
