import type { AdapterClient } from '../../protocol/adapter-client';
import { CONTROLLERS, type Controller } from '../../protocol/controller';
import type { Pid } from '../pids/pid.types';
import {
  clearFailedResults,
  probeIdentifiers,
  probeRamList,
  type CarFindings,
  type ControllerFindings
} from './car-probe';
import type { PollPlan } from './poll-plan.types';
import {
  indexIdentifiers,
  MARKER_IDENTIFIERS,
  selectRamListPids,
  toRamListEntry
} from './poll-targets';
import type { StreamHealth } from './stream-health';

/** The firmware's default. It slows polling while the radio is congested. */
const QUEUE_DELAY_MS = 10;
/** Incorrect message length, and response too long. */
const OVERSIZE_CODES = [0x13, 0x14];
/** A marker and one PID. */
const MIN_GROUP_SIZE = 2;

/** Probes whatever `findings` does not know yet about `pids`. */
export async function probePids(
  client: AdapterClient,
  pids: readonly Pid[],
  findings: CarFindings
): Promise<void> {
  const identifiers = {
    engine: [...indexIdentifiers(pids, 'engine').keys()],
    transmission: [...indexIdentifiers(pids, 'transmission').keys()]
  };
  const needsMarkers = identifiers.transmission.some(identifierHex =>
    identifiers.engine.includes(identifierHex)
  );

  async function probeController(controller: Controller): Promise<void> {
    const markers = needsMarkers ? [MARKER_IDENTIFIERS[controller]] : [];

    await probeIdentifiers(
      client,
      controller,
      [...identifiers[controller], ...markers],
      findings.controllers[controller]
    );

    if (controller === 'engine') {
      const entries = selectRamListPids(pids).map(toRamListEntry);
      await probeRamList(client, entries, findings);
    }
  }

  await Promise.all(CONTROLLERS.map(probeController));
}

/** Resolves to false after lowering `findings.maxGroupSize`. */
async function uploadPollList(
  client: AdapterClient,
  plan: PollPlan,
  controller: Controller,
  findings: ControllerFindings
): Promise<boolean> {
  let isSilent = findings.isSilent;

  for (const { request, role, fields } of plan.cycles[controller].flat()) {
    // The adapter stores a request whether or not the controller answers it.
    if (isSilent) {
      client.sendCommand({ kind: 'addPollRequest', request });
      continue;
    }

    const reply = await client.addPollRequest(request);
    isSilent = reply.kind === 'noReply';

    if (
      reply.kind === 'negativeResponse' &&
      OVERSIZE_CODES.includes(reply.code) &&
      request.kind === 'read' &&
      role === 'verified' &&
      fields.length > MIN_GROUP_SIZE
    ) {
      findings.maxGroupSize = fields.length - 1;

      return false;
    }
  }

  return true;
}

/**
 * Fills the adapter's empty poll lists. Resolves to false when a controller
 * refused the size of a request: `findings` then gives a plan with smaller ones.
 */
export async function uploadPollPlan(
  client: AdapterClient,
  plan: PollPlan,
  findings: CarFindings
): Promise<boolean> {
  const kind = 'setDelay';
  client.sendCommand({ kind, setting: 'pollDelay', delayMs: plan.delayMs });
  client.sendCommand({ kind, setting: 'queueDelay', delayMs: QUEUE_DELAY_MS });

  const results = await Promise.all(
    CONTROLLERS.map(controller =>
      uploadPollList(client, plan, controller, findings.controllers[controller])
    )
  );

  return results.every(Boolean);
}

/** Removes from `findings` what `health` calls into question. */
export function invalidateFindings(
  findings: CarFindings,
  health: StreamHealth
): void {
  for (const controller of CONTROLLERS) {
    // Probing a controller that is still silent would only cost timeouts.
    if (
      !findings.controllers[controller].isSilent ||
      health.recoveredControllers.has(controller) ||
      health.need === 'periodic'
    ) {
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
