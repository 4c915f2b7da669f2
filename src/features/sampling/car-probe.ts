import {
  MAX_TIMEOUT_COUNT,
  type AdapterClient
} from '../../protocol/adapter-client';
import type { Controller } from '../../protocol/controller';
import {
  PART_NUMBER_IDENTIFIER,
  readIdentifier
} from '../../protocol/identifier-reads';
import {
  uploadRamList,
  type RamListUploadResult
} from '../../protocol/ram-list-upload';
import type { RamListEntry, UdsFailure } from '../../protocol/uds';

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
    ramList: null
  };
}

/** A refusal counts as an answer. */
export async function isControllerAnswering(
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

    if (!(await isControllerAnswering(client, controller, attemptCount))) {
      return null;
    }

    reply = await readIdentifier(client, controller, identifierHex);
  }

  return reply.kind === 'data'
    ? { kind: 'length', byteLength: reply.data.length }
    : reply;
}

/** Reads each of `identifiers` that has no result in `findings` yet. */
export async function probeIdentifiers(
  client: AdapterClient,
  controller: Controller,
  identifiers: readonly string[],
  findings: ControllerFindings
): Promise<void> {
  for (const identifierHex of identifiers) {
    if (!findings.resultsByIdentifier.has(identifierHex)) {
      const result = findings.isSilent
        ? null
        : await probeIdentifier(client, controller, identifierHex);

      findings.isSilent = result === null;
      findings.resultsByIdentifier.set(
        identifierHex,
        result ?? { kind: 'noReply' }
      );
    }
  }
}

/** Uploads `entries` unless `findings` already has their result. */
export async function probeRamList(
  client: AdapterClient,
  entries: readonly RamListEntry[],
  findings: CarFindings
): Promise<void> {
  const entriesKey = JSON.stringify(entries);
  const isKnown =
    findings.ramList?.entriesKey === entriesKey ||
    findings.ramList?.result.kind === 'mode3eUnpatched';

  if (entries.length > 0 && !isKnown) {
    const result = findings.controllers.engine.isSilent
      ? ({ kind: 'noReply' } as const)
      : await uploadRamList(client, entries);

    findings.ramList = { entriesKey, result };
  }
}

/** Makes the next probe repeat every read of one controller that failed. */
export function clearFailedResults(findings: ControllerFindings): void {
  findings.isSilent = false;
  findings.resultsByIdentifier.forEach((result, identifierHex) => {
    if (result.kind !== 'length') {
      findings.resultsByIdentifier.delete(identifierHex);
    }
  });
}
