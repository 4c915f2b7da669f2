import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import BluetoothIcon from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '../../../components/ui/list-row';
import { Section } from '../../../components/ui/section';
import { ValueRow } from '../../../components/ui/value-row';
import { useConnection } from '../../connection/connection.context';
import { usePreference } from '../../preferences/preferences.context';
import { PreferenceSwitchRow } from './preference-rows';

export function AdapterSection(): ReactElement {
  const navigation = useNavigation();
  const adapter = usePreference('lastAdapter');
  const { store } = useConnection();
  const isConnected = useStore(store, state => state.status === 'connected');
  const calibration = useStore(store, state => state.calibration);
  const engineSoftware = [calibration?.partNumber, calibration?.softwareVersion]
    .filter(Boolean)
    .join(' ');
  const idleStatus = adapter
    ? `Last used ${format(adapter.lastConnectedAt, 'd MMM, HH:mm')}`
    : 'None used yet';

  return (
    <Section title="Adapter">
      <ListRow
        icon={BluetoothIcon}
        iconTone={isConnected ? 'accentText' : 'mutedForeground'}
        title={adapter?.name ?? 'Connect an adapter'}
        subtitle={isConnected ? 'Connected' : idleStatus}
        onPress={() => navigation.navigate('Connect')}
      />
      {adapter && <ValueRow title="Firmware" value={adapter.firmwareVersion} />}
      {engineSoftware !== '' && (
        <ValueRow title="ECU software" value={engineSoftware} />
      )}
      <PreferenceSwitchRow
        preferenceKey="autoConnect"
        title="Auto-connect"
        subtitle="To the last adapter, at launch"
      />
    </Section>
  );
}
