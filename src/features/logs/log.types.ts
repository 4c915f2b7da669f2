import type { Calibration } from '../../lib/calibration';
import type { Channel } from '../../lib/channel';

export const MAX_LOG_ROW_COUNT = 200_000;

export type LogState = 'recording' | 'complete' | 'interrupted';

/** A snapshot of a PID, or a column of an imported log. */
export interface LogChannel extends Channel {
  /** Null in an imported log. */
  pidId: string | null;
}

/** What the Logs list shows of a session. */
export interface LogSummary {
  id: string;
  /** The user's name for the log, or the name of the imported file. */
  name: string | null;
  note: string;
  startedAt: string;
  endedAt: string | null;
  state: LogState;
  source: 'recorded' | 'imported';
  rowCount: number;
  channelCount: number;
  /** The time of the last row. */
  durationMs: number;
}

/** The user's corrections: channel indexes by the name of an analysis role. */
export type RoleOverrides = Readonly<
  Partial<Record<string, readonly number[]>>
>;

export interface LogDetails {
  channels: readonly LogChannel[];
  equation: string;
  calibration: Calibration | null;
  /** True when the imported time column repeated and was spread evenly. */
  isTimeRebuilt: boolean;
  roleOverrides: RoleOverrides;
}

export type LogSession = LogSummary & LogDetails;

export type NewLogSession = Pick<
  LogSession,
  'name' | 'startedAt' | 'source' | 'channels' | 'equation' | 'calibration'
>;

export interface LogRow {
  /** Milliseconds from the first row. Strictly increasing. */
  timeMs: number;
  /** One value per channel. NaN is unread. */
  values: Float64Array;
}

/** Appends to one session. Calls are applied in order. */
export interface LogWriter {
  sessionId: string;
  /** Stores all of `rows` or, when it rejects, none of them. */
  appendRows(rows: readonly LogRow[]): Promise<void>;
  finish(state: 'complete' | 'interrupted', endedAt: string): Promise<void>;
}

/** Read access to the columns of one log, stored or in memory. */
export interface LogColumns {
  channels: readonly LogChannel[];
  /** Milliseconds from the first row. Strictly increasing. */
  timesMs: Float64Array;
  /** Resolves to one value per entry of `timesMs`. NaN is unread. */
  readChannel(channelIndex: number): Promise<Float64Array>;
}

/** Consecutive rows of a log, by column. All arrays have the same length. */
export interface LogBlock {
  timesMs: Float64Array;
  channelValues: readonly Float64Array[];
}

/** What is known of an imported log once its last row has been read. */
export interface ImportedLog extends Pick<
  LogSession,
  'name' | 'startedAt' | 'channels' | 'calibration' | 'isTimeRebuilt'
> {
  timesMs: Float64Array;
}

/** Takes the next rows of an import, as one array per channel. */
export type AppendChannelValues = (
  channelValues: readonly Float64Array[]
) => Promise<void>;

/** Reads a whole log, passing its values to `append` as it goes. */
export type ReadImportedLog = (
  append: AppendChannelValues
) => Promise<ImportedLog>;

/** Lets the user follow and cancel an import or an export. */
export interface TransferControl {
  signal: AbortSignal;
  /** Takes the share that is done, from 0 to 1. */
  onProgress(fraction: number): void;
}
