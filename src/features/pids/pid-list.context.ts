import { useStore } from 'zustand';
import { createRequiredContext } from '../../lib/required-context';
import type { PidList } from './pid-list';
import type { Pid } from './pid.types';

export const [PidListProvider, usePidList] =
  createRequiredContext<PidList>('PidList');

export function usePids(): readonly Pid[] {
  return useStore(usePidList().store, state => state.pids);
}
