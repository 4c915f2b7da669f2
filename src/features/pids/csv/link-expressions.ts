import { renameVariables } from '../expression/expression-variables';
import {
  findDependents,
  getInputVariables,
  sortByDependency
} from '../pid-dependencies';
import type { PidDefinition } from '../pid.types';
import { getAddedRows } from './added-rows';
import type { ImportRow } from './import.types';

/** Values that Simos Tools computes itself, from the car's weight and gearing. */
const BUILT_IN_PATTERN = /^(hp?|tq?|(speed|dist)_\w+)$/;

/**
 * Rewrites each expression to the variables that its inputs received, and skips
 * the rows that cannot be calculated. An input that no row defines may be one
 * of `fallbackVariables`.
 */
export function linkExpressions(
  rows: readonly ImportRow[],
  listedPids: readonly PidDefinition[],
  fallbackVariables: readonly string[]
): void {
  for (const row of getAddedRows(rows)) {
    const newNames = new Map<string, string>();

    for (const alias of getInputVariables(row.definition)) {
      const sources = findSourceRows(rows, alias);

      if (sources.length === 1 && sources[0].variable !== null) {
        newNames.set(alias, sources[0].variable);
      } else if (sources.length > 0 || !fallbackVariables.includes(alias)) {
        row.skipReason ??= describeMissingInput(alias, sources);
      }
    }

    row.definition.expression &&= renameVariables(
      row.definition.expression,
      newNames
    );
  }

  skipUnresolvedRows(rows, listedPids);
}

/** Of several rows with one alias, a single enabled one is the one meant. */
function findSourceRows(
  rows: readonly ImportRow[],
  alias: string
): ImportRow[] {
  const sources = rows.filter(row => row.alias === alias);
  const enabledSources = sources.filter(
    row => row.definition?.enabled !== false
  );

  return enabledSources.length === 1 ? enabledSources : sources;
}

function describeMissingInput(alias: string, sources: ImportRow[]): string {
  if (sources.length > 1) {
    const lineNumbers = sources.map(row => row.lineNumber).join(' and ');

    return `Needs “${alias}”, which lines ${lineNumbers} both define.`;
  }

  if (sources.length === 1) {
    return describeSkippedInput(sources[0]);
  }

  return BUILT_IN_PATTERN.test(alias)
    ? `Needs “${alias}”, a built-in value of Simos Tools that is not read from the car.`
    : `Needs “${alias}”, which no row defines.`;
}

function describeSkippedInput({ name, lineNumber }: ImportRow): string {
  return `Needs ${name} (line ${lineNumber}), which is skipped.`;
}

/** Skips cycles, and rows whose input was itself skipped for a missing input. */
function skipUnresolvedRows(
  rows: readonly ImportRow[],
  listedPids: readonly PidDefinition[]
): void {
  const addedRows = getAddedRows(rows);
  const definitions = addedRows.map(row => row.definition);
  const resolvedVariables = new Set(
    sortByDependency([...listedPids, ...definitions]).map(pid => pid.variable)
  );

  for (const row of addedRows) {
    const inputVariable = getInputVariables(row.definition).find(
      variable => !resolvedVariables.has(variable)
    );
    const inputRow =
      inputVariable && rows.find(other => other.variable === inputVariable);

    if (inputRow) {
      const dependents = findDependents(definitions, [row.definition.variable]);

      row.skipReason = dependents.includes(row.definition)
        ? 'The expression forms a cycle: it needs its own result.'
        : describeSkippedInput(inputRow);
    }
  }
}
