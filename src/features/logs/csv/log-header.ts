import type { Calibration } from '../../../lib/calibration';
import type { Channel } from '../../../lib/channel';
import {
  escapeCsvText,
  findCsvHeader,
  isBlankCsv,
  unescapeCsvText,
  type CsvHeader
} from '../../../lib/csv';
import { UserError } from '../../../lib/errors';

export const TIME_HEADER = 'Time';
const MAX_CHANNEL_COUNT = 500;

const TIME_NAME_PATTERN =
  /^(((elapsed|log) ?)?time ?(stamp|m?s|m?secs?|(milli)?seconds)?|seconds)$/i;
const TIME_NAME_UNIT_PATTERN = /(m?s|m?secs?|(milli)?seconds)$/i;
const SECONDS_PATTERN = /^(s|secs?|seconds?)$/i;
const MILLISECONDS_PATTERN = /^(ms|msecs?|milliseconds?)$/i;
/** A number, date or time of day, which no column is named. */
const VALUE_PATTERN = /^[\d\s.,:/+-]+$/;
/**
 * Group 1 is the name. Group 2 or 3 is the unit, which may hold brackets itself.
 * A number in square brackets is an array index, and so part of the name.
 */
const LABEL_PATTERN =
  /^(.*?)(?:\(((?:[^()]|\([^()]*\))*)\)|\[(?!\d+\])([^[\]]*)\])$/s;
/** "SimosTools [version:date:file]". Older versions name no file. */
const SIMOS_TOOLS_PATTERN = /^simos ?tools \[(?:[^:]*:[^:]*:(.+)|.*)\]$/i;

type ChannelLabel = Pick<Channel, 'name' | 'unit'>;

export interface LogHeader extends CsvHeader {
  /** The number of cells up to the last one with a name. */
  namedCellCount: number;
  timeCellIndex: number;
  /** Null when the header names no unit, which means seconds. */
  timeUnitMs: number | null;
  channels: readonly ChannelLabel[];
  /** The position in a row of each of `channels`. */
  channelCellIndexes: readonly number[];
  calibration: Calibration | null;
}

/** Brackets are written even when empty, so that a name may end with its own. */
export function formatChannelLabel({ name, unit }: ChannelLabel): string {
  return escapeCsvText(`${name} (${unit})`);
}

function parseChannelLabel(cell: string): ChannelLabel {
  const text = unescapeCsvText(cell);
  const match = LABEL_PATTERN.exec(text);

  return match?.[1].trim()
    ? { name: match[1].trim(), unit: (match[2] ?? match[3]).trim() }
    : { name: text, unit: '' };
}

function isTimeCell(cell: string): boolean {
  return TIME_NAME_PATTERN.test(
    parseChannelLabel(cell).name.replace(/_/g, ' ')
  );
}

function isLogHeader(cells: string[]): boolean {
  return (
    cells.some(isTimeCell) &&
    cells.filter(cell => cell !== '').length > 1 &&
    !cells.some(cell => VALUE_PATTERN.test(cell))
  );
}

function isPidListHeader(cells: string[]): boolean {
  return (
    cells.some(cell => /^name$/i.test(cell)) &&
    cells.some(cell => /^(identifier|address)$/i.test(cell))
  );
}

function explainMissingHeader(head: string): string {
  if (isBlankCsv(head)) {
    return 'This file is empty.';
  }

  return findCsvHeader(head, isPidListHeader)
    ? 'This is a PID list, not a log. Import it on the PIDs tab.'
    : 'This file has no header row with a “Time” column and at least one channel, so it is not a log.';
}

function parseTimeUnitMs(cell: string): number | null {
  const label = parseChannelLabel(cell);
  const unit =
    label.unit || (TIME_NAME_UNIT_PATTERN.exec(label.name)?.[0] ?? '');

  if (SECONDS_PATTERN.test(unit)) {
    return 1000;
  }

  if (MILLISECONDS_PATTERN.test(unit)) {
    return 1;
  }

  if (unit === '' || unit.includes(':')) {
    return null;
  }

  throw new UserError(
    `The column “${cell}” must be in seconds or milliseconds.`
  );
}

function findCalibration(cells: readonly string[]): Calibration | null {
  const fileName = cells
    .map(cell => SIMOS_TOOLS_PATTERN.exec(cell)?.[1]?.trim())
    .find(Boolean);

  return fileName
    ? {
        partNumber: null,
        softwareVersion: null,
        verificationNumber: null,
        fileName
      }
    : null;
}

/** Throws a UserError when `head`, the start of a file, is not that of a log. */
export function parseLogHeader(head: string): LogHeader {
  const header = findCsvHeader(head, isLogHeader);

  if (!header) {
    throw new UserError(explainMissingHeader(head));
  }

  const { cells } = header;
  const timeCellIndex = cells.findIndex(isTimeCell);
  // Transmission channels follow the Simos Tools cell, so it is not always last.
  const channelCellIndexes = cells.flatMap((cell, index) =>
    cell === '' || index === timeCellIndex || SIMOS_TOOLS_PATTERN.test(cell)
      ? []
      : [index]
  );

  if (channelCellIndexes.length === 0) {
    throw new UserError('This log has no column besides its time.');
  }

  if (channelCellIndexes.length > MAX_CHANNEL_COUNT) {
    throw new UserError(
      `This log has ${channelCellIndexes.length} columns besides its time. The limit is ${MAX_CHANNEL_COUNT}.`
    );
  }

  return {
    ...header,
    namedCellCount: cells.map(Boolean).lastIndexOf(true) + 1,
    timeCellIndex,
    timeUnitMs: parseTimeUnitMs(cells[timeCellIndex]),
    channels: channelCellIndexes.map(index => parseChannelLabel(cells[index])),
    channelCellIndexes,
    calibration: findCalibration(cells)
  };
}
