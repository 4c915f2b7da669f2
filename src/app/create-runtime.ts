import { openDatabase } from '../db/database';
import { createConnection } from '../features/connection/connection';
import type { Connection } from '../features/connection/connection.types';
import { createLiveValues } from '../features/dashboard/live-values';
import { keepRunningWhileArmed } from '../features/logging/keep-running';
import { createRecorder } from '../features/logging/recorder';
import type { Recorder } from '../features/logging/recorder.types';
import {
  openLogRepository,
  type LogRepository
} from '../features/logs/log.repository';
import { loadPidList, type PidList } from '../features/pids/pid-list';
import {
  loadPreferences,
  type PreferencesStore
} from '../features/preferences/preferences.store';
import { createSampler } from '../features/sampling/sampler';
import type { SampleSource } from '../features/sampling/sampling.types';
import { resetAllData } from '../features/settings/data-reset';
import { ignoreRejection } from '../lib/errors';
import type { Services } from '../platform/services';

/** The whole app below its screens. It has no dependency on React. */
export interface Runtime {
  services: Services;
  preferences: PreferencesStore;
  pidList: PidList;
  logs: LogRepository;
  samples: SampleSource;
  connection: Connection;
  recorder: Recorder;
  liveValues: ReturnType<typeof createLiveValues>;
  resetAllData(): Promise<void>;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const { clock, transport, files } = services;
  const preferences = await loadPreferences(services.storage);
  const database = await openDatabase(await services.openSqlConnection());
  const pidList = await loadPidList(database);
  const logs = await openLogRepository(database);

  const samples = createSampler({ clock, preferences, pidList });
  const connection = createConnection({
    transport,
    clock,
    preferences,
    sampler: samples
  });
  const recorder = createRecorder({
    samples,
    connection,
    pidList,
    preferences,
    logs,
    files,
    clock
  });
  const liveValues = createLiveValues({ samples, connection, pidList, clock });

  keepRunningWhileArmed(recorder, services);
  recorder.store.subscribe(({ status }) => samples.setRecorderStatus(status));
  // The files are in the cache directory, which the system also clears.
  files.deleteTemporaryFiles().catch(ignoreRejection);

  if (preferences.store.getState().autoConnect) {
    connection.connectToLastAdapter();
  }

  return {
    services,
    preferences,
    pidList,
    logs,
    samples,
    connection,
    recorder,
    liveValues,
    resetAllData: () =>
      resetAllData({
        recorder,
        connection,
        logs,
        pidList,
        preferences,
        files,
        database
      })
  };
}

/**
 * Creates the runtime once, or again after a failure. Android can remount the
 * UI while a log is running, and the new UI must find the same runtime.
 */
export function createRuntimeLoader(
  services: Services
): () => Promise<Runtime> {
  let runtimePromise: Promise<Runtime> | null = null;

  return () =>
    (runtimePromise ??= createRuntime(services).catch((error: unknown) => {
      runtimePromise = null;

      throw error;
    }));
}
