import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite3 from 'better-sqlite3';
import { createNodePhone } from '../../dev/node/create-node-services';
import { openInputFile } from '../../dev/node/input-file';
import { importLog } from '../../src/features/logs/csv/import-log';
import { startRuntime } from '../support/start-runtime';

// These files were written by version 1.0.0. Never regenerate them.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/released/v1');
const EXPECTED_ROWS = {
  timesMs: [0, 40, 80],
  valuesByName: {
    'Engine Speed': [3000.25, NaN, 3100],
    'Half Speed': [1500.125, NaN, 1550]
  }
};

function startOnReleasedData() {
  const readFixture = fileName =>
    readFileSync(join(FIXTURE_DIRECTORY, fileName));

  return startRuntime({
    phone: {
      ...createNodePhone(),
      sqlite: new BetterSqlite3(readFixture('boostscope.db')),
      storedItems: new Map(
        Object.entries(JSON.parse(readFixture('storage.json')))
      )
    }
  });
}

describe('data stored by version 1.0.0', () => {
  it('keeps its PIDs', async () => {
    const { runtime } = await startOnReleasedData();

    expect(runtime.pidList.store.getState().pids).toMatchObject([
      {
        name: 'Engine Speed',
        identifierHex: 'F40C',
        scale: 0.25,
        warnMax: 6800,
        tabField: 'Default|ROUND|0'
      },
      { name: 'Half Speed', mode: 'calculated', expression: 'r / 2' }
    ]);
  });

  it('keeps its settings', async () => {
    const { runtime } = await startOnReleasedData();

    expect(runtime.preferences.store.getState()).toMatchObject({
      equation: 'r>2500',
      intervalMs: 100,
      units: 'imperial'
    });
  });

  it.each([
    ['Completed', 'complete'],
    ['Killed', 'interrupted']
  ])('keeps the log "%s" as %s', async (name, state) => {
    const { runtime, readLog } = await startOnReleasedData();
    const { id } = runtime.logs.store
      .getState()
      .summaries.find(summary => summary.name === name);

    expect(await readLog(id)).toMatchObject({
      ...EXPECTED_ROWS,
      state,
      calibration: { partNumber: '5G0906259L' }
    });
  });

  it('imports its exported log', async () => {
    const { runtime, clock, readLog } = await startRuntime();

    await importLog(openInputFile(join(FIXTURE_DIRECTORY, 'log.csv')), {
      repository: runtime.logs,
      clock,
      signal: new AbortController().signal,
      onProgress: () => {}
    });

    expect(await readLog()).toMatchObject(EXPECTED_ROWS);
  });
});
