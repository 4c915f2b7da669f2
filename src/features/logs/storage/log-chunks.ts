import { and, eq, inArray, lt, type SQL } from 'drizzle-orm';
import type { QueryBuilder } from '../../../db/database';
import { logBatchesTable, logChunksTable } from '../../../db/schema/logs';
import type { LogRow } from '../log.types';

/** A chunk is written once this many rows have accumulated. */
export const CHUNK_ROW_COUNT = 2048;

export const TIME_COLUMN_INDEX = 0;
export const FIRST_CHANNEL_COLUMN_INDEX = 1;

type Chunk = Omit<typeof logChunksTable.$inferSelect, 'sessionId'>;

/** Packs rows in row-major order, each as its time and then its values. */
export function encodeBatch(
  rows: readonly LogRow[],
  columnCount: number
): Float64Array {
  const batch = new Float64Array(rows.length * columnCount);

  rows.forEach(({ timeMs, values }, rowIndex) => {
    if (values.length !== columnCount - 1) {
      throw new Error(
        `Row ${rowIndex} has ${values.length} values, expected ${columnCount - 1}.`
      );
    }

    batch[rowIndex * columnCount] = timeMs;
    batch.set(values, rowIndex * columnCount + FIRST_CHANNEL_COLUMN_INDEX);
  });

  return batch;
}

export function countValues(arrays: readonly Float64Array[]): number {
  return arrays.reduce((sum, array) => sum + array.length, 0);
}

export function extractColumn(
  batches: readonly Float64Array[],
  columnIndex: number,
  columnCount: number
): Float64Array {
  const column = new Float64Array(countValues(batches) / columnCount);
  let rowIndex = 0;

  for (const batch of batches) {
    for (let index = columnIndex; index < batch.length; index += columnCount) {
      column[rowIndex++] = batch[index];
    }
  }

  return column;
}

export function transposeBatches(
  batches: readonly Float64Array[],
  columnCount: number
): Float64Array[] {
  return Array.from({ length: columnCount }, (_, columnIndex) =>
    extractColumn(batches, columnIndex, columnCount)
  );
}

export async function insertChunks(
  db: QueryBuilder,
  sessionId: string,
  chunks: readonly Chunk[]
): Promise<void> {
  await db
    .insert(logChunksTable)
    .values(chunks.map(chunk => ({ sessionId, ...chunk })));
}

function selectChunks(
  db: QueryBuilder,
  sessionId: string,
  conditions: SQL[]
): Promise<Chunk[]> {
  return db
    .select()
    .from(logChunksTable)
    .where(and(eq(logChunksTable.sessionId, sessionId), ...conditions))
    .orderBy(logChunksTable.columnIndex, logChunksTable.firstRowIndex);
}

/** Selects the chunks of one column that start before `endRowIndex`, in order. */
export function selectColumnChunks(
  db: QueryBuilder,
  sessionId: string,
  columnIndex: number,
  endRowIndex: number
): Promise<Chunk[]> {
  return selectChunks(db, sessionId, [
    eq(logChunksTable.columnIndex, columnIndex),
    lt(logChunksTable.firstRowIndex, endRowIndex)
  ]);
}

/** Selects each column's chunk that starts at `firstRowIndex`, in order. */
export function selectBlockChunks(
  db: QueryBuilder,
  sessionId: string,
  columnCount: number,
  firstRowIndex: number
): Promise<Chunk[]> {
  // Listing the columns lets SQLite seek the primary key instead of scanning.
  const columnIndexes = Array.from(
    { length: columnCount },
    (_, index) => index
  );

  return selectChunks(db, sessionId, [
    inArray(logChunksTable.columnIndex, columnIndexes),
    eq(logChunksTable.firstRowIndex, firstRowIndex)
  ]);
}

export async function selectBatches(
  db: QueryBuilder,
  sessionId: string
): Promise<Float64Array[]> {
  const records = await db
    .select({ values: logBatchesTable.values })
    .from(logBatchesTable)
    .where(eq(logBatchesTable.sessionId, sessionId))
    .orderBy(logBatchesTable.firstRowIndex);

  return records.map(record => record.values);
}
