import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import {
  StatusLabel,
  type StatusTone
} from '../../../components/ui/status-label';
import type { ConnectionState, ConnectionStatus } from '../connection.types';

const STATUS_STYLES: Record<
  ConnectionStatus,
  { label: string; tone: StatusTone }
> = {
  idle: { label: 'Idle', tone: 'mutedForeground' },
  scanning: { label: 'Scanning', tone: 'accentText' },
  connecting: { label: 'Connecting', tone: 'accentText' },
  connected: { label: 'Connected', tone: 'success' },
  error: { label: 'Not connected', tone: 'danger' }
};

export function ConnectionStatusLabel({
  state
}: {
  state: ConnectionState;
}): ReactElement {
  // The scan continues under the advice that it has found nothing.
  const status =
    state.status === 'error' && state.isScanning ? 'scanning' : state.status;

  return (
    <View aria-live="polite" className="px-3">
      <StatusLabel {...STATUS_STYLES[status]} />
    </View>
  );
}
