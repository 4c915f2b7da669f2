import type { SqlConnection } from './sql-connection';
import { ignoreRejection } from '../lib/errors';

export async function runInTransaction<T>(
  connection: SqlConnection,
  task: () => Promise<T>
): Promise<T> {
  await connection.executeScript('BEGIN');

  try {
    const result = await task();
    await connection.executeScript('COMMIT');

    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and ROLLBACK then fails.
    await connection.executeScript('ROLLBACK').catch(ignoreRejection);

    throw error;
  }
}
