import {
  unescapeCsvText,
  type CsvNumberParser,
  type CsvRow
} from '../../../lib/csv';
import { replaceDecimalCommas } from '../expression/decimal-commas';
import { getColumnKey, getColumns, type PidColumn } from './pid-columns';
import type { PidFile } from './pid-file';

const TRUE_WORDS = ['true', 'yes', 'y', '1', 'wahr', 'vrai', 'verdadero'];
const FALSE_WORDS = ['false', 'no', 'n', '0', 'falsch', 'faux', 'falso'];

/** Skips one row, where a `UserError` refuses the whole file. */
export class RowError extends Error {}

/** Reads the cells of one row by column. A missing column reads as blank. */
export interface RowReader<Column extends PidColumn = PidColumn> {
  /** Throws a `RowError` when the row's cells may have shifted. */
  checkCellCount(): void;
  getText(column: Column): string;
  /** Returns a number with a decimal point, and other text unchanged. */
  getNumberText(column: Column): string;
  getExpression(column: Column): string;
  getBoolean(column: Column, blankValue: boolean): boolean;
  getChoice<Choice extends string>(
    column: Column,
    choices: readonly Choice[],
    blankValue?: Choice
  ): Choice;
}

export function createRowReaderFactory(
  file: PidFile,
  { parseNumber }: CsvNumberParser
): (row: CsvRow) => RowReader {
  const keys = file.headerCells.map(getColumnKey);
  const indexByColumn = new Map(
    getColumns(file.format).map(column => [
      column,
      keys.indexOf(getColumnKey(column))
    ])
  );
  const maxCellCount = getMaxCellCount(file);

  return ({ lineNumber, cells }) => {
    const getText = (column: PidColumn): string =>
      unescapeCsvText(cells[indexByColumn.get(column) ?? -1] ?? '');
    const normalizeNumber = (text: string): string =>
      String(parseNumber(text, lineNumber) ?? text);

    return {
      checkCellCount() {
        if (cells.length > maxCellCount) {
          throw new RowError(
            `The row has ${cells.length} cells and the header has ${keys.length}. Put quotes around a value that contains “${file.delimiter}”.`
          );
        }
      },
      getText,
      getNumberText: column => normalizeNumber(getText(column)),
      getExpression: column =>
        replaceDecimalCommas(getText(column), normalizeNumber),
      getBoolean: (column, blankValue) =>
        parseBoolean(column, getText(column), blankValue),
      getChoice: (column, choices, blankValue) =>
        parseChoice(column, getText(column) || (blankValue ?? ''), choices)
    };
  };
}

/** Surplus cells are harmless after a description, or as padding of every row. */
function getMaxCellCount({ headerCells, rows }: PidFile): number {
  if (getColumnKey(headerCells[headerCells.length - 1]) === 'description') {
    return Infinity;
  }

  const isPadded = rows.every(
    ({ cells }) =>
      cells.length === rows[0].cells.length &&
      cells.slice(headerCells.length).every(cell => cell === '')
  );

  return isPadded ? Infinity : headerCells.length;
}

function parseBoolean(
  column: PidColumn,
  text: string,
  blankValue: boolean
): boolean {
  const word = text.toLowerCase();

  if (
    word !== '' &&
    !TRUE_WORDS.includes(word) &&
    !FALSE_WORDS.includes(word)
  ) {
    throw new RowError(`“${column}” must be true or false, not “${text}”.`);
  }

  return word === '' ? blankValue : TRUE_WORDS.includes(word);
}

function parseChoice<Choice extends string>(
  column: PidColumn,
  text: string,
  choices: readonly Choice[]
): Choice {
  const choice = choices.find(
    candidate => candidate.toLowerCase() === text.toLowerCase()
  );

  if (choice === undefined) {
    throw new RowError(
      `“${column}” must be ${choices.join(' or ')}, not “${text}”.`
    );
  }

  return choice;
}
