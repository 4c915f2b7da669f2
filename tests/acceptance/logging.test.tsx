import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderApp,
  typeText
} from '../support/render-app';
import { SCRIPTED_PIDS, setPidValues } from '../support/scripted-pids';

const SET_STMIN_FLAGS = 0x81;

async function renderConnectedApp() {
  const app = await renderApp({ pids: SCRIPTED_PIDS });

  setPidValues(app.simulator, { c: 1, r: 1500, d: 60 });
  await app.connect();

  return app;
}

async function openLoggingSettings() {
  await openTab('Settings');
  await pressButton(/^Logging Settings/);
}

async function saveField(label, text) {
  await typeText(label, text);
  await pressButton('Save');
}

it('check 7: the log starts only once every condition of the trigger holds', async () => {
  const { simulator, advance } = await renderConnectedApp();
  await openLoggingSettings();
  await saveField('Trigger equation', 'c>0|r>1000|d>70');
  await openTab('Dashboard');

  await pressButton(/^Log.*Off/);
  await advance(2000);
  expect(screen.getByRole('button', { name: /Armed/ })).toBeOnTheScreen();

  setPidValues(simulator, { d: 75 });
  await advance(1000);
  expect(
    screen.getByRole('button', { name: /^Log.*Logging/ })
  ).toBeOnTheScreen();

  await openTab('Logs');
  expect(await screen.findByText(/Recording/)).toBeOnTheScreen();
});

it('check 8: an equation with an unknown variable is not saved, and the error names its term', async () => {
  const { runtime } = await renderApp({ pids: SCRIPTED_PIDS });
  await openLoggingSettings();

  await saveField('Trigger equation', 'x>5');

  expect(await screen.findByRole('alert')).toHaveTextContent(/x>5/);
  expect(runtime.preferences.store.getState().equation).toBe('');
});

it('check 9: STmin 0x90 is rejected and not sent, and 0xF3 is sent as 300 µs', async () => {
  const { simulator, advance } = await renderConnectedApp();
  const frameCountBefore = simulator.getReceivedFrames().length;
  const getSentStMins = () =>
    simulator
      .getReceivedFrames()
      .slice(frameCountBefore)
      .filter(frame => frame.flags === SET_STMIN_FLAGS)
      .map(frame => Buffer.from(frame.payloadHex, 'hex').readUInt16LE());
  await openLoggingSettings();

  await saveField('STmin', '0x90');
  await advance(2000);
  expect(await screen.findByRole('alert')).toHaveTextContent(/STmin must be/);
  expect(getSentStMins()).toEqual([]);

  await saveField('STmin', '0xF3');
  await advance(2000);
  expect(new Set(getSentStMins())).toEqual(new Set([300]));
});

it('check 11: a log that loses its adapter is interrupted, keeps its rows and is graphed', async () => {
  const { simulator, advance, readLog } = await renderConnectedApp();
  await pressButton(/^Log.*Off/);
  await advance(2000);

  simulator.setAdapterPowered(false);
  await advance(1000);

  const log = await readLog();
  expect(log.state).toBe('interrupted');
  expect(log.valuesByName['Engine Speed'].length).toBeGreaterThanOrEqual(50);
  expect(new Set(log.valuesByName['Engine Speed'])).toEqual(new Set([1500]));

  await openTab('Logs');
  await pressButton(/Interrupted/);
  expect(
    await screen.findByLabelText(/Engine Speed.*1,500 rpm/)
  ).toBeOnTheScreen();
});

it('check 12: the sample interval survives a restart', async () => {
  const { phone } = await renderApp();
  await openLoggingSettings();
  await saveField('Sample interval', '100');
  screen.unmount();

  await renderApp({ phone });
  await openLoggingSettings();

  expect(await screen.findByLabelText('Sample interval')).toHaveDisplayValue(
    '100'
  );
});
