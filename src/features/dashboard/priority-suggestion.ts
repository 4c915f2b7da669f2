import { assignRoles } from '../analysis/channel-roles';
import { getInputVariables } from '../pids/pid-dependencies';
import { MAX_PRIORITY_COUNT } from '../pids/pid-limits';
import { countPriority, supportsPriority } from '../pids/pid-list-rules';
import type { Pid } from '../pids/pid.types';

/** Priority PIDs are read every second request, as a list of two requests is. */
const MAX_SHORT_LIST_LENGTH = 2 * MAX_PRIORITY_COUNT.engine;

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
 * priority, as many as the priority request still has room for. Returns none
 * for a list that is too short to gain from it.
 */
export function suggestPriorityPids(pids: readonly Pid[]): Pid[] {
  const enabledPids = pids.filter(pid => pid.enabled);
  const eligiblePids = enabledPids.filter(
    pid => pid.controller === 'engine' && supportsPriority(pid)
  );

  if (eligiblePids.length <= MAX_SHORT_LIST_LENGTH) {
    return [];
  }

  const { engineSpeed, boost, knock } = assignRoles(enabledPids, {});
  const candidates = new Set(
    [...engineSpeed, ...boost, ...knock].flatMap(index =>
      collectInputs(enabledPids[index], enabledPids)
    )
  );

  return [...candidates]
    .filter(pid => eligiblePids.includes(pid) && !pid.isPriority)
    .slice(0, MAX_PRIORITY_COUNT.engine - countPriority(pids, 'engine'));
}
