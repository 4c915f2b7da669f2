import { useStore } from 'zustand';
import { createRequiredContext } from '../../lib/required-context';
import type { LogRepository } from './log.repository';
import type { LogSummary } from './log.types';

export const [LogRepositoryProvider, useLogRepository] =
  createRequiredContext<LogRepository>('LogRepository');

/** Newest first. */
export function useLogSummaries(): readonly LogSummary[] {
  return useStore(useLogRepository().store, state => state.summaries);
}

/** Follows renames and appends. Undefined once the log is deleted. */
export function useLogSummary(id: string): LogSummary | undefined {
  return useStore(useLogRepository().store, state =>
    state.summaries.find(summary => summary.id === id)
  );
}
