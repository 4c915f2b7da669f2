import { screen, within } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../support/render-app';
import { SCRIPTED_PIDS, setPidValues } from '../support/scripted-pids';

const getDashboardTab = () =>
  within(screen.getByRole('tab', { name: 'Dashboard' }));

async function armAndOpenLogs() {
  const app = await renderApp({
    pids: SCRIPTED_PIDS,
    preferences: { equation: 'd>70' }
  });

  setPidValues(app.simulator, { c: 0, r: 0, d: 60 });
  await app.connect();
  await pressButton('Log: Off');
  await openTab('Logs');

  return app;
}

it('marks the Dashboard tab while the trigger is armed', async () => {
  await armAndOpenLogs();

  expect(getDashboardTab().getByText('Armed')).toBeOnTheScreen();
});

it('marks the Dashboard tab while a log is running', async () => {
  const { simulator, advance } = await armAndOpenLogs();

  setPidValues(simulator, { d: 75 });
  await advance(500);

  expect(getDashboardTab().getByText('REC')).toBeOnTheScreen();
});

it('has no mark on the Dashboard, where the Log button shows the state', async () => {
  await armAndOpenLogs();

  await openTab('Dashboard');

  expect(getDashboardTab().queryByText('Armed')).toBeNull();
});
