import { assignRoles } from '../analysis/channel-roles';
import { getInputVariables } from '../pids/pid-dependencies';
import { MAX_PRIORITY_COUNT } from '../pids/pid-limits';
import { countPriority, supportsPriority } from '../pids/pid-list-rules';
import type { Pid } from '../pids/pid.types';

/** Returns `pid` and every PID that it is calculated from. */
function collectInputs(pid: Pid, pids: readonly Pid[]): Pid[] {
  const collectedPids = new Set([pid]);

  // A Set's iterator also visits the entries that are added during the loop.
  for (const collectedPid of collectedPids) {
    const variables = getInputVariables(collectedPid);

    pids
      .filter(({ variable }) => variables.includes(variable))
      .forEach(input => collectedPids.add(input));
  }

  return [...collectedPids];
}

/**
 * Returns the engine PIDs behind engine speed, boost and knock that lack
 * priority, as many as the priority request still has room for.
 */
export function suggestPriorityPids(pids: readonly Pid[]): Pid[] {
  const enabledPids = pids.filter(pid => pid.enabled);
  const { engineSpeed, boost, knock } = assignRoles(enabledPids, {});
  const candidates = new Set(
    [...engineSpeed, ...boost, ...knock].flatMap(index =>
      collectInputs(enabledPids[index], enabledPids)
    )
  );

  return [...candidates]
    .filter(
      pid =>
        pid.controller === 'engine' && supportsPriority(pid) && !pid.isPriority
    )
    .slice(0, MAX_PRIORITY_COUNT.engine - countPriority(pids, 'engine'));
}
