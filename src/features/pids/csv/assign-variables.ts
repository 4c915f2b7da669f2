import { deriveVariable } from '../derive-variable';
import { VARIABLE_PATTERN } from '../pid.schema';
import type { PidDefinition } from '../pid.types';
import { getAddedRows } from './added-rows';
import type { ImportRow } from './import.types';

/** Keeps each alias that is a valid and free variable, then derives the rest. */
export function assignVariables(
  rows: readonly ImportRow[],
  listedPids: readonly PidDefinition[]
): void {
  const usedVariables = new Set(listedPids.map(pid => pid.variable));
  const addedRows = getAddedRows(rows);

  for (const row of addedRows) {
    if (VARIABLE_PATTERN.test(row.alias) && !usedVariables.has(row.alias)) {
      row.variable = row.alias;
      usedVariables.add(row.alias);
    }
  }

  for (const row of addedRows) {
    row.variable ??= deriveVariable(row.name, usedVariables);
    row.definition.variable = row.variable;
    usedVariables.add(row.variable);

    if (row.alias !== '' && row.alias !== row.variable) {
      const cause = VARIABLE_PATTERN.test(row.alias)
        ? 'is in use'
        : 'is not 1 to 3 letters';

      row.adjustments.push(
        `Variable “${row.alias}” ${cause}, so it becomes “${row.variable}”.`
      );
    }
  }
}
