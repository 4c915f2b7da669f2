import { and, desc, eq } from 'drizzle-orm';
import { nanoid } from 'nanoid/non-secure';
import type { QueryBuilder } from '../../../db/database';
import { logDetailsTable, logSessionsTable } from '../../../db/schema/logs';
import { UserError } from '../../../lib/errors';
import type { LogDetails, LogSession, LogSummary } from '../log.types';

export class LogNotFoundError extends UserError {
  constructor() {
    super('This log has been deleted.');
  }
}

export function createEmptySummary(source: LogSummary['source']): LogSummary {
  return {
    id: nanoid(),
    name: null,
    note: '',
    startedAt: '',
    endedAt: null,
    state: 'recording',
    source,
    rowCount: 0,
    channelCount: 0,
    durationMs: 0
  };
}

/** Cleans up after an app that was killed while importing or recording. */
export async function recoverSessions(db: QueryBuilder): Promise<void> {
  const isRecording = eq(logSessionsTable.state, 'recording');

  await db
    .delete(logSessionsTable)
    .where(and(isRecording, eq(logSessionsTable.source, 'imported')));
  await db
    .update(logSessionsTable)
    .set({ state: 'interrupted' })
    .where(isRecording);
}

export function selectSummaries(db: QueryBuilder): Promise<LogSummary[]> {
  return db
    .select()
    .from(logSessionsTable)
    .orderBy(desc(logSessionsTable.startedAt));
}

export async function selectSession(
  db: QueryBuilder,
  sessionId: string
): Promise<LogSession | null> {
  const [record] = await db
    .select({ summary: logSessionsTable, details: logDetailsTable.details })
    .from(logSessionsTable)
    .innerJoin(
      logDetailsTable,
      eq(logDetailsTable.sessionId, logSessionsTable.id)
    )
    .where(eq(logSessionsTable.id, sessionId));

  return record
    ? { ...record.summary, ...(record.details as LogDetails) }
    : null;
}

export async function insertSummary(
  db: QueryBuilder,
  summary: LogSummary
): Promise<void> {
  await db.insert(logSessionsTable).values(summary);
}

export async function updateSummary(
  db: QueryBuilder,
  sessionId: string,
  changes: Partial<LogSummary>
): Promise<void> {
  await db
    .update(logSessionsTable)
    .set(changes)
    .where(eq(logSessionsTable.id, sessionId));
}

export async function insertDetails(
  db: QueryBuilder,
  sessionId: string,
  details: LogDetails
): Promise<void> {
  await db.insert(logDetailsTable).values({ sessionId, details });
}

export async function updateDetails(
  db: QueryBuilder,
  sessionId: string,
  changes: Partial<LogDetails>
): Promise<void> {
  const isSession = eq(logDetailsTable.sessionId, sessionId);
  const [record] = await db.select().from(logDetailsTable).where(isSession);

  if (!record) {
    throw new LogNotFoundError();
  }

  await db
    .update(logDetailsTable)
    .set({ details: { ...(record.details as LogDetails), ...changes } })
    .where(isSession);
}

/** The session's details and rows are deleted by their foreign keys. */
export async function deleteSession(
  db: QueryBuilder,
  sessionId: string
): Promise<void> {
  await db.delete(logSessionsTable).where(eq(logSessionsTable.id, sessionId));
}

export async function deleteAllSessions(db: QueryBuilder): Promise<void> {
  await db.delete(logSessionsTable);
}
