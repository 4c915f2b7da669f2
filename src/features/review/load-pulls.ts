import type { UnitSystem } from '../../lib/units';
import type { AnalyzedPull, PullSource } from '../analysis/analysis.types';
import { analyzeLog } from '../analysis/analyze-log';
import type { LogRepository } from '../logs/log.repository';
import type { LogSession } from '../logs/log.types';
import { openLog } from './open-log';

export interface PullReference {
  sessionId: string;
  pullIndex: number;
}

/** A pull with the log that it is read from. */
export interface LoadedPull extends PullReference, PullSource {
  session: LogSession;
  pull: AnalyzedPull;
}

export function isSamePull(
  first: PullReference,
  second: PullReference
): boolean {
  return (
    first.sessionId === second.sessionId && first.pullIndex === second.pullIndex
  );
}

/** Resolves to no pulls when there is no such session. */
export async function loadPulls(
  repository: LogRepository,
  sessionId: string,
  units: UnitSystem
): Promise<LoadedPull[]> {
  const log = await openLog(repository, sessionId);

  if (log === null) {
    return [];
  }

  const { roles, pulls } = await analyzeLog(
    log.columns,
    log.session.roleOverrides,
    units
  );

  return pulls.map((pull, pullIndex) => ({
    ...log,
    sessionId,
    pullIndex,
    roles,
    pull
  }));
}
