import BluetoothSearchingIcon from 'lucide-react-native/icons/bluetooth-searching';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Card } from '../../../components/ui/card';
import { EmptyState } from '../../../components/ui/empty-state';
import { Icon } from '../../../components/ui/icon';
import { Text } from '../../../components/ui/text';
import type { ConnectionError } from '../connection.types';

const ADVICE = [
  'Push the adapter fully into the OBD port and turn the ignition on.',
  'Close any other app that uses it. It takes one connection at a time.',
  'Check that it runs the BridgeLEG firmware.',
  'On Android 11 or older, turn Location on. Bluetooth scans need it.'
];

function NothingFoundAdvice(): ReactElement {
  return (
    <Card aria-live="polite" className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon icon={SearchXIcon} tone="warning" />
        <Text variant="title" role="heading" className="flex-1">
          No adapter found
        </Text>
      </View>
      {ADVICE.map((advice, index) => (
        <View key={advice} className="flex-row gap-3">
          <Text
            tone="mutedForeground"
            weight="medium"
            className="w-5 text-center"
          >
            {index + 1}
          </Text>
          <Text className="flex-1">{advice}</Text>
        </View>
      ))}
    </Card>
  );
}

/** Replaces the scan list while it is empty. */
export function ScanPlaceholder({
  scanError
}: {
  scanError: ConnectionError | null;
}): ReactElement {
  switch (scanError?.kind) {
    case 'noAdapterFound':
      return <NothingFoundAdvice />;
    case 'scanFailed':
      return (
        <EmptyState
          icon={CircleAlertIcon}
          iconTone="warning"
          title="The scan failed"
          description="Wait a few seconds and scan again. If it still fails, turn Bluetooth off and on."
        />
      );
    default:
      return (
        <EmptyState
          icon={BluetoothSearchingIcon}
          iconTone="accentText"
          title="Looking for your adapter"
          description="Plug it into the OBD port under the dashboard, then turn the ignition on."
        />
      );
  }
}
