import type { Controller } from './controller';

export const FRAME_MARKER = 0xf1;
export const CONTINUATION_MARKER = 0xf2;
export const FRAME_HEADER_BYTE_COUNT = 8;
export const CONTINUATION_HEADER_BYTE_COUNT = 2;
export const SPLIT_FLAG = 0x08;

export interface CanIds {
  requestId: number;
  responseId: number;
}

export const CAN_IDS: Record<Controller, CanIds> = {
  engine: { requestId: 0x7e0, responseId: 0x7e8 },
  transmission: { requestId: 0x7e1, responseId: 0x7e9 }
};

/** A frame from the adapter. */
export interface Frame {
  flags: number;
  rxId: number;
  txId: number;
  payload: Uint8Array;
  /** True when a packet was lost: `payload` is then only a prefix. */
  isTruncated: boolean;
}

/** What the two id fields of a frame's header mean. */
export type FrameOrigin =
  | { kind: 'setting' }
  | { kind: 'controller'; controller: Controller }
  | { kind: 'poll'; uptimeMs: number };

function hasReplyIds(frame: Frame, controller: Controller): boolean {
  const { requestId, responseId } = CAN_IDS[controller];

  return frame.rxId === requestId && frame.txId === responseId;
}

export function getFrameOrigin(frame: Frame): FrameOrigin {
  if (frame.rxId === 0 && frame.txId === 0) {
    return { kind: 'setting' };
  }

  if (hasReplyIds(frame, 'engine')) {
    return { kind: 'controller', controller: 'engine' };
  }

  if (hasReplyIds(frame, 'transmission')) {
    return { kind: 'controller', controller: 'transmission' };
  }

  // While it polls, the adapter replaces the ids with its uptime.
  return { kind: 'poll', uptimeMs: frame.rxId * 0x10000 + frame.txId };
}
