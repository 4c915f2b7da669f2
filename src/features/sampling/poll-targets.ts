import type { Controller } from '../../protocol/controller';
import {
  PART_NUMBER_IDENTIFIER,
  SOFTWARE_VERSION_IDENTIFIER
} from '../../protocol/identifier-reads';
import {
  isValidIdentifier,
  isValidRamListEntry,
  MAX_RAM_LIST_ENTRY_COUNT
} from '../../protocol/outgoing-frames';
import { getIdentifierKey, type RamListEntry } from '../../protocol/uds';
import type { Pid } from '../pids/pid.types';
import type { ControllerProbeCache, ProbeResult } from './probe-cache';
import type { PollField, PollGroupRole } from './poll-plan.types';

/** Leads a request that has no identifier unique to its controller. */
export const MARKER_IDENTIFIERS: Record<Controller, string> = {
  engine: SOFTWARE_VERSION_IDENTIFIER,
  transmission: PART_NUMBER_IDENTIFIER
};

/** A mode 22 identifier that the adapter is to poll. */
export interface PollTarget extends PollField {
  role: PollGroupRole;
  isPriority: boolean;
}

export function getPidIndexes(fields: readonly PollField[]): number[] {
  return fields.flatMap(field => field.pidIndexes);
}

export function getFieldKey(field: PollField): number {
  return getIdentifierKey(field.identifierHex);
}

export function isLongIdentifier(identifierHex: string): boolean {
  return identifierHex.length > 4;
}

export function toRamListEntry(pid: Pid): RamListEntry {
  return { addressHex: pid.identifierHex, byteLength: pid.byteLength };
}

/** Returns the mode 3E PIDs that the list holds, in list order. */
export function selectRamListPids(pids: readonly Pid[]): Pid[] {
  return pids
    .filter(
      pid =>
        pid.mode === '3E' &&
        pid.controller === 'engine' &&
        isValidRamListEntry(toRamListEntry(pid))
    )
    .slice(0, MAX_RAM_LIST_ENTRY_COUNT);
}

/** Maps each mode 22 identifier of `controller` to the indexes of its PIDs. */
export function indexIdentifiers(
  pids: readonly Pid[],
  controller: Controller
): Map<string, number[]> {
  const pidIndexesByIdentifier = new Map<string, number[]>();

  pids.forEach((pid, pidIndex) => {
    if (
      pid.mode === '22' &&
      pid.controller === controller &&
      isValidIdentifier(pid.identifierHex)
    ) {
      const pidIndexes = pidIndexesByIdentifier.get(pid.identifierHex) ?? [];
      pidIndexesByIdentifier.set(pid.identifierHex, [...pidIndexes, pidIndex]);
    }
  });

  return pidIndexesByIdentifier;
}

/** Returns null for an identifier that must stay out of the poll list. */
function getTargetRole(
  identifierHex: string,
  result: ProbeResult,
  isControllerSilent: boolean
): PollGroupRole | null {
  if (result.kind === 'length') {
    return 'verified';
  }

  if (isLongIdentifier(identifierHex)) {
    return null;
  }

  if (result.kind === 'negativeResponse') {
    return 'refused';
  }

  // An unanswered request stalls its controller's list for 100 ms.
  return isControllerSilent ? 'silent' : null;
}

export function createPollTargets(
  pids: readonly Pid[],
  controller: Controller,
  probeCache: ControllerProbeCache
): PollTarget[] {
  return [...indexIdentifiers(pids, controller)].flatMap(
    ([identifierHex, candidateIndexes]) => {
      const result = probeCache.resultsByIdentifier.get(identifierHex);
      const role =
        result && getTargetRole(identifierHex, result, probeCache.isSilent);
      const { byteLength } =
        result?.kind === 'length' ? result : pids[candidateIndexes[0]];
      const pidIndexes = candidateIndexes.filter(
        pidIndex => pids[pidIndex].byteLength === byteLength
      );
      const isPriority = pidIndexes.some(pidIndex => pids[pidIndex].isPriority);

      return role && pidIndexes.length > 0
        ? [{ identifierHex, byteLength, pidIndexes, role, isPriority }]
        : [];
    }
  );
}
