import Papa from 'papaparse';
import { escapeCsvText } from '../../../lib/csv';
import { ignoreRejection } from '../../../lib/errors';
import type { FileService } from '../../../platform/services';
import type { PidDefinition } from '../pid.types';
import { getColumns, type PidColumn } from './pid-columns';

const EXPORT_FILE_NAME = 'boostscope-pids.csv';
/** A spreadsheet would turn "0100" into 100, and "20E5" into 2.00E+06. */
const NUMBER_LIKE_HEX_PATTERN = /^(0\d+|\d+E\d+)$/;

export async function exportPids(
  pids: readonly PidDefinition[],
  files: FileService
): Promise<void> {
  const file = await files.createCsvFile(EXPORT_FILE_NAME);

  try {
    await file.appendText(formatPidCsv(pids));
  } catch (error) {
    // A failed cleanup must not replace the error of the write.
    await file.discard().catch(ignoreRejection);

    throw error;
  }

  await file.share();
}

export function formatPidCsv(pids: readonly PidDefinition[]): string {
  const csv = Papa.unparse(pids.map(convertToCells), {
    columns: getColumns('boostscope'),
    newline: '\n'
  });

  return `${csv}\n`;
}

function convertToCells(
  pid: PidDefinition
): Record<PidColumn<'boostscope'>, string | number | boolean | null> {
  return {
    name: escapeCsvText(pid.name),
    variable: pid.variable,
    mode: pid.mode,
    controller: pid.controller,
    identifier: pid.identifierHex.replace(NUMBER_LIKE_HEX_PATTERN, '0x$1'),
    bytes: pid.byteLength,
    signed: pid.signed,
    scale: pid.scale,
    offset: pid.offset,
    unit: escapeCsvText(pid.unit),
    min: pid.rangeMin,
    max: pid.rangeMax,
    tab: escapeCsvText(pid.tabField),
    enabled: pid.enabled,
    byteOrder: pid.byteOrder,
    valueType: pid.valueType,
    decimalPlaces: pid.decimalPlaces,
    warnMin: pid.warnMin,
    warnMax: pid.warnMax,
    expression: escapeCsvText(pid.expression ?? ''),
    isUnitFixed: pid.isUnitFixed,
    isPriority: pid.isPriority
  };
}
