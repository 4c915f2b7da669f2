import { formatCount } from '../../lib/format';
import { getTriggerVariables } from '../trigger/trigger';
import { findDependents, getInputVariables } from './pid-dependencies';
import type { Pid } from './pid.types';

const MAX_LISTED_NAME_COUNT = 4;

/** Everything that can refer to a variable. */
export interface VariableConsumers {
  pids: readonly Pid[];
  equation: string;
}

/** Names one PID and counts several: "Boost", "3 PIDs". */
export function describeTargets(targets: readonly Pid[]): string {
  return targets.length === 1
    ? targets[0].name
    : formatCount(targets.length, 'PID');
}

export function describeDeletion(
  targets: readonly Pid[],
  consumers: VariableConsumers
): string {
  const dependents = findOtherDependents(targets, consumers.pids);

  return joinSentences(
    dependents.length > 0 &&
      `${describeDependents(dependents, targets)} and will be deleted too.`,
    describeBrokenTrigger([...targets, ...dependents], consumers.equation),
    'Saved logs keep their values.'
  );
}

/** Returns an empty text when nothing depends on `targets`. */
export function describeDisabling(
  targets: readonly Pid[],
  consumers: VariableConsumers
): string {
  const enabledTargets = targets.filter(pid => pid.enabled);
  const dependents = findOtherDependents(enabledTargets, consumers.pids).filter(
    pid => pid.enabled
  );

  return joinSentences(
    dependents.length > 0 &&
      `${describeDependents(dependents, targets)} and will have no value.`,
    describeBrokenTrigger(
      [...enabledTargets, ...dependents],
      consumers.equation
    )
  );
}

/** Returns an empty text when nothing uses the variable of `pid`. */
export function describeRenaming(
  { variable }: Pid,
  newVariable: string,
  { pids, equation }: VariableConsumers
): string {
  const names = pids
    .filter(pid => getInputVariables(pid).includes(variable))
    .map(pid => pid.name);

  if (getTriggerVariables(equation).includes(variable)) {
    names.unshift('the logging trigger');
  }

  return names.length === 0 || newVariable === variable
    ? ''
    : `“${variable}” will be replaced by “${newVariable}” in ${joinNames(names)}.`;
}

export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function findOtherDependents(
  targets: readonly Pid[],
  pids: readonly Pid[]
): Pid[] {
  const variables = targets.map(pid => pid.variable);

  return findDependents(pids, variables).filter(
    pid => !variables.includes(pid.variable)
  );
}

function describeDependents(
  dependents: readonly Pid[],
  targets: readonly Pid[]
): string {
  const names = joinNames(dependents.map(pid => pid.name));
  const verb = dependents.length === 1 ? 'is' : 'are';

  return `${names} ${verb} calculated from ${targets.length === 1 ? 'it' : 'them'}`;
}

function describeBrokenTrigger(
  unavailablePids: readonly Pid[],
  equation: string
): string | false {
  const triggerVariables = getTriggerVariables(equation);
  const names = unavailablePids
    .filter(pid => triggerVariables.includes(pid.variable))
    .map(pid => pid.name);

  return (
    names.length > 0 &&
    `The logging trigger uses ${joinNames(names)}, so no log will start until you change it.`
  );
}

function joinNames(names: readonly string[]): string {
  const parts =
    names.length > MAX_LISTED_NAME_COUNT + 1
      ? [
          ...names.slice(0, MAX_LISTED_NAME_COUNT),
          `${names.length - MAX_LISTED_NAME_COUNT} others`
        ]
      : names;

  return parts.length === 1
    ? parts[0]
    : `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`;
}
