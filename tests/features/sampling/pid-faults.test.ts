import { getRowGapsMs } from '../../support/differences';
import {
  createEnginePids,
  createRamPids,
  createTransmissionPids,
  getCarValue,
  scriptPid,
  startScenario
} from '../../support/link-scenario';

const REFUSED = { kind: 'negativeResponse', code: 0x31 };

function getExpectedValues(pids, unreadPids) {
  return pids.map(pid => (unreadPids.includes(pid) ? NaN : getCarValue(pid)));
}

function getLongestGapMs(samples) {
  return Math.max(...getRowGapsMs(samples));
}

describe('found by the probe', () => {
  test('a wrong byte length never shifts the neighbours', async () => {
    const pids = createEnginePids(5);
    const scenario = await startScenario(pids);
    scenario.simulator.engine.setRawBytes(pids[1].identifierHex, '010203');

    await scenario.connect();

    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(pids, [pids[1]])
    );
    expect(scenario.getFaults()).toEqual({
      [pids[1].variable]: { kind: 'wrongLength', actualByteLength: 3 }
    });
  });

  test('a refused PID does not interrupt the stream', async () => {
    const pids = createEnginePids(5);
    const scenario = await startScenario(pids);
    scenario.simulator.engine.refuseIdentifier(pids[2].identifierHex);
    await scenario.connect();

    const samples = await scenario.collectSamples(60_000);

    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(pids, [pids[2]])
    );
    expect(scenario.getFaults()).toEqual({ [pids[2].variable]: REFUSED });
    expect(getLongestGapMs(samples)).toBeLessThan(50);
    expect(scenario.countPollStarts()).toBe(1);
  });

  test('a refused PID recovers during a log without a gap', async () => {
    const pids = createEnginePids(5);
    const scenario = await startScenario(pids);
    scenario.simulator.engine.refuseIdentifier(pids[2].identifierHex, 0x22);
    await scenario.connect();
    scenario.runtime.recorder.arm();
    await scenario.collectSamples(1000);

    scriptPid(scenario.simulator, pids[2]);
    const samples = await scenario.collectSamples(20_000);

    expect(Array.from(samples[3].values)).toEqual(pids.map(getCarValue));
    expect(scenario.getFaults()).toEqual({});
    expect(getLongestGapMs(samples)).toBeLessThan(50);
  });

  test('one of many refused PIDs recovers alone', async () => {
    const pids = createEnginePids(10);
    const scenario = await startScenario(pids);
    const refusedPids = pids.slice(4);
    refusedPids.forEach(pid =>
      scenario.simulator.engine.refuseIdentifier(pid.identifierHex)
    );
    await scenario.connect();

    scriptPid(scenario.simulator, refusedPids[0]);
    await scenario.collectSamples(12_000);

    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(pids, refusedPids.slice(1))
    );
  });

  test('a periodic probe does not wait for a silent transmission', async () => {
    const enginePids = createEnginePids(5);
    const scenario = await startScenario([
      ...enginePids,
      ...createTransmissionPids(2)
    ]);
    scenario.simulator.transmission.setSilent(true);
    enginePids
      .slice(1)
      .forEach(pid =>
        scenario.simulator.engine.refuseIdentifier(pid.identifierHex)
      );
    await scenario.connect();

    const samples = await scenario.collectSamples(15_000);

    expect(scenario.countPollStarts()).toBe(2);
    expect(getLongestGapMs(samples)).toBeLessThan(600);
  });

  test('a failure is retried only once while Armed', async () => {
    const pids = createEnginePids(5);
    const scenario = await startScenario(pids, {
      preferences: { equation: `${pids[0].variable}<0` }
    });
    pids
      .slice(1)
      .forEach(pid =>
        scenario.simulator.engine.refuseIdentifier(pid.identifierHex)
      );
    await scenario.connect();
    scenario.runtime.recorder.arm();
    await scenario.collectSamples(15_000);

    const samples = await scenario.collectSamples(120_000);

    expect(scenario.countPollStarts()).toBe(2);
    expect(getLongestGapMs(samples)).toBeLessThan(50);
  });

  test('a 3-byte identifier is sent as typed and alone', async () => {
    const pids = createEnginePids(3, index =>
      index === 1 ? { identifierHex: '500000' } : {}
    );
    const scenario = await startScenario(pids);

    await scenario.connect();

    const payloads = scenario.simulator
      .getReceivedFrames()
      .map(frame => frame.payloadHex);
    expect(payloads.filter(hex => hex.includes('500000'))).toEqual([
      '22500000'
    ]);
    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(pids, [pids[1]])
    );
    expect(scenario.getFaults()).toEqual({
      [pids[1].variable]: { kind: 'negativeResponse', code: 0x13 }
    });
  });

  test('a 4-byte identifier that is read as two gives no value', async () => {
    const pids = createEnginePids(3, index =>
      index === 2 ? { identifierHex: '50005001', byteLength: 4 } : {}
    );
    const scenario = await startScenario(pids);

    await scenario.connect();

    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(pids, [pids[2]])
    );
  });

  test('an unpatched ECU keeps mode 22 and is not asked again', async () => {
    const ramPids = createRamPids(2);
    const pids = [...ramPids, ...createEnginePids(2)];
    const scenario = await startScenario(pids);
    scenario.simulator.setMode3ePatch('none');
    await scenario.connect();

    await scenario.runtime.preferences.update({ intervalMs: 100 });
    await scenario.collectSamples(60_000);

    const subfunctions = scenario.simulator
      .getReceivedFrames()
      .map(frame => frame.payloadHex.slice(0, 4))
      .filter(hex => hex.startsWith('3E'));
    expect(subfunctions).toEqual(['3E02', '3E32']);
    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(pids, ramPids)
    );
    expect(Object.values(scenario.getFaults())).toEqual(
      ramPids.map(() => ({ kind: 'mode3eUnpatched' }))
    );
  });

  test('"response pending" extends the timeout', async () => {
    const pids = createEnginePids(2);
    const scenario = await startScenario(pids, {
      preferences: { intervalMs: 1000 }
    });
    scenario.simulator.engine.setResponsePending(800);

    await scenario.connect();
    await scenario.collectSamples(10_000);

    expect(scenario.getLatestValues()).toEqual(pids.map(getCarValue));
    expect(scenario.getFaults()).toEqual({});
  });

  test('a controller that refuses long requests gets shorter ones', async () => {
    const pids = createTransmissionPids(10);
    const scenario = await startScenario(pids);
    const { simulator, clock } = scenario;
    const { write } = simulator.transport;
    const fourIdentifierPacketLength = 8 + 1 + 4 * 2;
    simulator.transport.write = async packet =>
      packet.length > fourIdentifierPacketLength
        ? clock.scheduleTimeout(
            () => simulator.injectNotification('F100E107E9070300 7F2213'),
            30
          )
        : write(packet);

    await scenario.connect();

    expect(scenario.getLatestValues()).toEqual(pids.map(getCarValue));
  });

  test('PIDs beyond the adapter’s 64 requests are reported', async () => {
    const pids = createTransmissionPids(64 * 6 + 1);
    const scenario = await startScenario(pids);

    await scenario.connect();

    expect(scenario.getFaults()).toEqual({
      [pids.at(-1).variable]: { kind: 'pollListFull' }
    });
    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(pids, [pids.at(-1)])
    );
  });
});

