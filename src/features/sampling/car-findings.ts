import { CONTROLLERS, type Controller } from '../../protocol/controller';
import type { RamListUploadResult } from '../../protocol/ram-list-upload';
import type { UdsFailure } from '../../protocol/uds';
import type { StreamHealth } from './stream-health';

/** What public logging clients use. The controllers' limits are unknown. */
const DEFAULT_GROUP_SIZES: Record<Controller, number> = {
  engine: 8,
  transmission: 6
};

export type ProbeResult = { kind: 'length'; byteLength: number } | UdsFailure;

export interface ControllerFindings {
  resultsByIdentifier: Map<string, ProbeResult>;
  isSilent: boolean;
  /** The most identifiers that one request may hold. */
  maxGroupSize: number;
}

/** What the car has answered since it was last silent. Probing adds to it. */
export interface CarFindings {
  controllers: Record<Controller, ControllerFindings>;
  ramList: { entriesKey: string; result: RamListUploadResult } | null;
  /** Null until the transmission has answered. */
  isTransmissionMisrouted: boolean | null;
}

function createControllerFindings(controller: Controller): ControllerFindings {
  return {
    resultsByIdentifier: new Map(),
    isSilent: false,
    maxGroupSize: DEFAULT_GROUP_SIZES[controller]
  };
}

export function createCarFindings(): CarFindings {
  return {
    controllers: {
      engine: createControllerFindings('engine'),
      transmission: createControllerFindings('transmission')
    },
    ramList: null,
    isTransmissionMisrouted: null
  };
}

/** Makes the next probe repeat every read of one controller that failed. */
function clearFailedResults(findings: ControllerFindings): void {
  findings.isSilent = false;
  findings.resultsByIdentifier.forEach((result, identifierHex) => {
    if (result.kind !== 'length') {
      findings.resultsByIdentifier.delete(identifierHex);
    }
  });
}

/** Removes from `findings` what `health` calls into question. */
export function invalidateFindings(
  findings: CarFindings,
  health: StreamHealth
): void {
  for (const controller of CONTROLLERS) {
    // Probing a controller that is still silent would only cost timeouts.
    if (!health.silentControllers.includes(controller)) {
      clearFailedResults(findings.controllers[controller]);
    }
  }

  const ramListKind = findings.ramList?.result.kind;

  if (ramListKind === 'noReply' || ramListKind === 'negativeResponse') {
    findings.ramList = null;
  }

  for (const { group, fields } of health.failingGroups) {
    const { resultsByIdentifier } = findings.controllers[group.controller];

    if (group.request.kind === 'pollRamList') {
      findings.ramList = null;
    } else {
      fields.forEach(field => resultsByIdentifier.delete(field.identifierHex));
    }
  }
}
