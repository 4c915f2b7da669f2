import { getDifferences, getRowGapsMs } from '../../support/differences';
import {
  createEnginePids,
  createRamPids,
  createTransmissionPids,
  getCarValue,
  scriptCounter,
  scriptPid,
  startScenario
} from '../../support/link-scenario';
import { createPidDefinition } from '../../support/pid-factory';

async function connectScenario(pids, preferences = {}) {
  const scenario = await startScenario(pids, { preferences });
  await scenario.connect();

  return scenario;
}

function getRowsPerSecond(samples) {
  const durationMs = samples.at(-1).timestampMs - samples[0].timestampMs;

  return ((samples.length - 1) * 1000) / durationMs;
}

describe('values', () => {
  test.each([
    ['one engine PID', createEnginePids(1)],
    [
      'several requests',
      createEnginePids(20, index => ({ byteLength: (index % 4) + 1 }))
    ],
    ['the transmission alone', createTransmissionPids(10)],
    ['a full mode 3E list', createRamPids(100)],
    [
      'both modes and both controllers',
      [
        ...createTransmissionPids(7),
        ...createRamPids(5),
        ...createEnginePids(9)
      ]
    ],
    ['500 engine PIDs', createEnginePids(500)],
    [
      '400 engine PIDs with priority',
      createEnginePids(400, index => ({ isPriority: index < 8 }))
    ]
  ])('every row of %s holds what the car sent', async (_, pids) => {
    const scenario = await connectScenario(pids);

    await scenario.collectSamples(3000);

    expect(scenario.samples.length).toBeGreaterThan(2);
    for (const { values } of scenario.samples) {
      expect(Array.from(values)).toEqual(pids.map(getCarValue));
    }
    expect(scenario.getFaults()).toEqual({});
  });

  test('a calculated PID is evaluated once per row', async () => {
    const [input] = createEnginePids(1, () => ({ expression: 'x * 2' }));
    const sum = createPidDefinition({
      variable: 's',
      mode: 'calculated',
      expression: `${input.variable} + 1`
    });
    const scenario = await connectScenario([sum, input]);

    await scenario.collectSamples(500);

    const doubled = getCarValue(input) * 2;
    expect(scenario.getLatestValues()).toEqual([doubled + 1, doubled]);
  });

  test('two PIDs with one identifier share a read', async () => {
    const pids = createEnginePids(2, index => ({
      identifierHex: '5000',
      scale: index + 1
    }));
    const scenario = await connectScenario(pids);

    expect(scenario.getLatestValues()).toEqual([0x5000, 0xa000]);
    expect(
      scenario.simulator
        .getReceivedFrames()
        .findLast(({ flags }) => flags === 4).payloadHex
    ).toBe('225000');
  });

  test('the older mode 3E patch gets a full list in chunks', async () => {
    const pids = createRamPids(100);
    const scenario = await startScenario(pids);
    scenario.simulator.setMode3ePatch('3E32');

    await scenario.connect();

    expect(scenario.getLatestValues()).toEqual(pids.map(getCarValue));
  });

  test.each([0x00, 0x0a, 0x20, 0x7f])(
    'STmin byte %d still reads every PID',
    async stMinByte => {
      const pids = [...createEnginePids(16), ...createRamPids(40)];
      const scenario = await connectScenario(pids, { stMinByte });

      const samples = await scenario.collectSamples(5000);

      expect(samples.length).toBeGreaterThan(2);
      for (const { values } of samples) {
        expect(Array.from(values)).toEqual(pids.map(getCarValue));
      }
    }
  );
});

// These rates are in simulated time, so they do not depend on the machine.
describe('rate', () => {
  test('a mode 3E list at 20 ms gives a row for every read', async () => {
    const pids = createRamPids(100);
    const scenario = await connectScenario(pids, { intervalMs: 20 });
    scriptCounter(scenario.simulator, pids[0]);
    await scenario.collectSamples(500);

    const samples = await scenario.collectSamples(20_000);

    expect(getRowsPerSecond(samples)).toBeGreaterThanOrEqual(49.5);
    expect(
      new Set(getDifferences(samples.map(({ values }) => values[0])))
    ).toEqual(new Set([1]));
    expect(scenario.runtime.samples.store.getState()).toMatchObject({
      rowsPerSecond: 50,
      isRateLimited: false
    });
  });

  test('48 mode 22 PIDs run at the limit of the link and say so', async () => {
    const scenario = await connectScenario(createEnginePids(48));

    const samples = await scenario.collectSamples(10_000);

    expect(getRowsPerSecond(samples)).toBeGreaterThanOrEqual(11.3);
    expect(scenario.runtime.samples.store.getState().isRateLimited).toBe(true);
  });

  test.each([
    [1, 40, 40],
    [1, 50, 48],
    [16, 200, 200],
    [24, 1000, 996],
    [1, 1000, 1000]
  ])(
    '%d PIDs at an interval of %d ms give a row every %d ms',
    async (pidCount, intervalMs, expectedGapMs) => {
      const scenario = await connectScenario(createEnginePids(pidCount), {
        intervalMs
      });
      await scenario.collectSamples(3000);

      const samples = await scenario.collectSamples(6000);

      expect(1000 / getRowsPerSecond(samples)).toBeCloseTo(expectedGapMs, 0);
      expect(scenario.runtime.samples.store.getState().isRateLimited).toBe(
        false
      );
    }
  );

  test('a longer transmission cycle does not slow the rows', async () => {
    const scenario = await connectScenario(
      [...createRamPids(50), ...createTransmissionPids(30)],
      { intervalMs: 20 }
    );

    const samples = await scenario.collectSamples(5000);

    expect(getRowsPerSecond(samples)).toBeGreaterThanOrEqual(49.5);
    expect(samples.some(({ values }) => values.includes(NaN))).toBe(false);
  });

  test('a long interval refreshes the transmission in every row', async () => {
    const pids = [...createEnginePids(2), ...createTransmissionPids(12)];
    const scenario = await connectScenario(pids, { intervalMs: 400 });
    scriptCounter(scenario.simulator, pids.at(-1));
    await scenario.collectSamples(2000);

    const samples = await scenario.collectSamples(4000);

    expect(new Set(getRowGapsMs(samples))).toEqual(new Set([400]));
    expect(
      getDifferences(samples.map(({ values }) => values.at(-1)))
    ).not.toContain(0);
  });
});

