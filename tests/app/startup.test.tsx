import { render, screen } from '@testing-library/react-native';
import BetterSqlite3 from 'better-sqlite3';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  createNodePhone,
  createNodeServices
} from '../../dev/node/create-node-services';
import { createSimulator } from '../../dev/simulator/simulator';
import { createVirtualClock } from '../../dev/simulator/virtual-clock';
import { App } from '../../src/app/app';
import { createRuntimeLoader } from '../../src/app/create-runtime';
import { ScreenErrorBoundary } from '../../src/app/screen-error-boundary';
import { ThemeProvider } from '../../src/theme/theme-provider';
import { createPidDefinition } from '../support/pid-factory';
import { pressButton } from '../support/render-app';
import { startRuntime } from '../support/start-runtime';

function createLoader(phone) {
  const clock = createVirtualClock();

  return createRuntimeLoader(
    createNodeServices({
      clock,
      transport: createSimulator({ clock }).transport,
      phone
    })
  );
}

it('shows an error for a corrupt database', async () => {
  const phone = {
    ...createNodePhone(),
    sqlite: new BetterSqlite3(Buffer.alloc(4096, 'corrupt'))
  };

  render(<App loadRuntime={createLoader(phone)} />);

  expect(
    await screen.findByText('Your data could not be opened')
  ).toBeOnTheScreen();
});

it('opens the unchanged data on "Try again" once the fault is gone', async () => {
  const { phone } = await startRuntime({ pids: [createPidDefinition()] });
  const userVersion = phone.sqlite.pragma('user_version', { simple: true });
  phone.sqlite.pragma('user_version = 999');
  render(<App loadRuntime={createLoader(phone)} />);
  await screen.findByText('Your data could not be opened');

  phone.sqlite.pragma(`user_version = ${userVersion}`);
  await pressButton('Try again');

  expect(await screen.findByLabelText(/^Engine Speed/)).toBeOnTheScreen();
});

it('gives a remounted UI the same runtime', async () => {
  const loadRuntime = createLoader(createNodePhone());

  expect(await loadRuntime()).toBe(await loadRuntime());
});

it.each([true, false])(
  'follows autoConnect = %s at launch',
  async autoConnect => {
    const firstLaunch = await startRuntime({
      pids: [createPidDefinition()],
      preferences: { autoConnect }
    });
    await firstLaunch.connect();

    const { simulator, clock } = await startRuntime({
      phone: firstLaunch.phone
    });
    await clock.advance(5000);

    expect(simulator.isConnected()).toBe(autoConnect);
  }
);

it('recovers a screen that threw while rendering', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  let isBroken = true;

  function UnstableScreen() {
    if (isBroken) {
      throw new Error('Render failed.');
    }

    return <Text>Recovered</Text>;
  }

  render(
    <SafeAreaProvider>
      <ThemeProvider colorScheme="dark">
        <ScreenErrorBoundary>
          <UnstableScreen />
        </ScreenErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
  isBroken = false;
  await pressButton('Try again');
  consoleError.mockRestore();

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
