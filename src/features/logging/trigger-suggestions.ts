import type { ChannelRole } from '../analysis/analysis.types';
import { assignRoles } from '../analysis/channel-roles';
import type { Pid } from '../pids/pid.types';

/** Both are met before a pull reaches full pedal, so its start is in the log. */
const PULL_MIN_RPM = 2000;
const PULL_MIN_PEDAL_PERCENT = 70;

const COMMON_TRIGGER_ROLES: readonly ChannelRole[] = [
  'engineSpeed',
  'pedal',
  'gear',
  'boost',
  'vehicleSpeed'
];

function findEnabledPid(
  pids: readonly Pid[],
  role: ChannelRole
): Pid | undefined {
  const enabledPids = pids.filter(pid => pid.enabled);

  return enabledPids[assignRoles(enabledPids, {})[role][0]];
}

/** Returns an equation that holds during a pull, or null without engine speed and pedal. */
export function suggestPullEquation(pids: readonly Pid[]): string | null {
  const engineSpeed = findEnabledPid(pids, 'engineSpeed');
  const pedal = findEnabledPid(pids, 'pedal');

  return engineSpeed && pedal
    ? `${engineSpeed.variable}>${PULL_MIN_RPM}|${pedal.variable}>${PULL_MIN_PEDAL_PERCENT}`
    : null;
}

/** Lists the enabled PIDs, starting with those that triggers commonly use. */
export function listTriggerPids(pids: readonly Pid[]): Pid[] {
  const commonPids = COMMON_TRIGGER_ROLES.flatMap(
    role => findEnabledPid(pids, role) ?? []
  );

  return [...new Set([...commonPids, ...pids.filter(pid => pid.enabled)])];
}
