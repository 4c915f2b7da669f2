export function parseHex(hex: string): number[] {
  return (hex.match(/../g) ?? []).map(digits => parseInt(digits, 16));
}

/** Formats an unsigned `value` as upper-case hex, two digits per byte. */
export function formatHexNumber(value: number, byteCount: number): string {
  return value
    .toString(16)
    .toUpperCase()
    .padStart(byteCount * 2, '0');
}

export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => formatHexNumber(byte, 1)).join('');
}

/** Removes padding. Returns null when the rest is empty or not ASCII text. */
export function decodePaddedText(bytes: Uint8Array): string | null {
  const text = String.fromCharCode(...bytes)
    .replace(/\0+$/, '')
    .trim();

  return /^[ -~]+$/.test(text) ? text : null;
}
