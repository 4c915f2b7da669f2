import { shallow } from 'zustand/vanilla/shallow';
import { UserError } from '../../lib/errors';
import {
  RAW_VALUE_VARIABLE,
  renameVariables
} from './expression/expression-variables';
import { findDependents, getInputVariables } from './pid-dependencies';
import type { Pid, PidDefinition } from './pid.types';

// Each edit returns the PIDs that it leaves unchanged as the same objects, so
// that only changed rows are written and rendered again.

/** A renamed variable is renamed in the expressions that use it too. */
export function replaceDefinition(
  pids: readonly Pid[],
  id: string,
  definition: PidDefinition
): Pid[] {
  const previous = pids.find(pid => pid.id === id);

  if (!previous) {
    throw new UserError('This PID has been deleted.');
  }

  const updated = { ...definition, id, sortIndex: previous.sortIndex };
  const replacement = shallow(updated, previous) ? previous : updated;

  return pids.map(pid =>
    pid === previous
      ? replacement
      : renameInput(pid, previous.variable, definition.variable)
  );
}

function renameInput(pid: Pid, oldVariable: string, newVariable: string): Pid {
  if (
    pid.expression === null ||
    oldVariable === newVariable ||
    !getInputVariables(pid).includes(oldVariable)
  ) {
    return pid;
  }

  if (newVariable === RAW_VALUE_VARIABLE && pid.mode !== 'calculated') {
    throw new UserError(
      `${pid.name} uses this PID, and in its expression “x” is the raw value. Choose another variable.`
    );
  }

  return {
    ...pid,
    expression: renameVariables(
      pid.expression,
      new Map([[oldVariable, newVariable]])
    )
  };
}

/**
 * Dependents are removed too. Left behind, they would silently calculate with
 * whichever PID takes the variable next.
 */
export function removeWithDependents(
  pids: readonly Pid[],
  ids: readonly string[]
): Pid[] {
  const removedIds = new Set(ids);
  const variables = pids
    .filter(pid => removedIds.has(pid.id))
    .map(pid => pid.variable);
  const dependents = new Set(findDependents(pids, variables));

  return pids.filter(pid => !removedIds.has(pid.id) && !dependents.has(pid));
}

export function setFlag(
  pids: readonly Pid[],
  isTarget: (pid: Pid) => boolean,
  flag: 'enabled' | 'isPriority',
  value: boolean
): Pid[] {
  return pids.map(pid =>
    pid[flag] !== value && isTarget(pid) ? { ...pid, [flag]: value } : pid
  );
}

export function moveToIndex(
  pids: readonly Pid[],
  id: string,
  targetIndex: number
): Pid[] {
  const reorderedPids = pids.filter(pid => pid.id !== id);
  reorderedPids.splice(targetIndex, 0, ...pids.filter(pid => pid.id === id));

  return reorderedPids;
}

export function assignSortIndexes(pids: readonly Pid[]): Pid[] {
  return pids.map((pid, sortIndex) =>
    pid.sortIndex === sortIndex ? pid : { ...pid, sortIndex }
  );
}
