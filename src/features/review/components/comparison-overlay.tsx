import { useMemo, type ReactElement } from 'react';
import type { PullComparison } from '../../analysis/analysis.types';
import { createChartController } from '../../graph/chart-controller';
import { Chart } from '../../graph/components/chart';
import { createComparisonLanes, createRpmAxis } from '../comparison-chart';
import { useChartSpace } from '../hooks/use-chart-space';

/** Both pulls against engine speed. */
export function ComparisonOverlay({
  comparison
}: {
  comparison: PullComparison;
}): ReactElement {
  const { chartHeight } = useChartSpace();
  const chartProps = useMemo(() => {
    const xAxis = createRpmAxis(comparison.rpms);

    return {
      model: { xAxis, lanes: createComparisonLanes(comparison), bands: [] },
      controller: createChartController(xAxis)
    };
  }, [comparison]);

  return <Chart {...chartProps} preferredHeight={chartHeight} />;
}
