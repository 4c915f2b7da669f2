import type { Controller } from '../../../src/protocol/controller';
import { type Bytes, encodeLittleEndian } from '../bytes';

export const FRAME_MARKER = 0xf1;
export const CONTINUATION_MARKER = 0xf2;
export const HEADER_LENGTH = 8;
export const CONTINUATION_HEADER_LENGTH = 2;
export const ATT_HEADER_LENGTH = 3;

export const FLAG_PERSIST_ENABLE = 0x01;
export const FLAG_PERSIST_CLEAR = 0x02;
export const FLAG_PERSIST_ADD = 0x04;
export const FLAG_SPLIT = 0x08;
export const FLAG_SETTING_GET = 0x40;
export const FLAG_SETTING = 0x80;

export interface Frame {
  flags: number;
  rxId: number;
  txId: number;
  payload: Bytes;
}

type FrameIds = Pick<Frame, 'rxId' | 'txId'>;

const REQUEST_IDS: Record<Controller, FrameIds> = {
  engine: { rxId: 0x7e8, txId: 0x7e0 },
  transmission: { rxId: 0x7e9, txId: 0x7e1 }
};

export function findController({ rxId, txId }: FrameIds): Controller | null {
  const controllers = Object.keys(REQUEST_IDS) as Controller[];

  return (
    controllers.find(
      controller =>
        REQUEST_IDS[controller].rxId === rxId &&
        REQUEST_IDS[controller].txId === txId
    ) ?? null
  );
}

/** A reply carries the ids of its request, swapped. */
export function getReplyIds(controller: Controller): FrameIds {
  const { rxId, txId } = REQUEST_IDS[controller];

  return { rxId: txId, txId: rxId };
}

export function encodeFrame({ flags, rxId, txId, payload }: Frame): number[] {
  return [FRAME_MARKER, flags].concat(
    encodeLittleEndian(rxId, 2),
    encodeLittleEndian(txId, 2),
    encodeLittleEndian(payload.length, 2),
    payload
  );
}
