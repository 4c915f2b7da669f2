import { createCsvNumberParser } from '../../../lib/csv';
import { UserError } from '../../../lib/errors';
import { formatCount } from '../../../lib/format';
import { MAX_LOG_ROW_COUNT, type AppendChannelValues } from '../log.types';
import { CHUNK_ROW_COUNT } from '../storage/log-chunks';
import type { CsvStream } from './csv-stream';
import type { LogHeader } from './log-header';
import { createRowParser } from './row-parser';
import {
  EMPTY_RANGE,
  extendRange,
  hasValues,
  type ValueRange
} from './value-ranges';

/** Such as "45 %" or "1,234.5", but not a date or a time of day. */
const FORMATTED_NUMBER_PATTERN = /^\W*\d(?!\d*[-/.:]\d+[-/.:]\d)/;

export interface LogBody {
  loggedTimesMs: number[];
  /** One per channel. */
  ranges: ValueRange[];
  /** The channels that hold only text, and so are unread throughout. */
  textChannelNames: string[];
  /** True when the file ends in the middle of a row, which is left out. */
  isLastRowTruncated: boolean;
}

/** Parses the rows under the header and passes them to `append` by the chunk. */
export async function readLogBody(
  stream: CsvStream,
  header: LogHeader,
  append: AppendChannelValues
): Promise<LogBody> {
  const { channels, bodyOffset, delimiter } = header;
  const numberParser = createCsvNumberParser(delimiter);
  const { isIgnoredRow, parseRow, textCells } = createRowParser(
    header,
    numberParser
  );
  const createColumns = (): Float64Array[] =>
    channels.map(() => new Float64Array(CHUNK_ROW_COUNT));
  const loggedTimesMs: number[] = [];
  let ranges = channels.map(() => EMPTY_RANGE);
  let columns = createColumns();
  let bufferedRowCount = 0;
  let isLastRowTruncated = false;

  async function flushColumns(): Promise<void> {
    const chunk = columns.map(column => column.subarray(0, bufferedRowCount));
    ranges = ranges.map((range, index) => extendRange(range, chunk[index]));

    textCells.forEach(({ cell, lineNumber }, index) => {
      if (hasValues(ranges[index]) || FORMATTED_NUMBER_PATTERN.test(cell)) {
        throw new UserError(
          `Line ${lineNumber}: “${cell}” under ${channels[index].name} is not a plain number.`
        );
      }
    });

    await append(chunk);
    columns = createColumns();
    bufferedRowCount = 0;
  }

  await stream.readRows(
    bodyOffset,
    delimiter,
    async ({ rows, isUnterminated }) => {
      for (const { cells, lineNumber } of rows) {
        if (isIgnoredRow(cells)) {
          continue;
        }

        // A logger that was killed can stop in the middle of a number.
        if (isUnterminated && cells.length < header.namedCellCount) {
          isLastRowTruncated = true;
          continue;
        }

        if (loggedTimesMs.length === MAX_LOG_ROW_COUNT) {
          throw new UserError(
            `This log is too long. The limit is ${formatCount(MAX_LOG_ROW_COUNT, 'row')}.`
          );
        }

        loggedTimesMs.push(
          parseRow(cells, lineNumber, columns, bufferedRowCount++)
        );

        if (bufferedRowCount === CHUNK_ROW_COUNT) {
          await flushColumns();
        }
      }
    }
  );

  numberParser.checkDecimalMark();

  if (bufferedRowCount > 0) {
    await flushColumns();
  }

  return {
    loggedTimesMs,
    ranges,
    textChannelNames: [...textCells.keys()].map(index => channels[index].name),
    isLastRowTruncated
  };
}
