import { act, screen } from '@testing-library/react-native';
import { createNewSession, createRows } from '../../support/log-factory';
import {
  chooseMenuItem,
  openTab,
  pressButton,
  renderApp,
  typeText
} from '../../support/render-app';

/** Opens Logs with one log named "Run 1", left in `state`. */
async function openLogs(state = 'complete') {
  const app = await renderApp();
  const startedAt = new Date(app.clock.getEpochMs()).toISOString();
  const writer = await app.runtime.logs.createSession(
    createNewSession({ name: 'Run 1', startedAt })
  );
  await writer.appendRows(createRows(26));

  if (state !== 'recording') {
    await writer.finish(state, startedAt);
  }

  await openTab('Logs');

  return { ...app, writer };
}

async function importFile(content) {
  const { phone } = await renderApp();
  phone.files.pickerFile = { name: 'pull.csv', content };
  await openTab('Logs');
  await pressButton('Import a log');
}

test('a log shows its duration, rows and PIDs under its day', async () => {
  await openLogs();

  expect(await screen.findByText('Today')).toBeOnTheScreen();
  expect(screen.getByText(/1\.0 s · 26 rows · 2 PIDs/)).toBeOnTheScreen();
});

test('an interrupted log says so', async () => {
  await openLogs('interrupted');

  expect(await screen.findByText('Interrupted')).toBeOnTheScreen();
});

test('a recording log follows its rows', async () => {
  const { writer } = await openLogs('recording');

  await act(() => writer.appendRows(createRows(25, 26)));

  expect(screen.getByText('Recording')).toBeOnTheScreen();
  expect(screen.getByText(/2\.0 s · 51 rows/)).toBeOnTheScreen();
});

test('a recording log cannot be deleted', async () => {
  await openLogs('recording');

  await pressButton('Actions for Run 1');

  expect(screen.getByRole('menuitem', { name: 'Delete' })).toBeDisabled();
});

test('a confirmed deletion removes the log', async () => {
  await openLogs();

  await chooseMenuItem('Actions for Run 1', 'Delete');
  await pressButton('Delete');

  expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the log', async () => {
  await openLogs();

  await chooseMenuItem('Actions for Run 1', 'Delete');
  await pressButton('Cancel');

  expect(screen.getByText('Run 1')).toBeOnTheScreen();
});

test('a saved name and note show in the list', async () => {
  await openLogs();

  await chooseMenuItem('Actions for Run 1', 'Name and note');
  await typeText('Name', ' Revision 7 ');
  await typeText('Note', '98 RON');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Revision 7, .*98 RON$/ })
  ).toBeOnTheScreen();
});

test('an export is shared as a CSV file', async () => {
  const { phone } = await openLogs();

  await chooseMenuItem('Actions for Run 1', 'Export CSV');

  expect(phone.files.exportedFiles).toEqual([
    {
      name: expect.stringMatching(/^Run-1-.*\.csv$/),
      text: expect.stringContaining('\n1,25,25.5\n'),
      isShared: true
    }
  ]);
});

test('an import says that time was rebuilt, and lists the log', async () => {
  await importFile('Time,A\n5,1\n5,2\n5.25,3\n');

  expect(await screen.findByText(/time was rebuilt/)).toBeOnTheScreen();
  await pressButton('Done');
  expect(
    screen.getByRole('button', { name: /^pull, .*3 rows/ })
  ).toBeOnTheScreen();
});

test('a refused import names the cause', async () => {
  await importFile('Time,A\n5,1\n4,2\n');

  expect(await screen.findByText(/^Line 3: time goes back/)).toBeOnTheScreen();
});
