import { useCallback } from 'react';
import { getErrorMessage, UserError } from '../../lib/errors';
import { useSnackbar } from './snackbar';

/** Shows a failed action. `summary` says what failed: "The PID was not saved". */
export function useErrorReporter(): (summary: string, error: unknown) => void {
  const showSnackbar = useSnackbar();

  return useCallback(
    (summary, error) =>
      showSnackbar({
        isError: true,
        message:
          error instanceof UserError
            ? error.message
            : `${summary}: ${getErrorMessage(error)}`
      }),
    [showSnackbar]
  );
}
