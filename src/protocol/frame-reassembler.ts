import {
  CONTINUATION_HEADER_BYTE_COUNT,
  CONTINUATION_MARKER,
  FRAME_HEADER_BYTE_COUNT,
  FRAME_MARKER,
  SPLIT_FLAG,
  type Frame
} from './frame';

interface SplitFrame {
  frame: Frame;
  receivedByteCount: number;
  nextSequenceNumber: number;
  /** The payload size of every continuation except the last. */
  continuationByteCount: number;
}

function readUint16(packet: Uint8Array, offset: number): number {
  return packet[offset] | (packet[offset + 1] << 8);
}

function createFrame(
  packet: Uint8Array,
  offset: number,
  payload: Uint8Array
): Frame {
  return {
    flags: packet[offset + 1],
    rxId: readUint16(packet, offset + 2),
    txId: readUint16(packet, offset + 4),
    payload,
    isTruncated: false
  };
}

/**
 * Returns a function that takes BLE notifications in order and calls `onFrame`
 * for each frame in them, whether it is whole, merged with others or split.
 * Bytes that are not a frame are discarded.
 */
export function createFrameReassembler(
  onFrame: (frame: Frame) => void
): (packet: Uint8Array) => void {
  let splitFrame: SplitFrame | null = null;

  function truncateSplitFrame(): void {
    if (splitFrame) {
      const { frame, receivedByteCount } = splitFrame;
      const payload = frame.payload.subarray(0, receivedByteCount);
      splitFrame = null;
      onFrame({ ...frame, payload, isTruncated: true });
    }
  }

  function startSplitFrame(packet: Uint8Array, payloadByteCount: number): void {
    const payload = new Uint8Array(payloadByteCount);
    payload.set(packet.subarray(FRAME_HEADER_BYTE_COUNT));
    splitFrame = {
      frame: createFrame(packet, 0, payload),
      receivedByteCount: packet.length - FRAME_HEADER_BYTE_COUNT,
      nextSequenceNumber: 1,
      continuationByteCount: packet.length - CONTINUATION_HEADER_BYTE_COUNT
    };
  }

  function appendContinuation(split: SplitFrame, packet: Uint8Array): void {
    const { payload } = split.frame;
    const chunk = packet.subarray(CONTINUATION_HEADER_BYTE_COUNT);
    const expectedByteCount = Math.min(
      split.continuationByteCount,
      payload.length - split.receivedByteCount
    );

    // Frames have no checksum: order and size are the only checks available.
    if (
      packet[1] !== split.nextSequenceNumber ||
      chunk.length !== expectedByteCount
    ) {
      truncateSplitFrame();

      return;
    }

    payload.set(chunk, split.receivedByteCount);
    split.receivedByteCount += chunk.length;
    split.nextSequenceNumber = (split.nextSequenceNumber + 1) & 0xff;

    if (split.receivedByteCount === payload.length) {
      splitFrame = null;
      onFrame(split.frame);
    }
  }

  function readFrames(packet: Uint8Array): void {
    let offset = 0;

    while (
      packet[offset] === FRAME_MARKER &&
      offset + FRAME_HEADER_BYTE_COUNT <= packet.length
    ) {
      const payloadByteCount = readUint16(packet, offset + 6);
      const start = offset + FRAME_HEADER_BYTE_COUNT;
      const end = start + payloadByteCount;

      if (end > packet.length) {
        // A split frame always starts its own packet.
        if (offset === 0 && packet[1] & SPLIT_FLAG) {
          startSplitFrame(packet, payloadByteCount);
        }

        return;
      }

      onFrame(createFrame(packet, offset, packet.subarray(start, end)));
      offset = end;
    }
  }

  return packet => {
    if (packet[0] === FRAME_MARKER) {
      truncateSplitFrame();
      readFrames(packet);
    } else if (packet[0] === CONTINUATION_MARKER && splitFrame) {
      appendContinuation(splitFrame, packet);
    }
  };
}
