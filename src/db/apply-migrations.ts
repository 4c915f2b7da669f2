import migrationBundle from './migrations/migrations';
import { runInTransaction } from './run-in-transaction';
import type { SqlConnection } from './sql-connection';

/** `PRAGMA user_version` holds the number of applied migrations. */
export async function applyMigrations(
  connection: SqlConnection
): Promise<void> {
  const scripts: string[] = Object.values(migrationBundle.migrations);
  const [[userVersion]] = await connection.executeQuery(
    'PRAGMA user_version',
    []
  );
  const appliedCount = Number(userVersion);

  if (appliedCount > scripts.length) {
    throw new Error(
      `Database version ${appliedCount} is newer than the supported version ${scripts.length}.`
    );
  }

  for (let index = appliedCount; index < scripts.length; index++) {
    await runInTransaction(connection, () =>
      connection.executeScript(
        `${scripts[index]};\nPRAGMA user_version = ${index + 1};`
      )
    );
  }
}
