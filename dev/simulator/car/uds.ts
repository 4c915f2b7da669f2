import type { Bytes } from '../bytes';

export const READ_DATA_SERVICE = 0x22;
export const MODE_3E_SERVICE = 0x3e;
export const POSITIVE_RESPONSE_OFFSET = 0x40;

export const SERVICE_NOT_SUPPORTED = 0x11;
export const INCORRECT_MESSAGE_LENGTH = 0x13;
export const REQUEST_OUT_OF_RANGE = 0x31;
export const RESPONSE_PENDING = 0x78;

export function createNegativeResponse(request: Bytes, code: number): Bytes {
  return [0x7f, request[0], code];
}
