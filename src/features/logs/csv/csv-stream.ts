import Papa from 'papaparse';
import { throwIfAborted } from '../../../lib/cancellation';
import {
  countLineBreaks,
  createCsvDecoder,
  normalizeLineBreaks,
  type CsvRow
} from '../../../lib/csv';
import { UserError } from '../../../lib/errors';
import type { InputFile } from '../../../platform/services';
import type { TransferControl } from '../log.types';

const CHUNK_BYTE_COUNT = 256 * 1024;
/** Holds any title rows and a header of the maximum width. */
const HEAD_CHARACTER_COUNT = 128 * 1024;
const MAX_ROW_CHARACTER_COUNT = 1024 * 1024;

interface CsvRows {
  rows: CsvRow[];
  /** True when `rows` is the file's last line and no line break ends it. */
  isUnterminated: boolean;
}

/** Reads a file of any size in chunks. Line breaks are given as "\n". */
export interface CsvStream {
  /** Resolves to the start of the text. Call it once, first. */
  readHead(): Promise<string>;
  /** Passes on every row from `offset` in the head to the end of the file. */
  readRows(
    offset: number,
    delimiter: string,
    onRows: (rows: CsvRows) => Promise<void>
  ): Promise<void>;
}

export function openCsvStream(
  file: InputFile,
  { signal, onProgress }: TransferControl
): CsvStream {
  const decodeBytes = createCsvDecoder(file.name);
  let text = '';
  let pendingSuffix = '';
  let readByteCount = 0;
  let isAtEnd = false;

  async function readChunk(): Promise<void> {
    throwIfAborted(signal);
    const bytes = await file.readBytes(CHUNK_BYTE_COUNT);
    readByteCount += bytes.length;
    isAtEnd = bytes.length === 0;
    const chunk = pendingSuffix + decodeBytes(bytes, isAtEnd);
    // A final "\r" is deferred, because the next chunk may start with "\n".
    pendingSuffix = !isAtEnd && chunk.endsWith('\r') ? '\r' : '';
    text += normalizeLineBreaks(
      chunk.slice(0, chunk.length - pendingSuffix.length)
    );
  }

  return {
    async readHead() {
      while (!isAtEnd && text.length < HEAD_CHARACTER_COUNT) {
        await readChunk();
      }

      return text;
    },
    async readRows(offset, delimiter, onRows) {
      const parser = new Papa.Parser({ delimiter, newline: '\n' });
      let lineNumber = countLineBreaks(text.slice(0, offset)) + 1;
      text = text.slice(offset);

      async function parseRows(isUnterminated: boolean): Promise<void> {
        const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(
          text,
          0,
          !isUnterminated
        );
        const hasQuotes = text.includes('"');
        const rows = data.map(cells => {
          const row = { cells, lineNumber };
          // Only a quoted cell can hold a line break.
          lineNumber += 1 + (hasQuotes ? countLineBreaks(cells.join('')) : 0);

          return row;
        });
        text = text.slice(meta.cursor);

        if (
          text.length > MAX_ROW_CHARACTER_COUNT ||
          errors.some(error => error.code === 'MissingQuotes')
        ) {
          throw new UserError(
            `Line ${isUnterminated ? rows[0].lineNumber : lineNumber} never ends. Check it for a stray quotation mark.`
          );
        }

        await onRows({ rows, isUnterminated });
      }

      await parseRows(false);

      while (!isAtEnd) {
        onProgress(Math.min(readByteCount / file.sizeBytes, 1));
        await readChunk();
        await parseRows(false);
      }

      await parseRows(true);
    }
  };
}
