import BluetoothOffIcon from 'lucide-react-native/icons/bluetooth-off';
import CpuIcon from 'lucide-react-native/icons/cpu';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import { useServices } from '../../../platform/services.context';
import { MIN_FIRMWARE_VERSION } from '../../../protocol/firmware-probe';
import type { ConnectionError } from '../connection.types';

const INLINE_ERROR_KINDS = [
  'noAdapterFound',
  'scanFailed',
  'connectFailed'
] as const;

type BlockingError = Exclude<
  ConnectionError,
  { kind: (typeof INLINE_ERROR_KINDS)[number] }
>;

/** True for an error that replaces the adapter list. */
export function isBlockingError(
  error: ConnectionError | null
): error is BlockingError {
  return (
    error !== null && !INLINE_ERROR_KINDS.some(kind => kind === error.kind)
  );
}

interface BlockingMessageProps {
  error: BlockingError;
  onRetry: () => void;
}

export function BlockingMessage({
  error,
  onRetry
}: BlockingMessageProps): ReactElement {
  const services = useServices();
  const reportError = useErrorReporter();

  function openSettings(): void {
    services
      .openSystemSettings()
      .catch(cause => reportError('Settings did not open', cause));
  }

  switch (error.kind) {
    case 'permissionDenied':
      return (
        <EmptyState
          icon={LockIcon}
          iconTone="warning"
          title="Bluetooth permission needed"
          description="Boostscope uses Bluetooth only to talk to your adapter. Allow it in your phone’s settings. Android calls it Nearby devices, or Location before Android 12."
        >
          <Button label="Open settings" onPress={openSettings} />
          <Button label="Try again" variant="ghost" onPress={onRetry} />
        </EmptyState>
      );
    case 'bluetoothOff':
      return (
        <EmptyState
          icon={BluetoothOffIcon}
          iconTone="warning"
          title="Bluetooth is off"
          description="Turn it on to reach your adapter."
        />
      );
    case 'bluetoothUnsupported':
      return (
        <EmptyState
          icon={BluetoothOffIcon}
          iconTone="danger"
          title="No Bluetooth LE on this device"
          description="The adapter needs Bluetooth Low Energy. You can still import, graph and compare logs."
        />
      );
    case 'firmwareTooOld':
      return (
        <EmptyState
          icon={CpuIcon}
          iconTone="danger"
          title="Adapter firmware is too old"
          description={`This adapter runs ${error.firmwareVersion}. Flash it with BridgeLEG v${MIN_FIRMWARE_VERSION} or later, then connect again.`}
        >
          <Button label="Scan again" variant="secondary" onPress={onRetry} />
        </EmptyState>
      );
    case 'incompatibleAdapter':
      return (
        <EmptyState
          icon={CpuIcon}
          iconTone="danger"
          title="Adapter firmware is not supported"
          description={`The adapter connected but did not answer. Unplug it and plug it back in. If that does not help, flash it with BridgeLEG v${MIN_FIRMWARE_VERSION} or later.`}
        >
          <Button label="Scan again" variant="secondary" onPress={onRetry} />
        </EmptyState>
      );
  }
}
