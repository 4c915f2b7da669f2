import { CONTROLLERS, type Controller } from '../../protocol/controller';
import { getIdentifierKey } from '../../protocol/uds';
import type { Pid } from '../pids/pid.types';
import type { CarFindings } from './car-probe';
import { createReadGroups } from './poll-groups';
import type { PollField, PollGroup, PollPlan } from './poll-plan.types';
import {
  createCycles,
  getPollTiming,
  MAX_POLL_LIST_LENGTH
} from './poll-schedule';
import {
  createPollTargets,
  getProbeFault,
  isLongIdentifier,
  MARKER_IDENTIFIERS,
  selectRamListPids,
  type PollTarget
} from './poll-targets';
import type { PidFault } from './sampling.types';

const HEARTBEAT_TARGET: PollTarget = {
  identifierHex: MARKER_IDENTIFIERS.engine,
  byteLength: 0,
  pidIndexes: [],
  role: 'heartbeat',
  isPriority: false
};

type TargetsByController = Record<Controller, PollTarget[]>;

function getTargetKey(target: PollTarget): number {
  return getIdentifierKey(target.identifierHex);
}

function createRamListGroups(
  pids: readonly Pid[],
  findings: CarFindings
): PollGroup[] {
  const result = findings.ramList?.result;
  const fields = selectRamListPids(pids).map(pid => ({
    identifierHex: pid.identifierHex,
    byteLength: pid.byteLength,
    pidIndexes: [pids.indexOf(pid)]
  }));

  if (result?.kind !== 'uploaded' || fields.length === 0) {
    return [];
  }

  return [
    {
      controller: 'engine',
      role: 'verified',
      request: { kind: 'pollRamList', variant: result.variant },
      fields,
      isPriority: false
    }
  ];
}

/** Returns null when the marker is unanswered or is polled for itself. */
function findMarker(
  controller: Controller,
  allTargets: readonly PollTarget[],
  findings: CarFindings
): PollField | null {
  const identifierHex = MARKER_IDENTIFIERS[controller];
  const result =
    findings.controllers[controller].resultsByIdentifier.get(identifierHex);
  const isInUse = allTargets.some(target =>
    target.identifierHex.startsWith(identifierHex)
  );

  return result?.kind === 'length' && !isInUse
    ? { identifierHex, byteLength: result.byteLength, pidIndexes: [] }
    : null;
}

function findSharedKeys(targets: TargetsByController): Set<number> {
  const engineKeys = new Set(targets.engine.map(getTargetKey));

  return new Set(
    targets.transmission.map(getTargetKey).filter(key => engineKeys.has(key))
  );
}

/** Returns the targets whose replies could be taken for another target's. */
function findConflicts(
  targets: TargetsByController,
  findings: CarFindings
): Set<PollTarget> {
  const allTargets = [...targets.engine, ...targets.transmission];
  const sharedKeys = findSharedKeys(targets);
  const isShared = (target: PollTarget): boolean =>
    sharedKeys.has(getTargetKey(target));
  const isMarkerMissing = CONTROLLERS.some(
    controller =>
      !findMarker(controller, allTargets, findings) &&
      targets[controller].some(
        target => target.role === 'verified' && isShared(target)
      )
  );
  // A long identifier is alone in its request, so no marker can lead it.
  const longConflicts = allTargets.filter(
    target =>
      isLongIdentifier(target.identifierHex) &&
      allTargets.some(
        other =>
          other !== target && getTargetKey(other) === getTargetKey(target)
      )
  );

  return new Set([
    ...longConflicts,
    ...(isMarkerMissing ? targets.transmission.filter(isShared) : [])
  ]);
}

function getFindingFault(pid: Pid, findings: CarFindings): PidFault | null {
  if (pid.mode === '3E') {
    const result = findings.ramList?.result ?? { kind: 'noReply' };

    return result.kind === 'uploaded' ? null : result;
  }

  const { resultsByIdentifier } = findings.controllers[pid.controller];

  return getProbeFault(
    pid,
    resultsByIdentifier.get(pid.identifierHex) ?? { kind: 'noReply' }
  );
}

