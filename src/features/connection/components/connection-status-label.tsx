import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Text } from '../../../components/ui/text';
import type { ConnectionState, ConnectionStatus } from '../connection.types';

const STATUS_STYLES: Record<
  ConnectionStatus,
  { label: string; dotClassName: string }
> = {
  idle: { label: 'Idle', dotClassName: 'bg-muted-foreground' },
  scanning: { label: 'Scanning', dotClassName: 'bg-accent-text' },
  connecting: { label: 'Connecting', dotClassName: 'bg-warning' },
  connected: { label: 'Connected', dotClassName: 'bg-success' },
  error: { label: 'Not connected', dotClassName: 'bg-danger' }
};

export function ConnectionStatusLabel({
  state
}: {
  state: ConnectionState;
}): ReactElement {
  // The scan continues under the advice that it has found nothing.
  const status =
    state.status === 'error' && state.isScanning ? 'scanning' : state.status;
  const { label, dotClassName } = STATUS_STYLES[status];

  return (
    <View aria-live="polite" className="flex-row items-center gap-2 px-3">
      <View className={`h-2 w-2 rounded-full ${dotClassName}`} />
      <Text variant="label" tone="mutedForeground">
        {label}
      </Text>
    </View>
  );
}
