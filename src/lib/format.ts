/** Shown in place of a value that was not read. */
export const UNREAD_TEXT = '—';

/** Shown as a suffix of the number, not as a separate label. */
export const DEGREE_UNIT = '°';

/** Formats a reading with fixed decimals, never as "-0.0". NaN is unread. */
export function formatReading(value: number, decimalPlaces: number): string {
  'worklet';

  if (!Number.isFinite(value)) {
    return UNREAD_TEXT;
  }

  const text = value.toFixed(decimalPlaces);

  return Number(text) === 0 ? text.replace('-', '') : text;
}

/** Inserts thousands separators into the integer part: "5720" gives "5,720". */
function groupThousands(numberText: string): string {
  'worklet';

  return numberText.replace(/\d+/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, ',')
  );
}

/** Joins a formatted number and its unit: "1.62 bar", "-3.4°". */
export function appendUnit(numberText: string, unit: string): string {
  'worklet';

  return unit === '' || unit === DEGREE_UNIT
    ? `${numberText}${unit}`
    : `${numberText} ${unit}`;
}

/** Formats a value for a sentence: "5,720 rpm". */
export function formatQuantity(
  value: number,
  decimalPlaces: number,
  unit: string
): string {
  'worklet';

  return appendUnit(groupThousands(formatReading(value, decimalPlaces)), unit);
}

/** Formats a count with its noun: "1 PID", "2,028 rows". */
export function formatCount(count: number, noun: string): string {
  return formatQuantity(count, 0, count === 1 ? noun : `${noun}s`);
}

/** Formats a running time as minutes and seconds: "0:07". */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');

  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Formats a duration: "9.0 s" below a minute, else "1:21 min". */
export function formatDuration(durationMs: number): string {
  return durationMs < 60_000
    ? `${(durationMs / 1000).toFixed(1)} s`
    : `${formatElapsedTime(durationMs)} min`;
}
