import { describeDuplicateVariable } from '../pid-list-rules';
import type { PidDefinition } from '../pid.types';
import { getAddedRows } from './added-rows';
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

export function skipListedPids(
  rows: readonly ImportRow[],
  listedPids: readonly PidDefinition[]
): void {
  const pidsByKey = new Map(listedPids.map(pid => [getDuplicateKey(pid), pid]));

  for (const row of getAddedRows(rows)) {
    const listedPid = pidsByKey.get(getDuplicateKey(row.definition));

    if (listedPid) {
      // Only an equal PID may stand in for this row in the file's expressions.
      const isEqual = VALUE_FIELDS.every(
        field => listedPid[field] === row.definition[field]
      );

      row.variable = isEqual ? listedPid.variable : null;
      row.skipReason = `Duplicate: already in your list as variable “${listedPid.variable}”${isEqual ? '' : ', with another unit or formula'}.`;
    }
  }
}

export function skipRepeatedRows(rows: readonly ImportRow[]): void {
  const firstRowsByKey = new Map<string, ImportRow>();

  for (const row of getAddedRows(rows)) {
    const key = getDuplicateKey(row.definition);
    const firstRow = firstRowsByKey.get(key);

    if (!firstRow) {
      firstRowsByKey.set(key, row);
      continue;
    }

    row.skipReason = `Duplicate of line ${firstRow.lineNumber}.`;

    if (row.alias === firstRow.alias) {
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

function getDuplicateKey(pid: PidDefinition): string {
  return [
    pid.controller,
    pid.mode,
    pid.identifierHex,
    pid.name.toLowerCase()
  ].join('|');
}
