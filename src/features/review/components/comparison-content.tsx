import GitCompareIcon from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { COMPARISON_SIDES, type ComparisonSide } from '../comparison-chart';
import { useChartSpace } from '../hooks/use-chart-space';
import type { ComparedPulls } from '../hooks/use-pull-comparison';
import { ChangesTable } from './changes-table';
import { ComparisonOverlay } from './comparison-overlay';
import { PullCard } from './pull-card';

interface ComparisonContentProps {
  compared: ComparedPulls;
  onPickPull: (side: ComparisonSide) => void;
}

export function ComparisonContent({
  compared: { baseline, candidate, comparison },
  onPickPull
}: ComparisonContentProps): ReactElement {
  const { isLandscape } = useChartSpace();
  const pickButton = (
    <Button label="Choose a pull" onPress={() => onPickPull('baseline')} />
  );

  if (baseline === null || comparison === null) {
    return (
      <EmptyState
        icon={GitCompareIcon}
        title="Nothing to compare with yet"
        description="Log another full-throttle pull in the same gear, import an earlier log on the Logs tab, or choose a pull yourself."
      >
        {pickButton}
      </EmptyState>
    );
  }

  const pulls = { baseline, candidate };
  const hasCommonRange = comparison.rpms.length > 0;

  return (
    <>
      <View className="gap-2">
        <View className={isLandscape ? 'flex-row gap-2' : 'gap-2'}>
          {COMPARISON_SIDES.map(side => (
            <View key={side} style={isLandscape && { flex: 1 }}>
              <PullCard
                side={side}
                loadedPull={pulls[side]}
                intakeTemperature={comparison[`${side}IntakeTemperature`]}
                onPress={() => onPickPull(side)}
              />
            </View>
          ))}
        </View>
        {comparison.series.length > 0 && (
          <ComparisonOverlay comparison={comparison} />
        )}
      </View>
      {hasCommonRange ? (
        <ChangesTable comparison={comparison} />
      ) : (
        <EmptyState
          icon={GitCompareIcon}
          title="These pulls cannot be overlaid"
          description={comparison.notes.join(' ')}
        >
          {pickButton}
        </EmptyState>
      )}
    </>
  );
}
