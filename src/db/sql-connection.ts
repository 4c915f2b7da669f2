export type SqlValue = string | number | Uint8Array | null;

/** The part of a SQLite driver that the app uses. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
