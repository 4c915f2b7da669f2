import { formatDuration } from '../../lib/format';
import type { Pull } from '../analysis/analysis.types';
import { formatGear, formatRpm } from '../analysis/pull-format';

/** Formats "Pull 1 · 3rd gear", without the gear when it is not known. */
export function formatPullTitle({ gear }: Pull, pullIndex: number): string {
  const title = `Pull ${pullIndex + 1}`;

  return gear === null ? title : `${title} · ${formatGear(gear)} gear`;
}

/** Formats "2,600–6,430 rpm". */
export function formatRpmRange(startRpm: number, endRpm: number): string {
  return `${formatRpm(startRpm).replace(' rpm', '')}–${formatRpm(endRpm)}`;
}

/** Formats "2,600–6,430 rpm in 8.1 s". */
export function formatPullRange(pull: Pull): string {
  const duration = formatDuration(pull.endMs - pull.startMs);

  return `${formatRpmRange(pull.startRpm, pull.endRpm)} in ${duration}`;
}
