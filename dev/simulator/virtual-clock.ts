import { setImmediate as drainPromises } from 'node:timers/promises';
import type { Clock } from '../../src/lib/clock';
import { createEventQueue } from './event-queue';

const DEFAULT_START_EPOCH_MS = Date.UTC(2026, 5, 15, 12);

/** A clock that moves only when told to. Node only. */
export interface VirtualClock extends Clock {
  /** Runs each timeout that falls due, and drains promises between them. */
  advance(durationMs: number): Promise<void>;
  /**
   * Moves time without running timeouts, as when the system suspends the app.
   * The overdue timeouts run at the next `advance`.
   */
  skip(durationMs: number): void;
  getPendingTimeoutCount(): number;
}

export function createVirtualClock(
  startEpochMs: number = DEFAULT_START_EPOCH_MS
): VirtualClock {
  const timeouts = createEventQueue();
  let nowMs = 0;

  return {
    getEpochMs: () => startEpochMs + Math.floor(nowMs),
    getMonotonicMs: () => nowMs,
    scheduleTimeout: (callback, delayMs) =>
      timeouts.add(nowMs + Math.max(delayMs, 0), callback),
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      await drainPromises();

      for (
        let timeout = timeouts.takeDue(endMs);
        timeout !== null;
        timeout = timeouts.takeDue(endMs)
      ) {
        nowMs = Math.max(nowMs, timeout.dueMs);
        timeout.callback();
        await drainPromises();
      }

      nowMs = Math.max(nowMs, endMs);
    },
    skip(durationMs) {
      nowMs += durationMs;
    },
    getPendingTimeoutCount: timeouts.getCount
  };
}
