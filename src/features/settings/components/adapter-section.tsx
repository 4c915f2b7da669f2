import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import BluetoothIcon from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '../../../components/ui/list-row';
import { Section } from '../../../components/ui/section';
import { Text } from '../../../components/ui/text';
import { useConnection } from '../../connection/connection.context';
import { usePreference } from '../../preferences/preferences.context';
import { SwitchRow } from './preference-rows';

function DetailRow({
  title,
  value
}: {
  title: string;
  value: string;
}): ReactElement {
  return (
    <ListRow
      title={title}
      trailing={
        <Text
          tone="mutedForeground"
          selectable
          className="max-w-[60%] text-right"
        >
          {value}
        </Text>
      }
    />
  );
}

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
      {adapter && (
        <DetailRow
          title="Firmware"
          value={adapter.firmwareVersion ?? 'not reported'}
        />
      )}
      {engineSoftware !== '' && (
        <DetailRow title="ECU software" value={engineSoftware} />
      )}
      <SwitchRow
        preferenceKey="autoConnect"
        title="Auto-connect"
        subtitle="To the last adapter, at launch"
      />
    </Section>
  );
}
