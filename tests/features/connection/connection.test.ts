import {
  createEnginePids,
  createTransmissionPids,
  startScenario
} from '../../support/link-scenario';
import { LAST_ADAPTER, SIMULATED_ADAPTER } from '../../support/start-runtime';

function startConnection(options = {}) {
  return startScenario(createEnginePids(2), options);
}

async function tryConnect({ runtime, clock }) {
  const result = runtime.connection.connect(SIMULATED_ADAPTER);
  await clock.advance(15_000);

  return result;
}

describe('connect', () => {
  test.each([
    ['upstream', null],
    ['fork', 'v1.12']
  ])(
    'saves an adapter with %s firmware as the last used',
    async (firmware, firmwareVersion) => {
      const scenario = await startConnection({
        simulatorOptions: { firmware }
      });

      expect(await tryConnect(scenario)).toBe(true);
      expect(scenario.runtime.preferences.store.getState().lastAdapter).toEqual(
        {
          ...SIMULATED_ADAPTER,
          firmwareVersion,
          lastConnectedAt: expect.stringMatching(/^2026-06-15T12:00:0/)
        }
      );
    }
  );

  test.each([
    ['outdated', { kind: 'firmwareTooOld', firmwareVersion: 'v0.1' }],
    ['incompatible', { kind: 'incompatibleAdapter' }]
  ])(
    'blocks %s firmware before any request to the car',
    async (firmware, error) => {
      const scenario = await startConnection({
        simulatorOptions: { firmware }
      });

      expect(await tryConnect(scenario)).toBe(false);
      expect(scenario.getConnectionState()).toMatchObject({
        status: 'error',
        error
      });
      expect(scenario.simulator.isConnected()).toBe(false);
      expect(
        scenario.simulator.getReceivedFrames().filter(frame => frame.payloadHex)
      ).toEqual([]);
    }
  );

  test('blocks firmware that sends transmission polls to the engine', async () => {
    const scenario = await startScenario(createTransmissionPids(2), {
      simulatorOptions: { firmware: 'upstream-v0.1' }
    });

    await tryConnect(scenario);

    expect(scenario.getConnectionState().error).toEqual({
      kind: 'firmwareTooOld',
      firmwareVersion: 'v0.1'
    });
    expect(scenario.samples).toEqual([]);
  });

  test('reports a failed attempt and does not repeat it', async () => {
    const scenario = await startConnection();
    scenario.simulator.setConnectFailing(true);

    expect(await tryConnect(scenario)).toBe(false);
    expect(scenario.getConnectionState().error).toEqual({
      kind: 'connectFailed'
    });
    expect(scenario.clock.getPendingTimeoutCount()).toBe(0);
  });

  test('reads the calibration and never the VIN', async () => {
    const scenario = await startConnection();

    await scenario.connect();

    expect(scenario.getConnectionState().calibration).toEqual({
      partNumber: expect.any(String),
      softwareVersion: expect.any(String),
      verificationNumber: expect.stringMatching(/^[0-9A-F]+$/),
      fileName: null
    });
    expect(scenario.simulator.getWrittenPackets().join()).not.toContain(
      '22F190'
    );
  });

  test('succeeds with the ignition off, and says so', async () => {
    const scenario = await startConnection();
    scenario.simulator.setIgnition(false);

    expect(await tryConnect(scenario)).toBe(true);
    expect(scenario.getConnectionState()).toMatchObject({
      status: 'connected',
      linkLossCause: 'ignitionOff'
    });
  });

  test('a second tap replaces the first attempt', async () => {
    const scenario = await startConnection();
    const firstResult = scenario.runtime.connection.connect(SIMULATED_ADAPTER);
    await scenario.clock.advance(20);

    expect(await tryConnect(scenario)).toBe(true);
    expect(await firstResult).toBe(false);
    expect(scenario.samples.length).toBeGreaterThan(100);
  });

  test('is cancelled at once by a disconnect', async () => {
    const scenario = await startConnection();
    scenario.simulator.setAdapterPowered(false);
    const result = scenario.runtime.connection.connect(SIMULATED_ADAPTER);
    await scenario.clock.advance(1000);

    await scenario.runtime.connection.disconnect();

    expect(await result).toBe(false);
    expect(scenario.getConnectionState().status).toBe('idle');
  });
});

