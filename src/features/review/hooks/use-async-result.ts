import { useCallback, useEffect, useState } from 'react';
import { getErrorMessage } from '../../../lib/errors';

export interface AsyncResult<T> {
  /** The latest result. It stays while the next one loads. */
  value: T | undefined;
  errorMessage: string | null;
  reload: () => void;
}

/** Calls the memoized `load` when it changes, and ignores outdated results. */
export function useAsyncResult<T>(load: () => Promise<T>): AsyncResult<T> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<Omit<AsyncResult<T>, 'reload'>>({
    value: undefined,
    errorMessage: null
  });
  const reload = useCallback(() => setAttemptCount(count => count + 1), []);

  useEffect(() => {
    let isCurrent = true;

    load().then(
      value => isCurrent && setResult({ value, errorMessage: null }),
      error =>
        isCurrent &&
        setResult({ value: undefined, errorMessage: getErrorMessage(error) })
    );

    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  return { ...result, reload };
}
