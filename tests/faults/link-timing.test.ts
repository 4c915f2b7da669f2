import { createRandom } from '../../dev/simulator/car/random';
import { waitForDelay } from '../../src/lib/cancellation';
import { createTaskQueue } from '../../src/lib/task-queue';
import { getDifferences, getRowGapsMs } from '../support/differences';
import {
  createEnginePids,
  createRamPids,
  createTransmissionPids,
  getCarValue,
  scriptCounter,
  startScenario
} from '../support/link-scenario';

/** Replies take 5 to 45 ms, and one in 50 takes 100 to 220 ms. */
function addLatencyJitter({ engine, transmission }) {
  const getRandom = createRandom(3);
  const getLatencyMs = () =>
    getRandom() < 0.02 ? 100 + 120 * getRandom() : 5 + 40 * getRandom();

  engine.setLatency(getLatencyMs);
  transmission.setLatency(getLatencyMs);
}

/** Queues the writes, as a phone does, and gives each one `durationMs`. */
function delayWrites({ simulator: { transport }, clock }, durationMs) {
  const { write } = transport;
  const { signal } = new AbortController();
  const enqueueWrite = createTaskQueue();

  transport.write = packet =>
    enqueueWrite(() =>
      waitForDelay(signal, clock, durationMs).then(() => write(packet))
    );
}

describe('controller latency with jitter', () => {
  test.each([20, 33, 100])(
    'every cycle gives a row at an interval of %d ms',
    async intervalMs => {
      const pids = createRamPids(92);
      const scenario = await startScenario(pids, {
        preferences: { intervalMs }
      });
      addLatencyJitter(scenario.simulator);
      scriptCounter(scenario.simulator, pids[0]);
      await scenario.connect();

      const samples = await scenario.collectSamples(20_000);

      expect(
        new Set(getDifferences(samples.map(({ values }) => values[0])))
      ).toEqual(new Set([1]));
    }
  );

  // After a late reply the adapter can drop a request, which the car never reads.
  test.each([
    ['48 PIDs', createEnginePids(48)],
    ['500 PIDs', createEnginePids(500)],
    [
      'priority PIDs',
      createEnginePids(48, index => ({ isPriority: index < 8 }))
    ]
  ])('every value that the car sent for %s is in a row', async (_, pids) => {
    const scenario = await startScenario(pids);
    addLatencyJitter(scenario.simulator);
    pids.forEach(pid => scriptCounter(scenario.simulator, pid));
    await scenario.connect();

    const samples = await scenario.collectSamples(30_000);

    const steps = pids.flatMap((_pid, index) =>
      getDifferences(
        samples.map(({ values }) => values[index]).filter(Number.isFinite)
      )
    );
    expect(new Set(steps.filter(step => step !== 0))).toEqual(new Set([1]));
  });
});

test('a row never joins values from both sides of ten lost cycles', async () => {
  const pids = createEnginePids(16);
  const scenario = await startScenario(pids);
  const { simulator } = scenario;
  const secondReplyStart = [0x62, 0x50, 0x08].join();
  await scenario.connect();
  simulator.dropNotification(
    packet => packet.slice(8, 11).join() === secondReplyStart
  );

  for (let packetCount = 1; packetCount < 20; packetCount += 1) {
    simulator.dropNotification();
  }

  await scenario.collectSamples(1000);

  const gapsMs = getRowGapsMs(scenario.samples);
  const { values } = scenario.samples[gapsMs.findIndex(gap => gap > 400) + 1];
  expect([values[0], values[8]]).toEqual([NaN, getCarValue(pids[8])]);
});

describe('writes that take 50 ms each', () => {
  test('a full mode 3E list uploads at an MTU of 23', async () => {
    const pids = createRamPids(100);
    const scenario = await startScenario(pids);
    scenario.simulator.setMtu(23);
    delayWrites(scenario, 50);

    await scenario.connect();

    expect(scenario.getLatestValues()).toEqual(pids.map(getCarValue));
  });

  test('the engine is logged beside 40 PIDs of a silent transmission', async () => {
    const enginePids = createEnginePids(2);
    const scenario = await startScenario([
      ...enginePids,
      ...createTransmissionPids(40)
    ]);
    scenario.simulator.transmission.setSilent(true);
    delayWrites(scenario, 50);

    await scenario.connect();

    expect(scenario.getLatestValues().slice(0, 2)).toEqual(
      enginePids.map(getCarValue)
    );
    expect(scenario.countPollStarts()).toBe(1);
  });
});

test('a late settings reply is not taken for the firmware version', async () => {
  const scenario = await startScenario(createEnginePids(1));
  const { simulator, clock, runtime } = scenario;
  await scenario.connect();
  await runtime.connection.disconnect();
  simulator.holdNotifications();
  clock.scheduleTimeout(() => simulator.releaseNotifications(), 760);

  await scenario.connect();

  expect(
    runtime.preferences.store.getState().lastAdapter.firmwareVersion
  ).toBeNull();
});

test('the first row after a long ignition-off has every value', async () => {
  const pids = createEnginePids(16);
  const scenario = await startScenario(pids);
  await scenario.connect();
  scenario.simulator.setIgnition(false);
  await scenario.collectSamples(20_000);

  scenario.simulator.setIgnition(true);
  const [firstSample] = await scenario.collectSamples(6000);

  expect(Array.from(firstSample.values)).toEqual(pids.map(getCarValue));
});

test('live values are cleared while a long probe stops polling', async () => {
  const scenario = await startScenario(createEnginePids(2));
  const { runtime, simulator, clock } = scenario;
  const [{ id }] = runtime.pidList.store.getState().pids;
  await scenario.connect();
  await clock.advance(2000);

  simulator.engine.setResponsePending(3000);
  await runtime.preferences.update({ intervalMs: 100 });
  await clock.advance(1500);

  expect(runtime.liveValues.getReading(id).value).toBeNaN();
});
