import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native-css/components';
import { Chip } from '../../../components/ui/chip';
import type { GaugeTab } from '../gauge-tabs';

interface TabStripProps {
  tabs: readonly GaugeTab[];
  selectedTab: GaugeTab;
  onSelect: (tabName: string) => void;
}

export function TabStrip({
  tabs,
  selectedTab,
  onSelect
}: TabStripProps): ReactElement {
  return (
    <View role="tablist" aria-label="Gauge tabs" className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {tabs.map(tab => (
          <Chip
            key={tab.name}
            role="tab"
            label={tab.name}
            isSelected={tab === selectedTab}
            className="max-w-56"
            onPress={() => onSelect(tab.name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
