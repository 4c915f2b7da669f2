import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const pidsTable = sqliteTable('pids', {
  id: text('id').primaryKey(),
  sortIndex: integer('sort_index').notNull(),
  name: text('name').notNull(),
  variable: text('variable').notNull().unique(),
  mode: text('mode', { enum: ['22', '3E', 'calculated'] }).notNull(),
  controller: text('controller', {
    enum: ['engine', 'transmission']
  }).notNull(),
  identifierHex: text('identifier_hex').notNull(),
  byteLength: integer('byte_length').notNull(),
  signed: integer('signed', { mode: 'boolean' }).notNull(),
  byteOrder: text('byte_order', { enum: ['big', 'little'] }).notNull(),
  valueType: text('value_type', { enum: ['integer', 'float32'] }).notNull(),
  scale: real('scale').notNull(),
  offset: real('offset').notNull(),
  expression: text('expression'),
  unit: text('unit').notNull(),
  isUnitFixed: integer('is_unit_fixed', { mode: 'boolean' }).notNull(),
  decimalPlaces: integer('decimal_places'),
  rangeMin: real('range_min').notNull(),
  rangeMax: real('range_max').notNull(),
  warnMin: real('warn_min'),
  warnMax: real('warn_max'),
  tabField: text('tab_field').notNull(),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
  isPriority: integer('is_priority', { mode: 'boolean' }).notNull()
});
