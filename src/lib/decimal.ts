const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/**
 * Parses a typed number with a decimal point or a decimal comma.
 * Returns null for anything else, including empty text and overflow.
 */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.').replace('−', '-');
  const value = Number(normalized);

  return DECIMAL_PATTERN.test(normalized) && Number.isFinite(value)
    ? value
    : null;
}
