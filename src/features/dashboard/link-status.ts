import { formatReading } from '../../lib/format';
import {
  isLinkLive,
  type ConnectionState
} from '../connection/connection.types';

export type LinkStatus =
  'live' | 'adapterLost' | 'ignitionOff' | 'connecting' | 'disconnected';

export const LINK_STATUS_LABELS: Record<LinkStatus, string> = {
  live: 'Live',
  adapterLost: 'Adapter lost',
  ignitionOff: 'Ignition off',
  connecting: 'Connecting',
  disconnected: 'Not connected'
};

/** A link loss keeps its status through the attempts to reconnect. */
export function getLinkStatus(state: ConnectionState): LinkStatus {
  if (isLinkLive(state)) {
    return 'live';
  }

  return (
    state.linkLossCause ??
    (state.status === 'connecting' ? 'connecting' : 'disconnected')
  );
}

/** Returns "25/s", or "8.3/s" for a rate where a decimal matters. */
export function formatSampleRate(rowsPerSecond: number): string {
  return `${formatReading(rowsPerSecond, rowsPerSecond < 9.95 ? 1 : 0)}/s`;
}
