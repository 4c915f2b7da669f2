import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService, InputFile, OutputFile } from '../services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);

  if (directory.exists) {
    directory.delete();
  }
}

async function pickFile(): Promise<InputFile | null> {
  // No type filter: file providers disagree on the MIME type of a CSV file.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });

  if (assets === null) {
    return null;
  }

  const file = new File(assets[0].uri);
  const handle = file.open(FileMode.ReadOnly);

  return {
    name: assets[0].name,
    sizeBytes: file.size,
    readBytes: async maxByteCount => handle.readBytes(maxByteCount),
    close() {
      handle.close();
      file.delete();
    }
  };
}

async function createCsvFile(fileName: string): Promise<OutputFile> {
  // A receiving app may read a shared file after the sheet has closed, so the
  // file stays until the next export or launch.
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true });

  return {
    appendText: async text => file.write(text, { append: true }),
    share: () =>
      shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text'
      }),
    discard: async () => deleteCacheDirectory(EXPORT_DIRECTORY_NAME)
  };
}

export const fileService: FileService = {
  pickFile,
  createCsvFile,
  async deleteTemporaryFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
  getFreeByteCount: () => Paths.availableDiskSpace
};
