import type { Database } from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '../../src/db/sql-connection';

/** Adapts better-sqlite3, for tests and benchmarks, to the app's driver interface. */
export function createNodeSqlConnection(sqlite: Database): SqlConnection {
  return {
    async executeScript(script) {
      sqlite.exec(script);
    },
    async executeQuery(sql, parameters) {
      const statement = sqlite.prepare(sql);

      if (statement.reader) {
        return statement.raw().all(parameters) as SqlValue[][];
      }

      statement.run(parameters);

      return [];
    }
  };
}
