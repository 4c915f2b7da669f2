import { CONTROLLERS, type Controller } from '../../protocol/controller';
import type { RamListUploadResult } from '../../protocol/ram-list-upload';
import { MAX_READ_IDENTIFIER_COUNT, type UdsFailure } from '../../protocol/uds';
import type { StreamHealth } from './stream-health';

export type ProbeResult = { kind: 'length'; byteLength: number } | UdsFailure;

export interface ControllerProbeCache {
  resultsByIdentifier: Map<string, ProbeResult>;
  isSilent: boolean;
  /** The most identifiers that one request may hold. */
  maxGroupSize: number;
}

/** What the car has answered since it was last silent. Probing adds to it. */
export interface ProbeCache {
  controllers: Record<Controller, ControllerProbeCache>;
  ramList: { entriesKey: string; result: RamListUploadResult } | null;
  /** Null until the transmission has answered. */
  isTransmissionMisrouted: boolean | null;
}

function createControllerProbeCache(
  controller: Controller
): ControllerProbeCache {
  return {
    resultsByIdentifier: new Map(),
    isSilent: false,
    maxGroupSize: MAX_READ_IDENTIFIER_COUNT[controller]
  };
}

export function createProbeCache(): ProbeCache {
  return {
    controllers: {
      engine: createControllerProbeCache('engine'),
      transmission: createControllerProbeCache('transmission')
    },
    ramList: null,
    isTransmissionMisrouted: null
  };
}

/** Makes the next probe repeat every read of one controller that failed. */
function clearFailedResults(probeCache: ControllerProbeCache): void {
  probeCache.isSilent = false;
  probeCache.resultsByIdentifier.forEach((result, identifierHex) => {
    if (result.kind !== 'length') {
      probeCache.resultsByIdentifier.delete(identifierHex);
    }
  });
}

/** Removes from `probeCache` the results that `health` invalidates. */
export function invalidateProbeCache(
  probeCache: ProbeCache,
  health: StreamHealth
): void {
  for (const controller of CONTROLLERS) {
    // Probing a controller that is still silent would only cost timeouts.
    if (!health.silentControllers.includes(controller)) {
      clearFailedResults(probeCache.controllers[controller]);
    }
  }

  const ramListKind = probeCache.ramList?.result.kind;

  if (ramListKind === 'noReply' || ramListKind === 'negativeResponse') {
    probeCache.ramList = null;
  }

  for (const { group, fields } of health.failingGroups) {
    const { resultsByIdentifier } = probeCache.controllers[group.controller];

    if (group.request.kind === 'pollRamList') {
      probeCache.ramList = null;
    } else {
      fields.forEach(field => resultsByIdentifier.delete(field.identifierHex));
    }
  }
}
