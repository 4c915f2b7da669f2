import type { LogRepository } from '../logs/log.repository';
import type { LogColumns, LogSession } from '../logs/log.types';

export interface OpenedLog {
  session: LogSession;
  columns: LogColumns;
}

/** Resolves to null when there is no such session. */
export async function openLog(
  repository: LogRepository,
  sessionId: string
): Promise<OpenedLog | null> {
  const session = await repository.getSession(sessionId);

  return (
    session && { session, columns: await repository.openColumns(sessionId) }
  );
}
