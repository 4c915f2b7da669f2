import { type Bytes, decodeLittleEndian } from '../bytes';
import {
  CONTINUATION_HEADER_LENGTH,
  CONTINUATION_MARKER,
  FLAG_SETTING,
  FLAG_SPLIT,
  FRAME_MARKER,
  type Frame,
  HEADER_LENGTH
} from './frame';

/** Returns false to discard the rest of the write. */
type FrameHandler = (frame: Frame) => boolean;

interface SplitFrame {
  frame: Frame;
  payloadLength: number;
  nextSequenceNumber: number;
}

function readUint16(bytes: Bytes, offset: number): number {
  return decodeLittleEndian(bytes.slice(offset, offset + 2));
}

/** Returns a function that turns each GATT write into calls of `handleFrame`. */
export function createWriteParser(
  handleFrame: FrameHandler
): (packet: Bytes) => void {
  let splitFrame: SplitFrame | null = null;

  function parseContinuation(packet: Bytes, split: SplitFrame): void {
    if (packet[1] !== split.nextSequenceNumber) {
      return;
    }

    const frame = {
      ...split.frame,
      payload: split.frame.payload.concat(
        packet.slice(CONTINUATION_HEADER_LENGTH)
      )
    };

    if (frame.payload.length === split.payloadLength) {
      handleFrame(frame);
    } else if (frame.payload.length < split.payloadLength) {
      splitFrame = { ...split, frame, nextSequenceNumber: packet[1] + 1 };
    }
  }

  function parseFrames(packet: Bytes): void {
    if (packet.length < HEADER_LENGTH || packet[0] !== FRAME_MARKER) {
      return;
    }

    const payloadLength = readUint16(packet, 6);
    const frameLength = HEADER_LENGTH + payloadLength;
    const frame = {
      flags: packet[1],
      rxId: readUint16(packet, 2),
      txId: readUint16(packet, 4),
      payload: packet.slice(HEADER_LENGTH, frameLength)
    };

    if (frameLength <= packet.length) {
      if (handleFrame(frame)) {
        parseFrames(packet.slice(frameLength));
      }
    } else if ((frame.flags & (FLAG_SPLIT | FLAG_SETTING)) === FLAG_SPLIT) {
      frame.flags &= ~FLAG_SPLIT;
      splitFrame = { frame, payloadLength, nextSequenceNumber: 1 };
    }
  }

  return packet => {
    // Any write but the expected continuation aborts a split frame.
    const interruptedFrame = splitFrame;
    splitFrame = null;

    if (packet[0] === CONTINUATION_MARKER && interruptedFrame !== null) {
      parseContinuation(packet, interruptedFrame);
    } else {
      parseFrames(packet);
    }
  };
}
