export function parseHex(hex: string): number[] {
  return (hex.match(/../g) ?? []).map(digits => parseInt(digits, 16));
}

export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join('')
    .toUpperCase();
}

/** Removes padding. Returns null when the rest is empty or not ASCII text. */
export function decodePaddedText(bytes: Uint8Array): string | null {
  const text = String.fromCharCode(...bytes)
    .replace(/\0+$/, '')
    .trim();

  return /^[ -~]+$/.test(text) ? text : null;
}
