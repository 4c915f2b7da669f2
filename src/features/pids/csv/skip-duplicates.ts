import { describeDuplicateVariable } from '../pid-list-rules';
import type { PidDefinition } from '../pid.types';
import { getAddedRows, type AddedRow } from './added-rows';
import type { ImportRow } from './import.types';

const VALUE_FIELDS = [
  'unit',
  'byteLength',
  'signed',
  'byteOrder',
  'valueType',
  'scale',
  'offset'
] as const;
const DIFFERENCE_TEXT = ', with another unit or formula';

export function skipListedPids(
  rows: readonly ImportRow[],
  listedPids: readonly PidDefinition[]
): void {
  const pidsByKey = new Map(listedPids.map(pid => [getDuplicateKey(pid), pid]));

  for (const row of getAddedRows(rows)) {
    const listedPid = pidsByKey.get(getDuplicateKey(row.definition));

    if (listedPid) {
      // Only an equal PID may replace this row in the file's expressions.
      const isEqual = hasSameDecoding(listedPid, row.definition);

      row.variable = isEqual ? listedPid.variable : null;
      row.skipReason = `Duplicate: already in your list as variable “${listedPid.variable}”${isEqual ? '' : DIFFERENCE_TEXT}.`;
    }
  }
}

export function skipRepeatedRows(rows: readonly ImportRow[]): void {
  const firstRowsByKey = new Map<string, AddedRow>();

  for (const row of getAddedRows(rows)) {
    const key = getDuplicateKey(row.definition);
    const firstRow = firstRowsByKey.get(key);

    if (!firstRow) {
      firstRowsByKey.set(key, row);
      continue;
    }

    const isEqual =
      hasSameDecoding(firstRow.definition, row.definition) &&
      firstRow.definition.expression === row.definition.expression;

    row.skipReason = `Duplicate of line ${firstRow.lineNumber}${isEqual ? '' : DIFFERENCE_TEXT}.`;

    // An unequal row keeps its alias, so no expression reads the wrong one.
    if (isEqual && row.alias === firstRow.alias) {
      row.alias = '';
    }
  }
}

export function skipUsedVariables(
  rows: readonly ImportRow[],
  listedPids: readonly PidDefinition[]
): void {
  const namesByVariable = new Map(
    listedPids.map(pid => [pid.variable, pid.name])
  );

  for (const row of getAddedRows(rows)) {
    const ownerName = namesByVariable.get(row.alias);

    if (ownerName === undefined) {
      namesByVariable.set(row.alias, row.name);
    } else {
      row.skipReason = describeDuplicateVariable(row.alias, ownerName);
    }
  }
}

function hasSameDecoding(first: PidDefinition, second: PidDefinition): boolean {
  return VALUE_FIELDS.every(field => first[field] === second[field]);
}

function getDuplicateKey(pid: PidDefinition): string {
  return [
    pid.controller,
    pid.mode,
    pid.identifierHex,
    pid.name.toLowerCase()
  ].join('|');
}
