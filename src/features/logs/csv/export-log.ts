import Papa from 'papaparse';
import { throwIfAborted } from '../../../lib/cancellation';
import { ignoreRejection } from '../../../lib/errors';
import type { FileService, OutputFile } from '../../../platform/services';
import type { LogRepository } from '../log.repository';
import type { LogBlock, TransferControl } from '../log.types';
import { LogNotFoundError } from '../storage/log-sessions';
import { createExportFileName } from './log-file-name';
import { formatChannelLabel, TIME_HEADER } from './log-header';

export interface LogExportOptions extends TransferControl {
  repository: LogRepository;
  files: FileService;
}

/**
 * `JSON.stringify` writes the shortest form that reads back as the same number,
 * faster than `join` does, and writes an unread value as "null".
 */
function formatBlock({ timesMs, channelValues }: LogBlock): string {
  const timesSeconds = timesMs.map(timeMs => Math.round(timeMs * 1000) / 1e6);
  const columns = [timesSeconds, ...channelValues];
  const lines = Array.from(timesMs, (_, rowIndex) =>
    JSON.stringify(columns.map(column => column[rowIndex])).slice(1, -1)
  );

  return [...lines, ''].join('\n').replaceAll('null', '');
}

/**
 * Writes a log as CSV and resolves to the complete file, ready to share. When
 * it rejects, with an AbortError or otherwise, no file is left.
 */
export async function writeLogFile(
  sessionId: string,
  { repository, files, signal, onProgress }: LogExportOptions
): Promise<OutputFile> {
  const session = await repository.getSession(sessionId);

  if (!session) {
    throw new LogNotFoundError();
  }

  const headerCells = [
    TIME_HEADER,
    ...session.channels.map(formatChannelLabel)
  ];
  const file = await files.createCsvFile(createExportFileName(session));
  let writtenRowCount = 0;

  try {
    await file.appendText(`${Papa.unparse([headerCells])}\n`);
    await repository.readBlocks(sessionId, async (block, totalRowCount) => {
      throwIfAborted(signal);
      await file.appendText(formatBlock(block));
      writtenRowCount += block.timesMs.length;
      onProgress(writtenRowCount / totalRowCount);
    });
    throwIfAborted(signal);

    return file;
  } catch (error) {
    await file.discard().catch(ignoreRejection);

    throw error;
  }
}
