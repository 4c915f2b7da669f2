import type { ControllerReply } from '../adapter/can-link';
import { type Bytes, decodeBigEndian, parseHex } from '../bytes';
import type { ControllerScript } from '../simulator.types';
import { createMode3eHandler, type Mode3eHandler } from './mode-3e';
import type { Reading } from './signal';
import {
  createNegativeResponse,
  INCORRECT_MESSAGE_LENGTH,
  MODE_3E_SERVICE,
  POSITIVE_RESPONSE_OFFSET,
  READ_DATA_SERVICE,
  REQUEST_OUT_OF_RANGE,
  RESPONSE_PENDING,
  SERVICE_NOT_SUPPORTED
} from './uds';

const MAX_IDENTIFIER_COUNT = 8;
const UNKNOWN_MEMORY: Reading = { bytes: [], value: 0 };

interface ControllerOptions {
  defaultLatencyMs: number;
  /** Reads an identifier or a RAM address. Null when there is no such thing. */
  readSignal(identifier: number): Reading | null;
  onReadingSent(identifier: number, reading: Reading): void;
}

export interface SimulatedController {
  script: ControllerScript;
  mode3e: Mode3eHandler;
  answerRequest(request: Bytes): ControllerReply[];
}

type IdentifierOverride =
  | { kind: 'bytes'; getBytes(): Bytes }
  | { kind: 'refused'; code: number }
  | { kind: 'omitted' };

function splitIdentifiers(request: Bytes): number[] {
  const identifiers: number[] = [];

  for (let start = 1; start < request.length; start += 2) {
    identifiers.push(decodeBigEndian(request.slice(start, start + 2)));
  }

  return identifiers;
}

export function createController({
  defaultLatencyMs,
  readSignal,
  onReadingSent
}: ControllerOptions): SimulatedController {
  const overrides = new Map<number, IdentifierOverride>();
  const mode3e = createMode3eHandler(readMemory);
  let refusalCode: number | null = null;
  let pendingMs: number | null = null;
  let isSilent = false;
  let getLatencyMs = (): number => defaultLatencyMs;

  function readIdentifier(identifier: number): Reading | null {
    const override = overrides.get(identifier);

    if (override === undefined) {
      return readSignal(identifier);
    }

    return override.kind === 'bytes'
      ? { bytes: override.getBytes(), value: null }
      : null;
  }

  function readMemory(address: number, byteCount: number): Bytes {
    const { bytes, value } = readIdentifier(address) ?? UNKNOWN_MEMORY;
    const memory = bytes.slice(0, byteCount);

    while (memory.length < byteCount) {
      memory.push(0);
    }

    onReadingSent(address, { bytes: memory, value });

    return memory;
  }

  function answerReadData(request: Bytes): Bytes {
    const identifiers = splitIdentifiers(request);

    if (request.length % 2 === 0 || identifiers.length > MAX_IDENTIFIER_COUNT) {
      return createNegativeResponse(request, INCORRECT_MESSAGE_LENGTH);
    }

    const refusal = identifiers
      .map(identifier => overrides.get(identifier))
      .find(override => override?.kind === 'refused');

    if (refusal !== undefined) {
      return createNegativeResponse(request, refusal.code);
    }

    const reply = [READ_DATA_SERVICE + POSITIVE_RESPONSE_OFFSET];

    for (const identifier of identifiers) {
      const reading = readIdentifier(identifier);

      if (reading !== null) {
        reply.push(identifier >> 8, identifier & 0xff, ...reading.bytes);
        onReadingSent(identifier, reading);
      }
    }

    return reply.length > 1
      ? reply
      : createNegativeResponse(request, REQUEST_OUT_OF_RANGE);
  }

  function createResponse(request: Bytes): Bytes {
    if (refusalCode !== null) {
      return createNegativeResponse(request, refusalCode);
    }

    switch (request[0]) {
      case READ_DATA_SERVICE:
        return answerReadData(request);
      case MODE_3E_SERVICE:
        return mode3e.answerRequest(request);
      default:
        return createNegativeResponse(request, SERVICE_NOT_SUPPORTED);
    }
  }

  function answerRequest(request: Bytes): ControllerReply[] {
    if (isSilent) {
      return [];
    }

    const payload = createResponse(request);
    const latencyMs = getLatencyMs();

    return pendingMs === null
      ? [{ latencyMs, payload }]
      : [
          {
            latencyMs,
            payload: createNegativeResponse(request, RESPONSE_PENDING)
          },
          { latencyMs: latencyMs + pendingMs, payload }
        ];
  }

  function setOverride(
    identifierHex: string,
    override: IdentifierOverride
  ): void {
    overrides.set(parseInt(identifierHex, 16), override);
  }

  const script: ControllerScript = {
    setRawBytes(identifierHex, dataHex) {
      const getHex = typeof dataHex === 'string' ? () => dataHex : dataHex;
      setOverride(identifierHex, {
        kind: 'bytes',
        getBytes: () => parseHex(getHex())
      });
    },
    refuseIdentifier(identifierHex, code = REQUEST_OUT_OF_RANGE) {
      setOverride(identifierHex, { kind: 'refused', code });
    },
    omitIdentifier(identifierHex) {
      setOverride(identifierHex, { kind: 'omitted' });
    },
    restoreIdentifier(identifierHex) {
      overrides.delete(parseInt(identifierHex, 16));
    },
    setRefusalCode(code) {
      refusalCode = code;
    },
    setResponsePending(durationMs) {
      pendingMs = durationMs;
    },
    setLatency(getValueMs) {
      getLatencyMs = getValueMs;
    },
    setSilent(value) {
      isSilent = value;
    }
  };

  return { script, mode3e, answerRequest };
}
