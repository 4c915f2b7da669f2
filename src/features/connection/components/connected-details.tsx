import BluetoothConnectedIcon from 'lucide-react-native/icons/bluetooth-connected';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/notice';
import { Section } from '../../../components/ui/section';
import { ValueRow } from '../../../components/ui/value-row';
import { usePreference } from '../../preferences/preferences.context';
import type { ConnectionState } from '../connection.types';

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
          title="The car is not answering"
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
          <ValueRow title="Name" value={adapter.name} />
          <ValueRow title="Firmware" value={adapter.firmwareVersion} />
        </Section>
      )}
      {calibration && (
        <Section title="Engine ECU">
          <ValueRow title="Part number" value={calibration.partNumber} />
          <ValueRow
            title="Software version"
            value={calibration.softwareVersion}
          />
          <ValueRow
            title="Checksum (CVN)"
            value={calibration.verificationNumber}
          />
        </Section>
      )}
    </>
  );
}
