import BluetoothConnectedIcon from 'lucide-react-native/icons/bluetooth-connected';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ui/list-row';
import { Notice } from '../../../components/ui/notice';
import { Section } from '../../../components/ui/section';
import { usePreference } from '../../preferences/preferences.context';
import type { ConnectionState } from '../connection.types';

const NOT_REPORTED_TEXT = 'Not reported';

export function ConnectedDetails({
  state: { calibration, linkLossCause }
}: {
  state: ConnectionState;
}): ReactElement {
  const adapter = usePreference('lastAdapter');

  return (
    <>
      {linkLossCause === 'ignitionOff' ? (
        <Notice
          icon={KeyRoundIcon}
          tone="warning"
          title="The car isn’t answering"
          description="The adapter is connected. Turn the ignition on and the gauges start by themselves."
        />
      ) : (
        <Notice
          icon={BluetoothConnectedIcon}
          tone="success"
          title="Adapter connected"
          description="If the link drops, Boostscope reconnects by itself."
        />
      )}
      {adapter && (
        <Section title="Adapter">
          <ListRow title="Name" subtitle={adapter.name} />
          <ListRow
            title="Firmware"
            subtitle={adapter.firmwareVersion ?? NOT_REPORTED_TEXT}
          />
        </Section>
      )}
      {calibration && (
        <Section title="Engine ECU">
          <ListRow
            title="Part number"
            subtitle={calibration.partNumber ?? NOT_REPORTED_TEXT}
          />
          <ListRow
            title="Software version"
            subtitle={calibration.softwareVersion ?? NOT_REPORTED_TEXT}
          />
          <ListRow
            title="Calibration checksum (CVN)"
            subtitle={calibration.verificationNumber ?? NOT_REPORTED_TEXT}
          />
        </Section>
      )}
    </>
  );
}
