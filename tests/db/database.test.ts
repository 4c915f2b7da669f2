import BetterSqlite3 from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { createNodeSqlConnection } from '../../dev/node/sqlite-connection';
import { openDatabase } from '../../src/db/database';

async function openWithTable() {
  const sqlite = new BetterSqlite3(':memory:');
  const database = await openDatabase(createNodeSqlConnection(sqlite));
  sqlite.exec('CREATE TABLE numbers (value INTEGER)');

  return {
    sqlite,
    database,
    readNumbers: () => sqlite.prepare('SELECT value FROM numbers').pluck().all()
  };
}

it('rolls back a failed write and keeps a concurrent one', async () => {
  const { database, readNumbers } = await openWithTable();

  await Promise.allSettled([
    database.write(async db => {
      await db.run(sql`INSERT INTO numbers VALUES (1)`);
      throw new Error('Task failed.');
    }),
    database.write(db => db.run(sql`INSERT INTO numbers VALUES (2)`))
  ]);

  expect(readNumbers()).toEqual([2]);
});

it('keeps the data when it is opened again', async () => {
  const { sqlite, readNumbers } = await openWithTable();
  sqlite.exec('INSERT INTO numbers VALUES (7)');

  await openDatabase(createNodeSqlConnection(sqlite));

  expect(readNumbers()).toEqual([7]);
});

it('refuses a database of a newer version and leaves it unchanged', async () => {
  const { sqlite } = await openWithTable();
  sqlite.pragma('user_version = 999');
  const bytesBefore = sqlite.serialize();

  await expect(openDatabase(createNodeSqlConnection(sqlite))).rejects.toThrow(
    'version 999 is newer'
  );
  expect(sqlite.serialize().subarray(100)).toEqual(bytesBefore.subarray(100));
});
