import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../../db/sql-connection';
import { ignoreRejection } from '../../lib/errors';

export async function openExpoSqlConnection(
  databaseName: string
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);

  return {
    executeScript: script => database.execAsync(script),
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);

      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            parameters
          );

        return await result.getAllAsync();
      } finally {
        // After a failed step this rejects too, and would hide the step's error.
        await statement.finalizeAsync().catch(ignoreRejection);
      }
    }
  };
}
