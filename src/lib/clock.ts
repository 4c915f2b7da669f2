export type CancelTimeout = () => void;

/** Time source of everything outside the UI, so that tests can control it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. Can jump; use it for dates only. */
  getEpochMs(): number;
  /** Milliseconds since an arbitrary origin. Never decreases. */
  getMonotonicMs(): number;
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);

    return () => clearTimeout(timeoutId);
  }
};
