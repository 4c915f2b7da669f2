import type { Database } from '../../db/database';
import type { FileService } from '../../platform/services';
import type { Connection } from '../connection/connection.types';
import type { Recorder } from '../logging/recorder.types';
import type { LogRepository } from '../logs/log.repository';
import type { PidList } from '../pids/pid-list';
import type { PreferencesStore } from '../preferences/preferences.store';

interface DataOwners {
  recorder: Recorder;
  connection: Connection;
  logs: LogRepository;
  pidList: PidList;
  preferences: PreferencesStore;
  files: FileService;
  database: Database;
}

export async function resetAllData({
  recorder,
  connection,
  logs,
  pidList,
  preferences,
  files,
  database
}: DataOwners): Promise<void> {
  // The writers stop first, so that nothing is stored after the deletion.
  await recorder.stop();
  await connection.disconnect();
  await logs.deleteAll();
  await pidList.deleteAll();
  await preferences.reset();
  await files.deleteTemporaryFiles();
  await database.compact();
  recorder.store.setState(recorder.store.getInitialState());
}
