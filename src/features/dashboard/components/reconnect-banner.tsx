import { useNavigation } from '@react-navigation/native';
import BluetoothOffIcon from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearchingIcon from 'lucide-react-native/icons/bluetooth-searching';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui/button';
import type { LucideIcon } from '../../../components/ui/icon';
import { Notice } from '../../../components/ui/notice';
import { playSelectionHaptic } from '../../../lib/haptics';
import { useConnection } from '../../connection/connection.context';
import type { ConnectionError } from '../../connection/connection.types';
import { usePreference } from '../../preferences/preferences.context';
import { useLinkStatus } from '../hooks/use-link-status';
import { LINK_STATUS_LABELS, type LinkStatus } from '../link-status';

const CONTENTS: Record<
  Exclude<LinkStatus, 'live'>,
  { icon: LucideIcon; tone?: 'warning'; description: string }
> = {
  adapterLost: {
    icon: BluetoothOffIcon,
    tone: 'warning',
    description: 'Reconnecting by itself.'
  },
  ignitionOff: {
    icon: KeyRoundIcon,
    tone: 'warning',
    description: 'Turn it on to resume.'
  },
  connecting: {
    icon: BluetoothSearchingIcon,
    description: 'Looking for the adapter.'
  },
  disconnected: {
    icon: BluetoothOffIcon,
    description: 'Plug in, ignition on.'
  }
};

const ERROR_DESCRIPTIONS: Partial<Record<ConnectionError['kind'], string>> = {
  bluetoothOff: 'Bluetooth is off.',
  permissionDenied: 'Bluetooth is not allowed.'
};

export function ReconnectBanner(): ReactElement | null {
  const navigation = useNavigation();
  const connection = useConnection();
  const status = useLinkStatus();
  const error = useStore(connection.store, state => state.error);
  const hasLastAdapter = usePreference('lastAdapter') !== null;

  if (status === 'live') {
    return null;
  }

  function reconnectAdapter(): void {
    playSelectionHaptic();
    connection.connectToLastAdapter();

    // Another attempt alone is unlikely to help here, and Connect says what will.
    if (!hasLastAdapter || error !== null || status === 'ignitionOff') {
      navigation.navigate('Connect');
    }
  }

  const { icon, tone, description } = CONTENTS[status];

  return (
    <Notice
      icon={icon}
      tone={tone}
      title={LINK_STATUS_LABELS[status]}
      description={(error && ERROR_DESCRIPTIONS[error.kind]) ?? description}
      action={
        <Button
          label={hasLastAdapter ? 'Reconnect' : 'Connect'}
          size="small"
          onPress={reconnectAdapter}
        />
      }
    />
  );
}
