import { type Bytes, decodeBigEndian } from '../bytes';
import {
  createNegativeResponse,
  INCORRECT_MESSAGE_LENGTH,
  MODE_3E_SERVICE,
  POSITIVE_RESPONSE_OFFSET,
  REQUEST_OUT_OF_RANGE
} from './uds';

const LIST_ADDRESS = 0xb001e700;
const LIST_CAPACITY = 512;
const LIST_ENTRY_LENGTH = 5;
const UPLOAD_HEADER_LENGTH = 8;
const POSITIVE_RESPONSE = MODE_3E_SERVICE + POSITIVE_RESPONSE_OFFSET;

const PATCH_VARIANTS = {
  '3E02': { uploadFunction: 0x02, pollFunction: 0x04, pollLength: 8 },
  '3E32': { uploadFunction: 0x32, pollFunction: 0x33, pollLength: 6 }
};

/** Named after the upload request that the patch accepts. */
export type Mode3ePatch = keyof typeof PATCH_VARIANTS | 'none';

/** The high-speed logging patch of the engine controller. */
export interface Mode3eHandler {
  answerRequest(request: Bytes): Bytes;
  setPatch(patch: Mode3ePatch): void;
  /** Zeroes the list's RAM, so that a poll is answered with no values. */
  clearList(): void;
}

export function createMode3eHandler(
  readMemory: (address: number, byteCount: number) => Bytes
): Mode3eHandler {
  const listMemory = new Array<number>(LIST_CAPACITY).fill(0);
  let patch: Mode3ePatch = '3E02';

  function answerUpload(request: Bytes): Bytes {
    const listOffset = decodeBigEndian(request.slice(2, 6)) - LIST_ADDRESS;
    const byteCountField = request.slice(6, UPLOAD_HEADER_LENGTH);
    const chunk = request.slice(UPLOAD_HEADER_LENGTH);

    if (chunk.length !== decodeBigEndian(byteCountField)) {
      return createNegativeResponse(request, INCORRECT_MESSAGE_LENGTH);
    }

    if (listOffset < 0 || listOffset + chunk.length > LIST_CAPACITY) {
      return createNegativeResponse(request, REQUEST_OUT_OF_RANGE);
    }

    listMemory.splice(listOffset, chunk.length, ...chunk);

    return [POSITIVE_RESPONSE, ...byteCountField];
  }

  function answerPoll(request: Bytes): Bytes {
    if (decodeBigEndian(request.slice(2, 6)) !== LIST_ADDRESS) {
      return createNegativeResponse(request, REQUEST_OUT_OF_RANGE);
    }

    const reply = [POSITIVE_RESPONSE];

    for (let start = 0; listMemory[start] > 0; start += LIST_ENTRY_LENGTH) {
      const address = listMemory.slice(start + 1, start + LIST_ENTRY_LENGTH);
      reply.push(...readMemory(decodeBigEndian(address), listMemory[start]));
    }

    return reply;
  }

  return {
    answerRequest(request) {
      const variant = patch === 'none' ? null : PATCH_VARIANTS[patch];

      if (variant && request[1] === variant.uploadFunction) {
        return answerUpload(request);
      }

      if (
        variant &&
        request[1] === variant.pollFunction &&
        request.length === variant.pollLength
      ) {
        return answerPoll(request);
      }

      return createNegativeResponse(request, INCORRECT_MESSAGE_LENGTH);
    },
    setPatch(value) {
      patch = value;
    },
    clearList() {
      listMemory.fill(0);
    }
  };
}
