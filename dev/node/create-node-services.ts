import BetterSqlite3, { type Database } from 'better-sqlite3';
import type { Clock } from '../../src/lib/clock';
import type {
  KeyValueStorage,
  Orientation,
  Services
} from '../../src/platform/services';
import type { AdapterTransport } from '../../src/protocol/adapter-transport';
import {
  createMemoryFileService,
  type MemoryFiles
} from './memory-file-service';
import { createNodeSqlConnection } from './sqlite-connection';

/** A stand-in phone. Services that share one see the same data, as after a restart. */
export interface NodePhone {
  sqlite: Database;
  storedItems: Map<string, string>;
  files: MemoryFiles;
  orientation: Orientation;
  wakeLockCount: number;
  isBackgroundServiceRunning: boolean;
  systemSettingsOpenCount: number;
}

export function createNodePhone(databasePath: string = ':memory:'): NodePhone {
  return {
    sqlite: new BetterSqlite3(databasePath),
    storedItems: new Map(),
    files: {
      pickerFile: null,
      exportedFiles: [],
      freeByteCount: 10 * 1024 ** 3
    },
    orientation: 'portrait',
    wakeLockCount: 0,
    isBackgroundServiceRunning: false,
    systemSettingsOpenCount: 0
  };
}

function createMemoryStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key)
  };
}

interface NodeServicesOptions {
  clock: Clock;
  transport: AdapterTransport;
  phone?: NodePhone;
}

export function createNodeServices({
  clock,
  transport,
  phone = createNodePhone()
}: NodeServicesOptions): Services {
  return {
    clock,
    transport,
    storage: createMemoryStorage(phone.storedItems),
    files: createMemoryFileService(phone.files),
    display: {
      lockOrientation: async orientation =>
        void (phone.orientation = orientation),
      acquireWakeLock() {
        phone.wakeLockCount++;

        return () => void phone.wakeLockCount--;
      }
    },
    background: {
      start: async () => void (phone.isBackgroundServiceRunning = true),
      stop: async () => void (phone.isBackgroundServiceRunning = false)
    },
    openSqlConnection: async () => createNodeSqlConnection(phone.sqlite),
    openSystemSettings: async () => void phone.systemSettingsOpenCount++
  };
}
