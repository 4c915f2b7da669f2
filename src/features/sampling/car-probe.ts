import {
  MAX_TIMEOUT_COUNT,
  type AdapterClient
} from '../../protocol/adapter-client';
import { CONTROLLERS, type Controller } from '../../protocol/controller';
import { isTransmissionMisrouted } from '../../protocol/firmware-probe';
import {
  PART_NUMBER_IDENTIFIER,
  readIdentifier
} from '../../protocol/identifier-reads';
import { uploadRamList } from '../../protocol/ram-list-upload';
import type { RamListEntry } from '../../protocol/uds';
import type { Pid } from '../pids/pid.types';
import type {
  ProbeCache,
  ControllerProbeCache,
  ProbeResult
} from './probe-cache';
import {
  indexIdentifiers,
  MARKER_IDENTIFIERS,
  selectRamListPids,
  toRamListEntry
} from './poll-targets';

/** A refusal counts as an answer. */
async function isControllerResponding(
  client: AdapterClient,
  controller: Controller,
  attemptCount: number
): Promise<boolean> {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    const reply = await readIdentifier(
      client,
      controller,
      PART_NUMBER_IDENTIFIER
    );

    if (reply.kind !== 'noReply') {
      return true;
    }
  }

  return false;
}

/** Resolves to null when the whole controller is silent. */
async function probeIdentifier(
  client: AdapterClient,
  controller: Controller,
  identifierHex: string
): Promise<ProbeResult | null> {
  let reply = await readIdentifier(client, controller, identifierHex);

  if (reply.kind === 'noReply') {
    const attemptCount = MAX_TIMEOUT_COUNT - 1;

    if (!(await isControllerResponding(client, controller, attemptCount))) {
      return null;
    }

    reply = await readIdentifier(client, controller, identifierHex);
  }

  return reply.kind === 'data'
    ? { kind: 'length', byteLength: reply.data.length }
    : reply;
}

/** Reads each of `identifiers` that has no result in `probeCache` yet. */
async function probeIdentifiers(
  client: AdapterClient,
  controller: Controller,
  identifiers: readonly string[],
  probeCache: ControllerProbeCache
): Promise<void> {
  for (const identifierHex of identifiers) {
    if (!probeCache.resultsByIdentifier.has(identifierHex)) {
      const result = probeCache.isSilent
        ? null
        : await probeIdentifier(client, controller, identifierHex);

      probeCache.isSilent = result === null;
      probeCache.resultsByIdentifier.set(
        identifierHex,
        result ?? { kind: 'noReply' }
      );
    }
  }
}

/** Uploads `entries` unless `probeCache` already has their result. */
async function probeRamList(
  client: AdapterClient,
  entries: readonly RamListEntry[],
  probeCache: ProbeCache
): Promise<void> {
  const entriesKey = JSON.stringify(entries);
  const isKnown =
    probeCache.ramList?.entriesKey === entriesKey ||
    probeCache.ramList?.result.kind === 'mode3eUnpatched';

  if (entries.length > 0 && !isKnown) {
    const result = probeCache.controllers.engine.isSilent
      ? ({ kind: 'noReply' } as const)
      : await uploadRamList(client, entries);

    probeCache.ramList = { entriesKey, result };
  }
}

/** Probes whatever `probeCache` does not know yet about `pids`. */
export async function probePids(
  client: AdapterClient,
  pids: readonly Pid[],
  probeCache: ProbeCache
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
      probeCache.controllers[controller]
    );

    if (controller === 'engine') {
      const entries = selectRamListPids(pids).map(toRamListEntry);
      await probeRamList(client, entries, probeCache);
    }
  }

  await Promise.all(CONTROLLERS.map(probeController));

  if (
    identifiers.transmission.length > 0 &&
    !probeCache.controllers.transmission.isSilent
  ) {
    probeCache.isTransmissionMisrouted ??=
      await isTransmissionMisrouted(client);
  }
}

/** Asks the engine and, if `pids` has any for it, the transmission. */
export async function isCarResponding(
  client: AdapterClient,
  pids: readonly Pid[]
): Promise<boolean> {
  const controllers = CONTROLLERS.filter(
    controller =>
      controller === 'engine' || pids.some(pid => pid.controller === controller)
  );

  for (let attempt = 0; attempt < MAX_TIMEOUT_COUNT; attempt += 1) {
    for (const controller of controllers) {
      if (await isControllerResponding(client, controller, 1)) {
        return true;
      }
    }
  }

  return false;
}
