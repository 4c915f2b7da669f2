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

/** A number is written in the shortest form that reads back the same. */
function formatBlock({ timesMs, channelValues }: LogBlock): string {
  const channelCount = channelValues.length;
  const cells = new Array<number>(channelCount + 1).fill(0);
  let text = '';

  for (let rowIndex = 0; rowIndex < timesMs.length; rowIndex++) {
    cells[0] = Math.round(timesMs[rowIndex] * 1000) / 1e6;

    for (let index = 0; index < channelCount; index++) {
      cells[index + 1] = channelValues[index][rowIndex];
    }

    text += `${cells.join(',')}\n`;
  }

  // One pass over the text costs less than testing each value for unread.
  return text.replace(/NaN/g, '');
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
