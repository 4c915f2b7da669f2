import {
  getExpressionVariables,
  RAW_VALUE_VARIABLE
} from './expression/expression-variables';
import type { Pid, PidDefinition } from './pid.types';

type Dependent = Pick<PidDefinition, 'variable' | 'mode' | 'expression'>;

/** Returns the variables of the PIDs that the expression of `pid` reads. */
export function getInputVariables(pid: Dependent): string[] {
  return getExpressionVariables(pid.expression ?? '').filter(
    variable => pid.mode === 'calculated' || variable !== RAW_VALUE_VARIABLE
  );
}

/** Returns the PIDs that need any of `variables`, directly or through others. */
export function findDependents<T extends Dependent>(
  pids: readonly T[],
  variables: readonly string[]
): T[] {
  const readersByVariable = groupByInputVariable(pids);
  const dependents = new Set<T>();
  const pendingVariables = new Set(variables);

  // Iterating a Set also visits the entries added on the way.
  for (const variable of pendingVariables) {
    for (const reader of readersByVariable.get(variable) ?? []) {
      dependents.add(reader);
      pendingVariables.add(reader.variable);
    }
  }

  return pids.filter(pid => dependents.has(pid));
}

/** Returns the enabled PIDs that stay unread because an input is disabled. */
export function findPidsWithDisabledInput(pids: readonly Pid[]): Set<Pid> {
  const disabledVariables = pids
    .filter(pid => !pid.enabled)
    .map(pid => pid.variable);

  return new Set(
    findDependents(pids, disabledVariables).filter(pid => pid.enabled)
  );
}

/**
 * Orders `pids` so that each follows its inputs. A PID that is part of a cycle,
 * or that needs a variable missing from `pids`, is left out with its dependents.
 */
export function sortByDependency<T extends Dependent>(pids: readonly T[]): T[] {
  const readersByVariable = groupByInputVariable(pids);
  const pendingInputCounts = new Map(
    pids.map(pid => [pid, getInputVariables(pid).length])
  );
  const sortedPids = pids.filter(pid => pendingInputCounts.get(pid) === 0);

  for (let index = 0; index < sortedPids.length; index++) {
    const readers = readersByVariable.get(sortedPids[index].variable) ?? [];

    for (const reader of readers) {
      const pendingInputCount = (pendingInputCounts.get(reader) ?? 0) - 1;
      pendingInputCounts.set(reader, pendingInputCount);

      if (pendingInputCount === 0) {
        sortedPids.push(reader);
      }
    }
  }

  return sortedPids;
}

function groupByInputVariable<T extends Dependent>(
  pids: readonly T[]
): Map<string, T[]> {
  const readersByVariable = new Map<string, T[]>();

  for (const pid of pids) {
    for (const variable of getInputVariables(pid)) {
      const readers = readersByVariable.get(variable) ?? [];
      readers.push(pid);
      readersByVariable.set(variable, readers);
    }
  }

  return readersByVariable;
}
