import {
  createEmitter,
  type Emitter,
  type Unsubscribe
} from '../../src/lib/subscription';
import type {
  AdapterTransport,
  BluetoothState
} from '../../src/protocol/adapter-transport';
import type { Adapter } from './adapter/adapter';
import { ATT_HEADER_LENGTH } from './adapter/frame';
import { formatHex } from './bytes';
import type { LinkModel } from './link-model';
import { createNotificationChannel } from './notification-channel';
import type { NotificationScript, RadioScript } from './simulator.types';
import { repeatEvery, type Timeline } from './timeline';

export const SIMULATED_DEVICE_ID = 'simulated-adapter';

const ADVERTISING_INTERVAL_MS = 240;
const CONNECT_DURATION_MS = 240;
const CONNECT_TIMEOUT_MS = 10_000;
const DEFAULT_MTU = 23;
const MAX_WRITE_LENGTH = 512;
const RSSI_DBM = -58;

interface RadioOptions {
  timeline: Timeline;
  link: LinkModel;
  /** Null while the adapter has no power. */
  getAdapter(): Adapter | null;
}

interface Radio {
  transport: AdapterTransport;
  script: RadioScript & NotificationScript;
}

interface RadioConnection {
  adapter: Adapter;
  mtu: number;
}

/** The phone's Bluetooth stack and the air between it and the adapter. */
export function createRadio({
  timeline,
  link,
  getAdapter
}: RadioOptions): Radio {
  const notifications = createEmitter<Uint8Array>();
  const disconnections = createEmitter();
  const stateChanges = createEmitter<BluetoothState>();
  const channel = createNotificationChannel(notifications.emit);
  const subscriptions = new Set<Unsubscribe>();
  const writtenPackets: string[] = [];
  const conditions = {
    bluetoothState: 'on' as BluetoothState,
    isPermissionGranted: true,
    isAdvertising: true,
    isConnectFailing: false,
    mtu: link.mtu,
    droppedWriteIndex: -1
  };
  let connection: RadioConnection | null = null;
  let cancelConnect: (() => void) | null = null;

  function trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    subscriptions.add(unsubscribe);

    return () => {
      subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  }

  function addListener<T>(
    emitter: Emitter<T>,
    listener: (event: T) => void
  ): Unsubscribe {
    return trackSubscription(emitter.subscribe(listener));
  }

  function getRadioError(): Error | null {
    if (!conditions.isPermissionGranted) {
      return new Error('Bluetooth permission is denied');
    }

    return conditions.bluetoothState === 'on'
      ? null
      : new Error(`Bluetooth state is ${conditions.bluetoothState}`);
  }

  /** Runs `deliver` at the next connection event, if the link still stands. */
  function transmitPacket(sentMs: number, deliver: () => void): void {
    const intervalMs = link.connectionIntervalMs;
    const sendingConnection = connection;

    timeline.scheduleAt(
      (Math.floor(sentMs / intervalMs) + 1) * intervalMs,
      () => {
        if (connection === sendingConnection) {
          deliver();
        }
      }
    );
  }

  function openConnection(adapter: Adapter): void {
    connection = { adapter, mtu: conditions.mtu };
    adapter.subscribe({
      mtu: connection.mtu,
      notify: packet =>
        transmitPacket(timeline.getTimeMs(), () =>
          channel.deliver(Uint8Array.from(packet))
        )
    });
  }

  function closeConnection(): void {
    cancelConnect?.();
    connection?.adapter.handleDisconnect();
    connection = null;
  }

  function dropLink(): void {
    const wasConnected = connection !== null;
    closeConnection();

    if (wasConnected) {
      disconnections.emit();
    }
  }

  function connect(deviceId: string): Promise<void> {
    closeConnection();
    const timeoutMs = timeline.getHostTimeMs() + CONNECT_TIMEOUT_MS;

    return new Promise((resolve, reject) => {
      const stopAttempts = repeatEvery(timeline, CONNECT_DURATION_MS, () => {
        const adapter = deviceId === SIMULATED_DEVICE_ID ? getAdapter() : null;
        const radioError = getRadioError();

        if (radioError !== null || conditions.isConnectFailing) {
          settleConnect(
            radioError ?? new Error(`Device ${deviceId} refused to connect`)
          );
        } else if (adapter !== null) {
          openConnection(adapter);
          settleConnect(null);
        } else if (timeline.getTimeMs() >= timeoutMs) {
          settleConnect(
            new Error(`Connect timed out after ${CONNECT_TIMEOUT_MS} ms`)
          );
        }
      });

      function settleConnect(error: Error | null): void {
        stopAttempts();
        cancelConnect = null;

        if (error === null) {
          resolve();
        } else {
          reject(error);
        }
      }

      cancelConnect = () => settleConnect(new Error('Connect was cancelled'));
    });
  }

  async function write(packet: Uint8Array): Promise<void> {
    if (writtenPackets.length === conditions.droppedWriteIndex) {
      dropLink();
    }

    writtenPackets.push(formatHex(packet));

    if (connection === null) {
      throw new Error('Write failed: the adapter is not connected');
    }

    const { adapter, mtu } = connection;
    const bytes = Array.from(packet);

    if (bytes.length > Math.min(mtu - ATT_HEADER_LENGTH, MAX_WRITE_LENGTH)) {
      throw new Error(`packet length ${bytes.length} exceeds MTU ${mtu}`);
    }

    transmitPacket(timeline.getHostTimeMs(), () => adapter.handleWrite(bytes));
  }

  const transport: AdapterTransport = {
    requestPermission: async () => conditions.isPermissionGranted,
    onBluetoothState(listener) {
      listener(conditions.bluetoothState);

      return addListener(stateChanges, listener);
    },
    scan(onAdapter, onError) {
      const stopScan = repeatEvery(timeline, ADVERTISING_INTERVAL_MS, () => {
        const radioError = getRadioError();
        const name = getAdapter()?.firmware.advertisedName;

        if (radioError !== null) {
          stopScan();
          onError(radioError);
        } else if (name && conditions.isAdvertising && connection === null) {
          onAdapter({ deviceId: SIMULATED_DEVICE_ID, name, rssi: RSSI_DBM });
        }
      });

      return trackSubscription(stopScan);
    },
    connect,
    getMtu: () => connection?.mtu ?? DEFAULT_MTU,
    write,
    onNotify: listener => addListener(notifications, listener),
    onDisconnect: listener => addListener(disconnections, listener),
    disconnect: async () => closeConnection()
  };

  const script: Radio['script'] = {
    ...channel.script,
    setPermissionGranted(isGranted) {
      conditions.isPermissionGranted = isGranted;
    },
    setBluetoothState(state) {
      conditions.bluetoothState = state;
      stateChanges.emit(state);

      if (state !== 'on') {
        dropLink();
      }
    },
    setAdvertising(isAdvertising) {
      conditions.isAdvertising = isAdvertising;
    },
    setConnectFailing(isFailing) {
      conditions.isConnectFailing = isFailing;
    },
    setMtu(mtu) {
      conditions.mtu = mtu;
    },
    dropLink,
    dropLinkOnWrite(writeNumber) {
      conditions.droppedWriteIndex = writtenPackets.length + writeNumber - 1;
    },
    isConnected: () => connection !== null,
    getWrittenPackets: () => writtenPackets,
    getListenerCount: () => subscriptions.size
  };

  return { transport, script };
}
