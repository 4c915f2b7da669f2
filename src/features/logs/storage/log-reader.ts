import type { Database } from '../../../db/database';
import {
  countValues,
  extractColumn,
  FIRST_CHANNEL_COLUMN_INDEX,
  selectBatches,
  selectBlockChunks,
  selectColumnChunks,
  TIME_COLUMN_INDEX,
  transposeBatches
} from './log-chunks';
import { LogNotFoundError, selectSession } from './log-sessions';
import type { LogBlock, LogColumns, LogSession } from '../log.types';

/**
 * A log's rows at one moment. Chunks never change once written, so these stay
 * readable while the recorder appends.
 */
interface LogSnapshot {
  session: LogSession;
  columnCount: number;
  /** The rows before this index are in chunks, and the rest in `tailBatches`. */
  chunkedRowCount: number;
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

    const columnCount = session.channelCount + 1;
    const tailBatches = await selectBatches(db, sessionId);
    const tailRowCount = countValues(tailBatches) / columnCount;

    return {
      session,
      columnCount,
      chunkedRowCount: session.rowCount - tailRowCount,
      tailBatches
    };
  });
}

export async function openStoredColumns(
  database: Database,
  sessionId: string
): Promise<LogColumns> {
  const { session, columnCount, chunkedRowCount, tailBatches } =
    await readSnapshot(database, sessionId);

  async function readColumn(columnIndex: number): Promise<Float64Array> {
    const chunks = await database.read(db =>
      selectColumnChunks(db, sessionId, columnIndex, chunkedRowCount)
    );

    if (countValues(chunks.map(chunk => chunk.values)) !== chunkedRowCount) {
      throw new LogNotFoundError();
    }

    const column = new Float64Array(session.rowCount);
    chunks.forEach(chunk => column.set(chunk.values, chunk.firstRowIndex));
    column.set(
      extractColumn(tailBatches, columnIndex, columnCount),
      chunkedRowCount
    );

    return column;
  }

  return {
    channels: session.channels,
    timesMs: await readColumn(TIME_COLUMN_INDEX),
    readChannel: channelIndex =>
      readColumn(FIRST_CHANNEL_COLUMN_INDEX + channelIndex)
  };
}

export async function readStoredBlocks(
  database: Database,
  sessionId: string,
  onBlock: (block: LogBlock, totalRowCount: number) => Promise<void>
): Promise<void> {
  const { session, columnCount, chunkedRowCount, tailBatches } =
    await readSnapshot(database, sessionId);
  const emitBlock = ([
    timesMs,
    ...channelValues
  ]: Float64Array[]): Promise<void> =>
    onBlock({ timesMs, channelValues }, session.rowCount);

  for (let rowIndex = 0; rowIndex < chunkedRowCount;) {
    const chunks = await database.read(db =>
      selectBlockChunks(db, sessionId, columnCount, rowIndex)
    );

    if (chunks.length !== columnCount) {
      throw new LogNotFoundError();
    }

    await emitBlock(chunks.map(chunk => chunk.values));
    rowIndex += chunks[0].values.length;
  }

  if (tailBatches.length > 0) {
    await emitBlock(transposeBatches(tailBatches, columnCount));
  }
}
