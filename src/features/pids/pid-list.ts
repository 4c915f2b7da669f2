import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../../db/database';
import { UserError } from '../../lib/errors';
import { createTaskQueue } from '../../lib/task-queue';
import {
  assignSortIndexes,
  moveToIndex,
  removeWithDependents,
  replaceDefinition,
  setFlag
} from './pid-list-edits';
import { findPidListError, supportsPriority } from './pid-list-rules';
import { replacePids, selectPids } from './pid.repository';
import type { Pid, PidDefinition } from './pid.types';

export interface PidListState {
  /** In `sortIndex` order. The array's identity changes only with its content. */
  pids: readonly Pid[];
}

/**
 * Every change is stored in one transaction and then published. One that breaks
 * a rule of the list rejects with a `UserError` and changes nothing.
 */
export interface PidList {
  store: StoreApi<PidListState>;
  addPids(definitions: readonly PidDefinition[]): Promise<void>;
  /** A renamed variable is renamed in the expressions that use it too. */
  updatePid(id: string, definition: PidDefinition): Promise<void>;
  /** Also deletes the PIDs that are calculated from the deleted ones. */
  deletePids(ids: readonly string[]): Promise<void>;
  deleteAll(): Promise<void>;
  setEnabled(ids: readonly string[], enabled: boolean): Promise<void>;
  /** Ignores the PIDs that do not support priority. */
  setPriority(ids: readonly string[], isPriority: boolean): Promise<void>;
  movePid(id: string, targetIndex: number): Promise<void>;
}

export async function loadPidList(database: Database): Promise<PidList> {
  const storedPids = await selectPids(database);
  const store = createStore<PidListState>(() => ({ pids: storedPids }));
  const enqueueTask = createTaskQueue();

  function applyEdit(edit: (pids: readonly Pid[]) => Pid[]): Promise<void> {
    return enqueueTask(async () => {
      const previousPids = store.getState().pids;
      const pids = assignSortIndexes(edit(previousPids));
      const error = findPidListError(pids);

      if (error) {
        throw new UserError(error.message);
      }

      const removedPids = getDifference(previousPids, pids);
      const addedPids = getDifference(pids, previousPids);

      if (removedPids.length > 0 || addedPids.length > 0) {
        await replacePids(database, removedPids, addedPids);
        store.setState({ pids });
      }
    });
  }

  return {
    store,
    addPids: definitions =>
      applyEdit(pids => [
        ...pids,
        ...definitions.map((definition, index) => ({
          ...definition,
          id: nanoid(),
          sortIndex: pids.length + index
        }))
      ]),
    updatePid: (id, definition) =>
      applyEdit(pids => replaceDefinition(pids, id, definition)),
    deletePids: ids => applyEdit(pids => removeWithDependents(pids, ids)),
    deleteAll: () => applyEdit(() => []),
    setEnabled: (ids, enabled) =>
      applyEdit(pids =>
        setFlag(pids, pid => ids.includes(pid.id), 'enabled', enabled)
      ),
    setPriority: (ids, isPriority) =>
      applyEdit(pids =>
        setFlag(
          pids,
          pid => ids.includes(pid.id) && supportsPriority(pid),
          'isPriority',
          isPriority
        )
      ),
    movePid: (id, targetIndex) =>
      applyEdit(pids => moveToIndex(pids, id, targetIndex))
  };
}

function getDifference(pids: readonly Pid[], others: readonly Pid[]): Pid[] {
  const otherSet = new Set(others);

  return pids.filter(pid => !otherSet.has(pid));
}
