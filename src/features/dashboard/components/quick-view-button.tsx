import { useNavigation } from '@react-navigation/native';
import MaximizeIcon from 'lucide-react-native/icons/maximize';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { Sheet } from '../../../components/ui/sheet';
import { Text } from '../../../components/ui/text';
import { playImpactHaptic } from '../../../lib/haptics';
import type { GaugeTab } from '../gauge-tabs';
import { useIsScreenVisible } from '../hooks/use-is-screen-visible';
import { GaugeSummary } from './gauge-summary';

/** A tap opens the compact summary of `tab`, and a long press the full screen. */
export function QuickViewButton({ tab }: { tab: GaugeTab }): ReactElement {
  const navigation = useNavigation();
  const isScreenVisible = useIsScreenVisible();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);

  function openFullScreen(): void {
    playImpactHaptic();
    setIsSummaryOpen(false);
    navigation.navigate('QuickView', { tabName: tab.name });
  }

  return (
    <>
      <Button
        label="Quick View"
        accessibilityHint="Opens a summary. Long press for full screen."
        accessibilityActions={[{ name: 'longpress' }]}
        variant="secondary"
        icon={MaximizeIcon}
        size="large"
        className="max-w-1/2 min-w-2/5"
        disabled={tab.gauges.length === 0}
        onPress={() => setIsSummaryOpen(true)}
        onLongPress={openFullScreen}
        onAccessibilityAction={openFullScreen}
      />
      <Sheet
        isOpen={isSummaryOpen}
        title={`Quick View · ${tab.name}`}
        onClose={() => setIsSummaryOpen(false)}
      >
        <Button
          label="Full screen"
          variant="secondary"
          icon={MaximizeIcon}
          onPress={openFullScreen}
        />
        <GaugeSummary tab={tab} isVisible={isScreenVisible} />
        <Text variant="label" tone="mutedForeground">
          Hold any gauge to reset every min and max. Hold Quick View to go
          straight to full screen.
        </Text>
      </Sheet>
    </>
  );
}
