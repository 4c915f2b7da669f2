import { getDifferences } from '../../support/differences';
import {
  countEngineReads,
  SCRIPTED_PIDS,
  setPidValues
} from '../../support/scripted-pids';
import { startRuntime } from '../../support/start-runtime';

/** Connects with the trigger `d>70` failing, and runs long enough to fill the pre-roll. */
async function startConnectedApp(preferences = {}) {
  const app = await startRuntime({
    pids: SCRIPTED_PIDS,
    preferences: { equation: 'd>70', ...preferences }
  });
  const { recorder, logs } = app.runtime;

  setPidValues(app.simulator, { c: 1, d: 0 });
  countEngineReads(app.simulator);
  await app.connect();
  await app.clock.advance(2000);

  return {
    ...app,
    recorder,
    getStatus: () => recorder.store.getState().status,
    getLogStates: () =>
      logs.store.getState().summaries.map(summary => summary.state),
    async holdPedal(percent, durationMs) {
      setPidValues(app.simulator, { d: percent });
      await app.clock.advance(durationMs);
    }
  };
}

async function startLogging(preferences = {}) {
  const app = await startConnectedApp(preferences);
  app.recorder.arm();
  await app.holdPedal(100, 2000);

  return app;
}

describe('starting', () => {
  it('logs nothing while Off', async () => {
    const { holdPedal, getLogStates } = await startConnectedApp();

    await holdPedal(100, 1000);

    expect(getLogStates()).toEqual([]);
  });

  it('opens the log with the pre-roll rows', async () => {
    const { readLog } = await startLogging({ preRollRows: 3 });

    expect((await readLog()).valuesByName.Pedal.slice(0, 5)).toEqual([
      0, 0, 0, 100, 100
    ]);
  });

  it('opens the log with the triggering row when the pre-roll is 0', async () => {
    const { readLog } = await startLogging({ preRollRows: 0 });

    expect((await readLog()).valuesByName.Pedal[0]).toBe(100);
  });

  it('counts time from 0 at the first pre-roll row', async () => {
    const { readLog } = await startLogging();

    expect((await readLog()).timesMs.slice(0, 3)).toEqual([0, 40, 80]);
  });

  it('stores every reading once', async () => {
    const { readLog } = await startLogging();

    expect(
      new Set(getDifferences((await readLog()).valuesByName['Engine Speed']))
    ).toEqual(new Set([1]));
  });

  it('keeps the equation and the calibration with the log', async () => {
    const { readLog } = await startLogging();

    expect(await readLog()).toMatchObject({
      equation: 'd>70',
      calibration: { partNumber: expect.any(String) }
    });
  });
});

describe('refusing to arm', () => {
  it('refuses below 50 MB of free storage', async () => {
    const { recorder, phone } = await startConnectedApp();
    phone.files.freeByteCount = 49 * 1024 * 1024;

    recorder.arm();

    expect(recorder.store.getState()).toMatchObject({
      status: 'off',
      errorMessage: expect.stringContaining('50 MB')
    });
  });

  it('refuses an invalid trigger', async () => {
    const { recorder } = await startConnectedApp({ equation: 'x>5' });

    recorder.arm();

    expect(recorder.store.getState()).toMatchObject({
      status: 'off',
      errorMessage: expect.stringContaining('x>5')
    });
  });

  it('refuses an empty PID list', async () => {
    const { recorder } = (await startRuntime()).runtime;

    recorder.arm();

    expect(recorder.store.getState()).toMatchObject({
      status: 'off',
      errorMessage: expect.stringContaining('nothing to log')
    });
  });

  it('turns Off when the PID of the trigger is turned off', async () => {
    const { recorder, runtime } = await startConnectedApp();
    recorder.arm();

    await runtime.pidList.setEnabled(
      [runtime.pidList.store.getState().pids[2].id],
      false
    );

    expect(recorder.store.getState()).toMatchObject({
      status: 'off',
      errorMessage: expect.stringContaining('Pedal is turned off')
    });
  });
});

describe('stopping', () => {
  it('completes the log and returns to Armed when the trigger fails', async () => {
    const { holdPedal, getStatus, getLogStates } = await startLogging();

    await holdPedal(0, 200);

    expect([getStatus(), getLogStates()]).toEqual(['armed', ['complete']]);
  });

  it('starts a second log on the next pull', async () => {
    const { holdPedal, getLogStates } = await startLogging();

    await holdPedal(0, 2000);
    await holdPedal(100, 1000);

    expect(getLogStates()).toEqual(['recording', 'complete']);
  });

  it('ignores a failing trigger in manual mode', async () => {
    const { holdPedal, getStatus } = await startLogging({ stopMode: 'manual' });

    await holdPedal(0, 15_000);

    expect(getStatus()).toBe('logging');
  });

  it('keeps a gear change in one log with a stop delay', async () => {
    const { holdPedal, getLogStates } = await startLogging({
      stopDelayMs: 1000
    });

    await holdPedal(0, 800);
    await holdPedal(100, 500);
    await holdPedal(0, 800);

    expect(getLogStates()).toEqual(['recording']);
  });

  it('logs the stop delay and then stops', async () => {
    const { holdPedal, readLog } = await startLogging({ stopDelayMs: 1000 });

    await holdPedal(0, 3000);
    const pedalValues = (await readLog()).valuesByName.Pedal;

    expect(pedalValues.slice(pedalValues.lastIndexOf(100) + 1)).toHaveLength(
      25
    );
  });

  it('completes the log and turns Off when the user stops', async () => {
    const { recorder, getStatus, getLogStates } = await startLogging();

    await recorder.stop();

    expect([getStatus(), getLogStates()]).toEqual(['off', ['complete']]);
  });

  it('completes the log and turns Off when the user disconnects', async () => {
    const { runtime, clock, getStatus, getLogStates } = await startLogging();

    await Promise.all([runtime.connection.disconnect(), clock.advance(1000)]);

    expect([getStatus(), getLogStates()]).toEqual(['off', ['complete']]);
  });

  it('interrupts the log on link loss and logs again after the reconnect', async () => {
    const { simulator, clock, getLogStates } = await startLogging();

    simulator.dropLink();
    await clock.advance(10_000);

    expect(getLogStates()).toEqual(['recording', 'interrupted']);
  });
});

describe('running with the screen off', () => {
  it('holds the wake lock and the background service while Armed', async () => {
    const { recorder, phone } = await startConnectedApp();

    recorder.arm();

    expect(phone).toMatchObject({
      wakeLockCount: 1,
      isBackgroundServiceRunning: true
    });
  });

  it('releases both when Log is turned Off', async () => {
    const { recorder, phone } = await startLogging();

    await recorder.stop();

    expect(phone).toMatchObject({
      wakeLockCount: 0,
      isBackgroundServiceRunning: false
    });
  });
});
