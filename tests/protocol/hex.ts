export function toBytes(hex) {
  return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

export function toHex(bytes) {
  return Buffer.from(bytes).toString('hex').toUpperCase();
}
