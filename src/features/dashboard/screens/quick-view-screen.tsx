import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native-css/components';
import { CompactText } from '../../../components/ui/compact-text';
import { Screen } from '../../../components/ui/screen';
import type { RootScreenProps } from '../../../navigation/routes';
import { useOrientation } from '../../../platform/use-orientation';
import { useWakeLock } from '../../../platform/use-wake-lock';
import { QuickViewGrid } from '../components/quick-view-grid';
import { QuickViewHeader } from '../components/quick-view-header';
import { findTab } from '../gauge-tabs';
import { useGaugeTabs } from '../hooks/use-gauge-tabs';

export function QuickViewScreen({
  navigation,
  route
}: RootScreenProps<'QuickView'>): ReactElement {
  const tab = findTab(useGaugeTabs(), route.params.tabName);

  useOrientation('landscape');
  useWakeLock(true);

  return (
    <Screen>
      <StatusBar hidden />
      {/* Not an accessibility element, which would hide the gauges inside it. */}
      <Pressable
        accessible={false}
        testID="quick-view"
        className="flex-1 px-2 pb-2"
        onPress={() => navigation.goBack()}
      >
        <CompactText>
          <QuickViewHeader />
        </CompactText>
        <QuickViewGrid tab={tab} onPress={() => navigation.goBack()} />
      </Pressable>
    </Screen>
  );
}
