import type { StoreApi } from 'zustand/vanilla';
import type { Calibration } from '../../lib/calibration';
import type { Unsubscribe } from '../../lib/subscription';
import type { DiscoveredAdapter } from '../../protocol/adapter-transport';

export type ConnectionStatus =
  'idle' | 'scanning' | 'connecting' | 'connected' | 'error';

export type ConnectionError =
  | { kind: 'permissionDenied' }
  | { kind: 'bluetoothOff' }
  | { kind: 'bluetoothUnsupported' }
  | { kind: 'noAdapterFound' }
  | { kind: 'scanFailed' }
  | { kind: 'connectFailed' }
  | { kind: 'incompatibleAdapter' }
  | { kind: 'firmwareTooOld'; firmwareVersion: string };

export type LinkLossCause = 'adapterLost' | 'ignitionOff';

export type AdapterIdentity = Pick<DiscoveredAdapter, 'deviceId' | 'name'>;

export interface ConnectionState {
  status: ConnectionStatus;
  /** Set while `status` is 'error'. */
  error: ConnectionError | null;
  /**
   * Set from a link loss until the car answers again or the user disconnects.
   * The app reconnects by itself meanwhile.
   */
  linkLossCause: LinkLossCause | null;
  /** A scan can run beside a connection attempt, which `status` then shows. */
  isScanning: boolean;
  scanError: ConnectionError | null;
  discoveredAdapters: readonly DiscoveredAdapter[];
  /** The adapter that is connected or being connected. */
  deviceId: string | null;
  calibration: Calibration | null;
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  startScan(): void;
  stopScan(): void;
  /** Never rejects: a failure shows in `store`. Resolves to true on success. */
  connect(adapter: AdapterIdentity): Promise<boolean>;
  /** The user's own disconnect: no reconnection follows. */
  disconnect(): Promise<void>;
  /** Called at the start of `disconnect`. */
  onUserDisconnect(listener: () => void): Unsubscribe;
  /**
   * Connects to the last-used adapter, if any, and retries until it is in
   * range: at launch and on Reconnect.
   */
  connectToLastAdapter(): void;
}

/** True while the adapter is connected and the link is not marked lost. */
export function isLinkLive(state: ConnectionState): boolean {
  return state.status === 'connected' && state.linkLossCause === null;
}

/** Calls `listener` each time the link stops being live, for any reason. */
export function onLinkDown(
  store: Connection['store'],
  listener: () => void
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (isLinkLive(previousState) && !isLinkLive(state)) {
      listener();
    }
  });
}
