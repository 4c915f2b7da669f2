import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { GaugeGrid } from '../../gauges/components/gauge-grid';
import { useGaugeTheme } from '../../gauges/hooks/use-gauge-theme';
import type { GaugeTab } from '../gauge-tabs';
import { layOutQuickView } from '../grid-layout';
import { useDisplayGauges } from '../hooks/use-display-gauges';
import { useGaugeFeed } from '../hooks/use-gauge-feed';
import { useLayoutSize } from '../hooks/use-layout-size';
import { RESET_HINT, useResetExtremes } from '../hooks/use-reset-extremes';

interface QuickViewGridProps {
  tab: GaugeTab;
  onPress: () => void;
}

export function QuickViewGrid({
  tab,
  onPress
}: QuickViewGridProps): ReactElement {
  const tabGauges = useDisplayGauges(tab.gauges);
  const [size, handleLayout] = useLayoutSize();
  const gauges = useMemo(
    () => layOutQuickView(tabGauges, size),
    [tabGauges, size]
  );
  const feed = useGaugeFeed(gauges);
  const theme = useGaugeTheme();
  const resetExtremes = useResetExtremes();
  const actions = useMemo(
    () => ({
      hint: `Closes Quick View. ${RESET_HINT}`,
      onPress,
      onLongPress: resetExtremes
    }),
    [onPress, resetExtremes]
  );

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <GaugeGrid gauges={gauges} feed={feed} theme={theme} actions={actions} />
    </View>
  );
}
