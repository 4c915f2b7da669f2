import { throwIfAborted } from '../../../lib/cancellation';
import type { Clock } from '../../../lib/clock';
import { UserError } from '../../../lib/errors';
import type { InputFile } from '../../../platform/services';
import type { LogRepository } from '../log.repository';
import type { LogSummary, TransferControl } from '../log.types';
import { openCsvStream } from './csv-stream';
import { findFileNameDate, getImportedLogName } from './log-file-name';
import { parseLogHeader } from './log-header';
import { readLogBody, type LogBody } from './read-log-body';
import { buildTimeAxis } from './time-axis';
import { createImportedChannel, hasValues } from './value-ranges';

const MAX_FILE_MEGABYTES = 250;
const MEGABYTE = 1024 * 1024;

export interface LogImportOptions extends TransferControl {
  repository: LogRepository;
  clock: Clock;
}

export interface LogImportResult {
  summary: LogSummary;
  /** How the log differs from the file, in the user's words. */
  notices: string[];
}

function listNotices(body: LogBody, isTimeRebuilt: boolean): string[] {
  return [
    isTimeRebuilt &&
      'The file’s time column repeats, so time was rebuilt: the rows are spaced evenly over the same duration.',
    body.isLastRowTruncated && 'The last row was cut off, so it was left out.',
    body.textChannelNames.length > 0 &&
      `Text cannot be graphed, so these columns are empty: ${body.textChannelNames.join(', ')}.`
  ].filter(notice => notice !== false);
}

async function storeLogFile(
  file: InputFile,
  options: LogImportOptions
): Promise<LogImportResult> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new UserError(
      `This file is too large. The limit for a log is ${MAX_FILE_MEGABYTES} MB.`
    );
  }

  const stream = openCsvStream(file, options);
  const header = parseLogHeader(await stream.readHead());
  const startDate =
    findFileNameDate(file.name) ?? new Date(options.clock.getEpochMs());
  let notices: string[] = [];

  const summary = await options.repository.importSession(async append => {
    const body = await readLogBody(stream, header, append);
    throwIfAborted(options.signal);

    if (body.loggedTimesMs.length === 0) {
      throw new UserError('This log has a header but no rows.');
    }

    if (body.textChannelNames.length > 0 && !body.ranges.some(hasValues)) {
      throw new UserError('This file holds text where a log has numbers.');
    }

    const timeAxis = buildTimeAxis(
      body.loggedTimesMs,
      header.timeUnitMs !== null
    );
    notices = listNotices(body, timeAxis.isTimeRebuilt);

    return {
      ...timeAxis,
      name: getImportedLogName(file.name),
      startedAt: startDate.toISOString(),
      calibration: header.calibration,
      channels: header.channels.map((label, index) =>
        createImportedChannel(label, body.ranges[index])
      )
    };
  });

  return { summary, notices };
}

/**
 * Stores a CSV log and closes `file`. Rejects with a UserError for a file that
 * it refuses, or an AbortError, and then nothing is stored.
 */
export async function importLog(
  file: InputFile,
  options: LogImportOptions
): Promise<LogImportResult> {
  try {
    return await storeLogFile(file, options);
  } finally {
    file.close();
  }
}
