import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderApp,
  typeText
} from '../../support/render-app';
import { SCRIPTED_PIDS, setPidValues } from '../../support/scripted-pids';

async function renderLoggingSettings() {
  const app = await renderApp({ pids: SCRIPTED_PIDS });

  await openTab('Settings');
  await pressButton(/^Logging Settings/);

  return app;
}

it('reads the equation back in words', async () => {
  await renderLoggingSettings();

  await typeText('Trigger equation', 'r>1000|d>70');

  expect(
    screen.getByText(
      'Starts when Engine Speed is above 1000 rpm and Pedal is above 70 %'
    )
  ).toBeOnTheScreen();
});

it('previews the unsaved trigger on live values', async () => {
  const { simulator, connect, advance } = await renderLoggingSettings();
  setPidValues(simulator, { c: 0, r: 0, d: 60 });
  await connect();

  await typeText('Trigger equation', 'd>70');
  await advance(200);
  expect(screen.getByText('Trigger would be: false')).toBeOnTheScreen();

  setPidValues(simulator, { d: 75 });
  await advance(200);
  expect(screen.getByText('Trigger would be: true')).toBeOnTheScreen();
});

it('appends a condition from a variable chip', async () => {
  await renderLoggingSettings();
  await typeText('Trigger equation', 'r>1000');

  await pressButton('Add a condition on Pedal');

  expect(screen.getByLabelText('Trigger equation')).toHaveDisplayValue(
    'r>1000|d>'
  );
});

it('fills an empty equation with a trigger for pulls', async () => {
  await renderLoggingSettings();

  await pressButton('Log each pull automatically');

  expect(screen.getByLabelText('Trigger equation')).toHaveDisplayValue(
    'r>2000|d>70'
  );
});

it('asks before unsaved changes are discarded', async () => {
  await renderLoggingSettings();
  await typeText('Sample interval', '100');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Sample interval')).toHaveDisplayValue('100');
});
