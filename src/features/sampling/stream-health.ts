import { CONTROLLERS, type Controller } from '../../protocol/controller';
import type { GroupReading } from './group-reading';
import type { PollField, PollGroup, PollPlan } from './poll-plan.types';
import { getPidIndexes } from './poll-targets';
import type { DecodedReply } from './reply-decoder';
import type { ReprobeNeed } from './reprobe-policy';
import type { RowAssembler } from './row-assembler';
import type { PidFault } from './sampling.types';

export interface FailingGroup {
  group: PollGroup;
  fields: readonly PollField[];
}

export interface StreamHealth {
  faultsByPidIndex: ReadonlyMap<number, PidFault>;
  need: ReprobeNeed;
  /** The verified groups with fields that have stopped giving a value. */
  failingGroups: readonly FailingGroup[];
  /** The controllers that have answered neither the probe nor a poll since. */
  silentControllers: readonly Controller[];
}

export interface HealthMonitor {
  addReply(reply: DecodedReply): void;
  /** Judges the replies since the previous call. */
  checkHealth(timestampMs: number): StreamHealth;
}

function isRetryGroup({ role }: PollGroup): boolean {
  return role === 'refused' || role === 'silent';
}

function findFailingGroups(
  readings: readonly GroupReading[],
  timestampMs: number
): FailingGroup[] {
  return readings.flatMap(({ group, findFailingFields }) => {
    const fields =
      group.role === 'verified'
        ? findFailingFields(timestampMs).map(index => group.fields[index])
        : [];

    return fields.length > 0 ? [{ group, fields }] : [];
  });
}

export function createHealthMonitor(
  plan: PollPlan,
  assembler: RowAssembler
): HealthMonitor {
  const recoveredControllers = new Set<Controller>();
  let hasUnusableRecovery = false;
  let hasRejection = false;

  function addReply(reply: DecodedReply): void {
    if (reply.kind === 'pending') {
      return;
    }

    const isUsable = reply.kind === 'values';
    const groups =
      reply.kind === 'unattributed' ? reply.candidates : [reply.group];
    hasRejection ||= !isUsable && groups[0]?.role !== 'heartbeat';

    for (const group of groups) {
      if (isRetryGroup(group)) {
        recoveredControllers.add(group.controller);
        hasUnusableRecovery ||= !isUsable;
      }
    }
  }

  function getNeed(failingGroups: readonly FailingGroup[]): ReprobeNeed {
    // A controller that merely fell silent stays in the list and recovers there.
    const diagnosableGroups = failingGroups.filter(
      ({ group }) => hasRejection || assembler.hasValues(group.controller)
    );
    const isGroupLost = diagnosableGroups.some(
      ({ group, fields }) =>
        getPidIndexes(fields).length === getPidIndexes(group.fields).length
    );

    if (isGroupLost || hasUnusableRecovery) {
      return 'required';
    }

    if (diagnosableGroups.length > 0 || recoveredControllers.size > 0) {
      return 'optional';
    }

    return plan.needsPeriodicProbe ? 'periodic' : 'none';
  }

  function findFaults(
    failingGroups: readonly FailingGroup[]
  ): Map<number, PidFault> {
    const faults = new Map(plan.faultsByPidIndex);

    for (const { group, getStatus } of assembler.readings) {
      if (isRetryGroup(group) && getStatus() === 'read') {
        getPidIndexes(group.fields).forEach(index => faults.delete(index));
      }
    }

    for (const { fields } of failingGroups) {
      getPidIndexes(fields).forEach(index =>
        faults.set(index, { kind: 'noReply' })
      );
    }

    return faults;
  }

  function isStillSilent(controller: Controller): boolean {
    return (
      !recoveredControllers.has(controller) &&
      plan.cycles[controller].flat().some(group => group.role === 'silent')
    );
  }

  function checkHealth(timestampMs: number): StreamHealth {
    const failingGroups = findFailingGroups(assembler.readings, timestampMs);
    const need = getNeed(failingGroups);
    hasRejection = false;

    return {
      faultsByPidIndex: findFaults(failingGroups),
      need,
      failingGroups,
      silentControllers: CONTROLLERS.filter(isStillSilent)
    };
  }

  return { addReply, checkHealth };
}
