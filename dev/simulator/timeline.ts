import type { CancelTimeout, Clock } from '../../src/lib/clock';
import { createEventQueue } from './event-queue';

/** Absorbs the rounding error of converting a due time to a delay and back. */
const TIME_TOLERANCE_MS = 1e-6;

/**
 * The time of the simulated hardware, in ms since the simulator was created.
 * An event sees its exact due time however late the host's timer fires, so the
 * hardware keeps its pace on a busy or suspended host.
 */
export interface Timeline {
  /** The due time of the running event, or the host's time outside an event. */
  getTimeMs(): number;
  getHostTimeMs(): number;
  scheduleAt(dueMs: number, callback: () => void): CancelTimeout;
}

/** Uses one host timeout, which fires only on multiples of `resolutionMs`. */
export function createTimeline(clock: Clock, resolutionMs: number): Timeline {
  const originMs = clock.getMonotonicMs();
  const events = createEventQueue();
  let runningEventMs: number | null = null;
  let hostTimeout: { dueMs: number; cancel: CancelTimeout } | null = null;

  function getHostTimeMs(): number {
    return clock.getMonotonicMs() - originMs;
  }

  function runDueEvents(): void {
    const endMs = getHostTimeMs() + TIME_TOLERANCE_MS;
    hostTimeout = null;

    try {
      for (
        let event = events.takeDue(endMs);
        event !== null;
        event = events.takeDue(endMs)
      ) {
        runningEventMs = event.dueMs;
        event.callback();
      }
    } finally {
      runningEventMs = null;
      updateHostTimeout();
    }
  }

  function updateHostTimeout(): void {
    if (runningEventMs !== null) {
      return;
    }

    const nextDueMs = events.getNextDueMs();
    const dueMs =
      nextDueMs === null
        ? null
        : Math.ceil(nextDueMs / resolutionMs) * resolutionMs;

    if (dueMs === hostTimeout?.dueMs) {
      return;
    }

    hostTimeout?.cancel();
    hostTimeout =
      dueMs === null
        ? null
        : {
            dueMs,
            cancel: clock.scheduleTimeout(runDueEvents, dueMs - getHostTimeMs())
          };
  }

  return {
    getTimeMs: () => runningEventMs ?? getHostTimeMs(),
    getHostTimeMs,
    scheduleAt(dueMs, callback) {
      const removeEvent = events.add(dueMs, callback);
      updateHostTimeout();

      return () => {
        removeEvent();
        updateHostTimeout();
      };
    }
  };
}

/** Calls `callback` every `intervalMs`, until the returned function is called. */
export function repeatEvery(
  timeline: Timeline,
  intervalMs: number,
  callback: () => void
): CancelTimeout {
  let cancelNextCall = scheduleNextCall();

  function scheduleNextCall(): CancelTimeout {
    return timeline.scheduleAt(timeline.getHostTimeMs() + intervalMs, () => {
      cancelNextCall = scheduleNextCall();
      callback();
    });
  }

  return () => cancelNextCall();
}
