import { inArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { pidsTable } from '../../db/schema/pids';
import type { Pid } from './pid.types';

export function selectPids(database: Database): Promise<Pid[]> {
  return database.read(db =>
    db.select().from(pidsTable).orderBy(pidsTable.sortIndex)
  );
}

/** Deletes `removedPids`, then inserts `addedPids`, in one transaction. */
export function replacePids(
  database: Database,
  removedPids: Pid[],
  addedPids: Pid[]
): Promise<void> {
  const removedIds = removedPids.map(pid => pid.id);

  return database.write(async db => {
    await db.delete(pidsTable).where(inArray(pidsTable.id, removedIds));

    if (addedPids.length > 0) {
      await db.insert(pidsTable).values(addedPids);
    }
  });
}
