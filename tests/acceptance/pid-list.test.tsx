import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  typeText
} from '../support/render-app';

it('check 1: a fresh install has no PIDs and no logs', async () => {
  await renderApp();

  await openTab('PIDs');
  expect(screen.getByText('No PIDs — add one or import a CSV')).toBeVisible();

  await openTab('Logs');
  expect(await screen.findByText('No logs yet')).toBeVisible();
});

it('check 2: a 3-byte identifier saves and an odd length is blocked', async () => {
  const { phone } = await renderApp();
  const selectIdentifiers = () =>
    phone.sqlite.prepare('SELECT mode, identifier_hex FROM pids').raw().all();

  await openTab('PIDs');
  await pressButton('Add PID');
  await typeText('Name', 'Engine Speed');
  await typeText('Variable', 'r');
  await pressByRole('radio', '22');
  await typeText('Identifier', 'F40C00');
  await pressButton('Save');

  expect(await screen.findByText('22 · F40C00')).toBeVisible();
  expect(selectIdentifiers()).toEqual([['22', 'F40C00']]);

  await pressButton(/^Engine Speed, variable r/);
  await typeText('Identifier', 'F4C');
  await pressButton('Save');

  expect(await screen.findByText(/^Wrong identifier length/)).toBeVisible();
  expect(selectIdentifiers()).toEqual([['22', 'F40C00']]);
});
