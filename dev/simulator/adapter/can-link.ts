import type { Bytes } from '../bytes';
import { READ_DATA_SERVICE } from '../car/uds';
import type { LinkModel } from '../link-model';
import type { Timeline } from '../timeline';

/** An 8-byte CAN frame with typical bit stuffing and the interframe space. */
const CAN_FRAME_BIT_COUNT = 125;
const SINGLE_FRAME_BYTE_COUNT = 7;
const FIRST_FRAME_BYTE_COUNT = 6;
const CONSECUTIVE_FRAME_BYTE_COUNT = 7;
/** The adapter asks for a flow control frame after this many frames. */
const ADAPTER_BLOCK_SIZE = 32;
const EIGHT_IDENTIFIER_REQUEST_LENGTH = 17;

export interface ControllerReply {
  /** From the end of the request to the start of this reply. */
  latencyMs: number;
  payload: Bytes;
}

interface CanLinkOptions {
  timeline: Timeline;
  link: LinkModel;
  getStMinMs(): number;
  answerRequest(request: Bytes): readonly ControllerReply[];
  onReply(payload: Bytes): void;
}

function countConsecutiveFrames(message: Bytes): number {
  return message.length <= SINGLE_FRAME_BYTE_COUNT
    ? 0
    : Math.ceil(
        (message.length - FIRST_FRAME_BYTE_COUNT) / CONSECUTIVE_FRAME_BYTE_COUNT
      );
}

/** Returns a function that sends a request to one controller over ISO-TP. */
export function createCanLink({
  timeline,
  link,
  getStMinMs,
  answerRequest,
  onReply
}: CanLinkOptions): (request: Bytes) => void {
  const frameMs = (1000 * CAN_FRAME_BIT_COUNT) / link.canBitsPerSecond;
  let segmentedSendEndMs = 0;
  let lastReplyEndMs = 0;

  function getRequestDurationMs(request: Bytes): number {
    const frameCount = countConsecutiveFrames(request);

    return frameCount === 0
      ? frameMs
      : 2 * frameMs + frameCount * (frameMs + getStMinMs());
  }

  function getReplyDurationMs(reply: Bytes): number {
    const frameCount = countConsecutiveFrames(reply);
    const flowControlCount = Math.ceil(frameCount / ADAPTER_BLOCK_SIZE);

    return (1 + frameCount + flowControlCount) * frameMs;
  }

  function getMinExchangeMs(request: Bytes): number {
    return request[0] === READ_DATA_SERVICE &&
      request.length === EIGHT_IDENTIFIER_REQUEST_LENGTH
      ? link.eightIdentifierExchangeMs
      : 0;
  }

  function scheduleReplies(request: Bytes, requestStartMs: number): void {
    for (const { latencyMs, payload } of answerRequest(request)) {
      // A controller answers in order, so a slow reply delays the next ones.
      const startMs = Math.max(
        timeline.getTimeMs() + latencyMs,
        lastReplyEndMs
      );
      lastReplyEndMs = Math.max(
        startMs + getReplyDurationMs(payload),
        requestStartMs + getMinExchangeMs(request)
      );
      timeline.scheduleAt(lastReplyEndMs, () => onReply(payload));
    }
  }

  return request => {
    const startMs = timeline.getTimeMs();

    if (startMs < segmentedSendEndMs) {
      return;
    }

    const endMs = startMs + getRequestDurationMs(request);

    if (request.length > SINGLE_FRAME_BYTE_COUNT) {
      segmentedSendEndMs = endMs;
    }

    timeline.scheduleAt(endMs, () => scheduleReplies(request, startMs));
  };
}
