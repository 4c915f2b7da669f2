import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../../lib/errors';
import { useServices } from '../../../platform/services.context';
import {
  ImportOutcomeDialog,
  type ImportOutcome
} from '../components/import-outcome-dialog';
import { importLog } from '../csv/import-log';
import { useLogRepository } from '../logs.context';
import { useTransfer } from './use-transfer';

interface LogImport {
  /** Lets the user pick a file, imports it and shows the outcome. */
  pickAndImportLog(): Promise<void>;
  /** Render this anywhere in the screen. */
  importDialog: ReactNode;
}

export function useLogImport(
  onOpenLog: (sessionId: string) => void
): LogImport {
  const repository = useLogRepository();
  const { files, clock } = useServices();
  const { runTransfer, progressDialog } = useTransfer('Importing log');
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  async function pickAndImportLog(): Promise<void> {
    try {
      const file = await files.pickFile();

      if (file) {
        setOutcome(
          await runTransfer(control =>
            importLog(file, { repository, clock, ...control })
          )
        );
      }
    } catch (error) {
      setOutcome({ errorMessage: getErrorMessage(error) });
    }
  }

  return {
    pickAndImportLog,
    importDialog: outcome ? (
      <ImportOutcomeDialog
        outcome={outcome}
        onOpenLog={onOpenLog}
        onClose={() => setOutcome(null)}
      />
    ) : (
      progressDialog
    )
  };
}
