/**
 * Builds every byte that the app sends. The adapter filters nothing, so a form
 * added here reaches the car: see "Write safety" in docs/adapter-protocol.md.
 */
import { formatHexNumber, parseHex } from './bytes';
import type { Controller } from './controller';
import {
  CAN_IDS,
  CONTINUATION_HEADER_BYTE_COUNT,
  CONTINUATION_MARKER,
  FRAME_MARKER,
  SPLIT_FLAG,
  type CanIds
} from './frame';
import {
  decodeStMinMicroseconds,
  MAX_ADAPTER_STMIN_MICROSECONDS
} from './stmin';
import {
  getRequestController,
  RAM_LIST_SERVICE_ID,
  READ_SERVICE_ID,
  type RamListEntry,
  type RamListVariant,
  type UdsRequest
} from './uds';

export type ReadableSetting = 'pollDelay' | 'firmwareVersion';

export type AdapterCommand =
  | { kind: 'sendRequest' | 'addPollRequest'; request: UdsRequest }
  | { kind: 'startPolling' }
  | { kind: 'stopPolling'; controller: Controller }
  | { kind: 'getSetting'; setting: ReadableSetting }
  | { kind: 'setStMin'; controller: Controller; stMinByte: number }
  | { kind: 'setDelay'; setting: 'pollDelay' | 'queueDelay'; delayMs: number };

const SETTING_NUMBERS = {
  stMin: 1,
  pollDelay: 3,
  queueDelay: 4,
  firmwareVersion: 21
} as const;

const FLAGS = {
  sendRequest: 0x00,
  startPolling: 0x01,
  stopPolling: 0x02,
  addPollRequest: 0x04,
  setSetting: 0x80,
  getSetting: 0xc0
} as const;

const NO_CAN_IDS: CanIds = { requestId: 0, responseId: 0 };
const ATT_HEADER_BYTE_COUNT = 3;
const MAX_PACKET_BYTE_COUNT = 512;

export const MAX_RAM_LIST_ENTRY_COUNT = 100;
/** The engine RAM that the patch reserves for the list. */
const RAM_LIST_ADDRESS = 0xb001e700;
const RAM_LIST_FORMATS = {
  '3E02': { upload: 0x02, poll: 0x04, suffix: [0xff, 0xff], chunkSize: 0x200 },
  '3E32': { upload: 0x32, poll: 0x33, suffix: [], chunkSize: 0x8f }
} as const;

export function isValidIdentifier(identifierHex: string): boolean {
  return /^([0-9A-F]{2}){2,4}$/.test(identifierHex);
}

export function isValidRamListEntry(entry: RamListEntry): boolean {
  return (
    /^[0-9A-F]{8}$/.test(entry.addressHex) &&
    [1, 2, 4].includes(entry.byteLength)
  );
}

function encodeBigEndian(value: number, byteCount: number): number[] {
  return parseHex(formatHexNumber(value, byteCount));
}

function encodeUint16(value: number): number[] {
  if (!Number.isInteger(value) || value < 0 || value > 0xffff) {
    throw new RangeError(`value ${value} is not an unsigned 16-bit integer.`);
  }

  return [value & 0xff, value >> 8];
}

function encodeRamList(entries: readonly RamListEntry[]): number[] {
  if (
    entries.length > MAX_RAM_LIST_ENTRY_COUNT ||
    !entries.every(isValidRamListEntry)
  ) {
    throw new RangeError(
      `entries must be at most ${MAX_RAM_LIST_ENTRY_COUNT} 4-byte addresses with a byteLength of 1, 2 or 4.`
    );
  }

  const entryBytes = entries.flatMap(entry => [
    entry.byteLength,
    ...parseHex(entry.addressHex)
  ]);

  return [...entryBytes, 0x00];
}

export function getRamListChunkCount(
  variant: RamListVariant,
  entries: readonly RamListEntry[]
): number {
  return Math.ceil(
    encodeRamList(entries).length / RAM_LIST_FORMATS[variant].chunkSize
  );
}

