import type { Pid } from '../pids/pid.types';
import type { ProbeCache } from './probe-cache';
import type { PollGroup } from './poll-plan.types';
import { getPidIndexes, type PollTarget } from './poll-targets';
import type { PidFault } from './sampling.types';

/** A conflict ends when a marker that went unanswered is read. */
const RECOVERABLE_FAULT_KINDS: readonly PidFault['kind'][] = [
  'negativeResponse',
  'noReply',
  'identifierConflict'
];

function getProbeFault(pid: Pid, probeCache: ProbeCache): PidFault | null {
  if (pid.mode === '3E') {
    const result = probeCache.ramList?.result ?? { kind: 'noReply' };

    return result.kind === 'uploaded' ? null : result;
  }

  const { resultsByIdentifier } = probeCache.controllers[pid.controller];
  const result = resultsByIdentifier.get(pid.identifierHex) ?? {
    kind: 'noReply'
  };

  if (result.kind !== 'length') {
    return result;
  }

  return result.byteLength === pid.byteLength
    ? null
    : { kind: 'wrongLength', actualByteLength: result.byteLength };
}

export function findPlanFaults(
  pids: readonly Pid[],
  probeCache: ProbeCache,
  groups: readonly PollGroup[],
  conflicts: ReadonlySet<PollTarget>
): Map<number, PidFault> {
  const polledIndexes = new Set(
    getPidIndexes(groups.flatMap(group => group.fields))
  );
  const conflictIndexes = new Set(getPidIndexes([...conflicts]));
  const faultsByPidIndex = new Map<number, PidFault>();

  pids.forEach((pid, pidIndex) => {
    if (pid.mode === 'calculated') {
      return;
    }

    const fault = getProbeFault(pid, probeCache);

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
export function hasUnmonitoredFailure(
  faultsByPidIndex: ReadonlyMap<number, PidFault>,
  groups: readonly PollGroup[]
): boolean {
  const monitoredIndexes = new Set(
    getPidIndexes(
      groups.flatMap(({ fields }) => (fields.length === 1 ? fields : []))
    )
  );

  return [...faultsByPidIndex].some(
    ([pidIndex, { kind }]) =>
      RECOVERABLE_FAULT_KINDS.includes(kind) && !monitoredIndexes.has(pidIndex)
  );
}
