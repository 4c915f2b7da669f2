import type { Clock } from './clock';
import type { Unsubscribe } from './subscription';

/** The rejection of a wait whose signal was aborted. */
export class AbortError extends Error {}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AbortError('The signal was aborted.');
  }
}

/** A rejection handler that rethrows every error except `AbortError`. */
export function ignoreAbortError(error: unknown): void {
  if (!(error instanceof AbortError)) {
    throw error;
  }
}

/**
 * Resolves with the first event of `subscribe`, or rejects with `AbortError`
 * when `signal` aborts. Either way it unsubscribes at once.
 */
export function waitForEvent<T = void>(
  signal: AbortSignal,
  subscribe: (emit: (event: T) => void) => Unsubscribe
): Promise<T> {
  return new Promise((resolve, reject) => {
    let isSettled = false;
    let unsubscribe: Unsubscribe | null = null;

    function releaseListeners(): void {
      isSettled = true;
      signal.removeEventListener('abort', handleAbort);
      unsubscribe?.();
      unsubscribe = null;
    }

    function handleAbort(): void {
      releaseListeners();
      reject(new AbortError('The signal was aborted during a wait.'));
    }

    throwIfAborted(signal);
    signal.addEventListener('abort', handleAbort);
    unsubscribe = subscribe(event => {
      releaseListeners();
      resolve(event);
    });

    // `subscribe` can emit before it returns.
    if (isSettled) {
      releaseListeners();
    }
  });
}

export function waitForDelay(
  signal: AbortSignal,
  clock: Clock,
  delayMs: number
): Promise<void> {
  return waitForEvent(signal, emit => clock.scheduleTimeout(emit, delayMs));
}
