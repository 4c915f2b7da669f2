import type { CancelTimeout, Clock } from '../../lib/clock';
import { createTaskQueue } from '../../lib/task-queue';
import type { LogRepository } from '../logs/log.repository';
import type { LogRow, LogWriter, NewLogSession } from '../logs/log.types';
import type { Sample } from '../sampling/sampling.types';

/** Half of the second that a killed app may lose; the write has the other half. */
const FLUSH_INTERVAL_MS = 500;
const MAX_CONSECUTIVE_WRITE_FAILURES = 3;

interface RecordingOptions {
  logs: LogRepository;
  clock: Clock;
  session: NewLogSession;
  /** The timestamp of the first sample, which becomes time 0. */
  originTimestampMs: number;
  /** Called when writing has failed repeatedly. */
  onWriteFailure: () => void;
}

interface RecordingResult {
  /** Null when the session could not be created. */
  sessionId: string | null;
  isEveryRowStored: boolean;
}

/** One session that is being written, in batches. A failed batch is retried with the next. */
export class Recording {
  rowCount = 0;
  durationMs = 0;

  private readonly enqueueTask = createTaskQueue();
  private readonly pendingRows: LogRow[] = [];
  private writer: LogWriter | null = null;
  private lastFlushTimeMs = -Infinity;
  private cancelFlushTimeout: CancelTimeout | null = null;
  private consecutiveFailureCount = 0;

  constructor(private readonly options: RecordingOptions) {}

  appendSample({ timestampMs, values }: Sample): void {
    this.durationMs = timestampMs - this.options.originTimestampMs;
    this.rowCount++;
    this.pendingRows.push({ timeMs: this.durationMs, values });

    // Samples drive the flush, because timers can stall in the background.
    // The timeout only covers samples that stop arriving.
    if (this.durationMs - this.lastFlushTimeMs >= FLUSH_INTERVAL_MS) {
      void this.flushRows();
    } else {
      this.cancelFlushTimeout ??= this.options.clock.scheduleTimeout(
        () => void this.flushRows(),
        FLUSH_INTERVAL_MS
      );
    }
  }

  /** Stores the remaining rows and closes the session. Never rejects. */
  async finish(state: 'complete' | 'interrupted'): Promise<RecordingResult> {
    do {
      await this.flushRows();
    } while (this.pendingRows.length > 0 && !this.hasFailed());

    const sessionId = this.writer?.sessionId ?? null;
    const isEveryRowStored = this.pendingRows.length === 0;
    const endedAt = new Date(
      Date.parse(this.options.session.startedAt) + this.durationMs
    ).toISOString();

    try {
      await this.writer?.finish(
        isEveryRowStored ? state : 'interrupted',
        endedAt
      );

      return { sessionId, isEveryRowStored };
    } catch {
      // The session stays "recording" in the database until the next launch.
      return { sessionId, isEveryRowStored: false };
    }
  }

  private hasFailed(): boolean {
    return this.consecutiveFailureCount >= MAX_CONSECUTIVE_WRITE_FAILURES;
  }

  private flushRows(): Promise<void> {
    this.cancelFlushTimeout?.();
    this.cancelFlushTimeout = null;
    this.lastFlushTimeMs = this.durationMs;

    return this.enqueueTask(() => this.writePendingRows());
  }

  private async writePendingRows(): Promise<void> {
    if (this.pendingRows.length === 0 || this.hasFailed()) {
      return;
    }

    try {
      this.writer ??= await this.options.logs.createSession(
        this.options.session
      );
      const rows = this.pendingRows.slice();
      await this.writer.appendRows(rows);
      this.pendingRows.splice(0, rows.length);
      this.consecutiveFailureCount = 0;
    } catch {
      this.consecutiveFailureCount++;

      if (this.hasFailed()) {
        this.options.onWriteFailure();
      }
    }
  }
}