describe('priority', () => {
  const pids = createEnginePids(48, index => ({ isPriority: index % 6 === 0 }));

  test('priority PIDs refresh at least 2.5 times as often', async () => {
    const plain = await connectScenario(createEnginePids(48), {
      intervalMs: 20
    });
    const prioritised = await connectScenario(pids, { intervalMs: 20 });
    scriptCounter(prioritised.simulator, pids[6]);
    await prioritised.collectSamples(500);

    const samples = await prioritised.collectSamples(5000);

    expect(
      getDifferences(samples.map(({ values }) => values[6]))
    ).not.toContain(0);
    expect(
      getRowsPerSecond(samples) /
        getRowsPerSecond(await plain.collectSamples(5000))
    ).toBeGreaterThanOrEqual(2.5);
  });

  test('another PID holds its reading until its next is due', async () => {
    const scenario = await connectScenario(pids, { intervalMs: 20 });
    scriptCounter(scenario.simulator, pids[1]);
    await scenario.collectSamples(500);

    const samples = (await scenario.collectSamples(1000)).slice(0, 21);

    const steps = getDifferences(samples.map(({ values }) => values[1]));
    expect(steps.filter(step => step === 1)).toHaveLength(4);
    expect(steps.filter(step => step === 0)).toHaveLength(16);
  });

  test('a held PID is unread from its failed read to its next', async () => {
    const scenario = await connectScenario(pids, { intervalMs: 20 });
    await scenario.collectSamples(500);
    const replyStart = [0x62, 0x50, 0x01].join();
    scenario.simulator.dropNotification(
      packet => packet.slice(8, 11).join() === replyStart
    );

    const samples = await scenario.collectSamples(1000);

    expect(
      samples.filter(({ values }) => Number.isNaN(values[1]))
    ).toHaveLength(5);
    expect(samples.some(({ values }) => Number.isNaN(values[0]))).toBe(false);
  });
});

describe('restart', () => {
  test('after a list change every sample matches its own PIDs', async () => {
    const scenario = await connectScenario([
      ...createRamPids(4),
      ...createEnginePids(4)
    ]);
    const { pidList } = scenario.runtime;
    const [firstPid] = pidList.store.getState().pids;

    await pidList.movePid(firstPid.id, 3);
    await scenario.collectSamples(1500);
    await pidList.setEnabled([firstPid.id], false);
    await scenario.collectSamples(1500);

    expect(new Set(scenario.samples.map(({ pids }) => pids)).size).toBe(3);
    for (const { pids, values } of scenario.samples) {
      expect(Array.from(values)).toEqual(pids.map(getCarValue));
    }
    expect(Math.min(...getRowGapsMs(scenario.samples))).toBeGreaterThan(0);
  });

  test('a PID that is added during the probe is polled', async () => {
    const pids = createEnginePids(30);
    const scenario = await startScenario(pids.slice(0, -1));
    scriptPid(scenario.simulator, pids.at(-1));
    const connection = scenario.connect();
    scenario.clock.scheduleTimeout(
      () => scenario.runtime.pidList.addPids(pids.slice(-1)),
      1200
    );

    await connection;

    expect(scenario.getLatestValues()).toEqual(pids.map(getCarValue));
  });

  test('a clone keeps no request of a discarded transmission list', async () => {
    const pids = createTransmissionPids(12);
    const scenario = await startScenario(pids, {
      simulatorOptions: { firmware: 'clone' }
    });
    const { simulator, runtime } = scenario;
    const [firstPid] = runtime.pidList.store.getState().pids;
    const getAddedRequestCount = () =>
      simulator.getReceivedFrames().filter(({ flags }) => flags === 4).length;
    const connection = scenario.connect();
    // The routing check adds one request; the upload adds the others.
    simulator.transport.onNotify(() => {
      if (getAddedRequestCount() === 3) {
        void runtime.pidList.setEnabled([firstPid.id], false);
      }
    });
    await connection;

    const samples = await scenario.collectSamples(2000);

    expect(new Set(samples.map(({ values }) => values.join()))).toEqual(
      new Set([pids.slice(1).map(getCarValue).join()])
    );
  });

  test('a new interval applies without a reconnect', async () => {
    const scenario = await connectScenario(createEnginePids(2));

    await scenario.runtime.preferences.update({ intervalMs: 100 });
    await scenario.collectSamples(1000);

    const samples = await scenario.collectSamples(1000);
    expect(new Set(getRowGapsMs(samples))).toEqual(new Set([100]));
    expect(samples[0].pids).toBe(scenario.samples[0].pids);
  });

  test('an unrelated preference does not restart polling', async () => {
    const scenario = await connectScenario(createEnginePids(2));

    await scenario.runtime.preferences.update({ units: 'imperial' });
    await scenario.collectSamples(1000);

    expect(scenario.countPollStarts()).toBe(1);
  });
});
