import { act, screen } from '@testing-library/react-native';
import {
  createNumberedPids,
  getGaugeLabel,
  getGaugeNames,
  LABEL_DELAY_MS
} from '../../support/gauge-queries';
import { createPidDefinition } from '../../support/pid-factory';
import { pressButton, renderApp } from '../../support/render-app';
import { KNOCK_PID, LONG_PID_LIST, ENGINE_SPEED_PID } from './dashboard-pids';

async function renderConnectedApp(options = {}) {
  const app = await renderApp({ pids: [ENGINE_SPEED_PID], ...options });

  app.simulator.setVariable('engineRpm', 3000);
  await app.connect();
  await app.advance(LABEL_DELAY_MS);

  return app;
}

describe('gauges', () => {
  it('convert to the units setting', async () => {
    const { simulator, advance } = await renderConnectedApp({
      pids: [
        createPidDefinition({
          name: 'Intake',
          identifierHex: '1001',
          byteLength: 1,
          scale: 0.75,
          offset: -48,
          unit: '°C'
        })
      ],
      preferences: { units: 'imperial' }
    });

    simulator.setVariable('intakeCelsius', 30);
    await advance(2 * LABEL_DELAY_MS);

    expect(getGaugeLabel('Intake')).toMatch(/^Intake, 86 °F,/);
  });

  it('show a refusal on the refused PID alone', async () => {
    const { simulator, advance, connect } = await renderApp({
      pids: [ENGINE_SPEED_PID, KNOCK_PID]
    });

    simulator.engine.refuseIdentifier('200B', 0x33);
    await connect();
    await advance(LABEL_DELAY_MS);

    expect(screen.getByText('ERR 33')).toBeOnTheScreen();
    expect(getGaugeLabel('Knock Cyl 2')).toContain('Locked by the controller');
    expect(getGaugeLabel('Engine Speed')).toMatch(/^Engine Speed, \d+ rpm,/);
  });

  it('are mounted only near the viewport on a tab of 100', async () => {
    await renderApp({ pids: createNumberedPids(100) });

    expect(getGaugeNames()).toContain('Gauge 1');
    expect(getGaugeNames()).not.toContain('Gauge 60');
  });
});

describe('the Reconnect banner', () => {
  it.each([
    ['Adapter lost', simulator => simulator.setAdapterPowered(false)],
    ['Ignition off', simulator => simulator.setIgnition(false)]
  ])('says "%s" while the gauges show a dash', async (title, loseLink) => {
    const { simulator, advance } = await renderConnectedApp();

    loseLink(simulator);
    await advance(8000);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
    expect(getGaugeLabel('Engine Speed')).toContain('— no reading');
  });

  it('connects to the last adapter', async () => {
    const { runtime, advance } = await renderConnectedApp();

    await act(async () => void runtime.connection.disconnect());
    await advance(1000);
    await pressButton('Reconnect');
    await advance(5000);

    expect(getGaugeLabel('Engine Speed')).toContain('3000 rpm,');
    expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
  });
});

describe('the trigger row', () => {
  it.each([
    ['r>2500', 'Trigger met'],
    ['r>5000', 'Not met'],
    ['x>5', 'Invalid trigger']
  ])('shows %s with "%s"', async (equation, state) => {
    await renderConnectedApp({ preferences: { equation } });

    expect(
      screen.getByRole('button', { name: `Trigger: ${equation}, ${state}` })
    ).toBeOnTheScreen();
  });
});

describe('the Log button', () => {
  it('goes from Off through Armed to Logging with the elapsed time', async () => {
    const { simulator, advance } = await renderConnectedApp({
      preferences: { equation: 'r>5000', preRollRows: 0 }
    });

    await pressButton('Log: Off');
    expect(
      screen.getByRole('button', { name: 'Log: Armed' })
    ).toBeOnTheScreen();
    simulator.setVariable('engineRpm', 6000);
    await advance(2500);

    expect(
      screen.getByRole('button', { name: 'Log: Logging · 0:02' })
    ).toBeOnTheScreen();
  });

  it('says why it cannot arm', async () => {
    const { phone } = await renderConnectedApp();

    phone.files.freeByteCount = 0;
    await pressButton('Log: Off');

    expect(screen.getByText(/Less than 50 MB/)).toBeOnTheScreen();
  });
});

describe('the saved-log notice', () => {
  async function recordLog() {
    const app = await renderConnectedApp();

    await pressButton('Log: Off');
    await app.advance(2000);
    await pressButton(/^Log: Logging/);
    await app.advance(100);

    return app;
  }

  it('opens the log', async () => {
    await recordLog();

    await pressButton('View log');

    expect(
      await screen.findByRole('button', { name: /Export/ })
    ).toBeOnTheScreen();
  });

  it('makes way for the gauges during the next log', async () => {
    const { advance } = await recordLog();

    await pressButton('Log: Off');
    await advance(100);

    expect(screen.queryByText('Log saved')).toBeNull();
  });

  it('is hidden while a newer log is being stored', async () => {
    const { runtime, clock } = await recordLog();

    await act(() =>
      runtime.logs.createSession({
        name: null,
        startedAt: new Date(clock.getEpochMs()).toISOString(),
        source: 'recorded',
        channels: [],
        equation: '',
        calibration: null
      })
    );

    expect(screen.queryByText('Log saved')).toBeNull();
  });

  it('goes away by itself', async () => {
    const { advance } = await recordLog();
    expect(screen.getByText('Log saved')).toBeOnTheScreen();

    await advance(20_000);

    expect(screen.queryByText('Log saved')).toBeNull();
  });
});

describe('the patch notice', () => {
  it('explains an unpatched ECU while mode 22 keeps running', async () => {
    const { simulator, advance, connect } = await renderApp({
      pids: [
        ENGINE_SPEED_PID,
        createPidDefinition({
          name: 'Torque',
          variable: 't',
          mode: '3E',
          identifierHex: 'D0015344'
        })
      ]
    });

    simulator.setMode3ePatch('none');
    await connect();
    await advance(LABEL_DELAY_MS);

    expect(
      screen.getByText(/needs the high-speed logging patch/)
    ).toBeOnTheScreen();
    expect(getGaugeLabel('Torque')).toContain('No patch');
    expect(getGaugeLabel('Engine Speed')).toMatch(/^Engine Speed, \d+ rpm,/);
  });
});

describe('the rate limit notice', () => {
  it('shows the achieved rate and gives priority to the suggested PIDs', async () => {
    const { runtime, advance, connect } = await renderApp({
      pids: LONG_PID_LIST
    });

    await connect();
    await advance(4000);
    await pressButton(/^Sample rate limited, \d+\/s$/);
    await pressButton('Give priority to 7 PIDs');

    const { pids } = runtime.pidList.store.getState();
    expect(pids.filter(pid => pid.isPriority).map(pid => pid.variable)).toEqual(
      ['r', 'ka', 'kb', 'kc', 'kd', 'put', 'amb']
    );
  });
});

describe('the keep-awake setting', () => {
  it.each([
    [true, 1],
    [false, 0]
  ])(
    'set to %s holds %d wake locks while connected',
    async (keepAwake, expectedCount) => {
      const { phone } = await renderConnectedApp({
        preferences: { keepAwake }
      });

      expect(phone.wakeLockCount).toBe(expectedCount);
    }
  );

  it('holds no wake lock while disconnected', async () => {
    const { phone } = await renderApp({ pids: [ENGINE_SPEED_PID] });

    expect(phone.wakeLockCount).toBe(0);
  });
});
