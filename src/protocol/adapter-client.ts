import {
  throwIfAborted,
  waitForDelay,
  waitForEvent
} from '../lib/cancellation';
import type { Clock } from '../lib/clock';
import { ignoreRejection } from '../lib/errors';
import { createEmitter, type Unsubscribe } from '../lib/subscription';
import type { AdapterTransport } from './adapter-transport';
import { CONTROLLERS } from './controller';
import { getFrameOrigin, type Frame, type FrameOrigin } from './frame';
import { createFrameReassembler } from './frame-reassembler';
import {
  encodeCommand,
  encodeUdsRequest,
  SETTING_NUMBERS,
  type AdapterCommand,
  type ReadableSetting
} from './outgoing-frames';
import { decodeStMinMicroseconds } from './stmin';
import {
  getRequestController,
  parseReply,
  RESPONSE_PENDING_CODE,
  type UdsReply,
  type UdsRequest
} from './uds';

export const REPLY_TIMEOUT_MS = 500;
/** This many timeouts in a row mean that the other side is absent. */
export const MAX_TIMEOUT_COUNT = 3;

/** P2* of ISO 14229: the limit after a "response pending". */
export const PENDING_TIMEOUT_MS = 5000;
const MAX_PENDING_COUNT = 5;
const DRAIN_DELAY_MS = 100;
const MAX_DRAIN_COUNT = 10;
const CAN_FRAME_PAYLOAD_BYTE_COUNT = 7;
/** Covers a CAN frame's share of the BLE write and a controller's own STmin. */
const CAN_FRAME_ALLOWANCE_MS = 10;
const SETTING_NUMBER_MASK = 0x3f;

export interface PolledReply {
  uptimeMs: number;
  payload: Uint8Array;
  isTruncated: boolean;
}

/**
 * One connection to an adapter. After `signal` aborts, it sends nothing and
 * its methods fail with `AbortError`. Callers keep at most one request
 * outstanding per controller, and make none while the adapter polls.
 */
export interface AdapterClient {
  signal: AbortSignal;
  sendCommand(command: AdapterCommand): void;
  sendRequest(request: UdsRequest): Promise<UdsReply>;
  /** Appends `request` to a poll list. The adapter also sends it once. */
  addPollRequest(request: UdsRequest): Promise<UdsReply>;
  /** Erases both poll lists and waits out the replies that are in flight. */
  stopPolling(): Promise<void>;
  onPolledReply(listener: (reply: PolledReply) => void): Unsubscribe;
  /** Resolves to null on a timeout. */
  waitForPolledReply(): Promise<PolledReply | null>;
  /** Resolves to null on a timeout. */
  readSetting(setting: ReadableSetting): Promise<Uint8Array | null>;
  setStMin(stMinByte: number): void;
}

interface AdapterClientOptions {
  transport: AdapterTransport;
  clock: Clock;
  signal: AbortSignal;
}

