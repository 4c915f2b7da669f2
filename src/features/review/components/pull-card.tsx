import ChevronsUpDownIcon from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon } from '../../../components/ui/icon';
import { Pressable } from '../../../components/ui/pressable';
import { Text } from '../../../components/ui/text';
import { useIsTextLarge } from '../../../components/ui/use-is-text-large';
import { useServices } from '../../../platform/services.context';
import { SeriesMarker } from '../../graph/components/series-marker';
import {
  formatCalibration,
  formatLogDay,
  getLogTitle
} from '../../logs/log-format';
import {
  SIDE_APPEARANCES,
  SIDE_NAMES,
  type ComparisonSide
} from '../comparison-chart';
import type { LoadedPull } from '../load-pulls';
import { formatPullTitle } from '../pull-labels';

interface PullCardProps {
  side: ComparisonSide;
  loadedPull: LoadedPull;
  intakeTemperature: string | null;
  onPress: () => void;
}

/** Names one side of the comparison and its conditions. A press changes it. */
export function PullCard({
  side,
  loadedPull: { session, pull, pullIndex },
  intakeTemperature,
  onPress
}: PullCardProps): ReactElement {
  const nowMs = useServices().clock.getEpochMs();
  const isTextLarge = useIsTextLarge();
  const title = getLogTitle(session);
  const conditions = [
    formatLogDay(session.startedAt, nowMs),
    formatPullTitle(pull, pullIndex),
    pull.gear === null && 'Gear unknown',
    intakeTemperature && `Intake ${intakeTemperature}`
  ]
    .filter(Boolean)
    .join(' · ');
  const calibration =
    formatCalibration(session.calibration) ?? 'Calibration not recorded';

  return (
    <Pressable
      aria-label={`${SIDE_NAMES[side]}: ${title}, ${conditions}, ${calibration}`}
      accessibilityHint="Chooses another pull"
      onPress={onPress}
      className="grow rounded-md border border-border bg-card px-3 py-2"
    >
      <View className="flex-row items-center gap-1.5">
        <SeriesMarker appearance={SIDE_APPEARANCES[side]} />
        <Text tone="mutedForeground" className="shrink-0">
          {SIDE_NAMES[side]}
        </Text>
        <Text
          weight="semiBold"
          numberOfLines={isTextLarge ? undefined : 1}
          ellipsizeMode="middle"
          className="flex-1"
        >
          {title}
        </Text>
        <Icon icon={ChevronsUpDownIcon} tone="mutedForeground" size={16} />
      </View>
      <Text variant="label" tone="mutedForeground">
        {conditions}
      </Text>
      <Text variant="caption" weight="regular" tone="mutedForeground">
        {calibration}
      </Text>
    </Pressable>
  );
}
