import Sqlite from 'better-sqlite3';
import { createMemoryInputFile } from '../../dev/memory-input-file';
import { createMemoryFileService } from '../../dev/node/memory-file-service';
import { createNodeSqlConnection } from '../../dev/node/sqlite-connection';
import { openDatabase } from '../../src/db/database';
import { writeLogFile } from '../../src/features/logs/csv/export-log';
import { importLog } from '../../src/features/logs/csv/import-log';
import { openLogRepository } from '../../src/features/logs/log.repository';

export const NOW = new Date(2026, 2, 10, 14, 32, 7);

export function createLogChannel(name, unit = '') {
  return {
    name,
    unit,
    pidId: null,
    isUnitFixed: false,
    decimalPlaces: null,
    rangeMin: 0,
    rangeMax: 100,
    warnMin: null,
    warnMax: null
  };
}

export function createNewSession(overrides = {}) {
  return {
    name: null,
    startedAt: NOW.toISOString(),
    source: 'recorded',
    channels: [
      createLogChannel('Engine Speed', 'rpm'),
      createLogChannel('Boost', 'bar')
    ],
    equation: '',
    calibration: null,
    ...overrides
  };
}

/** Row `index` is at `index * 40` ms and holds `index` and `index + 0.5`. */
export function createRows(rowCount, firstIndex = 0) {
  return Array.from({ length: rowCount }, (_, offset) => {
    const index = firstIndex + offset;

    return { timeMs: index * 40, values: Float64Array.of(index, index + 0.5) };
  });
}

/** Opens a repository on in-memory SQLite. Pass `sqlite` again to restart on it. */
export async function openTestLogs(sqlite = new Sqlite(':memory:')) {
  const repository = await openLogRepository(
    await openDatabase(createNodeSqlConnection(sqlite))
  );
  const memoryFiles = { pickerFile: null, exportedFiles: [], freeByteCount: 0 };
  const files = createMemoryFileService(memoryFiles);
  const options = {
    repository,
    files,
    clock: { getEpochMs: () => NOW.getTime() },
    signal: new AbortController().signal,
    onProgress() {}
  };

  async function readLog(sessionId) {
    const columns = await repository.openColumns(sessionId);
    const values = [];

    for (const index of columns.channels.keys()) {
      values.push(Array.from(await columns.readChannel(index)));
    }

    return {
      ...(await repository.getSession(sessionId)),
      labels: columns.channels.map(({ name, unit }) => [name, unit]),
      timesMs: Array.from(columns.timesMs),
      values
    };
  }

  async function importFile(file, overrides = {}) {
    const { summary, notices } = await importLog(file, {
      ...options,
      ...overrides
    });

    return { ...(await readLog(summary.id)), notices };
  }

  return {
    sqlite,
    repository,
    files,
    memoryFiles,
    readLog,
    importFile,
    importText: (text, overrides = {}) =>
      importFile(createMemoryInputFile('log.csv', text), overrides),
    getSummaries: () => repository.store.getState().summaries,
    countRecords: () =>
      ['log_sessions', 'log_details', 'log_chunks', 'log_batches']
        .map(table =>
          sqlite.prepare(`SELECT count(*) FROM ${table}`).pluck().get()
        )
        .reduce((sum, count) => sum + count),
    async recordLog(rows, overrides = {}) {
      const writer = await repository.createSession(
        createNewSession(overrides)
      );
      await writer.appendRows(rows);
      await writer.finish('complete', NOW.toISOString());

      return writer.sessionId;
    },
    async exportLog(sessionId, overrides = {}) {
      await writeLogFile(sessionId, { ...options, ...overrides });

      return memoryFiles.exportedFiles.at(-1);
    }
  };
}
