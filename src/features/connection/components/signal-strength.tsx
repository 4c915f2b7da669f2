import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Text } from '../../../components/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/font-scale';

const BARS = [
  { minRssi: -Infinity, height: 5 },
  { minRssi: -85, height: 8 },
  { minRssi: -72, height: 11 },
  { minRssi: -60, height: 14 }
];

export function SignalStrength({ rssi }: { rssi: number }): ReactElement {
  return (
    <View className="items-end gap-1">
      <View aria-hidden className="flex-row items-end gap-0.5">
        {BARS.map(({ minRssi, height }) => (
          <View
            key={height}
            className={rssi >= minRssi ? 'w-1 bg-accent-text' : 'w-1 bg-border'}
            style={{ height, borderRadius: 1 }}
          />
        ))}
      </View>
      <Text
        variant="caption"
        tone="mutedForeground"
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {`${rssi} dBm`}
      </Text>
    </View>
  );
}
