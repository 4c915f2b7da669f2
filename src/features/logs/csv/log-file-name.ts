import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { LogSummary } from '../log.types';

/** Fits 255 bytes with the date, even at 4 bytes a character. */
const MAX_STEM_CHARACTER_COUNT = 55;
/** Year, month, day, hours, minutes, seconds: "2026_07_12-16_07_36". */
const DATE_PATTERN =
  /(20\d\d)[-_]?(\d\d)[-_]?(\d\d)[-_ T](\d\d)[-_.]?(\d\d)[-_.]?(\d\d)/;
/** Characters with a meaning in a path or a URI, or invisible ones. */
const UNSAFE_PATTERN =
  /[\s\\/:*?"<>|#%[\]{}^`\u0000-\u001f\u007f\u200b-\u200f\u202a-\u202e]+/g;

/** Reads the local date and time that loggers put in a file's name. */
export function findFileNameDate(fileName: string): Date | null {
  const match = DATE_PATTERN.exec(fileName);
  const date =
    match &&
    parseISO(`${match.slice(1, 4).join('-')}T${match.slice(4).join(':')}`);

  return isValid(date) ? date : null;
}

export function getImportedLogName(fileName: string): string | null {
  return fileName.replace(/\.(csv|tsv|txt)$/i, '').trim() || null;
}

/** The name holds the log's date, so that an import finds it again. */
export function createExportFileName({
  name,
  startedAt
}: Pick<LogSummary, 'name' | 'startedAt'>): string {
  const safeName = (name ?? '')
    .replace(DATE_PATTERN, '')
    .replace(UNSAFE_PATTERN, '-');
  const stem = [...safeName]
    .slice(0, MAX_STEM_CHARACTER_COUNT)
    .join('')
    .replace(/^[-_.]+|[-_.]+$/g, '');

  return `${stem || 'boostscope'}-${format(startedAt, 'yyyy_MM_dd-HH_mm_ss')}.csv`;
}
