import { waitForDelay } from '../lib/cancellation';
import type { Unsubscribe } from '../lib/subscription';
import { CONTROLLERS } from './controller';
import type { Frame } from './frame';
import {
  createFrameChannel,
  type FrameChannelOptions,
  type ReceivedFrame
} from './frame-channel';
import {
  encodeUdsRequest,
  type AdapterCommand,
  type ReadableSetting
} from './outgoing-frames';
import { decodeStMinMicroseconds } from './stmin';
import {
  getRequestController,
  isResponsePending,
  parseReply,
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
const POLL_DELAY_BYTE_COUNT = 2;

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
  startPolling(): void;
  /** Erases both poll lists and drains the replies that are in flight. */
  stopPolling(): Promise<void>;
  onPolledReply(listener: (reply: PolledReply) => void): Unsubscribe;
  /** Resolves to the next whole reply, or to null on a timeout. */
  waitForPolledReply(): Promise<PolledReply | null>;
  /** Resolves to null on a timeout. */
  readSetting(setting: ReadableSetting): Promise<Uint8Array | null>;
  setStMin(stMinByte: number): void;
}

function toPolledReply({ frame, origin }: ReceivedFrame): PolledReply | null {
  const { payload, isTruncated } = frame;

  return origin.kind === 'poll'
    ? { uptimeMs: origin.uptimeMs, payload, isTruncated }
    : null;
}

/** Upstream firmware does not echo the setting number, so the length decides. */
function identifySetting({ payload }: Frame): ReadableSetting {
  return payload.length === POLL_DELAY_BYTE_COUNT
    ? 'pollDelay'
    : 'firmwareVersion';
}

function getTimeoutMs(request: UdsRequest, stMinMs: number): number {
  const consecutiveFrameCount = Math.floor(
    encodeUdsRequest(request).length / CAN_FRAME_PAYLOAD_BYTE_COUNT
  );

  return (
    REPLY_TIMEOUT_MS +
    consecutiveFrameCount * (stMinMs + CAN_FRAME_ALLOWANCE_MS)
  );
}

export function createAdapterClient(
  options: FrameChannelOptions
): AdapterClient {
  const { clock, signal } = options;
  const { sendCommand, onFrame, waitForFrame } = createFrameChannel(options);
  let carFrameCount = 0;
  let pendingDeadlineMs = -Infinity;
  let stMinMs = 0;

  onFrame(({ frame, origin }) => {
    if (origin.kind !== 'setting') {
      carFrameCount += 1;

      if (isResponsePending(frame.payload)) {
        pendingDeadlineMs = clock.getMonotonicMs() + PENDING_TIMEOUT_MS;
      }
    }
  });

  async function exchangeRequest(
    kind: 'sendRequest' | 'addPollRequest',
    request: UdsRequest
  ): Promise<UdsReply> {
    const controller = getRequestController(request);
    let pendingCount = 0;

    sendCommand({ kind, request });
    const finalReply = await waitForFrame(
      getTimeoutMs(request, stMinMs),
      ({ frame, origin }, restartTimeout) => {
        if (origin.kind !== 'controller' || origin.controller !== controller) {
          return null;
        }

        if (!isResponsePending(frame.payload)) {
          return parseReply(request, frame.payload);
        }

        if (pendingCount < MAX_PENDING_COUNT) {
          pendingCount += 1;
          restartTimeout(PENDING_TIMEOUT_MS);
        }

        return null;
      }
    );

    return finalReply ?? { kind: 'noReply' };
  }

  async function readSetting(
    setting: ReadableSetting
  ): Promise<Uint8Array | null> {
    sendCommand({ kind: 'getSetting', setting });

    return waitForFrame(REPLY_TIMEOUT_MS, ({ frame, origin }) =>
      origin.kind === 'setting' && identifySetting(frame) === setting
        ? frame.payload
        : null
    );
  }

  function startPolling(): void {
    // Every earlier request has had its final reply or its timeout.
    pendingDeadlineMs = -Infinity;
    sendCommand({ kind: 'startPolling' });
  }

  /** A late reply would be taken for the answer to the next request. */
  async function stopPolling(): Promise<void> {
    // With polling off, a clone erases only the addressed controller's list.
    for (const controller of CONTROLLERS) {
      sendCommand({ kind: 'stopPolling', controller });
    }

    for (let drainCount = 0; drainCount < MAX_DRAIN_COUNT; drainCount += 1) {
      const previousFrameCount = carFrameCount;
      const pendingMs = pendingDeadlineMs - clock.getMonotonicMs();
      await waitForDelay(signal, clock, Math.max(DRAIN_DELAY_MS, pendingMs));
      // Its reply queues behind whatever a congested radio still holds.
      await readSetting('pollDelay');

      if (carFrameCount === previousFrameCount) {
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

  return {
    signal,
    sendCommand,
    sendRequest: request => exchangeRequest('sendRequest', request),
    addPollRequest: request => exchangeRequest('addPollRequest', request),
    startPolling,
    stopPolling,
    onPolledReply: listener =>
      onFrame(received => {
        const reply = toPolledReply(received);

        if (reply) {
          listener(reply);
        }
      }),
    waitForPolledReply: () => waitForFrame(REPLY_TIMEOUT_MS, toPolledReply),
    readSetting,
    setStMin
  };
}
