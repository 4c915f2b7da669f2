import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon } from '../../../components/ui/icon';
import { Text } from '../../../components/ui/text';
import type { LogState } from '../log.types';

/** A complete log, the usual case, has no badge. */
export function LogStateBadge({
  state
}: {
  state: LogState;
}): ReactElement | null {
  switch (state) {
    case 'recording':
      return (
        <View className="flex-row items-center gap-1.5 rounded-full bg-recording px-2 py-0.5">
          <View className="h-1.5 w-1.5 rounded-full bg-on-fill" />
          <Text variant="caption" tone="onFill">
            Recording
          </Text>
        </View>
      );
    case 'interrupted':
      return (
        <View className="flex-row items-center gap-1 rounded-full bg-warning-subtle px-2 py-0.5">
          <Icon icon={TriangleAlertIcon} tone="warning" size={12} />
          <Text variant="caption" tone="warning">
            Interrupted
          </Text>
        </View>
      );
    case 'complete':
      return null;
  }
}
