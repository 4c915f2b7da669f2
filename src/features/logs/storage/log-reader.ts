import type { Database } from '../../../db/database';
import {
  extractColumn,
  FIRST_CHANNEL_COLUMN_INDEX,
  selectBatches,
  selectChannelChunks,
  selectColumnChunks,
  TIME_COLUMN_INDEX,
  transposeBatches,
  type Chunk
} from './log-chunks';
import { LogNotFoundError, selectSession } from './log-sessions';
import type { LogBlock, LogColumns, LogSession } from '../log.types';

/**
 * A log's rows at one moment. Chunks never change once written, so these stay
 * readable while the recorder appends.
 */
interface LogSnapshot {
  session: LogSession;
  timeChunks: Chunk[];
  tailBatches: Float64Array[];
}

function readSnapshot(
  database: Database,
  sessionId: string
): Promise<LogSnapshot> {
  return database.read(async db => {
    const session = await selectSession(db, sessionId);

    if (!session) {
      throw new LogNotFoundError();
    }

    return {
      session,
      timeChunks: await selectColumnChunks(
        db,
        sessionId,
        TIME_COLUMN_INDEX,
        session.rowCount
      ),
      tailBatches: await selectBatches(db, sessionId)
    };
  });
}

export async function openStoredColumns(
  database: Database,
  sessionId: string
): Promise<LogColumns> {
  const { session, timeChunks, tailBatches } = await readSnapshot(
    database,
    sessionId
  );
  const chunkCount = timeChunks.length;
  const chunkedRowCount = timeChunks.reduce(
    (sum, chunk) => sum + chunk.values.length,
    0
  );

  function joinColumn(chunks: Chunk[], columnIndex: number): Float64Array {
    if (chunks.length !== chunkCount) {
      throw new LogNotFoundError();
    }

    const column = new Float64Array(session.rowCount);
    chunks.forEach(chunk => column.set(chunk.values, chunk.firstRowIndex));
    column.set(
      extractColumn(tailBatches, columnIndex, session.channelCount + 1),
      chunkedRowCount
    );

    return column;
  }

  return {
    channels: session.channels,
    timesMs: joinColumn(timeChunks, TIME_COLUMN_INDEX),
    async readChannel(channelIndex) {
      const columnIndex = FIRST_CHANNEL_COLUMN_INDEX + channelIndex;
      const chunks = await database.read(db =>
        selectColumnChunks(db, sessionId, columnIndex, chunkedRowCount)
      );

      return joinColumn(chunks, columnIndex);
    }
  };
}

export async function readStoredBlocks(
  database: Database,
  sessionId: string,
  onBlock: (block: LogBlock, totalRowCount: number) => Promise<void>
): Promise<void> {
  const { session, timeChunks, tailBatches } = await readSnapshot(
    database,
    sessionId
  );
  const { channelCount, rowCount } = session;

  for (const { firstRowIndex, values: timesMs } of timeChunks) {
    const chunks = await database.read(db =>
      selectChannelChunks(db, sessionId, channelCount, firstRowIndex)
    );

    if (chunks.length !== channelCount) {
      throw new LogNotFoundError();
    }

    const channelValues = chunks.map(chunk => chunk.values);
    await onBlock({ timesMs, channelValues }, rowCount);
  }

  if (tailBatches.length > 0) {
    const [timesMs, ...channelValues] = transposeBatches(
      tailBatches,
      channelCount + 1
    );
    await onBlock({ timesMs, channelValues }, rowCount);
  }
}
