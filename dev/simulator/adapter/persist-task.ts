import type { CancelTimeout } from '../../../src/lib/clock';
import type { Bytes } from '../bytes';
import type { Timeline } from '../timeline';

const TICK_MS = 4;
const REPLY_TIMEOUT_MS = 100;
const MAX_REQUEST_COUNT = 64;

interface PersistTaskOptions {
  timeline: Timeline;
  getDelayMs(): number;
  sendRequest(request: Bytes): void;
}

/** Polls one controller with a list of requests, round-robin. */
export interface PersistTask {
  addRequest(request: Bytes): void;
  clearRequests(): void;
  setEnabled(isEnabled: boolean): void;
  handleReply(): void;
  /** Accounts for the idle time so far. Call it before the delay changes. */
  skipIdleCycles(): void;
}

function floorToTick(timeMs: number): number {
  return Math.floor(timeMs / TICK_MS) * TICK_MS;
}

/**
 * The firmware's task loops forever: it waits for a reply or a timeout, sends
 * the next request, and sleeps until its deadline. Idle cycles are computed
 * here instead of run, so that an idle adapter holds no timer.
 */
export function createPersistTask({
  timeline,
  getDelayMs,
  sendRequest
}: PersistTaskOptions): PersistTask {
  let requests: Bytes[] = [];
  let nextIndex = 0;
  let isEnabled = false;
  let sleepEndMs = floorToTick(timeline.getTimeMs());
  let deadlineMs = 0;
  let replyTimeMs: number | null = null;
  let cancelWake: CancelTimeout | null = null;

  function getWakeMs(): number {
    return replyTimeMs === null
      ? floorToTick(sleepEndMs) + REPLY_TIMEOUT_MS
      : Math.max(sleepEndMs, replyTimeMs);
  }

  function suspendTask(wakeMs: number, durationMs: number): void {
    replyTimeMs = null;
    sleepEndMs = Math.max(
      wakeMs,
      floorToTick(wakeMs) + floorToTick(durationMs)
    );
  }

  function sendNextRequest(): void {
    const wakeMs = timeline.getTimeMs();
    const wholeMs = Math.floor(wakeMs);
    const delayMs = getDelayMs();
    deadlineMs = Math.max(Math.min(deadlineMs, wholeMs) + delayMs, wholeMs + 1);
    suspendTask(wakeMs, deadlineMs - wholeMs);
    nextIndex %= requests.length;
    sendRequest(requests[nextIndex]);
    nextIndex += 1;
    scheduleWake();
  }

  function scheduleWake(): void {
    cancelWake?.();
    cancelWake =
      isEnabled && requests.length > 0
        ? timeline.scheduleAt(getWakeMs(), sendNextRequest)
        : null;
  }

  function skipIdleCycles(): void {
    const elapsedMs = timeline.getTimeMs() - getWakeMs();

    if (cancelWake !== null || elapsedMs <= 0) {
      return;
    }

    const delayMs = getDelayMs();
    const cycleMs = REPLY_TIMEOUT_MS + floorToTick(delayMs);
    const lastWakeMs = getWakeMs() + Math.floor(elapsedMs / cycleMs) * cycleMs;
    deadlineMs = Math.floor(lastWakeMs) + delayMs;
    suspendTask(lastWakeMs, delayMs);
  }

  return {
    addRequest(request) {
      if (requests.length < MAX_REQUEST_COUNT) {
        requests.push(request);
      }
    },
    clearRequests() {
      requests = [];
      nextIndex = 0;
      scheduleWake();
    },
    setEnabled(value) {
      skipIdleCycles();
      isEnabled = value;
      scheduleWake();
    },
    handleReply() {
      skipIdleCycles();
      replyTimeMs ??= timeline.getTimeMs();
      scheduleWake();
    },
    skipIdleCycles
  };
}
