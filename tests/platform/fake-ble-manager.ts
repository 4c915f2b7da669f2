import { createEmitter } from '../../src/lib/subscription';

/** Stands in for the manager of react-native-ble-plx, following its type definitions. */
export function createFakeBleManager() {
  const events = {
    state: createEmitter(),
    disconnection: createEmitter(),
    notification: createEmitter(),
    scan: createEmitter()
  };
  const callNames = [];
  let subscriptionCount = 0;

  function subscribeListener(emitter, listener) {
    const unsubscribe = emitter.subscribe(eventArguments =>
      listener(...eventArguments)
    );
    subscriptionCount++;

    return {
      remove() {
        subscriptionCount--;
        unsubscribe();
      }
    };
  }

  const implementations = {
    connectToDevice: async () => ({}),
    discoverAllServicesAndCharacteristicsForDevice: async () => ({}),
    requestMTUForDevice: async () => ({ mtu: 185 }),
    requestConnectionPriorityForDevice: async () => ({}),
    writeCharacteristicWithoutResponseForDevice: async () => ({}),
    cancelDeviceConnection: async () => ({}),
    startDeviceScan: async (_uuids, _options, listener) =>
      void subscribeListener(events.scan, listener),
    stopDeviceScan: async () => {},
    onStateChange: listener => subscribeListener(events.state, listener),
    onDeviceDisconnected: (_deviceId, listener) =>
      subscribeListener(events.disconnection, listener),
    monitorCharacteristicForDevice: (
      _deviceId,
      _service,
      _characteristic,
      listener
    ) => subscribeListener(events.notification, listener)
  };
  const manager = Object.fromEntries(
    Object.entries(implementations).map(([name, implementation]) => [
      name,
      jest.fn((...callArguments) => {
        callNames.push(name);

        return implementation(...callArguments);
      })
    ])
  );

  return {
    manager,
    callNames,
    emitEvent: (name, ...eventArguments) => events[name].emit(eventArguments),
    getSubscriptionCount: () => subscriptionCount
  };
}
