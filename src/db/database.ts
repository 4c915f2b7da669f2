import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createTaskQueue } from '../lib/task-queue';
import { applyMigrations } from './apply-migrations';
import { runInTransaction } from './run-in-transaction';
import type { SqlConnection, SqlValue } from './sql-connection';

export type QueryBuilder = SqliteRemoteDatabase;

/**
 * All access goes through one queue, because a statement that ran while a
 * transaction is open would join it and be lost on rollback. A task must not
 * call `read` or `write` itself: it would wait for its own completion.
 */
export interface Database {
  read<T>(task: (db: QueryBuilder) => Promise<T>): Promise<T>;
  /** Runs `task` in a transaction. */
  write<T>(task: (db: QueryBuilder) => Promise<T>): Promise<T>;
  /** Rewrites the file without deleted content and returns the free space. */
  compact(): Promise<void>;
}

export async function openDatabase(
  connection: SqlConnection
): Promise<Database> {
  // auto_vacuum lets a deleted log free device space; it must precede the tables.
  await connection.executeScript(
    'PRAGMA auto_vacuum = FULL; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;'
  );
  await applyMigrations(connection);

  const enqueueTask = createTaskQueue();
  const db = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.executeQuery(sql, parameters);

    return { rows: method === 'get' ? rows[0] : rows };
  });

  return {
    read: task => enqueueTask(() => task(db)),
    write: task =>
      enqueueTask(() => runInTransaction(connection, () => task(db))),
    compact: () =>
      enqueueTask(() =>
        connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')
      )
  };
}
