import Papa from 'papaparse';
import { parseDecimal } from './decimal';
import { UserError } from './errors';

const DELIMITERS = [',', ';', '\t'] as const;
const MAX_ROW_COUNT_BEFORE_HEADER = 50;
const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;
/** A number whose mark could equally group thousands: "8,000" or "8.000". */
const GROUPED_NUMBER_PATTERN = /^\s*[+−-]?[1-9]\d{0,2}[.,]\d{3}\s*$/;
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export interface CsvHeader {
  delimiter: string;
  /** The header's cells, trimmed. */
  cells: string[];
  /** The offset in the text of the first character after the header's line. */
  bodyOffset: number;
}

export interface CsvRow {
  /** The line on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

/** True when `text` holds only white space and delimiters. */
export function isBlankCsv(text: string): boolean {
  return /^[\s,;]*$/.test(text);
}

/** Converts CRLF and CR to LF. */
export function normalizeLineBreaks(text: string): string {
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

export function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

/** Decodes the chunks of one file in order. Throws a UserError unless it is UTF-8. */
export function createCsvDecoder(
  fileName: string
): (bytes: Uint8Array, isLastChunk: boolean) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });

  return (bytes, isLastChunk) => {
    try {
      return decoder.decode(bytes, { stream: !isLastChunk });
    } catch {
      throw new UserError(
        WORKBOOK_NAME_PATTERN.test(fileName)
          ? 'This is a workbook, not a CSV file. Save it as “CSV UTF-8” and import that.'
          : 'This file is not UTF-8 text: it is a workbook or uses another encoding. Save it as “CSV UTF-8” and import that.'
      );
    }
  };
}

/**
 * Finds the first row that `isHeader` accepts under any delimiter, which skips
 * titles and blank rows. `text` may be the start of a file only.
 */
export function findCsvHeader(
  text: string,
  isHeader: (cells: string[]) => boolean
): CsvHeader | null {
  let header: CsvHeader | null = null;

  for (const delimiter of DELIMITERS) {
    Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_ROW_COUNT_BEFORE_HEADER,
      step({ data, meta }, parser) {
        const cells = data.map(cell => cell.trim());

        if (isHeader(cells)) {
          // A cell can contain another delimiter; the real one splits most.
          if (cells.length > (header?.cells.length ?? 0)) {
            header = { delimiter, cells, bodyOffset: meta.cursor };
          }

          parser.abort();
        }
      }
    });
  }

  return header;
}

/** Parses the numbers of one file, which has one decimal mark. */
export interface CsvNumberParser {
  /** Null means "not a number". Throws a UserError at a second kind of mark. */
  parseNumber(cell: string, lineNumber: number): number | null;
  /** Null until a number has shown which mark the file uses. */
  getDecimalMark(): string | null;
  /** Call it last. Throws a UserError if the file's mark may group thousands. */
  checkDecimalMark(): void;
}

export function createCsvNumberParser(delimiter: string): CsvNumberParser {
  // Spreadsheets separate cells with semicolons where a comma marks decimals.
  const usualMark = delimiter === ';' ? ',' : '.';
  let firstFraction: { mark: string; cell: string; lineNumber: number } | null =
    null;
  let decimalMark: string | null = null;

  return {
    parseNumber(cell, lineNumber) {
      const value = parseDecimal(cell);
      const mark = /[.,]/.exec(cell)?.[0];

      if (value === null || mark === undefined) {
        return value;
      }

      firstFraction ??= { mark, cell, lineNumber };

      if (mark !== firstFraction.mark) {
        throw new UserError(
          `Line ${firstFraction.lineNumber} has “${firstFraction.cell}” and line ${lineNumber} has “${cell}”, so the decimal mark is unclear. Use one mark and no thousands separators.`
        );
      }

      if (mark === usualMark || !GROUPED_NUMBER_PATTERN.test(cell)) {
        decimalMark = mark;
      }

      return value;
    },
    getDecimalMark: () => decimalMark,
    checkDecimalMark() {
      if (firstFraction && decimalMark === null) {
        throw new UserError(
          `Line ${firstFraction.lineNumber} has “${firstFraction.cell}”, where “${firstFraction.mark}” could mark decimals or thousands. Use “${usualMark}” for decimals and no thousands separators.`
        );
      }
    }
  };
}

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function escapeCsvText(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeCsvText`. */
export function unescapeCsvText(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}
