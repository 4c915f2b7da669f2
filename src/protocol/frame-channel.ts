import { throwIfAborted, waitForEvent } from '../lib/cancellation';
import type { Clock } from '../lib/clock';
import { ignoreRejection } from '../lib/errors';
import { createEmitter, type Unsubscribe } from '../lib/subscription';
import type { AdapterTransport } from './adapter-transport';
import { getFrameOrigin, type Frame, type FrameOrigin } from './frame';
import { createFrameReassembler } from './frame-reassembler';
import { encodeCommand, type AdapterCommand } from './outgoing-frames';

export interface ReceivedFrame {
  frame: Frame;
  origin: FrameOrigin;
}

/** Returns the awaited value, or null for a frame that is not the awaited one. */
type FrameMatcher<T> = (
  received: ReceivedFrame,
  restartTimeout: (timeoutMs: number) => void
) => T | null;

/** Frames in both directions, until `signal` aborts. */
export interface FrameChannel {
  sendCommand(command: AdapterCommand): void;
  onFrame(listener: (received: ReceivedFrame) => void): Unsubscribe;
  /**
   * Resolves to the first match among whole frames, or to null on a timeout.
   * The timeout restarts as each write that was queued before the call completes.
   */
  waitForFrame<T>(
    timeoutMs: number,
    matchFrame: FrameMatcher<T>
  ): Promise<T | null>;
}

export interface FrameChannelOptions {
  transport: AdapterTransport;
  clock: Clock;
  signal: AbortSignal;
}

export function createFrameChannel({
  transport,
  clock,
  signal
}: FrameChannelOptions): FrameChannel {
  throwIfAborted(signal);
  const frames = createEmitter<ReceivedFrame>();
  const completedWrites = createEmitter<number>();
  let writeCount = 0;
  const addPacket = createFrameReassembler(frame =>
    frames.emit({ frame, origin: getFrameOrigin(frame) })
  );
  signal.addEventListener('abort', transport.onNotify(addPacket));

  function sendCommand(command: AdapterCommand): void {
    throwIfAborted(signal);

    for (const packet of encodeCommand(command, transport.getMtu())) {
      const writeIndex = writeCount++;

      // A failed write is a lost packet: the reply timeout covers it.
      transport
        .write(packet)
        .then(() => completedWrites.emit(writeIndex), ignoreRejection);
    }
  }

  function waitForFrame<T>(
    timeoutMs: number,
    matchFrame: FrameMatcher<T>
  ): Promise<T | null> {
    return waitForEvent<T | null>(signal, emit => {
      const handleTimeout = (): void => emit(null);
      let currentTimeoutMs = timeoutMs;
      let cancelTimeout = clock.scheduleTimeout(handleTimeout, timeoutMs);

      function restartTimeout(newTimeoutMs: number): void {
        currentTimeoutMs = newTimeoutMs;
        cancelTimeout();
        cancelTimeout = clock.scheduleTimeout(handleTimeout, newTimeoutMs);
      }

      const precedingWriteCount = writeCount;
      const unsubscribeWrites = completedWrites.subscribe(writeIndex => {
        if (writeIndex < precedingWriteCount) {
          restartTimeout(currentTimeoutMs);
        }
      });
      const unsubscribeFrames = frames.subscribe(received => {
        const match = received.frame.isTruncated
          ? null
          : matchFrame(received, restartTimeout);

        if (match !== null) {
          emit(match);
        }
      });

      return () => {
        cancelTimeout();
        unsubscribeWrites();
        unsubscribeFrames();
      };
    });
  }

  return { sendCommand, onFrame: frames.subscribe, waitForFrame };
}
