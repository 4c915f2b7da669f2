import { act, screen } from '@testing-library/react-native';
import { getDifferences } from '../support/differences';
import { getGaugeLabel, LABEL_DELAY_MS } from '../support/gauge-queries';
import {
  createEnginePids,
  createRamPids,
  createTransmissionPids,
  scriptCounter,
  startScenario
} from '../support/link-scenario';
import { LAST_ADAPTER, SIMULATED_ADAPTER } from '../support/start-runtime';
import {
  expectGaugeValue,
  expectOnlyCarValues,
  renderLinkScenario
} from './render-link-scenario';

const PIDS = [
  ...createRamPids(2),
  ...createEnginePids(2),
  ...createTransmissionPids(1)
];
const [RAM_PID] = PIDS;

test('a drop at any write of connect, probe and upload ends in a correct log', async () => {
  // At MTU 23 the upload is split, so drops also fall between its packets.
  const options = { simulatorOptions: { link: { mtu: 23 } } };
  const reference = await startScenario(PIDS, options);
  await reference.connect();
  const writeCount = reference.simulator.getWrittenPackets().length;
  expect(writeCount).toBeGreaterThan(20);

  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
    const { runtime, simulator, clock, readLog } = await startScenario(PIDS, {
      ...options,
      preferences: { lastAdapter: LAST_ADAPTER }
    });
    simulator.dropLinkOnWrite(writeNumber);
    runtime.recorder.arm();

    runtime.connection.connectToLastAdapter();
    await clock.advance(8000);
    await runtime.recorder.stop();

    expectOnlyCarValues(await readLog(), PIDS);
  }
});

test('a drop during the probe shows "Adapter lost" until the gauges start', async () => {
  const app = await renderLinkScenario(PIDS);
  app.simulator.dropLinkOnWrite(10);

  act(() => void app.runtime.connection.connect(SIMULATED_ADAPTER));
  await app.advanceUntil(() => app.getConnectionState().linkLossCause);
  expect(screen.getByText('Adapter lost')).toBeOnTheScreen();
  await app.advance(6000);

  expect(screen.queryByText('Adapter lost')).toBeNull();
  expectGaugeValue(RAM_PID);
});

test('a drop while logging interrupts the log, and a new one follows', async () => {
  const app = await renderLinkScenario(PIDS);
  await app.startLog();

  act(() => app.simulator.dropLink());
  await app.advance(LABEL_DELAY_MS);
  expect(screen.getByText('Adapter lost')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log: Armed' })).toBeOnTheScreen();
  expect(getGaugeLabel(RAM_PID.name)).toContain('no reading');
  await app.advance(6000);

  const logs = await app.finishLogs();
  expect(logs.map(log => log.state)).toEqual(['interrupted', 'complete']);
  logs.forEach(log => expectOnlyCarValues(log, PIDS));
});

test('an ignition cycle interrupts the log and uploads the mode 3E list again', async () => {
  const app = await renderLinkScenario(PIDS);
  await app.startLog();

  app.simulator.setIgnition(false);
  await app.advance(20_000);
  expect(screen.getByText('Ignition off')).toBeOnTheScreen();
  expect(getGaugeLabel(RAM_PID.name)).toContain('no reading');
  app.simulator.setIgnition(true);
  await app.advance(6000);

  expect(screen.queryByText('Ignition off')).toBeNull();
  const logs = await app.finishLogs();
  expect(logs.map(log => log.state)).toEqual(['interrupted', 'complete']);
  logs.forEach(log => expectOnlyCarValues(log, PIDS));
  expect(
    app.simulator
      .getReceivedFrames()
      .filter(frame => frame.payloadHex.startsWith('3E02'))
  ).toHaveLength(2);
});

test('200 connect and disconnect cycles leave no listener or timer', async () => {
  const app = await renderLinkScenario(PIDS);
  const { runtime, simulator, clock } = app;

  await act(async () => {
    for (let cycle = 0; cycle < 200; cycle += 1) {
      void runtime.connection.connect(SIMULATED_ADAPTER);
      // The disconnect falls on every step from connecting to streaming.
      await clock.advance(cycle * 15);
      await runtime.connection.disconnect();
    }
  });
  await app.advance(1000);

  expect(app.samples.length).toBeGreaterThan(0);
  expect(simulator.getListenerCount()).toBe(0);
  expect(clock.getPendingTimeoutCount()).toBe(0);
  expect(screen.getByText('Not connected')).toBeOnTheScreen();
  await app.startLog();
  expectOnlyCarValues((await app.finishLogs())[0], PIDS);
});

test('1,500 replies after a 30 s pause keep their times, with no link loss', async () => {
  const app = await renderLinkScenario([RAM_PID], {
    preferences: { intervalMs: 20, preRollRows: 0 }
  });
  scriptCounter(app.simulator, RAM_PID);
  await app.connect();
  await app.advance(500);
  act(() => app.runtime.recorder.arm());
  await app.advance(1000);

  app.simulator.holdNotifications();
  app.clock.skip(30_000);
  // The overdue timers run before the queued replies arrive.
  await app.advance(0);
  const sampleCount = app.samples.length;
  act(() => app.simulator.releaseNotifications());
  expect(app.samples.length - sampleCount).toBeGreaterThanOrEqual(1499);
  await app.advance(2000);

  expect(
    screen.getByRole('button', { name: /^Log: Logging/ })
  ).toBeOnTheScreen();
  const logs = await app.finishLogs();
  expect(logs.map(log => log.state)).toEqual(['complete']);
  expect(new Set(getDifferences(logs[0].timesMs))).toEqual(new Set([20]));
  expect(new Set(getDifferences(logs[0].valuesByName[RAM_PID.name]))).toEqual(
    new Set([1])
  );
});

test('a wrap of the adapter’s clock does not show in the log', async () => {
  const app = await renderLinkScenario([RAM_PID], {
    preferences: { preRollRows: 0 },
    simulatorOptions: { initialUptimeMs: 2 ** 32 - 5000 }
  });
  await app.startLog();

  await app.advance(8000);

  expect(
    screen.getByRole('button', { name: 'Adapter: Live · 25/s' })
  ).toBeOnTheScreen();
  const [log] = await app.finishLogs();
  expect(log.timesMs.at(-1)).toBeGreaterThan(8900);
  expect(new Set(getDifferences(log.timesMs).slice(2))).toEqual(new Set([40]));
});
