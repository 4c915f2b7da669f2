import type { Database } from '../../../db/database';
import { ignoreRejection } from '../../../lib/errors';
import {
  FIRST_CHANNEL_COLUMN_INDEX,
  insertChunks,
  TIME_COLUMN_INDEX
} from './log-chunks';
import {
  createEmptySummary,
  deleteSession,
  insertDetails,
  insertSummary,
  updateSummary
} from './log-sessions';
import type { ImportedLog, LogSummary, ReadImportedLog } from '../log.types';

function summarizeImportedLog(
  sessionId: string,
  { name, startedAt, channels, timesMs }: ImportedLog
): LogSummary {
  const durationMs = timesMs[timesMs.length - 1];

  return {
    id: sessionId,
    name,
    note: '',
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + durationMs).toISOString(),
    state: 'complete',
    source: 'imported',
    rowCount: timesMs.length,
    channelCount: channels.length,
    durationMs
  };
}

/**
 * Commits chunk by chunk, so that a recording never waits for the whole file.
 * Time is stored last, because rebuilding it takes the whole column.
 */
export async function storeImportedLog(
  database: Database,
  readLog: ReadImportedLog
): Promise<LogSummary> {
  const placeholder = createEmptySummary('imported');
  const sessionId = placeholder.id;
  const chunkStartIndexes: number[] = [];
  let rowCount = 0;

  await database.write(db => insertSummary(db, placeholder));

  try {
    const log = await readLog(async channelValues => {
      const chunks = channelValues.map((values, channelIndex) => ({
        columnIndex: FIRST_CHANNEL_COLUMN_INDEX + channelIndex,
        firstRowIndex: rowCount,
        values
      }));
      await database.write(db => insertChunks(db, sessionId, chunks));
      chunkStartIndexes.push(rowCount);
      rowCount += channelValues[0].length;
    });
    const summary = summarizeImportedLog(sessionId, log);
    const timeChunks = chunkStartIndexes.map((firstRowIndex, index) => ({
      columnIndex: TIME_COLUMN_INDEX,
      firstRowIndex,
      values: log.timesMs.subarray(firstRowIndex, chunkStartIndexes[index + 1])
    }));

    await database.write(async db => {
      await insertChunks(db, sessionId, timeChunks);
      await insertDetails(db, sessionId, {
        channels: log.channels,
        equation: '',
        calibration: log.calibration,
        isTimeRebuilt: log.isTimeRebuilt,
        roleOverrides: {}
      });
      await updateSummary(db, sessionId, summary);
    });

    return summary;
  } catch (error) {
    // Should this fail as well, the next launch deletes the session.
    await database
      .write(db => deleteSession(db, sessionId))
      .catch(ignoreRejection);

    throw error;
  }
}
