import {
  customType,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text
} from 'drizzle-orm/sqlite-core';

const VALUE_BYTE_COUNT = Float64Array.BYTES_PER_ELEMENT;

/** Drizzle's own `blob()` needs Node's Buffer. */
const float64Blob = customType<{ data: Float64Array; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: values =>
    new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
  fromDriver(bytes) {
    // Copied, because a driver's buffer need not be aligned to 8 bytes.
    const values = new Float64Array(bytes.byteLength / VALUE_BYTE_COUNT);
    new Uint8Array(values.buffer).set(bytes);

    return values;
  }
});

/** Kept narrow: the list reads every row, and each append rewrites one. */
export const logSessionsTable = sqliteTable('log_sessions', {
  id: text('id').primaryKey(),
  name: text('name'),
  note: text('note').notNull(),
  startedAt: text('started_at').notNull(),
  endedAt: text('ended_at'),
  // An import stays `recording` until its last row is stored.
  state: text('state', {
    enum: ['recording', 'complete', 'interrupted']
  }).notNull(),
  source: text('source', { enum: ['recorded', 'imported'] }).notNull(),
  rowCount: integer('row_count').notNull(),
  channelCount: integer('channel_count').notNull(),
  durationMs: real('duration_ms').notNull()
});

const sessionIdColumn = text('session_id')
  .notNull()
  .references(() => logSessionsTable.id, { onDelete: 'cascade' });

/** The fields of a session that the list does not show. */
export const logDetailsTable = sqliteTable(
  'log_details',
  {
    sessionId: sessionIdColumn,
    details: text('details', { mode: 'json' }).notNull()
  },
  table => [primaryKey({ columns: [table.sessionId] })]
);

/** Consecutive values of one column. Column 0 is time, then come the channels. */
export const logChunksTable = sqliteTable(
  'log_chunks',
  {
    sessionId: sessionIdColumn,
    columnIndex: integer('column_index').notNull(),
    firstRowIndex: integer('first_row_index').notNull(),
    values: float64Blob('data').notNull()
  },
  table => [
    primaryKey({
      columns: [table.sessionId, table.columnIndex, table.firstRowIndex]
    })
  ]
);

/** The rows after the last chunk, one record per append, in row-major order. */
export const logBatchesTable = sqliteTable(
  'log_batches',
  {
    sessionId: sessionIdColumn,
    firstRowIndex: integer('first_row_index').notNull(),
    values: float64Blob('data').notNull()
  },
  table => [primaryKey({ columns: [table.sessionId, table.firstRowIndex] })]
);
