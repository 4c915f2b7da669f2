/**
 * A polled reply does not name its controller: only the identifiers that it
 * echoes tell them apart. These rules keep every reply attributable.
 */
import { CONTROLLERS, type Controller } from '../../protocol/controller';
import type { ProbeCache } from './probe-cache';
import type { PollField } from './poll-plan.types';
import {
  getFieldKey,
  isLongIdentifier,
  MARKER_IDENTIFIERS,
  type PollTarget
} from './poll-targets';

export type TargetsByController = Record<Controller, PollTarget[]>;

/** Returns null when the marker is unanswered or is polled for itself. */
export function findMarker(
  controller: Controller,
  allTargets: readonly PollTarget[],
  probeCache: ProbeCache
): PollField | null {
  const identifierHex = MARKER_IDENTIFIERS[controller];
  const result =
    probeCache.controllers[controller].resultsByIdentifier.get(identifierHex);
  const isInUse = allTargets.some(target =>
    target.identifierHex.startsWith(identifierHex)
  );

  return result?.kind === 'length' && !isInUse
    ? { identifierHex, byteLength: result.byteLength, pidIndexes: [] }
    : null;
}

export function findSharedKeys(targets: TargetsByController): Set<number> {
  const engineKeys = new Set(targets.engine.map(getFieldKey));

  return new Set(
    targets.transmission.map(getFieldKey).filter(key => engineKeys.has(key))
  );
}

/** Returns the targets whose replies could be taken for another target's. */
export function findConflicts(
  targets: TargetsByController,
  probeCache: ProbeCache
): Set<PollTarget> {
  const allTargets = [...targets.engine, ...targets.transmission];
  const sharedKeys = findSharedKeys(targets);
  const isShared = (target: PollTarget): boolean =>
    sharedKeys.has(getFieldKey(target));
  const isMarkerMissing = CONTROLLERS.some(
    controller =>
      !findMarker(controller, allTargets, probeCache) &&
      targets[controller].some(
        target => target.role === 'verified' && isShared(target)
      )
  );
  // A long identifier is alone in its request, so no marker can lead it.
  const longConflicts = allTargets.filter(
    target =>
      isLongIdentifier(target.identifierHex) &&
      allTargets.some(
        other => other !== target && getFieldKey(other) === getFieldKey(target)
      )
  );

  return new Set([
    ...longConflicts,
    ...(isMarkerMissing ? targets.transmission.filter(isShared) : [])
  ]);
}
