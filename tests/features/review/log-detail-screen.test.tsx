import { readFileSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { expectVisibleRange } from '../../support/chart-queries';
import {
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  typeText
} from '../../support/render-app';
import { createPullLog, storeLog } from './log-fixture';
import { getLaneLabels, openLogDetail } from './render-review';

const KNOCKING_LOG = createPullLog([{ knockRpm: 5720 }]);

async function renderLog(log = KNOCKING_LOG, appOptions = {}) {
  const app = await renderApp(appOptions);
  const writer = await act(() => storeLog(app, { ...log, name: 'Stage 2' }));
  await openLogDetail('Stage 2');

  return { ...app, writer };
}

test('graphs engine speed, boost with its target, and knock at first', async () => {
  await renderLog();

  expect(getLaneLabels()).toEqual([
    'Engine Speed 4,500 rpm',
    'Boost 1.50 bar, Boost SP 1.50 bar',
    'Knock Cyl 1 0.0°, Knock Cyl 2 0.0°'
  ]);
});

test('shows values in the display units', async () => {
  await renderLog(KNOCKING_LOG, { preferences: { units: 'imperial' } });

  expect(getLaneLabels()).toContain('Boost 21.8 psi, Boost SP 21.8 psi');
});

test('a pull chip zooms to the pull', async () => {
  await renderLog();
  await pressButton('Pull 1 · 3rd gear');

  expectVisibleRange('1.60 s to 10.40 s');
  expect(
    screen.getByRole('button', { name: 'Pull 1 · 3rd gear' })
  ).toBeSelected();
});

test('a finding moves the cursor to its moment and shows its channel', async () => {
  await renderLog(KNOCKING_LOG, {
    preferences: { graphChannelNames: ['Engine Speed'] }
  });
  await pressButton(/^Knock on cylinder 2/);

  expect(getLaneLabels()).toEqual([
    'Knock Cyl 2 -3.4°',
    'Engine Speed 5,720 rpm'
  ]);
});

test('a PID found by search is graphed with its target and remembered', async () => {
  const { runtime } = await renderLog(KNOCKING_LOG, {
    preferences: { graphChannelNames: ['Engine Speed'] }
  });
  await pressButton('PIDs');
  await typeText('Search 11 PIDs', 'lamb');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);

  await pressByRole('checkbox', 'Lambda');

  expect(getLaneLabels()).toContain('Lambda 0.82, Lambda SP 0.82');
  expect(runtime.preferences.store.getState().graphChannelNames).toEqual([
    'Engine Speed',
    'Lambda',
    'Lambda SP'
  ]);
});

test('a corrected role is stored and finds the pull', async () => {
  const channels = KNOCKING_LOG.channels.map(channel =>
    channel.name === 'Pedal Pos' ? { ...channel, name: 'Right Foot' } : channel
  );
  const { readLog } = await renderLog({ ...KNOCKING_LOG, channels });

  expect(screen.getByText('No pulls in this log')).toBeOnTheScreen();

  await pressButton('Check PID roles');
  await pressButton('Pedal, Not logged');
  await pressByRole('radio', 'Right Foot, %');

  expect(
    await screen.findByRole('button', { name: 'Pull 1 · 3rd gear' })
  ).toBeOnTheScreen();
  expect((await readLog()).roleOverrides).toEqual({ pedal: [1] });
});

test('an interrupted log of one row says so and shows the row', async () => {
  await renderLog({
    ...KNOCKING_LOG,
    rows: KNOCKING_LOG.rows.slice(0, 1),
    state: 'interrupted'
  });

  expect(screen.getByText(/^Interrupted\./)).toBeOnTheScreen();
  expect(getLaneLabels()).toContain('Engine Speed 2,500 rpm');
});

test('an imported log says that its times were rebuilt', async () => {
  const { phone } = await renderApp();
  phone.files.pickerFile = {
    name: 'repeated.csv',
    content: readFileSync('tests/fixtures/csv/log-repeated-time.csv')
  };
  await openTab('Logs');
  await pressButton('Import a log');
  await pressButton('Open log');

  expect(
    await screen.findByText(/spread evenly over the same duration/)
  ).toBeOnTheScreen();
});

describe('a log that is still recording', () => {
  async function renderRecordingLog() {
    const { writer } = await renderLog({ ...KNOCKING_LOG, state: 'recording' });
    const values = Float64Array.from(KNOCKING_LOG.rows[0]);
    await act(() => writer.appendRows([{ timeMs: 12_040, values }]));

    return writer;
  }

  test('shows its new rows on Update', async () => {
    await renderRecordingLog();
    expectVisibleRange('0.00 s to 12.00 s');

    await pressButton('Update');

    expectVisibleRange('0.00 s to 12.04 s');
  });

  test('shows its last rows when it ends', async () => {
    const writer = await renderRecordingLog();
    await act(() => writer.finish('complete', '2026-01-08T14:33:00.000Z'));

    expectVisibleRange('0.00 s to 12.04 s');
    expect(screen.queryByText('Still recording')).toBeNull();
  });

  test('opens before its first row is stored', async () => {
    await renderLog({ ...KNOCKING_LOG, rows: [], state: 'recording' });

    expect(getLaneLabels()).toContain('Engine Speed not read');
  });
});

test('Export CSV shares a file named after the log', async () => {
  const { phone } = await renderLog();
  await pressButton('Export CSV');

  await waitFor(() =>
    expect(phone.files.exportedFiles).toMatchObject([
      { name: expect.stringMatching(/Stage.2.*\.csv$/), isShared: true }
    ])
  );
});

test('a new name shows at once', async () => {
  await renderLog();
  await pressButton('Stage 2, rename or add a note');
  await typeText('Name', 'Stage 3');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: /^Stage 3, rename/ })
  ).toBeOnTheScreen();
});

test('a log that is deleted while open says so', async () => {
  const { runtime } = await renderLog();
  await act(() => runtime.logs.deleteAll());

  expect(screen.getByText('This log was deleted')).toBeOnTheScreen();
});

test('a failed read shows its cause and can be retried', async () => {
  const app = await renderApp();
  await act(() => storeLog(app, { ...KNOCKING_LOG, name: 'Stage 2' }));
  jest
    .spyOn(app.runtime.logs, 'openColumns')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await openTab('Logs');
  await pressButton(/^Stage 2,/);

  expect(await screen.findByText('disk I/O error')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Cursor')).toBeOnTheScreen();
});

test('the phone may rotate only while the log is open', async () => {
  const { phone } = await renderLog();
  expect(phone.orientation).toBe('any');

  await pressButton('Back');

  expect(phone.orientation).toBe('portrait');
});
