import type { AdapterClient } from '../../protocol/adapter-client';
import { CONTROLLERS, type Controller } from '../../protocol/controller';
import type { ProbeCache, ControllerProbeCache } from './probe-cache';
import type { PollPlan } from './poll-plan.types';

/** The firmware's default. It slows polling while the radio is congested. */
const QUEUE_DELAY_MS = 10;
/** Incorrect message length, and response too long. */
const OVERSIZE_CODES = [0x13, 0x14];
/** A marker and one PID. */
const MIN_GROUP_SIZE = 2;

/** Resolves to false after lowering `probeCache.maxGroupSize`. */
async function uploadPollList(
  client: AdapterClient,
  plan: PollPlan,
  controller: Controller,
  probeCache: ControllerProbeCache
): Promise<boolean> {
  let isSilent = probeCache.isSilent;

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
      probeCache.maxGroupSize = fields.length - 1;

      return false;
    }
  }

  return true;
}

/**
 * Fills the adapter's empty poll lists. Resolves to false when a controller
 * refused the size of a request: `probeCache` then gives a plan with smaller ones.
 */
export async function uploadPollPlan(
  client: AdapterClient,
  plan: PollPlan,
  probeCache: ProbeCache
): Promise<boolean> {
  client.sendCommand({
    kind: 'setDelay',
    setting: 'pollDelay',
    delayMs: plan.delayMs
  });
  client.sendCommand({
    kind: 'setDelay',
    setting: 'queueDelay',
    delayMs: QUEUE_DELAY_MS
  });

  const results = await Promise.all(
    CONTROLLERS.map(controller =>
      uploadPollList(
        client,
        plan,
        controller,
        probeCache.controllers[controller]
      )
    )
  );

  // Requests to a silent controller are not awaited. This reply confirms that
  // they are written, so that they do not count against the stream's timeout.
  await client.readSetting('pollDelay');

  return results.every(Boolean);
}
