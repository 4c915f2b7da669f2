import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode
} from 'react';
import { AbortError } from '../../../lib/cancellation';
import { ProgressDialog } from '../components/progress-dialog';
import type { TransferControl } from '../log.types';

/** A short log is done before the dialog would have faded in. */
const DIALOG_DELAY_MS = 200;

interface Transfer {
  /** Resolves to null when the user cancels, or while another is running. */
  runTransfer<T>(
    task: (control: TransferControl) => Promise<T>
  ): Promise<T | null>;
  progressDialog: ReactNode;
}

/** Runs an import or export behind a progress dialog. Unmounting cancels it. */
export function useTransfer(title: string): Transfer {
  const controllerRef = useRef<AbortController | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [percent, setPercent] = useState(0);
  const cancelTransfer = useCallback(() => controllerRef.current?.abort(), []);

  useEffect(() => cancelTransfer, [cancelTransfer]);

  const runTransfer = useCallback<Transfer['runTransfer']>(async task => {
    if (controllerRef.current) {
      return null;
    }

    controllerRef.current = new AbortController();
    const timeoutId = setTimeout(() => setIsDialogOpen(true), DIALOG_DELAY_MS);

    try {
      return await task({
        signal: controllerRef.current.signal,
        onProgress: fraction => setPercent(Math.floor(fraction * 100))
      });
    } catch (error) {
      if (error instanceof AbortError) {
        return null;
      }

      throw error;
    } finally {
      clearTimeout(timeoutId);
      controllerRef.current = null;
      setIsDialogOpen(false);
      setPercent(0);
    }
  }, []);

  return {
    runTransfer,
    progressDialog: isDialogOpen && (
      <ProgressDialog
        title={title}
        percent={percent}
        onCancel={cancelTransfer}
      />
    )
  };
}
