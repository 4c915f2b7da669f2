import type { Unsubscribe } from '../lib/subscription';

export type BluetoothState =
  'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface DiscoveredAdapter {
  deviceId: string;
  name: string;
  /** Signal strength in dBm, or null when the platform reports none. */
  rssi: number | null;
}

/** A byte pipe to one adapter. It knows nothing about frames. */
export interface AdapterTransport {
  /** Prompts where the platform needs it. Resolves to false when denied. */
  requestPermission(): Promise<boolean>;
  /** Reports the current state, possibly asynchronously, then each change. */
  onBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Scans until the returned function is called. Adapters can repeat. */
  scan(
    onAdapter: (adapter: DiscoveredAdapter) => void,
    onError: (error: Error) => void
  ): Unsubscribe;
  /**
   * Resolves once the MTU is negotiated and notifications are subscribed.
   * Rejects on failure, on its own timeout and when `disconnect` cancels it.
   */
  connect(deviceId: string): Promise<void>;
  /** The ATT MTU of the current connection. */
  getMtu(): number;
  /** Sends one packet. Packets are delivered in call order. */
  write(packet: Uint8Array): Promise<void>;
  onNotify(listener: (packet: Uint8Array) => void): Unsubscribe;
  /** Reports a lost connection. Not called for `disconnect`. */
  onDisconnect(listener: () => void): Unsubscribe;
  disconnect(): Promise<void>;
}
