import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { View } from 'react-native-css/components';
import { usePalette } from '../../theme/theme-provider';
import { Text } from './text';

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 py-8">
      <ActivityIndicator color={usePalette().accentText} />
      <Text tone="mutedForeground">{label}</Text>
    </View>
  );
}
