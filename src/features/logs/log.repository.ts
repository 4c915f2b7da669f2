import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../../db/database';
import { UserError } from '../../lib/errors';
import type {
  LogBlock,
  LogColumns,
  LogSession,
  LogSummary,
  LogWriter,
  NewLogSession,
  ReadImportedLog,
  RoleOverrides
} from './log.types';
import { openStoredColumns, readStoredBlocks } from './storage/log-reader';
import {
  createEmptySummary,
  deleteAllSessions,
  deleteSession,
  insertDetails,
  insertSummary,
  recoverSessions,
  selectSession,
  selectSummaries,
  updateDetails,
  updateSummary
} from './storage/log-sessions';
import { createLogWriter } from './storage/log-writer';
import { storeImportedLog } from './storage/store-imported-log';

export type LogLabel = Pick<LogSummary, 'name' | 'note'>;

export interface LogRepository {
  /** Newest first. A recording session's summary follows each append. */
  store: StoreApi<{ summaries: readonly LogSummary[] }>;
  createSession(session: NewLogSession): Promise<LogWriter>;
  /** Stores the whole log or, when `readLog` or a write rejects, nothing. */
  importSession(readLog: ReadImportedLog): Promise<LogSummary>;
  /** Resolves to null when there is no such session. */
  getSession(id: string): Promise<LogSession | null>;
  /** Of a recording session, opens the rows that are stored so far. */
  openColumns(id: string): Promise<LogColumns>;
  /** Passes every row to `onBlock`, in order, a few thousand at a time. */
  readBlocks(
    id: string,
    onBlock: (block: LogBlock, totalRowCount: number) => Promise<void>
  ): Promise<void>;
  updateLabel(id: string, label: LogLabel): Promise<void>;
  updateRoleOverrides(id: string, roleOverrides: RoleOverrides): Promise<void>;
  /** Rejects while the session is recording. */
  deleteSession(id: string): Promise<void>;
  /** Stop the recorder first: its next append would reject. */
  deleteAll(): Promise<void>;
}

export async function openLogRepository(
  database: Database
): Promise<LogRepository> {
  await database.write(recoverSessions);

  const initialSummaries = await database.read(selectSummaries);
  const store: LogRepository['store'] = createStore(() => ({
    summaries: initialSummaries as readonly LogSummary[]
  }));

  function addSummary(summary: LogSummary): void {
    const summaries = [...store.getState().summaries];
    const index = summaries.findIndex(
      other => other.startedAt <= summary.startedAt
    );
    summaries.splice(index === -1 ? summaries.length : index, 0, summary);
    store.setState({ summaries });
  }

  function changeSummary(id: string, changes: Partial<LogSummary>): void {
    const summaries = store.getState().summaries.slice();
    const index = summaries.findIndex(summary => summary.id === id);

    if (index !== -1) {
      summaries[index] = { ...summaries[index], ...changes };
      store.setState({ summaries });
    }
  }

  return {
    store,
    async createSession({ name, startedAt, source, ...details }) {
      const summary = {
        ...createEmptySummary(source),
        name,
        startedAt,
        channelCount: details.channels.length
      };

      await database.write(async db => {
        await insertSummary(db, summary);
        await insertDetails(db, summary.id, {
          ...details,
          isTimeRebuilt: false,
          roleOverrides: {}
        });
      });
      addSummary(summary);

      return createLogWriter(database, summary, changes =>
        changeSummary(summary.id, changes)
      );
    },
    async importSession(readLog) {
      const summary = await storeImportedLog(database, readLog);
      addSummary(summary);

      return summary;
    },
    getSession: id => database.read(db => selectSession(db, id)),
    openColumns: id => openStoredColumns(database, id),
    readBlocks: (id, onBlock) => readStoredBlocks(database, id, onBlock),
    async updateLabel(id, label) {
      await database.write(db => updateSummary(db, id, label));
      changeSummary(id, label);
    },
    updateRoleOverrides: (id, roleOverrides) =>
      database.write(db => updateDetails(db, id, { roleOverrides })),
    async deleteSession(id) {
      const summary = store.getState().summaries.find(other => other.id === id);

      if (summary?.state === 'recording') {
        throw new UserError('This log is still recording. Stop it first.');
      }

      await database.write(db => deleteSession(db, id));
      store.setState(({ summaries }) => ({
        summaries: summaries.filter(other => other.id !== id)
      }));
    },
    async deleteAll() {
      await database.write(deleteAllSessions);
      store.setState({ summaries: [] });
    }
  };
}
