import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../../src/theme/palette';
import {
  openTab,
  pressButton,
  pressByRole,
  renderApp
} from '../../support/render-app';
import { createPidDefinition } from '../../support/pid-factory';

async function renderSettings(options = {}) {
  const app = await renderApp({ pids: [createPidDefinition()], ...options });

  await openTab('Settings');

  return app;
}

it.each([
  ['radio', 'Imperial', { units: 'imperial' }],
  ['radio', 'Round', { defaultStyle: 'ROUND' }],
  ['switch', 'Auto-connect', { autoConnect: false }],
  ['switch', 'Keep screen awake', { keepAwake: false }]
])('saves the %s "%s"', async (role, name, expected) => {
  const { runtime } = await renderSettings();

  await pressByRole(role, name);

  expect(runtime.preferences.store.getState()).toMatchObject(expected);
});

it.each([
  ['Dark', PALETTES.dark],
  ['Light', PALETTES.light]
])('applies the %s theme', async (name, palette) => {
  await renderSettings();

  await pressByRole('radio', name);

  expect(screen.getByText('Units')).toHaveStyle({
    color: palette.foreground,
    fontSize: 15
  });
});

it.each([
  ['upstream', 'Not reported'],
  ['fork', 'v1.12']
])(
  'shows the version of %s firmware as "%s"',
  async (firmware, expectedText) => {
    const { connect } = await renderSettings({
      simulatorOptions: { firmware }
    });

    await connect();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
);

it('deletes nothing when the reset is cancelled', async () => {
  const { runtime } = await renderSettings();

  await pressButton('Reset all data');
  await pressButton('Cancel');

  expect(runtime.pidList.store.getState().pids).toHaveLength(1);
});
