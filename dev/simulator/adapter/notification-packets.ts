import type { Bytes } from '../bytes';
import {
  ATT_HEADER_LENGTH,
  CONTINUATION_HEADER_LENGTH,
  CONTINUATION_MARKER,
  encodeFrame,
  FLAG_SPLIT,
  type Frame
} from './frame';

function splitFrame(frame: Frame, packetLength: number): Bytes[] {
  const bytes = encodeFrame({ ...frame, flags: frame.flags | FLAG_SPLIT });
  const chunkLength = packetLength - CONTINUATION_HEADER_LENGTH;
  const packets = [bytes.slice(0, packetLength)];

  for (let start = packetLength; start < bytes.length; start += chunkLength) {
    packets.push(
      [CONTINUATION_MARKER, packets.length & 0xff].concat(
        bytes.slice(start, start + chunkLength)
      )
    );
  }

  return packets;
}

/** Merges the frames that fit one packet together, and splits longer ones. */
export function createNotificationPackets(
  frames: readonly Frame[],
  mtu: number
): Bytes[] {
  const packetLength = mtu - ATT_HEADER_LENGTH;
  const packets: Bytes[] = [];
  let freeByteCount = 0;

  for (const frame of frames) {
    const bytes = encodeFrame(frame);

    if (bytes.length > packetLength) {
      packets.push(...splitFrame(frame, packetLength));
      freeByteCount = 0;
    } else if (bytes.length <= freeByteCount) {
      packets[packets.length - 1] = packets[packets.length - 1].concat(bytes);
      freeByteCount -= bytes.length;
    } else {
      packets.push(bytes);
      freeByteCount = packetLength - bytes.length;
    }
  }

  return packets;
}
