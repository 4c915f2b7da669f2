import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { Chart } from '../../graph/components/chart';
import { useChartSpace } from '../hooks/use-chart-space';
import type { LogReview } from '../hooks/use-log-review';
import { ResultView } from './result-view';

interface LogChartProps {
  review: LogReview;
  onOpenChannels: () => void;
}

export function LogChart({
  review: { chart, controller },
  onOpenChannels
}: LogChartProps): ReactElement {
  const { chartHeight } = useChartSpace();

  return (
    <View style={{ minHeight: chartHeight }}>
      <ResultView
        result={chart}
        loadingLabel="Drawing graph"
        errorTitle="The graph could not be drawn"
      >
        {model =>
          model.lanes.length === 0 ? (
            <EmptyState icon={ChartLineIcon} title="No PIDs on the graph">
              <Button label="Choose PIDs" onPress={onOpenChannels} />
            </EmptyState>
          ) : (
            <Chart
              model={model}
              controller={controller}
              preferredHeight={chartHeight}
            />
          )
        }
      </ResultView>
    </View>
  );
}
