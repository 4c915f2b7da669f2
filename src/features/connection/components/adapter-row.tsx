import BluetoothIcon from 'lucide-react-native/icons/bluetooth';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { View } from 'react-native-css/components';
import { Icon } from '../../../components/ui/icon';
import { Pressable } from '../../../components/ui/pressable';
import { Text } from '../../../components/ui/text';
import { useIsTextLarge } from '../../../components/ui/use-is-text-large';
import { usePalette } from '../../../theme/theme-provider';
import { SignalStrength } from './signal-strength';

interface AdapterRowProps {
  name: string;
  description: string;
  rssi: number | null;
  isConnecting: boolean;
  onPress: () => void;
}

export function AdapterRow({
  name,
  description,
  rssi,
  isConnecting,
  onPress
}: AdapterRowProps): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const subtitle = isConnecting ? 'Connecting…' : description;
  const signalText = rssi === null ? '' : `, signal ${rssi} dBm`;

  return (
    <Pressable
      aria-label={`Connect to ${name}, ${subtitle}${signalText}`}
      aria-busy={isConnecting}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 border-b border-border py-2"
    >
      {!isTextLarge && (
        <View className="h-10 w-10 items-center justify-center rounded-md bg-muted">
          {isConnecting ? (
            <ActivityIndicator color={palette.accentText} />
          ) : (
            <Icon icon={BluetoothIcon} tone="accentText" />
          )}
        </View>
      )}
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {name}
        </Text>
        <Text
          variant="label"
          tone={isConnecting ? 'accentText' : 'mutedForeground'}
        >
          {subtitle}
        </Text>
      </View>
      {rssi !== null && <SignalStrength rssi={rssi} />}
      {!isTextLarge && (
        <Icon icon={ChevronRightIcon} tone="mutedForeground" size={18} />
      )}
    </Pressable>
  );
}
