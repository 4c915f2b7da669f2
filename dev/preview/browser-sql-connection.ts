import { fromByteArray, toByteArray } from 'base64-js';
import type { SqlConnection, SqlValue } from '../../src/db/sql-connection';
import { openExpoSqlConnection } from '../../src/platform/phone/sqlite-connection';

/** Starts with a Unicode noncharacter, which no typed text holds. */
const BLOB_PREFIX = '\uFDD0base64:';

function encodeValue(value: SqlValue): SqlValue {
  return value instanceof Uint8Array
    ? BLOB_PREFIX + fromByteArray(value)
    : value;
}

function decodeValue(value: SqlValue): SqlValue {
  return typeof value === 'string' && value.startsWith(BLOB_PREFIX)
    ? toByteArray(value.slice(BLOB_PREFIX.length))
    : value;
}

/**
 * Stores BLOBs as text. The web build of expo-sqlite returns a BLOB as a view of
 * WebAssembly memory that the next row overwrites; its native builds copy it.
 */
export async function openBrowserSqlConnection(
  databaseName: string
): Promise<SqlConnection> {
  const connection = await openExpoSqlConnection(databaseName);

  return {
    executeScript: connection.executeScript,
    async executeQuery(sql, parameters) {
      const rows = await connection.executeQuery(
        sql,
        parameters.map(encodeValue)
      );

      return rows.map(row => row.map(decodeValue));
    }
  };
}
