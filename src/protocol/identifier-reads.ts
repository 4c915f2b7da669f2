import type { Calibration } from '../lib/calibration';
import type { AdapterClient } from './adapter-client';
import { decodePaddedText, formatHex } from './bytes';
import type { Controller } from './controller';
import type { UdsFailure } from './uds';

export const PART_NUMBER_IDENTIFIER = 'F187';
export const SOFTWARE_VERSION_IDENTIFIER = 'F189';
const VERIFICATION_NUMBER_IDENTIFIER = 'F806';

export type IdentifierReply = { kind: 'data'; data: Uint8Array } | UdsFailure;

/** Reads one identifier alone, so that the reply gives its real length. */
export async function readIdentifier(
  client: AdapterClient,
  controller: Controller,
  identifierHex: string
): Promise<IdentifierReply> {
  const reply = await client.sendRequest({
    kind: 'read',
    controller,
    identifiers: [identifierHex]
  });

  if (reply.kind !== 'positive') {
    return reply;
  }

  const dataOffset = 1 + identifierHex.length / 2;

  // A controller takes a 4-byte identifier for two, and echoes them apart.
  return formatHex(reply.payload.subarray(1, dataOffset)) === identifierHex
    ? { kind: 'data', data: reply.payload.subarray(dataOffset) }
    : { kind: 'noReply' };
}

/** Resolves to null when the engine controller does not answer. */
export async function readCalibration(
  client: AdapterClient
): Promise<Calibration | null> {
  const partNumber = await readIdentifier(
    client,
    'engine',
    PART_NUMBER_IDENTIFIER
  );

  if (partNumber.kind === 'noReply') {
    return null;
  }

  const softwareVersion = await readIdentifier(
    client,
    'engine',
    SOFTWARE_VERSION_IDENTIFIER
  );
  const verificationNumber = await readIdentifier(
    client,
    'engine',
    VERIFICATION_NUMBER_IDENTIFIER
  );

  return {
    partNumber: decodeField(partNumber, decodePaddedText),
    softwareVersion: decodeField(softwareVersion, decodePaddedText),
    verificationNumber: decodeField(verificationNumber, formatHex),
    fileName: null
  };
}

function decodeField(
  reply: IdentifierReply,
  decodeData: (data: Uint8Array) => string | null
): string | null {
  return reply.kind === 'data' && reply.data.length > 0
    ? decodeData(reply.data)
    : null;
}
