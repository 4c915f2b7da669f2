import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreAbortError, throwIfAborted } from '../../lib/cancellation';
import type { Clock } from '../../lib/clock';
import type { Unsubscribe } from '../../lib/subscription';
import type {
  AdapterTransport,
  DiscoveredAdapter
} from '../../protocol/adapter-transport';
import { getBluetoothError, requestPermission } from './bluetooth-access';
import type { ConnectionState } from './connection.types';

/** The scan continues after this: the advice shows until an adapter appears. */
const NOTHING_FOUND_TIMEOUT_MS = 10_000;
/** Adapters advertise many times a second, each time with another RSSI. */
const MIN_RSSI_CHANGE_DBM = 4;

export type ScanState = Pick<
  ConnectionState,
  'isScanning' | 'scanError' | 'discoveredAdapters'
>;

export interface AdapterScanner {
  store: StoreApi<ScanState>;
  startScan(): void;
  stopScan(): void;
}

function hasVisibleChange(
  known: DiscoveredAdapter | undefined,
  adapter: DiscoveredAdapter
): boolean {
  return (
    known?.name !== adapter.name ||
    Math.abs((known.rssi ?? 0) - (adapter.rssi ?? 0)) >= MIN_RSSI_CHANGE_DBM
  );
}

export function createAdapterScanner(
  transport: AdapterTransport,
  clock: Clock
): AdapterScanner {
  const store = createStore<ScanState>(() => ({
    isScanning: false,
    scanError: null,
    discoveredAdapters: []
  }));
  let abortController = new AbortController();

  /** Keeps the order of discovery, so that no row moves during a tap. */
  function addAdapter(adapter: DiscoveredAdapter): void {
    const adapters = store.getState().discoveredAdapters;
    const known = adapters.find(
      ({ deviceId }) => deviceId === adapter.deviceId
    );

    if (hasVisibleChange(known, adapter)) {
      store.setState({
        scanError: null,
        discoveredAdapters: known
          ? adapters.map(other => (other === known ? adapter : other))
          : [...adapters, adapter]
      });
    }
  }

  function startRadioScan(): Unsubscribe {
    store.setState({ isScanning: true, scanError: null });
    const cancelTimeout = clock.scheduleTimeout(() => {
      if (store.getState().discoveredAdapters.length === 0) {
        store.setState({ scanError: { kind: 'noAdapterFound' } });
      }
    }, NOTHING_FOUND_TIMEOUT_MS);
    const stopRadio = transport.scan(addAdapter, () => {
      cancelTimeout();
      store.setState(({ scanError }) => ({
        isScanning: false,
        scanError:
          scanError?.kind === 'bluetoothOff'
            ? scanError
            : { kind: 'scanFailed' }
      }));
    });

    return () => {
      cancelTimeout();
      stopRadio();
    };
  }

  /** Scans whenever Bluetooth is on, until `signal` aborts. */
  async function runScan(signal: AbortSignal): Promise<void> {
    const isGranted = await requestPermission(transport);
    throwIfAborted(signal);

    if (!isGranted) {
      const scanError = { kind: 'permissionDenied' } as const;
      store.setState({ isScanning: false, scanError });

      return;
    }

    let stopRadioScan: Unsubscribe | null = null;
    const unsubscribe = transport.onBluetoothState(state => {
      const scanError = getBluetoothError(state);

      if (state === 'on') {
        stopRadioScan ??= startRadioScan();

        return;
      }

      stopRadioScan?.();
      stopRadioScan = null;
      store.setState({
        isScanning: scanError === null,
        scanError,
        discoveredAdapters: []
      });
    });

    signal.addEventListener('abort', () => {
      unsubscribe();
      stopRadioScan?.();
    });
  }

  return {
    store,
    startScan() {
      abortController.abort();
      abortController = new AbortController();
      store.setState({
        isScanning: true,
        scanError: null,
        discoveredAdapters: []
      });
      void runScan(abortController.signal).catch(ignoreAbortError);
    },
    stopScan() {
      abortController.abort();
      store.setState({ isScanning: false, scanError: null });
    }
  };
}
