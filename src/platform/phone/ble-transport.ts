import { fromByteArray, toByteArray } from 'base64-js';
import {
  ConnectionPriority,
  ScanMode,
  State,
  type BleManager,
  type Subscription
} from 'react-native-ble-plx';
import type { Clock } from '../../lib/clock';
import { ignoreRejection } from '../../lib/errors';
import { createEmitter } from '../../lib/subscription';
import { createTaskQueue, type EnqueueTask } from '../../lib/task-queue';
import type {
  AdapterTransport,
  BluetoothState
} from '../../protocol/adapter-transport';
import { requestBluetoothPermission } from './bluetooth-permission';

const SERVICE_UUID = '0000abf0-0000-1000-8000-00805f9b34fb';
const WRITE_UUID = '0000abf1-0000-1000-8000-00805f9b34fb';
const NOTIFY_UUID = '0000abf2-0000-1000-8000-00805f9b34fb';
const DEFAULT_MTU = 23;
const REQUESTED_MTU = 512;
const CONNECT_TIMEOUT_MS = 15_000;

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on'
};

/** One connection, from the attempt to its end. */
interface Link {
  deviceId: string;
  mtu: number;
  subscriptions: Subscription[];
  enqueueWrite: EnqueueTask;
  /** Rejects `connect` if it is still running. */
  abortConnect: (error: Error) => void;
}

/** `getManager` is called on first use, because creating the manager makes iOS prompt for permission. */
export function createBleTransport(
  getManager: () => BleManager,
  clock: Clock
): AdapterTransport {
  const notifications = createEmitter<Uint8Array>();
  const disconnections = createEmitter();
  let currentLink: Link | null = null;

  async function closeLink(): Promise<void> {
    const link = currentLink;

    if (link === null) {
      return;
    }

    currentLink = null;
    link.abortConnect(
      new Error(`Connection to ${link.deviceId} was cancelled.`)
    );
    link.subscriptions.forEach(subscription => subscription.remove());
    // The library rejects when the device has disconnected already.
    await getManager()
      .cancelDeviceConnection(link.deviceId)
      .catch(ignoreRejection);
  }

  function handleLinkLoss(link: Link): void {
    if (link === currentLink) {
      void closeLink();
      disconnections.emit();
    }
  }

  function assertCurrent(link: Link): void {
    if (link !== currentLink) {
      throw new Error(`Connection to ${link.deviceId} is closed.`);
    }
  }

  async function openLink(link: Link): Promise<void> {
    const manager = getManager();
    const { deviceId } = link;

    await manager.connectToDevice(deviceId);
    assertCurrent(link);
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    // A refused MTU or priority only slows the link. iOS picks both itself, and
    // answers the request with the MTU that it has negotiated by now.
    link.mtu = await manager.requestMTUForDevice(deviceId, REQUESTED_MTU).then(
      device => device.mtu,
      () => DEFAULT_MTU
    );
    await manager
      .requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High)
      .catch(ignoreRejection);
    assertCurrent(link);

    link.subscriptions.push(
      manager.onDeviceDisconnected(deviceId, () => handleLinkLoss(link)),
      manager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        NOTIFY_UUID,
        (error, characteristic) => {
          if (error) {
            handleLinkLoss(link);
          } else if (characteristic?.value && link === currentLink) {
            notifications.emit(toByteArray(characteristic.value));
          }
        }
      )
    );
  }

  async function connect(deviceId: string): Promise<void> {
    const previousLinkClosed = closeLink();
    const link: Link = {
      deviceId,
      mtu: DEFAULT_MTU,
      subscriptions: [],
      enqueueWrite: createTaskQueue(),
      abortConnect: ignoreRejection
    };
    const cancelTimeout = clock.scheduleTimeout(
      () =>
        link.abortConnect(
          new Error(
            `Connection to ${deviceId} timed out after ${CONNECT_TIMEOUT_MS} ms.`
          )
        ),
      CONNECT_TIMEOUT_MS
    );
    currentLink = link;

    try {
      await new Promise<void>((resolve, reject) => {
        link.abortConnect = reject;
        previousLinkClosed
          .then(() => assertCurrent(link))
          .then(() => openLink(link))
          .then(resolve, reject);
      });
    } catch (error) {
      if (link === currentLink) {
        await closeLink();
      }

      throw error;
    } finally {
      cancelTimeout();
    }
  }

  return {
    connect,
    disconnect: closeLink,
    requestPermission: requestBluetoothPermission,
    getMtu: () => currentLink?.mtu ?? DEFAULT_MTU,
    onNotify: notifications.subscribe,
    onDisconnect: disconnections.subscribe,
    onBluetoothState(listener) {
      const subscription = getManager().onStateChange(
        state => listener(BLUETOOTH_STATES[state]),
        true
      );

      return () => subscription.remove();
    },
    scan(onAdapter, onError) {
      getManager()
        .startDeviceScan(
          [SERVICE_UUID],
          { scanMode: ScanMode.LowLatency, allowDuplicates: true },
          (error, device) => {
            if (error) {
              onError(error);
            } else if (device) {
              onAdapter({
                deviceId: device.id,
                name: device.localName ?? device.name ?? 'Unnamed adapter',
                rssi: device.rssi
              });
            }
          }
        )
        .catch(onError);

      return () => void getManager().stopDeviceScan().catch(ignoreRejection);
    },
    async write(packet) {
      const link = currentLink;

      if (link === null) {
        throw new Error('No adapter is connected.');
      }

      await link.enqueueWrite(async () => {
        assertCurrent(link);
        await getManager().writeCharacteristicWithoutResponseForDevice(
          link.deviceId,
          SERVICE_UUID,
          WRITE_UUID,
          fromByteArray(packet)
        );
      });
    }
  };
}
