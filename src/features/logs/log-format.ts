import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { Calibration } from '../../lib/calibration';
import { formatCount, formatDuration } from '../../lib/format';
import type { LogSummary } from './log.types';

/** Formats the local time of day: "14:32". */
export function formatLogTime(startedAt: string): string {
  return format(startedAt, 'HH:mm');
}

/** Formats the local day: "Today", "Yesterday", "8 Jan" or "8 Jan 2025". */
export function formatLogDay(startedAt: string, nowMs: number): string {
  const date = new Date(startedAt);
  const isThisYear = date.getFullYear() === new Date(nowMs).getFullYear();

  switch (differenceInCalendarDays(nowMs, date)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(date, isThisYear ? 'd MMM' : 'd MMM yyyy');
  }
}

/** Formats the local day and time: "Today 14:32". */
export function formatLogDate(startedAt: string, nowMs: number): string {
  return `${formatLogDay(startedAt, nowMs)} ${formatLogTime(startedAt)}`;
}

/** The log's name or, without one, "Log at 14:32:07". */
export function getLogTitle({
  name,
  startedAt
}: Pick<LogSummary, 'name' | 'startedAt'>): string {
  return name ?? `Log at ${format(startedAt, 'HH:mm:ss')}`;
}

/** Formats a log's size: "9.0 s · 451 rows · 68 PIDs". */
export function formatLogSize(summary: LogSummary): string {
  return [
    formatDuration(summary.durationMs),
    formatCount(summary.rowCount, 'row'),
    formatCount(summary.channelCount, 'PID')
  ].join(' · ');
}

/** Returns null when nothing is known of the calibration. */
export function formatCalibration(
  calibration: Calibration | null
): string | null {
  const parts = [
    calibration?.fileName,
    calibration?.partNumber,
    calibration?.softwareVersion,
    calibration?.verificationNumber
  ];

  return parts.filter(Boolean).join(' · ') || null;
}
