import { act, screen } from '@testing-library/react-native';
import { createPidDefinition } from '../../support/pid-factory';
import { pressButton, renderApp } from '../../support/render-app';

const ADAPTER_ROW = /^Connect to /;

async function openConnectScreen(
  scriptSimulator = simulator => {},
  options = {}
) {
  const app = await renderApp({ pids: [createPidDefinition()], ...options });
  scriptSimulator(app.simulator);
  await pressButton(/^Adapter: /);
  await app.advance(1000);

  return app;
}

async function tapAdapter(app) {
  await pressButton(ADAPTER_ROW);
  await app.advance(3000);
}

test('lists an adapter with its signal strength', async () => {
  await openConnectScreen();

  expect(screen.getByText('Scanning')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {
      name: /^Connect to BLE_TO_ISOTP20.*signal -\d+ dBm$/
    })
  ).toBeOnTheScreen();
});

test('a tap connects and opens Dashboard', async () => {
  const app = await openConnectScreen();

  await tapAdapter(app);

  expect(screen.queryByRole('heading', { name: 'Connect' })).toBeNull();
  expect(
    screen.getByRole('button', { name: /^Adapter: Live/ })
  ).toBeOnTheScreen();
});

test('Disconnect turns Log off and offers the adapter as last used', async () => {
  const app = await openConnectScreen();
  await tapAdapter(app);
  await pressButton('Log: Off');
  await pressButton(/^Adapter: /);
  expect(screen.getByText('Not reported')).toBeOnTheScreen();

  await pressButton('Disconnect');

  expect(app.simulator.isConnected()).toBe(false);
  expect(app.runtime.recorder.store.getState().status).toBe('off');
  expect(screen.getByText('Last used')).toBeOnTheScreen();
});

test('leaving the screen stops the scan', async () => {
  const app = await openConnectScreen();

  await pressButton('Back');

  expect(app.simulator.getListenerCount()).toBe(0);
});

test('a failed attempt says so, and a second tap can succeed', async () => {
  const app = await openConnectScreen(simulator =>
    simulator.setConnectFailing(true)
  );
  await tapAdapter(app);
  expect(screen.getByText('Could not connect')).toBeOnTheScreen();

  app.simulator.setConnectFailing(false);
  await tapAdapter(app);

  expect(app.simulator.isPolling()).toBe(true);
});

test('Cancel ends an attempt', async () => {
  const app = await openConnectScreen();
  await pressButton(ADAPTER_ROW);
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();

  await pressButton('Cancel');
  await app.advance(3000);

  expect(screen.getByText('Idle')).toBeOnTheScreen();
  expect(app.simulator.isConnected()).toBe(false);
});

test.each([
  ['outdated', 'Adapter firmware is too old'],
  ['incompatible', 'Adapter firmware is not supported']
])('%s firmware blocks until the user scans again', async (firmware, title) => {
  const app = await openConnectScreen(undefined, {
    simulatorOptions: { firmware }
  });

  await tapAdapter(app);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: ADAPTER_ROW })).toBeNull();
  await pressButton('Scan again');
  expect(screen.queryByText(title)).toBeNull();
});

test('a denied permission is explained, with "Open settings"', async () => {
  const app = await openConnectScreen(simulator =>
    simulator.setPermissionGranted(false)
  );
  const openSettings = jest.spyOn(app.runtime.services, 'openSystemSettings');

  await pressButton('Open settings');

  expect(screen.getByText('Bluetooth permission needed')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a scan that finds nothing gives advice, and still finds a late adapter', async () => {
  const app = await openConnectScreen(simulator =>
    simulator.setAdvertising(false)
  );
  expect(screen.getByText('Looking for your adapter')).toBeOnTheScreen();

  await app.advance(10_000);
  expect(screen.getByText('No adapter found')).toBeOnTheScreen();
  act(() => app.simulator.setAdvertising(true));
  await app.advance(2000);

  expect(screen.queryByText('No adapter found')).toBeNull();
  expect(screen.getByRole('button', { name: ADAPTER_ROW })).toBeOnTheScreen();
});

test('Bluetooth that reports off and then on starts the scan by itself', async () => {
  const app = await openConnectScreen(simulator =>
    simulator.setBluetoothState('off')
  );
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

  act(() => app.simulator.setBluetoothState('on'));
  await app.advance(1000);

  expect(screen.getByRole('button', { name: ADAPTER_ROW })).toBeOnTheScreen();
});
