export function toBytes(hex) {
  return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

export function toHex(bytes) {
  return Buffer.from(bytes).toString('hex').toUpperCase();
}

export function formatHexNumber(value, byteCount) {
  return value
    .toString(16)
    .toUpperCase()
    .padStart(byteCount * 2, '0');
}
