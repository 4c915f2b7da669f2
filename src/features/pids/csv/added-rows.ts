import type { PidDefinition } from '../pid.types';
import type { ImportRow } from './import.types';

export type AddedRow = ImportRow & { definition: PidDefinition };

/** Returns the rows that no step of the import has skipped so far. */
export function getAddedRows(rows: readonly ImportRow[]): AddedRow[] {
  return rows.filter(
    (row): row is AddedRow => row.definition !== null && row.skipReason === null
  );
}