export function createAdapterClient({
  transport,
  clock,
  signal
}: AdapterClientOptions): AdapterClient {
  const frames = createEmitter<{ frame: Frame; origin: FrameOrigin }>();
  const polledReplies = createEmitter<PolledReply>();
  let frameCount = 0;
  let stMinMs = 0;

  function handleFrame(frame: Frame): void {
    const origin = getFrameOrigin(frame);
    const { payload, isTruncated } = frame;
    frameCount += 1;

    if (origin.kind === 'poll') {
      polledReplies.emit({ uptimeMs: origin.uptimeMs, payload, isTruncated });
    } else if (!isTruncated) {
      frames.emit({ frame, origin });
    }
  }

  function sendCommand(command: AdapterCommand): void {
    throwIfAborted(signal);

    for (const packet of encodeCommand(command, transport.getMtu())) {
      // A failed write is a lost packet: the reply timeout covers it.
      transport.write(packet).catch(ignoreRejection);
    }
  }

  function waitWithTimeout<T>(
    timeoutMs: number,
    subscribe: (emit: (event: T) => void) => Unsubscribe
  ): Promise<T | null> {
    return waitForEvent<T | null>(signal, emit => {
      const cancelTimeout = clock.scheduleTimeout(() => emit(null), timeoutMs);
      const unsubscribe = subscribe(emit);

      return () => {
        cancelTimeout();
        unsubscribe();
      };
    });
  }

  function getTimeoutMs(request: UdsRequest): number {
    const consecutiveFrameCount = Math.floor(
      encodeUdsRequest(request).length / CAN_FRAME_PAYLOAD_BYTE_COUNT
    );

    return (
      REPLY_TIMEOUT_MS +
      consecutiveFrameCount * (stMinMs + CAN_FRAME_ALLOWANCE_MS)
    );
  }

  function exchangeRequest(
    kind: 'sendRequest' | 'addPollRequest',
    request: UdsRequest
  ): Promise<UdsReply> {
    const controller = getRequestController(request);
    const timeoutMs = getTimeoutMs(request);

    return waitForEvent<UdsReply>(signal, emit => {
      const handleTimeout = (): void => emit({ kind: 'noReply' });
      let cancelTimeout = clock.scheduleTimeout(handleTimeout, timeoutMs);
      let pendingCount = 0;

      const unsubscribe = frames.subscribe(({ frame, origin }) => {
        const reply =
          origin.kind === 'controller' && origin.controller === controller
            ? parseReply(request, frame.payload)
            : null;

        if (!reply) {
          return;
        }

        if (
          reply.kind !== 'negativeResponse' ||
          reply.code !== RESPONSE_PENDING_CODE
        ) {
          emit(reply);
        } else if (pendingCount < MAX_PENDING_COUNT) {
          pendingCount += 1;
          cancelTimeout();
          cancelTimeout = clock.scheduleTimeout(
            handleTimeout,
            PENDING_TIMEOUT_MS
          );
        }
      });

      sendCommand({ kind, request });

      return () => {
        cancelTimeout();
        unsubscribe();
      };
    });
  }

  function readSetting(setting: ReadableSetting): Promise<Uint8Array | null> {
    return waitWithTimeout<Uint8Array>(REPLY_TIMEOUT_MS, emit => {
      const unsubscribe = frames.subscribe(({ frame, origin }) => {
        // Upstream firmware leaves the flags at 0; forks echo the number.
        const isMatch =
          frame.flags === 0 ||
          (frame.flags & SETTING_NUMBER_MASK) === SETTING_NUMBERS[setting];

        if (origin.kind === 'setting' && isMatch) {
          emit(frame.payload);
        }
      });

      sendCommand({ kind: 'getSetting', setting });

      return unsubscribe;
    });
  }

  async function stopPolling(): Promise<void> {
    sendCommand({ kind: 'stopPolling' });

    for (let drainCount = 0; drainCount < MAX_DRAIN_COUNT; drainCount += 1) {
      const previousFrameCount = frameCount;
      await waitForDelay(signal, clock, DRAIN_DELAY_MS);

      if (frameCount === previousFrameCount) {
        return;
      }
    }
  }

  function setStMin(stMinByte: number): void {
    for (const controller of CONTROLLERS) {
      sendCommand({ kind: 'setStMin', controller, stMinByte });
    }

    stMinMs = (decodeStMinMicroseconds(stMinByte) ?? 0) / 1000;
  }

  throwIfAborted(signal);
  signal.addEventListener(
    'abort',
    transport.onNotify(createFrameReassembler(handleFrame))
  );

  return {
    signal,
    sendCommand,
    sendRequest: request => exchangeRequest('sendRequest', request),
    addPollRequest: request => exchangeRequest('addPollRequest', request),
    stopPolling,
    onPolledReply: polledReplies.subscribe,
    waitForPolledReply: () =>
      waitWithTimeout(REPLY_TIMEOUT_MS, polledReplies.subscribe),
    readSetting,
    setStMin
  };
}
