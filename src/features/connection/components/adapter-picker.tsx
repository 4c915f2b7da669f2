import { format } from 'date-fns/format';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/notice';
import { Section } from '../../../components/ui/section';
import type { DiscoveredAdapter } from '../../../protocol/adapter-transport';
import { usePreference } from '../../preferences/preferences.context';
import type { AdapterIdentity, ConnectionState } from '../connection.types';
import { AdapterRow } from './adapter-row';
import { ScanPlaceholder } from './scan-placeholder';

const SHOWN_ID_LENGTH = 5;

/** Adapters share one factory name, so the end of the id tells them apart. */
function describeNearbyAdapter(
  adapter: DiscoveredAdapter,
  adapters: readonly DiscoveredAdapter[]
): string {
  return adapters.some(
    other => other !== adapter && other.name === adapter.name
  )
    ? `ID …${adapter.deviceId.slice(-SHOWN_ID_LENGTH)}`
    : 'Tap to connect';
}

interface AdapterPickerProps {
  state: ConnectionState;
  onSelect: (adapter: AdapterIdentity) => void;
}

export function AdapterPicker({
  state,
  onSelect
}: AdapterPickerProps): ReactElement {
  const lastAdapter = usePreference('lastAdapter');
  const { discoveredAdapters, scanError, isScanning } = state;
  const isLastAdapter = ({ deviceId }: AdapterIdentity): boolean =>
    deviceId === lastAdapter?.deviceId;
  const otherAdapters = discoveredAdapters.filter(
    adapter => !isLastAdapter(adapter)
  );

  function renderRow(
    adapter: DiscoveredAdapter,
    description: string
  ): ReactElement {
    return (
      <AdapterRow
        key={adapter.deviceId}
        name={adapter.name}
        description={description}
        rssi={adapter.rssi}
        isConnecting={state.deviceId === adapter.deviceId}
        onPress={() => onSelect(adapter)}
      />
    );
  }

  return (
    <>
      {state.error?.kind === 'connectFailed' && (
        <Notice
          icon={CircleAlertIcon}
          tone="danger"
          title="Could not connect"
          description="Check that the adapter is plugged in and that no other app is using it, then tap it again."
        />
      )}
      {lastAdapter && (
        <Section title="Last used">
          {renderRow(
            discoveredAdapters.find(isLastAdapter) ?? {
              ...lastAdapter,
              rssi: null
            },
            format(lastAdapter.lastConnectedAt, 'd MMM, HH:mm')
          )}
        </Section>
      )}
      {otherAdapters.length > 0 && (
        <Section title="Nearby">
          {otherAdapters.map(adapter =>
            renderRow(
              adapter,
              describeNearbyAdapter(adapter, discoveredAdapters)
            )
          )}
        </Section>
      )}
      {(scanError || (isScanning && discoveredAdapters.length === 0)) && (
        <ScanPlaceholder scanError={scanError} />
      )}
    </>
  );
}
