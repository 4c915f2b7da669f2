import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Text } from '../../../components/ui/text';
import { mergeClassNames } from '../../../lib/class-names';
import type { LinkStatus } from '../link-status';

const DOT_CLASS_NAMES: Record<LinkStatus, string> = {
  live: 'bg-success',
  adapterLost: 'bg-warning',
  ignitionOff: 'bg-warning',
  connecting: 'bg-accent-text',
  disconnected: 'bg-muted-foreground'
};

interface LinkIndicatorProps {
  status: LinkStatus;
  label: string;
}

export function LinkIndicator({
  status,
  label
}: LinkIndicatorProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className={mergeClassNames(
          'h-2 w-2 rounded-full',
          DOT_CLASS_NAMES[status]
        )}
      />
      <Text
        variant="label"
        tone="mutedForeground"
        weight="medium"
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
}
