import type { FileService } from '../../src/platform/services';
import { createMemoryInputFile } from '../memory-input-file';

export interface MemoryFiles {
  /** The file that the user picks. Null cancels the picker. */
  pickerFile: { name: string; content: string | Uint8Array } | null;
  /** The files that were created and not deleted. */
  exportedFiles: { name: string; text: string; isShared: boolean }[];
  freeByteCount: number;
}

export function createMemoryFileService(files: MemoryFiles): FileService {
  return {
    pickFile: async () =>
      files.pickerFile &&
      createMemoryInputFile(files.pickerFile.name, files.pickerFile.content),
    async createCsvFile(name) {
      const file = { name, text: '', isShared: false };
      files.exportedFiles.push(file);

      return {
        appendText: async text => void (file.text += text),
        share: async () => void (file.isShared = true),
        async discard() {
          files.exportedFiles = files.exportedFiles.filter(
            other => other !== file
          );
        }
      };
    },
    deleteTemporaryFiles: async () => void (files.exportedFiles = []),
    getFreeByteCount: () => files.freeByteCount
  };
}
