import type { CsvNumberParser } from '../../../lib/csv';
import { UserError } from '../../../lib/errors';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_TIME_MS = 1e14;
/** VW_Flash writes the time of day: "14:32:07.040000". */
const CLOCK_PATTERN = /^(\d{1,2}):(\d\d):(\d\d(?:[.,]\d+)?)$/;

/** Parses the time cells of one file, in order, to milliseconds. */
export function createTimeParser(
  unitMs: number,
  parseNumber: CsvNumberParser['parseNumber']
): (cell: string, lineNumber: number) => number {
  let previous: { cell: string; timeMs: number; isClock: boolean } | null =
    null;

  function parseClockMs([, hours, minutes, seconds]: string[]): number {
    const clockMs =
      ((Number(hours) * 60 + Number(minutes)) * 60 +
        Number(seconds.replace(',', '.'))) *
      1000;
    const midnightCount = previous
      ? Math.round((previous.timeMs - clockMs) / DAY_MS)
      : 0;

    return clockMs + Math.max(midnightCount, 0) * DAY_MS;
  }

  return (rawCell, lineNumber) => {
    const cell = rawCell.trim();
    const clockMatch = CLOCK_PATTERN.exec(cell);
    const isClock = clockMatch !== null;
    const timeMs = isClock
      ? parseClockMs(clockMatch)
      : (parseNumber(cell, lineNumber) ?? NaN) * unitMs;

    if (!(Math.abs(timeMs) < MAX_TIME_MS)) {
      throw new UserError(
        cell === ''
          ? `Line ${lineNumber} has values but no time.`
          : `Line ${lineNumber}: “${cell}” is not a time in seconds.`
      );
    }

    if (previous && previous.isClock !== isClock) {
      throw new UserError(
        `Line ${lineNumber}: time changes its form, from “${previous.cell}” to “${cell}”.`
      );
    }

    if (previous && timeMs < previous.timeMs) {
      throw new UserError(
        `Line ${lineNumber}: time goes back from ${previous.cell} to ${cell}. Sort the rows by time, or split the file if it holds two logs.`
      );
    }

    previous = { cell, timeMs, isClock };

    return timeMs;
  };
}
