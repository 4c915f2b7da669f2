import { CHUNK_ROW_COUNT } from '../../../src/features/logs/storage/log-chunks';
import {
  createNewSession,
  createRows,
  NOW,
  openTestLogs
} from '../../support/log-factory';

const ENDED_AT = NOW.toISOString();

function transposeRows(rows) {
  return {
    timesMs: rows.map(row => row.timeMs),
    values: [0, 1].map(index => rows.map(row => row.values[index]))
  };
}

async function startRecording() {
  const logs = await openTestLogs();

  return {
    ...logs,
    writer: await logs.repository.createSession(createNewSession())
  };
}

function failWrites(sqlite) {
  sqlite.exec(
    `CREATE TRIGGER fail BEFORE UPDATE ON log_sessions BEGIN SELECT RAISE(ABORT, 'disk full'); END`
  );

  return () => sqlite.exec('DROP TRIGGER fail');
}

describe('recording', () => {
  test.each([0, 1, CHUNK_ROW_COUNT, 2 * CHUNK_ROW_COUNT + 300])(
    '%i rows read back in order',
    async rowCount => {
      const { writer, readLog } = await startRecording();
      const rows = createRows(rowCount);

      for (let index = 0; index < rowCount; index += 128) {
        await writer.appendRows(rows.slice(index, index + 128));
      }

      await writer.finish('complete', ENDED_AT);

      expect(await readLog(writer.sessionId)).toMatchObject({
        ...transposeRows(rows),
        rowCount,
        state: 'complete'
      });
    }
  );

  test('a 32-bit raw value and an unread value are stored exactly', async () => {
    const { recordLog, readLog } = await openTestLogs();
    const sessionId = await recordLog([
      { timeMs: 0, values: Float64Array.of(0xffffffff, NaN) }
    ]);

    expect((await readLog(sessionId)).values).toEqual([[4294967295], [NaN]]);
  });

  test('calls that are not awaited apply in order', async () => {
    const { writer, readLog } = await startRecording();

    await Promise.all([
      writer.appendRows(createRows(CHUNK_ROW_COUNT)),
      writer.appendRows(createRows(5, CHUNK_ROW_COUNT)),
      writer.finish('complete', ENDED_AT)
    ]);

    expect(await readLog(writer.sessionId)).toMatchObject(
      transposeRows(createRows(CHUNK_ROW_COUNT + 5))
    );
  });

  test('the summary follows each append', async () => {
    const { writer, getSummaries } = await startRecording();

    await writer.appendRows(createRows(26));

    expect(getSummaries()).toMatchObject([
      { state: 'recording', rowCount: 26, durationMs: 1000, channelCount: 2 }
    ]);
  });

  test('open columns keep their rows while the recorder compacts them', async () => {
    const { writer, repository } = await startRecording();
    await writer.appendRows(createRows(3));
    const columns = await repository.openColumns(writer.sessionId);

    await writer.appendRows(createRows(CHUNK_ROW_COUNT, 3));

    expect(Array.from(await columns.readChannel(1))).toEqual([0.5, 1.5, 2.5]);
  });

  test.each([5, CHUNK_ROW_COUNT])(
    'a failed append of %i rows can be repeated',
    async rowCount => {
      const { writer, sqlite, readLog } = await startRecording();
      await writer.appendRows(createRows(3));
      const allowWrites = failWrites(sqlite);

      await expect(
        writer.appendRows(createRows(rowCount, 3))
      ).rejects.toThrow();
      allowWrites();
      await writer.appendRows(createRows(rowCount, 3));

      expect(await readLog(writer.sessionId)).toMatchObject(
        transposeRows(createRows(rowCount + 3))
      );
    }
  );

  test('a session whose end cannot be stored shows as interrupted', async () => {
    const { writer, sqlite, getSummaries } = await startRecording();
    failWrites(sqlite);

    await expect(writer.finish('complete', ENDED_AT)).rejects.toThrow();

    expect(getSummaries()[0].state).toBe('interrupted');
  });

  test('a row of the wrong width is rejected', async () => {
    const { writer } = await startRecording();

    await expect(
      writer.appendRows([{ timeMs: 0, values: Float64Array.of(1) }])
    ).rejects.toThrow('Row 0 has 1 values, expected 2.');
  });
});

describe('after a restart', () => {
  test('a session left recording is interrupted and keeps its rows', async () => {
    const { writer, sqlite } = await startRecording();
    await writer.appendRows(createRows(CHUNK_ROW_COUNT));
    await writer.appendRows(createRows(7, CHUNK_ROW_COUNT));

    const { readLog } = await openTestLogs(sqlite);

    expect(await readLog(writer.sessionId)).toMatchObject({
      ...transposeRows(createRows(CHUNK_ROW_COUNT + 7)),
      state: 'interrupted'
    });
  });

  test('a killed import has left nothing', async () => {
    const { repository, sqlite } = await openTestLogs();
    await new Promise(resolve =>
      repository.importSession(async append => {
        resolve(await append([Float64Array.of(1, 2)]));
        await new Promise(() => {});
      })
    );

    const { countRecords } = await openTestLogs(sqlite);

    expect(countRecords()).toBe(0);
  });

  test('the name, note and role corrections remain', async () => {
    const { repository, recordLog, sqlite } = await openTestLogs();
    const sessionId = await recordLog(createRows(1));
    const label = { name: `'); DROP TABLE log_sessions; --`, note: '98 RON' };
    await repository.updateLabel(sessionId, label);
    await repository.updateRoleOverrides(sessionId, { pedal: [1] });

    const { readLog } = await openTestLogs(sqlite);

    expect(await readLog(sessionId)).toMatchObject({
      ...label,
      roleOverrides: { pedal: [1] }
    });
  });
});

test('summaries are newest first, whatever the order of creation', async () => {
  const { recordLog, getSummaries, sqlite } = await openTestLogs();

  for (const day of [2, 1, 3]) {
    await recordLog([], {
      name: `day ${day}`,
      startedAt: new Date(2026, 0, day).toISOString()
    });
  }

  expect(getSummaries().map(summary => summary.name)).toEqual([
    'day 3',
    'day 2',
    'day 1'
  ]);
  expect((await openTestLogs(sqlite)).getSummaries()).toEqual(getSummaries());
});

describe('deleting', () => {
  test('a session takes its rows with it and leaves the others', async () => {
    const { repository, recordLog, getSummaries, countRecords } =
      await openTestLogs();
    const keptId = await recordLog(createRows(3));
    const recordCount = countRecords();

    await repository.deleteSession(await recordLog(createRows(3)));

    expect(getSummaries()).toMatchObject([{ id: keptId }]);
    expect(countRecords()).toBe(recordCount);
  });

  test('a recording session is refused', async () => {
    const { repository, writer } = await startRecording();

    await expect(repository.deleteSession(writer.sessionId)).rejects.toThrow(
      'still recording'
    );
  });

  test('everything empties every table', async () => {
    const { repository, recordLog, getSummaries, countRecords } =
      await openTestLogs();
    await recordLog(createRows(3));

    await repository.deleteAll();

    expect(getSummaries()).toEqual([]);
    expect(countRecords()).toBe(0);
  });

  test('open columns of a deleted log reject instead of giving zeros', async () => {
    const { repository, recordLog } = await openTestLogs();
    const sessionId = await recordLog(createRows(3));
    const columns = await repository.openColumns(sessionId);

    await repository.deleteSession(sessionId);

    await expect(columns.readChannel(0)).rejects.toThrow(
      'This log has been deleted.'
    );
  });
});
