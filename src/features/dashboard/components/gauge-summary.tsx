import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon } from '../../../components/ui/icon';
import { Text, type Tone } from '../../../components/ui/text';
import { getDecimalPlaces } from '../../../lib/channel';
import { formatReading } from '../../../lib/format';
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
      <View aria-hidden className="flex-row justify-end gap-2 pb-1">
        <ColumnHeading title="Now" className="w-1/4" />
        <ColumnHeading title="Min" className="w-1/6" />
        <ColumnHeading title="Max" className="w-1/6" />
      </View>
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

function ColumnHeading(props: {
  title: string;
  className: string;
}): ReactElement {
  return (
    <Text
      variant="overline"
      tone="mutedForeground"
      className={`text-right ${props.className}`}
    >
      {props.title}
    </Text>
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
  const decimalPlaces = getDecimalPlaces(channel);
  const tone: Tone = isWarning ? 'danger' : 'foreground';
  const subtitle = fault?.detail ?? channel.unit;

  return (
    <View
      accessible
      role="listitem"
      aria-label={describeReading(gauge, reading, isWarning)}
      className="min-h-12 flex-row items-center gap-2 border-t border-border py-1"
    >
      {isWarning && <Icon icon={TriangleAlertIcon} tone="danger" size={16} />}
      <Text variant="label" weight="medium" tone={tone} className="flex-1">
        {channel.name}
        <Text variant="label" tone="mutedForeground">
          {subtitle && `  ${subtitle}`}
        </Text>
      </Text>
      <Text
        variant="title"
        weight="bold"
        tone={fault ? 'warning' : tone}
        isTabular
        className="min-w-1/4 text-right"
      >
        {fault?.title ?? formatReading(reading.value, decimalPlaces)}
      </Text>
      {[reading.min, reading.max].map((extreme, index) => (
        <Text
          key={index}
          variant="label"
          tone="mutedForeground"
          isTabular
          className="min-w-1/6 text-right"
        >
          {formatReading(extreme, decimalPlaces)}
        </Text>
      ))}
    </View>
  );
});