describe('arising in the stream', () => {
  const pids = createEnginePids(12);

  test('a refusal is attributed to its own PID, and the others recover', async () => {
    const scenario = await startScenario(pids);
    await scenario.connect();

    scenario.simulator.engine.refuseIdentifier(pids[3].identifierHex);
    await scenario.collectSamples(3000);

    expect(scenario.getFaults()).toEqual({ [pids[3].variable]: REFUSED });
    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(pids, [pids[3]])
    );
  });

  test('a refusal shows its code within 2 s while Armed', async () => {
    const scenario = await startScenario(pids, {
      preferences: { equation: `${pids[0].variable}<0` }
    });
    await scenario.connect();
    scenario.runtime.recorder.arm();

    scenario.simulator.engine.omitIdentifier(pids[3].identifierHex);
    await scenario.collectSamples(2000);

    expect(scenario.getFaults()).toEqual({ [pids[3].variable]: REFUSED });
  });

  test('the probe for a refusal waits until the pull is over', async () => {
    const scenario = await startScenario(pids);
    await scenario.connect();
    scenario.runtime.recorder.arm();
    await scenario.collectSamples(1000);

    scenario.simulator.engine.refuseIdentifier(pids[10].identifierHex);
    const pullSamples = await scenario.collectSamples(9000);
    await scenario.collectSamples(4000);

    expect(getLongestGapMs(pullSamples)).toBeLessThan(70);
    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(pids, [pids[10]])
    );
  });

  test('a value that changes length is unread, then reported', async () => {
    const scenario = await startScenario(pids);
    await scenario.connect();

    scenario.simulator.engine.setRawBytes(pids[0].identifierHex, '01');
    const samples = await scenario.collectSamples(3000);

    for (const { values } of samples) {
      values.forEach((value, index) =>
        expect([NaN, getCarValue(pids[index])]).toContainEqual(value)
      );
    }
    expect(scenario.getFaults()).toEqual({
      [pids[0].variable]: { kind: 'wrongLength', actualByteLength: 1 }
    });
  });

  test('a row that a long "response pending" delays holds no older value', async () => {
    const scenario = await startScenario(pids);
    await scenario.connect();

    // The next request is the second of the cycle.
    scenario.simulator.engine.setResponsePending(3000);
    await scenario.collectSamples(20);
    scenario.simulator.engine.setResponsePending(null);
    const [delayedSample] = await scenario.collectSamples(6000);

    expect(getLongestGapMs(scenario.samples)).toBeGreaterThan(2900);
    expect(Array.from(delayedSample.values)).toEqual(
      getExpectedValues(pids, pids.slice(0, 8))
    );
    expect(scenario.getLatestValues()).toEqual(pids.map(getCarValue));
    expect(scenario.countPollStarts()).toBe(1);
  });

  test('a late reply from before a restart is not taken for the probe’s', async () => {
    const ramPids = createRamPids(4);
    const scenario = await startScenario(ramPids);
    const { pidList } = scenario.runtime;
    await scenario.connect();
    scenario.simulator.engine.setResponsePending(1000);
    await scenario.collectSamples(200);
    scenario.simulator.engine.setResponsePending(null);

    await pidList.movePid(pidList.store.getState().pids[0].id, 3);
    const samples = await scenario.collectSamples(8000);

    expect(samples.length).toBeGreaterThan(0);
    for (const sample of samples) {
      expect(Array.from(sample.values)).toEqual(sample.pids.map(getCarValue));
    }
  });

  test('a single lost reply causes no probe', async () => {
    const scenario = await startScenario(pids);
    await scenario.connect();

    scenario.simulator.dropNotification();
    const samples = await scenario.collectSamples(5000);

    expect(samples.filter(({ values }) => values.includes(NaN))).toHaveLength(
      1
    );
    expect(scenario.countPollStarts()).toBe(1);
  });

  test('the transmission gives the rows while the engine is silent', async () => {
    const bothPids = [...pids, ...createTransmissionPids(2)];
    const scenario = await startScenario(bothPids);
    await scenario.connect();

    scenario.simulator.engine.setSilent(true);
    await scenario.collectSamples(500);
    const samples = await scenario.collectSamples(4000);

    expect(samples.length).toBeGreaterThan(90);
    expect(samples.length).toBeLessThan(110);
    expect(scenario.getLatestValues()).toEqual(
      getExpectedValues(bothPids, pids)
    );
    expect(scenario.getConnectionState().linkLossCause).toBeNull();
  });

  test('a mode 3E list that the ECU lost is uploaded again', async () => {
    const ramPids = createRamPids(3);
    const scenario = await startScenario(ramPids);
    await scenario.connect();

    scenario.simulator.setIgnition(false);
    await scenario.collectSamples(200);
    scenario.simulator.setIgnition(true);
    await scenario.collectSamples(3000);

    expect(scenario.getLatestValues()).toEqual(ramPids.map(getCarValue));
  });
});
