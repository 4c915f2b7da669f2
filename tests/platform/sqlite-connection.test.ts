import Database from 'better-sqlite3';
import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoSqlConnection } from '../../src/platform/phone/sqlite-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const MAX_INT64 = 2n ** 63n - 1n;

/** Converts a whole number as Kotlin's `Double.toLong` does. */
function convertAndroidParameter(value) {
  if (!Number.isInteger(value)) {
    return value;
  }

  return Math.abs(value) > MAX_INT64
    ? BigInt(Math.sign(value)) * MAX_INT64
    : BigInt(value);
}

function createAndroidDatabase() {
  const database = new Database(':memory:');

  return {
    execAsync: async script => void database.exec(script),
    prepareAsync: async sql => ({
      executeForRawResultAsync: async parameters => ({
        getAllAsync: async () =>
          database
            .prepare(sql)
            .raw()
            .all(parameters.map(convertAndroidParameter))
      }),
      finalizeAsync: async () => {}
    })
  };
}

it.each([0.1, 7000, 1e19, -1e19, 3.4e38])(
  'stores %p unchanged on Android',
  async value => {
    openDatabaseAsync.mockResolvedValue(createAndroidDatabase());
    const connection = await openExpoSqlConnection('test.db');
    await connection.executeScript('CREATE TABLE limits (value REAL)');

    expect(
      await connection.executeQuery(
        'INSERT INTO limits VALUES (?) RETURNING value',
        [value]
      )
    ).toEqual([[value]]);
  }
);
