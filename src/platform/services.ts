import type { SqlConnection } from '../db/sql-connection';
import type { Clock } from '../lib/clock';
import type { Unsubscribe } from '../lib/subscription';
import type { AdapterTransport } from '../protocol/adapter-transport';

/** A file that the user picked, read from start to end. */
export interface InputFile {
  name: string;
  sizeBytes: number;
  /** Reads at most `maxByteCount` further bytes; none at the end of the file. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
  close(): void;
}

/** A temporary file. Every one ends with `share` or `discard`. */
export interface OutputFile {
  /** Appends `text` as UTF-8. */
  appendText(text: string): Promise<void>;
  /** Closes the file and opens the system share sheet with it. */
  share(): Promise<void>;
  /** Closes and deletes the file. */
  discard(): Promise<void>;
}

export interface FileService {
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<InputFile | null>;
  createCsvFile(fileName: string): Promise<OutputFile>;
  /** Deletes shared files, picked copies and the remains of a killed export. */
  deleteTemporaryFiles(): Promise<void>;
  getFreeByteCount(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Orientation = 'portrait' | 'landscape' | 'any';

export interface DisplayService {
  lockOrientation(orientation: Orientation): Promise<void>;
  /** Keeps the screen on until the returned function is called. Calls nest. */
  acquireWakeLock(): Unsubscribe;
}

/** Keeps the app running with the screen off or in the background. */
export interface BackgroundService {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Everything that the app needs from the phone. An entry point supplies it. */
export interface Services {
  clock: Clock;
  transport: AdapterTransport;
  storage: KeyValueStorage;
  files: FileService;
  display: DisplayService;
  background: BackgroundService;
  openSqlConnection(): Promise<SqlConnection>;
  openSystemSettings(): Promise<void>;
}
