import { act, screen } from '@testing-library/react-native';
import { pressButton, pressByRole, renderApp } from '../../support/render-app';
import { createPullLog, storeLog } from './log-fixture';
import { getLaneLabels, openLogDetail } from './render-review';

const REVISION_6 = {
  ...createPullLog([
    { boostBar: 1.5, intakeCelsius: 29 },
    { boostBar: 1.2, gear: 2 }
  ]),
  name: 'Revision 6',
  startedAt: '2026-01-07T12:00:00.000Z',
  calibration: { fileName: 'stage2_r6.bin' }
};
const REVISION_7 = {
  ...createPullLog([{ boostBar: 1.7, knockRpm: 5720, intakeCelsius: 31 }]),
  name: 'Revision 7',
  calibration: { fileName: 'stage2_r7.bin' }
};

async function renderComparison(logs = [REVISION_6, REVISION_7]) {
  const app = await renderApp();

  for (const log of logs) {
    await act(() => storeLog(app, log));
  }

  await openLogDetail('Revision 7');
  await pressButton('Compare pull 1');

  return app;
}

test('names the calibration, gear and intake temperature of each pull', async () => {
  await renderComparison();

  expect(
    await screen.findByLabelText(
      /^Before: Revision 6, .*3rd gear · Intake 29 °C, stage2_r6.bin$/
    )
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      /^After: Revision 7, .*3rd gear · Intake 31 °C, stage2_r7.bin$/
    )
  ).toBeOnTheScreen();
});

test('reads both pulls at the engine speed of the cursor', async () => {
  await renderComparison();

  expect(await screen.findByLabelText('Cursor')).toHaveAccessibilityValue({
    text: '4,500 rpm'
  });
  expect(getLaneLabels()).toContain(
    'Boost before 1.50 bar, Boost after 1.70 bar'
  );
});

test('lists what changed from the earlier pull to the later', async () => {
  await renderComparison();

  expect(
    await screen.findByLabelText(
      'Worst knock: 0.0 before, -3.4 after, -3.4°, worse'
    )
  ).toBeOnTheScreen();
});

test('swapping the pulls reverses each change', async () => {
  await renderComparison();
  await pressButton('Swap before and after');

  expect(
    screen.getByLabelText('Peak boost: 1.70 before, 1.50 after, -0.20 bar')
  ).toBeOnTheScreen();
});

test('choosing a pull in another gear leaves the time out', async () => {
  await renderComparison();
  expect(await screen.findByLabelText(/^Time:/)).toBeOnTheScreen();

  await pressButton(/^Before: Revision 6/);
  await pressByRole('radio', /^Pull 2 · 2nd gear/);

  expect(screen.queryByLabelText(/^Time:/)).toBeNull();
  expect(screen.getByText(/different gears/)).toBeOnTheScreen();
});

test('choosing the pull of the other side swaps the sides', async () => {
  await renderComparison();
  await pressButton(/^Before: Revision 6/);
  await pressButton(/^Revision 7,/);
  await pressByRole('radio', /^Pull 1/);

  expect(screen.getByLabelText(/^After: Revision 6/)).toBeOnTheScreen();
});

test('a PID of both logs can be added as a lane', async () => {
  await renderComparison();
  await pressButton('Add PIDs');
  await pressByRole('checkbox', 'IAT');

  expect(getLaneLabels()).toContain('IAT before 29 °C, IAT after 31 °C');
});

test('says what to do when there is no other pull', async () => {
  await renderComparison([REVISION_7]);

  expect(
    await screen.findByText(/^Log another full-throttle pull/)
  ).toBeOnTheScreen();
});

test('says so when the chosen pulls share no engine speeds', async () => {
  await renderComparison([
    { ...REVISION_6, ...createPullLog([{ startRpm: 7000 }]) },
    REVISION_7
  ]);
  await pressButton('Choose a pull');
  await pressButton(/^Revision 6,/);
  await pressByRole('radio', /^Pull 1/);

  expect(screen.getByText('These pulls cannot be overlaid')).toBeOnTheScreen();
});

test('the phone may still rotate on Compare and after going back', async () => {
  const { phone } = await renderComparison();
  await screen.findByLabelText(/^Before:/);
  expect(phone.orientation).toBe('any');

  await pressButton('Back');

  expect(phone.orientation).toBe('any');
});