describe('STmin', () => {
  const getStMinWrites = ({ simulator }) =>
    simulator.getWrittenPackets().filter(hex => hex.startsWith('F181'));

  test('is sent to both controllers on connect', async () => {
    const scenario = await startConnection();

    await scenario.connect();

    expect(getStMinWrites(scenario)).toEqual([
      'F181E807E00702009001',
      'F181E907E10702009001'
    ]);
  });

  test('is sent when it changes, even with the ignition off', async () => {
    const scenario = await startConnection();
    scenario.simulator.setIgnition(false);
    await tryConnect(scenario);

    await scenario.runtime.preferences.update({ stMinByte: 0xf3 });

    expect(getStMinWrites(scenario).slice(2)).toEqual([
      'F181E807E00702002C01',
      'F181E907E10702002C01'
    ]);
  });

  test('is not sent when it is invalid', async () => {
    const scenario = await startConnection();
    await scenario.connect();

    await scenario.runtime.preferences.update({ stMinByte: 0x90 });

    expect((await scenario.collectSamples(2000)).length).toBeGreaterThan(0);
    expect(getStMinWrites(scenario)).toHaveLength(2);
  });
});

describe('link loss', () => {
  test('an adapter that is connected but unresponsive counts as lost', async () => {
    const scenario = await startConnection();
    await scenario.connect();

    scenario.simulator.holdNotifications();
    await scenario.advanceUntil(
      () => scenario.getConnectionState().linkLossCause
    );

    expect(scenario.getConnectionState().linkLossCause).toBe('adapterLost');
  });

  test('two timeouts in a row are no link loss', async () => {
    const scenario = await startConnection();
    await scenario.connect();
    const causes = new Set();
    scenario.runtime.connection.store.subscribe(state =>
      causes.add(state.linkLossCause)
    );

    scenario.simulator.engine.setSilent(true);
    await scenario.clock.advance(1300);
    scenario.simulator.engine.setSilent(false);
    await scenario.clock.advance(5000);

    expect([...causes]).toEqual([]);
    expect(scenario.countPollStarts()).toBe(1);
  });

  test.each([
    ['no PID', []],
    ['only transmission PIDs', createTransmissionPids(2)]
  ])(
    'with %s and a silent transmission, only the ignition loses the link',
    async (_, pids) => {
      const scenario = await startScenario(pids);
      scenario.simulator.transmission.setSilent(true);
      await tryConnect(scenario);
      expect(scenario.getConnectionState().linkLossCause).toBeNull();
      expect(scenario.countPollStarts()).toBe(1);

      scenario.simulator.setIgnition(false);
      await scenario.clock.advance(5000);

      expect(scenario.getConnectionState().linkLossCause).toBe('ignitionOff');
    }
  );

  test('timestamps keep increasing after the adapter restarts', async () => {
    const scenario = await startConnection({
      simulatorOptions: { initialUptimeMs: 900_000 }
    });
    await scenario.connect();
    const [earlierSample] = await scenario.collectSamples(500);

    scenario.simulator.setAdapterPowered(false);
    await scenario.clock.advance(3000);
    scenario.simulator.setAdapterPowered(true);
    const laterSamples = await scenario.collectSamples(15_000);

    expect(
      laterSamples[0].timestampMs - earlierSample.timestampMs
    ).toBeGreaterThan(3000);
  });

  test('the link returns after Bluetooth was turned off and on', async () => {
    const scenario = await startConnection();
    await scenario.connect();

    scenario.simulator.setBluetoothState('off');
    await scenario.clock.advance(3000);
    expect(scenario.getConnectionState().error).toEqual({
      kind: 'bluetoothOff'
    });
    scenario.simulator.setBluetoothState('on');

    expect((await scenario.collectSamples(4000)).length).toBeGreaterThan(0);
  });

  test('the user’s disconnect ends reconnecting', async () => {
    const scenario = await startConnection();
    await scenario.connect();
    scenario.simulator.dropLink();
    await scenario.clock.advance(100);

    await scenario.runtime.connection.disconnect();

    expect(await scenario.collectSamples(10_000)).toEqual([]);
    expect(scenario.getConnectionState()).toMatchObject({
      status: 'idle',
      linkLossCause: null
    });
  });
});

test('the last adapter is connected when it powers up a minute late', async () => {
  const scenario = await startConnection({
    preferences: { lastAdapter: LAST_ADAPTER }
  });
  scenario.simulator.setAdapterPowered(false);
  scenario.runtime.connection.connectToLastAdapter();
  await scenario.clock.advance(60_000);

  scenario.simulator.setAdapterPowered(true);

  expect((await scenario.collectSamples(15_000)).length).toBeGreaterThan(0);
});

test('a stopped scan leaves no listener or timer', async () => {
  const { runtime, simulator, clock } = await startConnection();
  runtime.connection.startScan();
  await clock.advance(2000);

  runtime.connection.stopScan();

  expect(runtime.connection.store.getState().discoveredAdapters).toMatchObject([
    SIMULATED_ADAPTER
  ]);
  expect(simulator.getListenerCount()).toBe(0);
  expect(clock.getPendingTimeoutCount()).toBe(0);
});
