import { useCallback, type ReactNode } from 'react';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import { useServices } from '../../../platform/services.context';
import { writeLogFile } from '../csv/export-log';
import { useLogRepository } from '../logs.context';
import { useTransfer } from './use-transfer';

interface LogExport {
  /** Writes the CSV file and opens the share sheet. Reports its own errors. */
  exportLog(sessionId: string): Promise<void>;
  /** Render this anywhere in the screen. */
  exportDialog: ReactNode;
}

export function useLogExport(): LogExport {
  const repository = useLogRepository();
  const { files } = useServices();
  const reportError = useErrorReporter();
  const { runTransfer, progressDialog } = useTransfer('Exporting log');

  const exportLog = useCallback(
    async (sessionId: string) => {
      try {
        const file = await runTransfer(control =>
          writeLogFile(sessionId, { repository, files, ...control })
        );
        await file?.share();
      } catch (error) {
        reportError('The log was not exported', error);
      }
    },
    [files, reportError, repository, runTransfer]
  );

  return { exportLog, exportDialog: progressDialog };
}
