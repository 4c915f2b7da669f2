import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { Dialog } from '../../../components/ui/dialog';
import { getErrorMessage } from '../../../lib/errors';
import { useServices } from '../../../platform/services.context';
import {
  ImportSheet,
  type ImportSource
} from '../components/import/import-sheet';
import { readPidFile } from '../csv/pid-file';
import { usePidList } from '../pid-list.context';

interface PidImport {
  /** Opens the file picker, and then the preview of the picked file. */
  startImport(): Promise<void>;
  /** The preview and the error dialog. Render it anywhere in the screen. */
  importOverlay: ReactElement;
}

export function usePidImport(): PidImport {
  const { files } = useServices();
  const pidList = usePidList();
  // `source` outlives `isOpen`, so that the sheet keeps its content as it closes.
  const [source, setSource] = useState<ImportSource | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function startImport(): Promise<void> {
    try {
      const inputFile = await files.pickFile();

      if (inputFile) {
        setSource({
          fileName: inputFile.name,
          file: await readPidFile(inputFile),
          listedPids: pidList.store.getState().pids
        });
        setIsOpen(true);
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const importOverlay = (
    <>
      {source && (
        <ImportSheet
          source={source}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
      {errorMessage !== null && (
        <Dialog
          title="PIDs not imported"
          message={errorMessage}
          onDismiss={() => setErrorMessage(null)}
        >
          <Button
            label="OK"
            variant="secondary"
            onPress={() => setErrorMessage(null)}
          />
        </Dialog>
      )}
    </>
  );

  return { startImport, importOverlay };
}
