const MAX_MILLISECOND_BYTE = 0x7f;
const MIN_MICROSECOND_BYTE = 0xf1;
const MAX_MICROSECOND_BYTE = 0xf9;

/** The adapter stores STmin as an unsigned 16-bit count of microseconds. */
export const MAX_ADAPTER_STMIN_MICROSECONDS = 0xffff;

/** Decodes an ISO 15765-2 STmin byte. Returns null for a reserved value. */
export function decodeStMinMicroseconds(stMinByte: number): number | null {
  if (!Number.isInteger(stMinByte)) {
    return null;
  }

  if (stMinByte >= 0 && stMinByte <= MAX_MILLISECOND_BYTE) {
    return stMinByte * 1000;
  }

  if (stMinByte >= MIN_MICROSECOND_BYTE && stMinByte <= MAX_MICROSECOND_BYTE) {
    return (stMinByte - 0xf0) * 100;
  }

  return null;
}
