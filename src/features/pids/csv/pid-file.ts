import Papa from 'papaparse';
import {
  countLineBreaks,
  createCsvDecoder,
  findCsvHeader,
  isBlankCsv,
  normalizeLineBreaks,
  type CsvRow
} from '../../../lib/csv';
import { UserError } from '../../../lib/errors';
import type { InputFile } from '../../../platform/services';
import { MAX_FILE_MEGABYTES } from '../pid-limits';
import {
  getColumnKey,
  getColumns,
  PID_COLUMNS,
  PID_FILE_FORMATS,
  type PidFileFormat
} from './pid-columns';

const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
const MIN_KNOWN_COLUMN_COUNT = 4;

/** A PID list, split into cells but not yet interpreted. */
export interface PidFile {
  format: PidFileFormat;
  delimiter: string;
  headerCells: string[];
  /** The rows below the header that are not blank, with trimmed cells. */
  rows: CsvRow[];
}

/** Reads and closes `file`. Throws a `UserError` unless it is a PID list. */
export async function readPidFile(file: InputFile): Promise<PidFile> {
  try {
    if (file.sizeBytes > MAX_FILE_BYTE_COUNT) {
      throw new UserError(
        `This file is over ${MAX_FILE_MEGABYTES} MB, the limit for a PID list. If it is a log, import it under Logs.`
      );
    }

    return parsePidFile(await readText(file));
  } finally {
    file.close();
  }
}

async function readText(file: InputFile): Promise<string> {
  const decodeBytes = createCsvDecoder(file.name);
  let text = '';
  let bytes: Uint8Array;

  do {
    bytes = await file.readBytes(MAX_FILE_BYTE_COUNT);
    text += decodeBytes(bytes, bytes.length === 0);
  } while (bytes.length > 0);

  return text;
}

export function parsePidFile(fileText: string): PidFile {
  const text = normalizeLineBreaks(fileText);
  const header = findCsvHeader(text, cells => detectFormat(cells) !== null);
  const format = header && detectFormat(header.cells);

  if (!header || !format) {
    throw new UserError(describeUnknownFile(text));
  }

  checkColumns(format, header.cells);

  const rows = splitRows(text, header.delimiter, header.bodyOffset);

  if (rows.length === 0) {
    throw new UserError('This PID list has a header but no PIDs.');
  }

  return {
    format,
    delimiter: header.delimiter,
    headerCells: header.cells,
    rows
  };
}

/** Returns the format that has the most of its required columns in `cells`. */
function detectFormat(cells: string[]): PidFileFormat | null {
  const keys = cells.map(getColumnKey);
  const matchCounts = PID_FILE_FORMATS.map(
    format =>
      PID_COLUMNS[format].required.filter(column =>
        keys.includes(getColumnKey(column))
      ).length
  );
  const maxMatchCount = Math.max(...matchCounts);

  return maxMatchCount >= MIN_KNOWN_COLUMN_COUNT
    ? PID_FILE_FORMATS[matchCounts.indexOf(maxMatchCount)]
    : null;
}

function describeUnknownFile(text: string): string {
  if (isBlankCsv(text)) {
    return 'This file is empty.';
  }

  if (findCsvHeader(text, cells => cells.some(cell => /^time\b/i.test(cell)))) {
    return 'This file is a log, not a PID list. Import it under Logs.';
  }

  return 'This file has no PID list header. Its columns must be “name, variable, mode, …” or, as in Simos Tools, “Name, Unit, Equation, …”, separated by commas, semicolons or tabs.';
}

function checkColumns(format: PidFileFormat, headerCells: string[]): void {
  const keys = headerCells.map(getColumnKey);
  const countCells = (column: string): number =>
    keys.filter(key => key === getColumnKey(column)).length;
  const missingColumns = PID_COLUMNS[format].required.filter(
    column => countCells(column) === 0
  );
  const repeatedColumn = getColumns(format).find(
    column => countCells(column) > 1
  );

  if (missingColumns.length > 0) {
    throw new UserError(
      `Columns are missing from the header: ${missingColumns.join(', ')}.`
    );
  }

  if (repeatedColumn) {
    throw new UserError(
      `The header has the column “${repeatedColumn}” more than once.`
    );
  }
}

function splitRows(
  text: string,
  delimiter: string,
  bodyOffset: number
): CsvRow[] {
  const body = text.slice(bodyOffset);
  const rows: CsvRow[] = [];
  let lineNumber = countLineBreaks(text.slice(0, bodyOffset)) + 1;
  let rowOffset = 0;

  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      // An unclosed quote makes the following rows part of its cell.
      if (errors.length > 0) {
        throw new UserError(
          `Line ${lineNumber} has a quotation mark that is not closed.`
        );
      }

      const cells = data.map(cell => cell.trim());

      if (cells.some(cell => cell !== '')) {
        rows.push({ lineNumber, cells });
      }

      lineNumber += countLineBreaks(body.slice(rowOffset, meta.cursor));
      rowOffset = meta.cursor;
    }
  });

  return rows;
}
