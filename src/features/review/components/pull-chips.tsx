import SlidersIcon from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { View } from 'react-native-css/components';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../../../components/ui/chip';
import type { AnalyzedPull } from '../../analysis/analysis.types';
import { getMidpoint } from '../../graph/interval';
import type { LogReview } from '../hooks/use-log-review';
import { formatPullTitle } from '../pull-labels';
import { getPullViewport } from '../pull-viewport';

interface PullChipsProps {
  review: LogReview;
  onOpenChannels: () => void;
}

/** The chip that chooses the chart's channels, and those that zoom it. */
export function PullChips({
  review: { analysis, controller, isZoomed, focusedPullIndex },
  onOpenChannels
}: PullChipsProps): ReactElement {
  const listRef = useRef<FlatList<AnalyzedPull>>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (focusedPullIndex !== null) {
      listRef.current?.scrollToIndex({
        index: focusedPullIndex,
        viewPosition: 0.75,
        animated: !isMotionReduced
      });
    }
  }, [focusedPullIndex, isMotionReduced]);

  function renderChip(pull: AnalyzedPull, pullIndex: number): ReactElement {
    const viewport = getPullViewport(pull);
    const hasProblem = pull.findings.some(({ timeMs }) => timeMs !== null);

    return (
      <Chip
        label={formatPullTitle(pull, pullIndex)}
        icon={hasProblem ? TriangleAlertIcon : undefined}
        isSelected={pullIndex === focusedPullIndex}
        onPress={() => controller.showInterval(viewport, getMidpoint(viewport))}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={analysis.value?.pulls}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View className="flex-row gap-2">
          <Chip label="PIDs" icon={SlidersIcon} onPress={onOpenChannels} />
          <Chip
            label="Whole log"
            isSelected={!isZoomed}
            onPress={controller.resetZoom}
          />
        </View>
      }
      renderItem={({ item, index }) => renderChip(item, index)}
      // A chip that is not laid out yet has only an estimated position.
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({
          offset: index * averageItemLength,
          animated: false
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16 }
});
