import { startOfDay } from 'date-fns/startOfDay';
import type { LogSummary } from './log.types';

/** A log or, as the ISO time of its local midnight, the heading of a day. */
export type LogListItem = LogSummary | string;

/** `summaries` are newest first. Parses one date per day, not one per log. */
export function groupLogsByDay(
  summaries: readonly LogSummary[]
): LogListItem[] {
  const items: LogListItem[] = [];
  let dayStart: string | null = null;

  for (const summary of summaries) {
    if (dayStart === null || summary.startedAt < dayStart) {
      dayStart = startOfDay(summary.startedAt).toISOString();
      items.push(dayStart);
    }

    items.push(summary);
  }

  return items;
}
