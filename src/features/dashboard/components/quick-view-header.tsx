import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Text } from '../../../components/ui/text';
import { useLinkLabel } from '../hooks/use-link-label';
import { useLinkStatus } from '../hooks/use-link-status';
import { useRecorderStatus } from '../hooks/use-recorder-status';
import { LINK_STATUS_LABELS } from '../link-status';
import { LinkIndicator } from './link-indicator';
import { CompactWarningBanner } from './warning-banner';

const RECORDER_TONES = {
  off: 'mutedForeground',
  armed: 'warning',
  logging: 'danger'
} as const;

/** Has a fixed height, so that a warning does not move the gauges. */
export function QuickViewHeader(): ReactElement {
  const recorder = useRecorderStatus();
  const linkStatus = useLinkStatus();
  const linkLabel = useLinkLabel(linkStatus);

  return (
    <View className="h-9 flex-row items-center gap-4 px-1">
      <Text
        variant="label"
        weight="semiBold"
        tone={RECORDER_TONES[recorder.status]}
        isTabular
      >
        {recorder.label}
      </Text>
      <View className="flex-1 flex-row justify-center">
        <CompactWarningBanner />
      </View>
      <LinkIndicator
        status={linkStatus}
        label={
          linkStatus === 'live' ? linkLabel : LINK_STATUS_LABELS[linkStatus]
        }
      />
    </View>
  );
}