function encodeRamListChunk({
  variant,
  entries,
  chunkIndex
}: Extract<UdsRequest, { kind: 'uploadRamList' }>): number[] {
  if (
    !Number.isInteger(chunkIndex) ||
    chunkIndex < 0 ||
    chunkIndex >= getRamListChunkCount(variant, entries)
  ) {
    throw new RangeError(`chunkIndex ${chunkIndex} is outside the list.`);
  }

  const { upload, chunkSize } = RAM_LIST_FORMATS[variant];
  const offset = chunkIndex * chunkSize;
  const chunk = encodeRamList(entries).slice(offset, offset + chunkSize);

  return [
    RAM_LIST_SERVICE_ID,
    upload,
    ...encodeBigEndian(RAM_LIST_ADDRESS + offset, 4),
    ...encodeBigEndian(chunk.length, 2),
    ...chunk
  ];
}

function encodeRead(identifiers: readonly string[]): number[] {
  if (identifiers.length === 0 || !identifiers.every(isValidIdentifier)) {
    throw new RangeError(
      `identifiers [${identifiers.join()}] must each be 2 to 4 bytes of hex.`
    );
  }

  return [READ_SERVICE_ID, ...identifiers.flatMap(parseHex)];
}

export function encodeUdsRequest(request: UdsRequest): number[] {
  switch (request.kind) {
    case 'read':
      return encodeRead(request.identifiers);
    case 'uploadRamList':
      return encodeRamListChunk(request);
    case 'pollRamList':
      return [
        RAM_LIST_SERVICE_ID,
        RAM_LIST_FORMATS[request.variant].poll,
        ...encodeBigEndian(RAM_LIST_ADDRESS, 4),
        ...RAM_LIST_FORMATS[request.variant].suffix
      ];
  }
}

function encodeStMin(stMinByte: number): number[] {
  const microseconds = decodeStMinMicroseconds(stMinByte);

  if (microseconds === null) {
    throw new RangeError(`stMinByte ${stMinByte} is reserved in ISO 15765-2.`);
  }

  return encodeUint16(Math.min(microseconds, MAX_ADAPTER_STMIN_MICROSECONDS));
}

function encodeFrame(
  flags: number,
  canIds: CanIds,
  payload: readonly number[] = []
): number[] {
  return [
    FRAME_MARKER,
    flags,
    ...encodeUint16(canIds.responseId),
    ...encodeUint16(canIds.requestId),
    ...encodeUint16(payload.length),
    ...payload
  ];
}

function encodeCommandFrame(command: AdapterCommand): number[] {
  switch (command.kind) {
    case 'sendRequest':
    case 'addPollRequest':
      return encodeFrame(
        FLAGS[command.kind],
        CAN_IDS[getRequestController(command.request)],
        encodeUdsRequest(command.request)
      );
    case 'startPolling':
      return encodeFrame(FLAGS.startPolling, NO_CAN_IDS);
    case 'stopPolling':
      return encodeFrame(FLAGS.stopPolling, CAN_IDS[command.controller]);
    case 'getSetting':
      return encodeFrame(
        FLAGS.getSetting | SETTING_NUMBERS[command.setting],
        NO_CAN_IDS
      );
    case 'setStMin':
      return encodeFrame(
        FLAGS.setSetting | SETTING_NUMBERS.stMin,
        CAN_IDS[command.controller],
        encodeStMin(command.stMinByte)
      );
    case 'setDelay':
      return encodeFrame(
        FLAGS.setSetting | SETTING_NUMBERS[command.setting],
        NO_CAN_IDS,
        encodeUint16(command.delayMs)
      );
  }
}

/** Returns the BLE packets of `command`, to be written with none in between. */
export function encodeCommand(
  command: AdapterCommand,
  mtu: number
): Uint8Array[] {
  const frame = encodeCommandFrame(command);
  // The split flag would change a setting's number. The 20 bytes that every
  // BLE link carries hold any settings frame whole.
  const packetSize = Math.min(
    Math.max(mtu - ATT_HEADER_BYTE_COUNT, 20),
    MAX_PACKET_BYTE_COUNT
  );
  const chunkSize = packetSize - CONTINUATION_HEADER_BYTE_COUNT;
  const packets = [frame.slice(0, packetSize)];

  for (let offset = packetSize; offset < frame.length; offset += chunkSize) {
    packets[0][1] |= SPLIT_FLAG;
    packets.push([
      CONTINUATION_MARKER,
      packets.length,
      ...frame.slice(offset, offset + chunkSize)
    ]);
  }

  return packets.map(packet => Uint8Array.from(packet));
}
