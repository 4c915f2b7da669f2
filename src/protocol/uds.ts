import type { Controller } from './controller';

export const READ_SERVICE_ID = 0x22;
export const RAM_LIST_SERVICE_ID = 0x3e;
export const READ_RESPONSE_ID = 0x62;
export const RAM_LIST_RESPONSE_ID = 0x7e;
const NEGATIVE_RESPONSE_ID = 0x7f;
const RESPONSE_PENDING_CODE = 0x78;

/** Per read request, as in public logging clients. The real limits are unknown. */
export const MAX_READ_IDENTIFIER_COUNT: Record<Controller, number> = {
  engine: 8,
  transmission: 6
};

/** The two mode 3E patches, by upload subfunction, in order of preference. */
export const RAM_LIST_VARIANTS = ['3E02', '3E32'] as const;
export type RamListVariant = (typeof RAM_LIST_VARIANTS)[number];

export interface RamListEntry {
  addressHex: string;
  byteLength: number;
}

/**
 * Every request that the app can make of the car. The mode 3E forms have no
 * controller or destination field: both are constants.
 */
export type UdsRequest =
  | { kind: 'read'; controller: Controller; identifiers: readonly string[] }
  | {
      kind: 'uploadRamList';
      variant: RamListVariant;
      entries: readonly RamListEntry[];
      chunkIndex: number;
    }
  | { kind: 'pollRamList'; variant: RamListVariant };

export type UdsFailure =
  { kind: 'negativeResponse'; code: number } | { kind: 'noReply' };

export type UdsReply = { kind: 'positive'; payload: Uint8Array } | UdsFailure;

export function getRequestController(request: UdsRequest): Controller {
  return request.kind === 'read' ? request.controller : 'engine';
}

/** The first two bytes of an identifier, which a reply always echoes. */
export function getIdentifierKey(identifierHex: string): number {
  return parseInt(identifierHex.slice(0, 4), 16);
}

export function readIdentifierKey(payload: Uint8Array, offset: number): number {
  return (payload[offset] << 8) | payload[offset + 1];
}

/** Returns null unless `payload` is a negative response to `serviceId`. */
export function parseNegativeCode(
  payload: Uint8Array,
  serviceId: number
): number | null {
  return payload.length === 3 &&
    payload[0] === NEGATIVE_RESPONSE_ID &&
    payload[1] === serviceId
    ? payload[2]
    : null;
}

/** True for "response pending", after which the real reply follows. */
export function isResponsePending(payload: Uint8Array): boolean {
  return (
    (parseNegativeCode(payload, READ_SERVICE_ID) ??
      parseNegativeCode(payload, RAM_LIST_SERVICE_ID)) === RESPONSE_PENDING_CODE
  );
}

/** Returns null when `payload` does not answer `request`. */
export function parseReply(
  request: UdsRequest,
  payload: Uint8Array
): UdsReply | null {
  const isRead = request.kind === 'read';
  const code = parseNegativeCode(
    payload,
    isRead ? READ_SERVICE_ID : RAM_LIST_SERVICE_ID
  );

  if (code !== null) {
    return { kind: 'negativeResponse', code };
  }

  const isPositive = isRead
    ? payload[0] === READ_RESPONSE_ID &&
      request.identifiers
        .map(getIdentifierKey)
        .includes(readIdentifierKey(payload, 1))
    : payload[0] === RAM_LIST_RESPONSE_ID;

  return isPositive ? { kind: 'positive', payload } : null;
}
