import type { CsvNumberParser } from '../../../lib/csv';
import { parseDecimal } from '../../../lib/decimal';
import { UserError } from '../../../lib/errors';
import type { LogHeader } from './log-header';
import { createTimeParser } from './time-parser';

const UNREAD_PATTERN =
  /^([+-]?(nan|inf|infinity|∞)|#?n\/?a|null|none|[-–—]*)$/i;

interface TextCell {
  cell: string;
  lineNumber: number;
}

export interface RowParser {
  /** True for a row with no time and no number, and for a repeated header. */
  isIgnoredRow(cells: readonly string[]): boolean;
  /** Writes the row's values at `rowIndex` of `columns` and returns its time. */
  parseRow(
    cells: readonly string[],
    lineNumber: number,
    columns: readonly Float64Array[],
    rowIndex: number
  ): number;
  /** By channel index, the first cell that was neither a number nor unread. */
  textCells: ReadonlyMap<number, TextCell>;
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

export function createRowParser(
  header: LogHeader,
  { parseNumber, getDecimalMark }: CsvNumberParser
): RowParser {
  const { cells: headerCells, channelCellIndexes, timeCellIndex } = header;
  const parseTime = createTimeParser(header.timeUnitMs ?? 1000, parseNumber);
  const textCells = new Map<number, TextCell>();

  function parseValue(
    cell: string,
    lineNumber: number,
    channelIndex: number
  ): number {
    const value = parseNumber(cell, lineNumber);

    if (
      value === null &&
      !UNREAD_PATTERN.test(cell.trim()) &&
      !textCells.has(channelIndex)
    ) {
      textCells.set(channelIndex, { cell: cell.trim(), lineNumber });
    }

    return value ?? NaN;
  }

  return {
    textCells,
    isIgnoredRow: cells =>
      isBlank(cells[timeCellIndex] ?? '')
        ? cells.every(cell => parseDecimal(cell) === null)
        : cells.every((cell, index) => cell.trim() === headerCells[index]),
    parseRow(cells, lineNumber, columns, rowIndex) {
      if (!cells.slice(header.namedCellCount).every(isBlank)) {
        throw new UserError(
          `Line ${lineNumber} has more values than the header has columns. Check its separators and decimal marks.`
        );
      }

      const timeMs = parseTime(cells[timeCellIndex] ?? '', lineNumber);
      const hasDecimalPoint = getDecimalMark() === '.';
      const columnCount = columns.length;

      for (let index = 0; index < columnCount; index++) {
        // Spreadsheets leave out a row's last cells when they are empty.
        const cell = cells[channelCellIndexes[index]] ?? '';
        // The plain conversion is several times faster, but reads a blank as 0.
        const value = hasDecimalPoint ? +cell : NaN;

        columns[index][rowIndex] =
          Number.isFinite(value) && (value !== 0 || cell.trim() !== '')
            ? value
            : parseValue(cell, lineNumber, index);
      }

      return timeMs;
    }
  };
}
