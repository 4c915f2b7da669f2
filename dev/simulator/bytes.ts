/** The simulator keeps bytes in plain arrays, which concatenate by spreading. */
export type Bytes = readonly number[];

export function parseHex(hex: string): number[] {
  const digits = hex.replace(/\s/g, '');

  if (!/^([0-9a-f]{2})*$/i.test(digits)) {
    throw new Error(`hex must be pairs of hexadecimal digits, got "${hex}"`);
  }

  return (digits.match(/../g) ?? []).map(pair => parseInt(pair, 16));
}

export function formatHex(bytes: ArrayLike<number>): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join('')
    .toUpperCase();
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, character => character.charCodeAt(0));
}

/** A negative `value` is written in two's complement. */
export function encodeLittleEndian(value: number, byteCount: number): number[] {
  const bytes: number[] = [];

  for (let index = 0; index < byteCount; index += 1) {
    bytes.push((value >> (8 * index)) & 0xff);
  }

  return bytes;
}

export function decodeLittleEndian(bytes: Bytes): number {
  return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
}

export function decodeBigEndian(bytes: Bytes): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}
