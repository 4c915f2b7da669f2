import type {
  FileService,
  InputFile,
  OutputFile
} from '../../src/platform/services';
import type { DeviceServices } from '../dev-app';
import { createMemoryInputFile } from '../memory-input-file';
import { openBrowserSqlConnection } from './browser-sql-connection';

const FREE_BYTE_COUNT = 10 * 1024 ** 3;

async function pickFile(): Promise<InputFile | null> {
  const file = await new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });

  return file
    ? createMemoryInputFile(file.name, new Uint8Array(await file.arrayBuffer()))
    : null;
}

/** A download stands in for the share sheet. */
async function createCsvFile(fileName: string): Promise<OutputFile> {
  const chunks: string[] = [];

  return {
    appendText: async text => void chunks.push(text),
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(chunks, { type: 'text/csv' }));
      link.download = fileName;
      link.click();
    },
    discard: async () => void chunks.splice(0)
  };
}

const files: FileService = {
  pickFile,
  createCsvFile,
  deleteTemporaryFiles: async () => {},
  getFreeByteCount: () => FREE_BYTE_COUNT
};

/** A browser has no orientation lock, background service or system settings. */
export const browserServices: DeviceServices = {
  files,
  display: { lockOrientation: async () => {}, acquireWakeLock: () => () => {} },
  background: { start: async () => {}, stop: async () => {} },
  openSqlConnection: () => openBrowserSqlConnection('boostscope-preview.db'),
  openSystemSettings: async () => {}
};
