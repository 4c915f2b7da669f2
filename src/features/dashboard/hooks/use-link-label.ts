import { useStore } from 'zustand';
import { useSampleSource } from '../../sampling/sampling.context';
import {
  formatSampleRate,
  LINK_STATUS_LABELS,
  type LinkStatus
} from '../link-status';

/** Returns "Live · 25/s", or what keeps the link from being live. */
export function useLinkLabel(status: LinkStatus): string {
  return useStore(useSampleSource().store, ({ rowsPerSecond }) => {
    if (status !== 'live') {
      return status === 'connecting' ? LINK_STATUS_LABELS[status] : 'Offline';
    }

    return rowsPerSecond === null
      ? 'Connected'
      : `${LINK_STATUS_LABELS.live} · ${formatSampleRate(rowsPerSecond)}`;
  });
}