function getPidIndexes(fields: readonly PollField[]): Set<number> {
  return new Set(fields.flatMap(field => field.pidIndexes));
}

function findFaults(
  pids: readonly Pid[],
  findings: CarFindings,
  groups: readonly PollGroup[],
  conflicts: ReadonlySet<PollTarget>
): Map<number, PidFault> {
  const polledIndexes = getPidIndexes(groups.flatMap(group => group.fields));
  const conflictIndexes = getPidIndexes([...conflicts]);
  const faultsByPidIndex = new Map<number, PidFault>();

  pids.forEach((pid, pidIndex) => {
    if (pid.mode === 'calculated') {
      return;
    }

    const fault = getFindingFault(pid, findings);

    if (fault) {
      faultsByPidIndex.set(pidIndex, fault);
    } else if (!polledIndexes.has(pidIndex)) {
      faultsByPidIndex.set(pidIndex, {
        kind: conflictIndexes.has(pidIndex)
          ? 'identifierConflict'
          : 'pollListFull'
      });
    }
  });

  return faultsByPidIndex;
}

/** Only a request of its own is certain to show that a failed PID recovered. */
function hasUnmonitoredFailure(
  faultsByPidIndex: ReadonlyMap<number, PidFault>,
  groups: readonly PollGroup[]
): boolean {
  const monitoredIndexes = getPidIndexes(
    groups.flatMap(({ fields }) => (fields.length === 1 ? fields : []))
  );

  return [...faultsByPidIndex].some(
    ([pidIndex, { kind }]) =>
      (kind === 'negativeResponse' || kind === 'noReply') &&
      !monitoredIndexes.has(pidIndex)
  );
}

/** Decides what the adapter polls for `pids`, given what the probe found. */
export function createPollPlan(
  pids: readonly Pid[],
  findings: CarFindings,
  intervalMs: number
): PollPlan {
  const { engine, transmission } = findings.controllers;
  const ramListGroups = createRamListGroups(pids, findings);
  const targets: TargetsByController = {
    engine: createPollTargets(pids, 'engine', engine),
    transmission: createPollTargets(pids, 'transmission', transmission)
  };

  if (targets.engine.length === 0 && ramListGroups.length === 0) {
    targets.engine.push(HEARTBEAT_TARGET);
  }

  const conflicts = findConflicts(targets, findings);
  const isPollable = (target: PollTarget): boolean => !conflicts.has(target);
  const pollableTargets: TargetsByController = {
    engine: targets.engine.filter(isPollable),
    transmission: targets.transmission.filter(isPollable)
  };
  const allTargets = [...targets.engine, ...targets.transmission];

  function createGroups(controller: Controller): PollGroup[] {
    return [
      ...ramListGroups.filter(group => group.controller === controller),
      ...createReadGroups(pollableTargets[controller], {
        controller,
        maxGroupSize: findings.controllers[controller].maxGroupSize,
        sharedKeys: findSharedKeys(pollableTargets),
        marker: findMarker(controller, allTargets, findings)
      })
    ].slice(0, MAX_POLL_LIST_LENGTH);
  }

  const engineGroups = createGroups('engine');
  const transmissionGroups = createGroups('transmission');
  const groups = [...engineGroups, ...transmissionGroups];
  const cycles = {
    engine: createCycles(engineGroups),
    transmission: createCycles(transmissionGroups)
  };
  const faultsByPidIndex = findFaults(pids, findings, groups, conflicts);

  return {
    ...getPollTiming(cycles, intervalMs),
    pids,
    groups,
    cycles,
    faultsByPidIndex,
    needsPeriodicProbe: hasUnmonitoredFailure(faultsByPidIndex, groups)
  };
}
