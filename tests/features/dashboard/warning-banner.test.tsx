import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { getGaugeLabel, longPress } from '../../support/gauge-queries';
import { openTab, pressButton, renderApp } from '../../support/render-app';
import { KNOCK_PID, ENGINE_SPEED_PID } from './dashboard-pids';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {})
}));

const WARNING_TEXT = 'Knock Cyl 2: -3.4° at 5,720 rpm';
const BANNER_LABEL = `Warning: ${WARNING_TEXT}`;

/** Knocks for 300 ms on a gauge that is not on the Default tab. */
async function renderAfterKnock() {
  const app = await renderApp({
    pids: [ENGINE_SPEED_PID, { ...KNOCK_PID, tabField: 'Ignition' }]
  });

  notificationAsync.mockClear();
  app.simulator.setVariable('engineRpm', 5720);
  await app.connect();
  app.simulator.setVariable('knock2Degrees', -3.4);
  await app.advance(300);
  app.simulator.setVariable('knock2Degrees', 0);
  await app.advance(300);

  return app;
}

describe('a value past its limit', () => {
  it('is named with its value on another tab, also after the pull', async () => {
    const { advance } = await renderAfterKnock();

    await advance(10_000);

    expect(
      screen.getByRole('button', { name: BANNER_LABEL })
    ).toBeOnTheScreen();
  });

  it.each(['PIDs', 'Logs', 'Settings'])(
    'is named on the %s tab',
    async tabName => {
      await renderAfterKnock();

      await openTab(tabName);

      expect(
        screen.getByRole('button', { name: BANNER_LABEL })
      ).toBeOnTheScreen();
    }
  );

  it('is named in Quick View', async () => {
    await renderAfterKnock();

    await longPress(screen.getByRole('button', { name: 'Quick View' }));

    expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();
  });

  it('puts its gauge in the warning state until the excursion ends', async () => {
    const { advance } = await renderAfterKnock();

    await openTab('Ignition');
    expect(getGaugeLabel('Knock Cyl 2')).toContain('warning');
    await advance(3000);

    expect(getGaugeLabel('Knock Cyl 2')).not.toContain('warning');
  });

  it('plays one haptic', async () => {
    await renderAfterKnock();

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('is dismissed by a tap on the banner', async () => {
    await renderAfterKnock();

    await pressButton(BANNER_LABEL);

    expect(screen.queryByRole('button', { name: BANNER_LABEL })).toBeNull();
  });
});
