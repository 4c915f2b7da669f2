import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../../db/sql-connection';
import { ignoreRejection } from '../../lib/errors';

const INT64_LIMIT = 2 ** 63;

/**
 * On Android, expo-sqlite binds every whole number as a 64-bit integer, which
 * clamps a larger one such as 3.4e38. A REAL column converts its text back.
 */
function encodeParameter(value: SqlValue): SqlValue {
  return typeof value === 'number' && Math.abs(value) >= INT64_LIMIT
    ? String(value)
    : value;
}

export async function openExpoSqlConnection(
  databaseName: string
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);

  return {
    executeScript: script => database.execAsync(script),
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);

      try {
        const result = await statement.executeForRawResultAsync<
          Record<string, SqlValue>
        >(parameters.map(encodeParameter));

        return await result.getAllAsync();
      } finally {
        // After a failed step this rejects too, and would hide the step's error.
        await statement.finalizeAsync().catch(ignoreRejection);
      }
    }
  };
}
