import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon } from '../../../components/ui/icon';
import { Text, type Tone } from '../../../components/ui/text';
import { getDecimalPlaces } from '../../../lib/channel';
import { DEGREE_UNIT, formatReading } from '../../../lib/format';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/font-scale';
import { describeReading } from '../../gauges/gauge-label';
import { unpackReading, type Reading } from '../../gauges/reading';
import type { DisplayGauge } from '../display-gauge';
import type { GaugeTab } from '../gauge-tabs';
import { useDisplayGauges } from '../hooks/use-display-gauges';
import { useThrottledReadings } from '../hooks/use-throttled-readings';
import { useWarningFlags } from '../hooks/use-warning-flags';

const REFRESH_INTERVAL_MS = 250;

interface GaugeSummaryProps {
  tab: GaugeTab;
  isVisible: boolean;
}

/** Lists every gauge of `tab` as a row of numbers. */
export function GaugeSummary({
  tab,
  isVisible
}: GaugeSummaryProps): ReactElement {
  const gauges = useDisplayGauges(tab.gauges);
  const readings = useThrottledReadings(gauges, isVisible, REFRESH_INTERVAL_MS);
  const warningFlags = useWarningFlags(gauges);

  return (
    <View role="list">
      {gauges.map((gauge, index) => (
        <SummaryRow
          key={gauge.pid.id}
          gauge={gauge}
          isWarning={warningFlags[index]}
          {...unpackReading(readings, index)}
        />
      ))}
    </View>
  );
}

interface SummaryRowProps extends Reading {
  gauge: DisplayGauge;
  isWarning: boolean;
}

const SummaryRow = memo(function SummaryRow({
  gauge,
  isWarning,
  ...reading
}: SummaryRowProps): ReactElement {
  const { channel, fault } = gauge;
  const tone: Tone = isWarning ? 'danger' : 'foreground';
  // In the small unit column, a degree sign would pass for a full stop.
  const valueSuffix = channel.unit === DEGREE_UNIT ? DEGREE_UNIT : '';
  const [valueText, minText, maxText] = [
    reading.value,
    reading.min,
    reading.max
  ].map(number => formatReading(number, getDecimalPlaces(channel)));

  return (
    <View
      accessible
      role="listitem"
      aria-label={describeReading(gauge, reading, isWarning)}
      className="flex-row items-center gap-2 border-t border-border py-1.5"
    >
      <View className="flex-1">
        <Text weight="medium" tone={tone}>
          {channel.name}
        </Text>
        <Text variant="caption" tone="mutedForeground" isTabular>
          {fault?.detail ?? `Min\u00A0${minText}   Max\u00A0${maxText}`}
        </Text>
      </View>
      {isWarning && <Icon icon={TriangleAlertIcon} tone="danger" size={16} />}
      <View className="flex-row items-baseline gap-1">
        <Text
          variant="headline"
          weight="bold"
          tone={fault ? 'warning' : tone}
          isTabular
        >
          {fault?.title ?? valueText + valueSuffix}
        </Text>
        <Text
          variant="caption"
          tone="mutedForeground"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="w-11"
        >
          {fault || valueSuffix ? '' : channel.unit}
        </Text>
      </View>
    </View>
  );
});
