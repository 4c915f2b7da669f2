import { useCallback } from 'react';
import { useConfirmation } from '../../../components/ui/confirmation';
import { useSnackbar } from '../../../components/ui/snackbar';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import { formatCount } from '../../../lib/format';
import { getLogTitle } from '../log-format';
import type { LogSummary } from '../log.types';
import { useLogRepository } from '../logs.context';

/** Returns a function that asks, deletes the log and reports the result. */
export function useLogDeletion(): (summary: LogSummary) => Promise<void> {
  const repository = useLogRepository();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();

  return useCallback(
    async summary => {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this log?',
        message: `“${getLogTitle(summary)}” and its ${formatCount(summary.rowCount, 'row')} will be gone for good.`,
        confirmLabel: 'Delete',
        isDestructive: true
      });

      if (!isConfirmed) {
        return;
      }

      try {
        await repository.deleteSession(summary.id);
        showSnackbar({ message: 'Log deleted' });
      } catch (error) {
        reportError('The log was not deleted', error);
      }
    },
    [reportError, repository, requestConfirmation, showSnackbar]
  );
}
