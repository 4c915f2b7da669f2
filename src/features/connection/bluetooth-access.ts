import { waitForEvent } from '../../lib/cancellation';
import type {
  AdapterTransport,
  BluetoothState
} from '../../protocol/adapter-transport';
import type { ConnectionError } from './connection.types';

const ERRORS_BY_STATE: Record<BluetoothState, ConnectionError | null> = {
  unknown: null,
  on: null,
  off: { kind: 'bluetoothOff' },
  unauthorized: { kind: 'permissionDenied' },
  unsupported: { kind: 'bluetoothUnsupported' }
};

export function getBluetoothError(
  state: BluetoothState
): ConnectionError | null {
  return ERRORS_BY_STATE[state];
}

/** A permission request that fails counts as denied. */
export function requestPermission(
  transport: AdapterTransport
): Promise<boolean> {
  return transport.requestPermission().catch(() => false);
}

/** Resolves once Bluetooth is on. Until then `onError` says why it is not. */
export function waitForBluetooth(
  transport: AdapterTransport,
  signal: AbortSignal,
  onError: (error: ConnectionError) => void
): Promise<void> {
  return waitForEvent(signal, emit =>
    transport.onBluetoothState(state => {
      const error = getBluetoothError(state);

      if (error) {
        onError(error);
      } else if (state === 'on') {
        emit();
      }
    })
  );
}
