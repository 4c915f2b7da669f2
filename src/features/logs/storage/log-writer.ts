import { eq } from 'drizzle-orm';
import type { Database, QueryBuilder } from '../../../db/database';
import { logBatchesTable } from '../../../db/schema/logs';
import { createTaskQueue } from '../../../lib/task-queue';
import {
  CHUNK_ROW_COUNT,
  encodeBatch,
  insertChunks,
  transposeBatches
} from './log-chunks';
import { updateSummary } from './log-sessions';
import type { LogSummary, LogWriter } from '../log.types';

/**
 * An append stores one batch, which is cheap. Once the batches hold a chunk's
 * worth of rows they are rewritten by column, so that a channel reads alone.
 */
export function createLogWriter(
  database: Database,
  { id: sessionId, channelCount }: LogSummary,
  onChange: (changes: Partial<LogSummary>) => void
): LogWriter {
  const enqueueTask = createTaskQueue();
  const columnCount = channelCount + 1;
  let rowCount = 0;
  let chunkedRowCount = 0;
  let tailBatches: Float64Array[] = [];

  async function replaceTailWithChunks(
    db: QueryBuilder,
    batches: readonly Float64Array[]
  ): Promise<void> {
    // Deleting first lets the chunks reuse the pages of the batches.
    await db
      .delete(logBatchesTable)
      .where(eq(logBatchesTable.sessionId, sessionId));
    await insertChunks(
      db,
      sessionId,
      transposeBatches(batches, columnCount).map((values, columnIndex) => ({
        columnIndex,
        firstRowIndex: chunkedRowCount,
        values
      }))
    );
  }

  async function appendBatch(batch: Float64Array): Promise<void> {
    const batches = [...tailBatches, batch];
    const changes = {
      rowCount: rowCount + batch.length / columnCount,
      durationMs: batch[batch.length - columnCount]
    };
    const isChunkFull = changes.rowCount - chunkedRowCount >= CHUNK_ROW_COUNT;

    await database.write(async db => {
      if (isChunkFull) {
        await replaceTailWithChunks(db, batches);
      } else {
        await db
          .insert(logBatchesTable)
          .values({ sessionId, firstRowIndex: rowCount, values: batch });
      }

      await updateSummary(db, sessionId, changes);
    });

    rowCount = changes.rowCount;
    chunkedRowCount = isChunkFull ? rowCount : chunkedRowCount;
    tailBatches = isChunkFull ? [] : batches;
    onChange(changes);
  }

  return {
    sessionId,
    async appendRows(rows) {
      if (rows.length > 0) {
        const batch = encodeBatch(rows, columnCount);
        await enqueueTask(() => appendBatch(batch));
      }
    },
    finish: (state, endedAt) =>
      enqueueTask(async () => {
        try {
          await database.write(async db => {
            // An interrupted log keeps its batches: the disk may be full.
            if (state === 'complete' && tailBatches.length > 0) {
              await replaceTailWithChunks(db, tailBatches);
            }

            await updateSummary(db, sessionId, { state, endedAt });
          });
          onChange({ state, endedAt });
        } catch (error) {
          // The next launch stores this state. Until then the log is deletable.
          onChange({ state: 'interrupted' });

          throw error;
        }
      })
  };
}
