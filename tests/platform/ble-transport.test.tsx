import { ConnectionPriority } from 'react-native-ble-plx';
import { createVirtualClock } from '../../dev/simulator/virtual-clock';
import { createBleTransport } from '../../src/platform/phone/ble-transport';
import { createFakeBleManager } from './fake-ble-manager';

const DEVICE_ID = 'AA:BB';
const getUuid = shortUuid => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

let ble, clock, transport, onDisconnect;

beforeEach(() => {
  ble = createFakeBleManager();
  clock = createVirtualClock();
  transport = createBleTransport(() => ble.manager, clock);
  onDisconnect = jest.fn();
  transport.onDisconnect(onDisconnect);
});

it('does not create the manager before it is used', () => {
  const getManager = jest.fn();

  createBleTransport(getManager, clock);

  expect(getManager).not.toHaveBeenCalled();
});

it('reports the Bluetooth state, starting with the current one', () => {
  const states = [];

  transport.onBluetoothState(state => states.push(state));
  ['PoweredOff', 'Resetting', 'Unauthorized', 'PoweredOn'].forEach(state =>
    ble.emitEvent('state', state)
  );

  expect(ble.manager.onStateChange).toHaveBeenCalledWith(
    expect.any(Function),
    true
  );
  expect(states).toEqual(['off', 'unknown', 'unauthorized', 'on']);
});

describe('scan', () => {
  it('filters by the service UUID', () => {
    transport.scan(jest.fn(), jest.fn());

    expect(ble.manager.startDeviceScan.mock.calls[0][0]).toEqual([
      getUuid('abf0')
    ]);
  });

  it('reports the advertised name and signal strength', () => {
    const onAdapter = jest.fn();

    transport.scan(onAdapter, jest.fn());
    ble.emitEvent('scan', null, {
      id: DEVICE_ID,
      name: 'Cached',
      localName: 'BLE_TO_ISOTP20',
      rssi: -60
    });

    expect(onAdapter).toHaveBeenCalledWith({
      deviceId: DEVICE_ID,
      name: 'BLE_TO_ISOTP20',
      rssi: -60
    });
  });

  it('reports a scan that fails to start', async () => {
    const onError = jest.fn();
    ble.manager.startDeviceScan.mockRejectedValue(
      new Error('Location services are disabled')
    );

    transport.scan(jest.fn(), onError);
    await clock.advance(0);

    expect(onError).toHaveBeenCalledWith(
      new Error('Location services are disabled')
    );
  });

  it('stops when unsubscribed', () => {
    transport.scan(jest.fn(), jest.fn())();

    expect(ble.manager.stopDeviceScan).toHaveBeenCalled();
  });
});

describe('connect', () => {
  it('discovers, negotiates and subscribes before the first write', async () => {
    await transport.connect(DEVICE_ID);
    await transport.write(Uint8Array.of(0xf1));

    expect(ble.callNames).toEqual([
      'connectToDevice',
      'discoverAllServicesAndCharacteristicsForDevice',
      'requestMTUForDevice',
      'requestConnectionPriorityForDevice',
      'onDeviceDisconnected',
      'monitorCharacteristicForDevice',
      'writeCharacteristicWithoutResponseForDevice'
    ]);
  });

  it('asks for MTU 512 and reports the granted MTU', async () => {
    await transport.connect(DEVICE_ID);

    expect(ble.manager.requestMTUForDevice).toHaveBeenCalledWith(
      DEVICE_ID,
      512
    );
    expect(transport.getMtu()).toBe(185);
  });

  it('asks for high connection priority', async () => {
    await transport.connect(DEVICE_ID);

    expect(ble.manager.requestConnectionPriorityForDevice).toHaveBeenCalledWith(
      DEVICE_ID,
      ConnectionPriority.High
    );
  });

  it('continues at MTU 23 when the request is refused', async () => {
    ble.manager.requestMTUForDevice.mockRejectedValue(new Error('Refused'));

    await transport.connect(DEVICE_ID);

    expect(transport.getMtu()).toBe(23);
  });

  it('closes the connection when discovery fails', async () => {
    ble.manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
      new Error('GATT 133')
    );

    await expect(transport.connect(DEVICE_ID)).rejects.toThrow('GATT 133');
    expect(ble.manager.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  it('times out when the adapter never answers', async () => {
    ble.manager.connectToDevice.mockReturnValue(new Promise(() => {}));

    await Promise.all([
      expect(transport.connect(DEVICE_ID)).rejects.toThrow('timed out'),
      clock.advance(15_000)
    ]);
  });

  it('is cancelled by disconnect, and subscribes to nothing afterwards', async () => {
    await Promise.all([
      expect(transport.connect(DEVICE_ID)).rejects.toThrow('cancelled'),
      transport.disconnect()
    ]);
    await clock.advance(0);

    expect(ble.getSubscriptionCount()).toBe(0);
  });
});

describe('while connected', () => {
  beforeEach(() => transport.connect(DEVICE_ID));

  it('writes base64 to ABF1 without response', async () => {
    await transport.write(Uint8Array.of(0xf1, 0x00, 0xe8));

    expect(
      ble.manager.writeCharacteristicWithoutResponseForDevice
    ).toHaveBeenCalledWith(DEVICE_ID, getUuid('abf0'), getUuid('abf1'), '8QDo');
  });

  it('holds a write until the previous one has finished', async () => {
    const writeCharacteristic =
      ble.manager.writeCharacteristicWithoutResponseForDevice;
    writeCharacteristic.mockReturnValueOnce(new Promise(() => {}));

    void transport.write(Uint8Array.of(1));
    void transport.write(Uint8Array.of(2));
    await clock.advance(0);

    expect(writeCharacteristic).toHaveBeenCalledTimes(1);
  });

  it('is not blocked by a write that never finished on an earlier connection', async () => {
    ble.manager.writeCharacteristicWithoutResponseForDevice.mockReturnValueOnce(
      new Promise(() => {})
    );
    void transport.write(Uint8Array.of(1));
    await clock.advance(0);

    await transport.connect(DEVICE_ID);

    await expect(transport.write(Uint8Array.of(2))).resolves.toBeUndefined();
  });

  it('delivers the notifications of ABF2 as bytes', () => {
    const onNotify = jest.fn();

    transport.onNotify(onNotify);
    ble.emitEvent('notification', null, { value: '8QDo' });

    expect(ble.manager.monitorCharacteristicForDevice.mock.calls[0][2]).toBe(
      getUuid('abf2')
    );
    expect(onNotify).toHaveBeenCalledWith(Uint8Array.of(0xf1, 0x00, 0xe8));
  });

  it('reports a lost connection once', () => {
    ble.emitEvent('notification', new Error('Device was disconnected'), null);
    ble.emitEvent('disconnection', null, {});

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('does not report its own disconnect', async () => {
    await transport.disconnect();
    ble.emitEvent('disconnection', null, {});

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('leaves no subscription or timeout after a lost connection', () => {
    ble.emitEvent('disconnection', null, {});

    expect([
      ble.getSubscriptionCount(),
      clock.getPendingTimeoutCount()
    ]).toEqual([0, 0]);
  });

  it('rejects a write after the disconnect', async () => {
    await transport.disconnect();

    await expect(transport.write(Uint8Array.of(1))).rejects.toThrow(
      'No adapter is connected.'
    );
  });
});
