import { useNavigation } from '@react-navigation/native';
import BluetoothOffIcon from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearchingIcon from 'lucide-react-native/icons/bluetooth-searching';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui/button';
import type { LucideIcon } from '../../../components/ui/icon';
import { Notice } from '../../../components/ui/notice';
import { useConnection } from '../../connection/connection.context';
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
    description: 'Trying again by itself.'
  },
  ignitionOff: {
    icon: KeyRoundIcon,
    tone: 'warning',
    description: 'Switch it on to resume.'
  },
  connecting: {
    icon: BluetoothSearchingIcon,
    description: 'Gauges start in a moment.'
  },
  disconnected: {
    icon: BluetoothOffIcon,
    description: 'Plug in, ignition on.'
  }
};

export function ReconnectBanner(): ReactElement | null {
  const navigation = useNavigation();
  const connection = useConnection();
  const status = useLinkStatus();
  const hasFailed = useStore(connection.store, state => state.error !== null);
  const hasLastAdapter = usePreference('lastAdapter') !== null;

  if (status === 'live') {
    return null;
  }

  function reconnect(): void {
    if (hasLastAdapter) {
      connection.connectToLastAdapter();
    }

    // Connect lists the adapters, and explains a failure that repeats.
    if (!hasLastAdapter || (hasFailed && status === 'disconnected')) {
      navigation.navigate('Connect');
    }
  }

  return (
    <Notice
      {...CONTENTS[status]}
      title={LINK_STATUS_LABELS[status]}
      action={
        status !== 'connecting' && (
          <Button
            label={hasLastAdapter ? 'Reconnect' : 'Connect'}
            size="small"
            onPress={reconnect}
          />
        )
      }
    />
  );
}
