import type { ReactElement } from 'react';
import {
  StatusLabel,
  type StatusTone
} from '../../../components/ui/status-label';
import type { LinkStatus } from '../link-status';

const LINK_STATUS_TONES: Record<LinkStatus, StatusTone> = {
  live: 'success',
  adapterLost: 'warning',
  ignitionOff: 'warning',
  connecting: 'accentText',
  disconnected: 'mutedForeground'
};

interface LinkIndicatorProps {
  status: LinkStatus;
  label: string;
}

export function LinkIndicator({
  status,
  label
}: LinkIndicatorProps): ReactElement {
  return <StatusLabel tone={LINK_STATUS_TONES[status]} label={label} />;
}
