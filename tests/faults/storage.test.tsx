import { act, screen } from '@testing-library/react-native';
import BetterSqlite3 from 'better-sqlite3';
import { createNodePhone } from '../../dev/node/create-node-services';
import { getDifferences } from '../support/differences';
import { openTab, pressButton, renderApp } from '../support/render-app';
import {
  countEngineReads,
  SCRIPTED_PIDS,
  setPidValues
} from '../support/scripted-pids';

const ROWS_PER_SECOND = 25;

/** Logs for `durationMs` with no trigger. Engine Speed counts the car's replies. */
async function renderLoggingApp(durationMs = 3000) {
  const app = await renderApp({ pids: SCRIPTED_PIDS });
  const counter = countEngineReads(app.simulator);

  setPidValues(app.simulator, { c: 1, d: 60 });
  await app.connect();
  // The adapter's first replies come faster than the interval, and not all become rows.
  await app.advance(2000);
  await pressButton(/^Log.*Off/);
  await app.advance(durationMs);

  return { ...app, counter };
}

function expectConsecutiveRows(log) {
  expect(new Set(getDifferences(log.valuesByName['Engine Speed']))).toEqual(
    new Set([1])
  );
}

/** The phone as the next launch finds it: only what was committed. */
function copyCommittedState({ sqlite, storedItems }) {
  return {
    ...createNodePhone(),
    sqlite: new BetterSqlite3(sqlite.serialize()),
    storedItems
  };
}

it.each([3100, 3480, 3990])(
  'a kill after %d ms of logging loses at most one second',
  async durationMs => {
    const { phone, counter } = await renderLoggingApp(durationMs);
    screen.unmount();

    const { readLog } = await renderApp({ phone: copyCommittedState(phone) });
    const log = await readLog();
    await openTab('Logs');

    expectConsecutiveRows(log);
    expect(
      counter.readCount - log.valuesByName['Engine Speed'].at(-1)
    ).toBeLessThanOrEqual(ROWS_PER_SECOND);
    expect(await screen.findByText(/Interrupted/)).toBeOnTheScreen();
  }
);

it('a write that fails once loses no row, and logging continues', async () => {
  const { phone, advance, readLog } = await renderLoggingApp();

  phone.sqlite.pragma('query_only = ON');
  await advance(600);
  phone.sqlite.pragma('query_only = OFF');
  await advance(2000);
  const log = await readLog();

  expectConsecutiveRows(log);
  expect(log.durationMs).toBeGreaterThan(5000);
  expect(
    screen.getByRole('button', { name: /^Log.*Logging/ })
  ).toBeOnTheScreen();
});

it('a full disk turns Log off with a message and keeps the stored rows', async () => {
  const { phone, runtime, advance, advanceUntil, readLog } =
    await renderLoggingApp();
  const rowCountBefore = (await readLog()).rowCount;

  phone.sqlite.pragma(
    `max_page_count = ${phone.sqlite.pragma('page_count', { simple: true })}`
  );
  await advanceUntil(() => runtime.recorder.store.getState().status === 'off');
  await advance(100);
  const log = await readLog();

  expectConsecutiveRows(log);
  expect(log.rowCount).toBeGreaterThanOrEqual(rowCountBefore);
  expect(log.state).toBe('interrupted');
  expect(screen.getByText(/The log could not be written/)).toBeOnTheScreen();
});

it('a database that refuses every write does not leave the log shown as recording', async () => {
  const { phone, advance } = await renderLoggingApp();

  phone.sqlite.pragma('query_only = ON');
  await advance(3000);
  await openTab('Logs');

  expect(await screen.findByText(/Interrupted/)).toBeOnTheScreen();
});

it('a PID edit completes the log under the old name and continues in a new one', async () => {
  const { runtime, advance, readLog } = await renderLoggingApp();
  const pedal = runtime.pidList.store.getState().pids[2];

  await act(() =>
    runtime.pidList.updatePid(pedal.id, {
      ...pedal,
      name: 'Double Pedal',
      scale: 2
    })
  );
  await advance(3000);
  const [newLog, oldLog] = await Promise.all(
    runtime.logs.store.getState().summaries.map(summary => readLog(summary.id))
  );

  expect([oldLog.state, new Set(oldLog.valuesByName.Pedal)]).toEqual([
    'complete',
    new Set([60])
  ]);
  expect([newLog.state, new Set(newLog.valuesByName['Double Pedal'])]).toEqual([
    'recording',
    new Set([120])
  ]);
  expect(
    screen.getByRole('button', { name: /^Log.*Logging/ })
  ).toBeOnTheScreen();
});

it('Reset all data during a log leaves nothing behind', async () => {
  const { phone, simulator, advance } = await renderLoggingApp();
  phone.files.exportedFiles.push({ name: 'log.csv', text: '', isShared: true });
  await openTab('Settings');

  await pressButton('Reset all data');
  await pressButton('Delete everything');
  await advance(3000);

  const tableNames = phone.sqlite
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  expect(
    tableNames.flatMap(name =>
      phone.sqlite.prepare(`SELECT * FROM ${name}`).all()
    )
  ).toEqual([]);
  expect(phone.sqlite.serialize().includes('Engine Speed')).toBe(false);
  expect([
    phone.storedItems.size,
    phone.files.exportedFiles.length,
    simulator.isConnected()
  ]).toEqual([0, 0, false]);
  expect(screen.getByText('All data was deleted')).toBeOnTheScreen();
});
