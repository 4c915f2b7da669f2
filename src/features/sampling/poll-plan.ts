import type { Controller } from '../../protocol/controller';
import type { Pid } from '../pids/pid.types';
import type { ProbeCache } from './probe-cache';
import { findPlanFaults, hasUnmonitoredFailure } from './plan-faults';
import { createReadGroups } from './poll-groups';
import type { PollGroup, PollPlan } from './poll-plan.types';
import {
  createCycles,
  getPollTiming,
  getStMinGroupSizeLimit,
  MAX_POLL_LIST_LENGTH
} from './poll-schedule';
import type { PollSettings } from './poll-settings';
import {
  createPollTargets,
  MARKER_IDENTIFIERS,
  selectRamListPids,
  type PollTarget
} from './poll-targets';
import {
  findConflicts,
  findMarker,
  findSharedKeys,
  type TargetsByController
} from './reply-attribution';

const HEARTBEAT_TARGET: PollTarget = {
  identifierHex: MARKER_IDENTIFIERS.engine,
  byteLength: 0,
  pidIndexes: [],
  role: 'heartbeat',
  isPriority: false
};

function createRamListGroups(
  pids: readonly Pid[],
  probeCache: ProbeCache
): PollGroup[] {
  const result = probeCache.ramList?.result;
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

/** Decides what the adapter polls for `pids`, given what the probe found. */
export function createPollPlan(
  { pids, intervalMs, stMinByte }: PollSettings,
  probeCache: ProbeCache
): PollPlan {
  const { engine, transmission } = probeCache.controllers;
  const ramListGroups = createRamListGroups(pids, probeCache);
  const targets: TargetsByController = {
    engine: createPollTargets(pids, 'engine', engine),
    transmission: createPollTargets(pids, 'transmission', transmission)
  };

  if (targets.engine.length === 0 && ramListGroups.length === 0) {
    targets.engine.push(HEARTBEAT_TARGET);
  }

  const conflicts = findConflicts(targets, probeCache);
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
        maxGroupSize: Math.min(
          probeCache.controllers[controller].maxGroupSize,
          getStMinGroupSizeLimit(stMinByte)
        ),
        sharedKeys: findSharedKeys(pollableTargets),
        marker: findMarker(controller, allTargets, probeCache)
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
  const faultsByPidIndex = findPlanFaults(pids, probeCache, groups, conflicts);

  return {
    ...getPollTiming(cycles, intervalMs),
    pids,
    groups,
    cycles,
    faultsByPidIndex,
    needsPeriodicProbe: hasUnmonitoredFailure(faultsByPidIndex, groups)
  };
}
