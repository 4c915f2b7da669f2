import SlidersIcon from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { View } from 'react-native-css/components';
import { Chip } from '../../../components/ui/chip';
import type { LogReview } from '../hooks/use-log-review';
import { formatPullTitle } from '../pull-labels';
import { getPullViewport } from '../pull-viewport';

interface PullChipsProps {
  review: LogReview;
  onOpenChannels: () => void;
}

/** Chips that zoom the chart, and the button that chooses its channels. */
export function PullChips({
  review: { analysis, controller, isZoomed, focusedPullIndex },
  onOpenChannels
}: PullChipsProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <FlatList
        horizontal
        data={analysis.value?.pulls}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Chip
            label="Whole log"
            isSelected={!isZoomed}
            onPress={controller.resetZoom}
          />
        }
        renderItem={({ item: pull, index }) => (
          <Chip
            label={formatPullTitle(pull, index)}
            isSelected={index === focusedPullIndex}
            onPress={() =>
              controller.showInterval(
                getPullViewport(pull),
                (pull.startMs + pull.endMs) / 2
              )
            }
          />
        )}
      />
      <Chip label="PIDs" icon={SlidersIcon} onPress={onOpenChannels} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: 8 }
});
