import { CONTROLLERS, type Controller } from '../../protocol/controller';
import {
  findDependents,
  getInputVariables,
  sortByDependency
} from './pid-dependencies';
import {
  MAX_ENABLED_MODE_3E_COUNT,
  MAX_EXPRESSION_LENGTH,
  MAX_PID_COUNT,
  MAX_PRIORITY_COUNT
} from './pid-limits';
import type { PidDefinition } from './pid.types';

/** A broken rule, with the field of the editor that can correct it. */
export interface PidListError {
  field: 'name' | 'variable' | 'expression' | 'enabled' | 'isPriority';
  message: string;
}

/** Only a 2-byte mode 22 identifier can share the priority request. */
export function supportsPriority(
  pid: Pick<PidDefinition, 'mode' | 'identifierHex'>
): boolean {
  return pid.mode === '22' && pid.identifierHex.length === 4;
}

/** Checks the rules that span PIDs. `pid.schema.ts` checks each PID alone. */
export function findPidListError(
  pids: readonly PidDefinition[]
): PidListError | null {
  return (
    findCountError(pids) ??
    findDuplicateVariableError(pids) ??
    findInputError(pids) ??
    findExpressionLengthError(pids) ??
    findMode3eLimitError(pids) ??
    findPriorityLimitError(pids)
  );
}

export function countEnabledMode3e(pids: readonly PidDefinition[]): number {
  return pids.filter(pid => pid.enabled && pid.mode === '3E').length;
}

export function countPriority(
  pids: readonly PidDefinition[],
  controller: Controller
): number {
  return pids.filter(
    pid => pid.enabled && pid.isPriority && pid.controller === controller
  ).length;
}

/** Says why the expression of `pid` cannot be calculated from `pids`. */
function describeUnresolvedInput(
  pid: PidDefinition,
  pids: readonly PidDefinition[]
): string | null {
  const unknownVariable = getInputVariables(pid).find(
    variable => !pids.some(other => other.variable === variable)
  );

  if (unknownVariable !== undefined) {
    return `${pid.name} uses “${unknownVariable}”, but no PID has that variable.`;
  }

  return findDependents(pids, [pid.variable]).includes(pid)
    ? `${pid.name} is calculated from itself, directly or through other PIDs.`
    : null;
}

function findCountError(pids: readonly PidDefinition[]): PidListError | null {
  return pids.length > MAX_PID_COUNT
    ? {
        field: 'name',
        message: `A list holds at most ${MAX_PID_COUNT} PIDs. This would make ${pids.length}.`
      }
    : null;
}

function findDuplicateVariableError(
  pids: readonly PidDefinition[]
): PidListError | null {
  const namesByVariable = new Map<string, string>();

  for (const { variable, name } of pids) {
    const ownerName = namesByVariable.get(variable);

    if (ownerName !== undefined) {
      return {
        field: 'variable',
        message: describeDuplicateVariable(variable, ownerName)
      };
    }

    namesByVariable.set(variable, name);
  }

  return null;
}

export function describeDuplicateVariable(
  variable: string,
  ownerName: string
): string {
  return `Variable “${variable}” is already used by ${ownerName}.`;
}

function findInputError(pids: readonly PidDefinition[]): PidListError | null {
  const resolvedPids = new Set(sortByDependency(pids));

  // The last PID comes first, because the editor appends the one being edited.
  for (const pid of [...pids].reverse()) {
    const message = resolvedPids.has(pid)
      ? null
      : describeUnresolvedInput(pid, pids);

    if (message !== null) {
      return { field: 'expression', message };
    }
  }

  return null;
}

/** Renaming a variable can lengthen an expression that was valid. */
function findExpressionLengthError(
  pids: readonly PidDefinition[]
): PidListError | null {
  const pid = pids.find(
    ({ expression }) => (expression?.length ?? 0) > MAX_EXPRESSION_LENGTH
  );

  return pid
    ? {
        field: 'variable',
        message: `The expression of ${pid.name} would exceed ${MAX_EXPRESSION_LENGTH} characters.`
      }
    : null;
}

function findMode3eLimitError(
  pids: readonly PidDefinition[]
): PidListError | null {
  return countEnabledMode3e(pids) > MAX_ENABLED_MODE_3E_COUNT
    ? {
        field: 'enabled',
        message: `At most ${MAX_ENABLED_MODE_3E_COUNT} mode 3E PIDs can be enabled. Disable others first.`
      }
    : null;
}

function findPriorityLimitError(
  pids: readonly PidDefinition[]
): PidListError | null {
  const controller = CONTROLLERS.find(
    candidate => countPriority(pids, candidate) > MAX_PRIORITY_COUNT[candidate]
  );

  return controller
    ? {
        field: 'isPriority',
        message: `At most ${MAX_PRIORITY_COUNT[controller]} enabled ${controller} PIDs can have priority. Remove it from others first.`
      }
    : null;
}
