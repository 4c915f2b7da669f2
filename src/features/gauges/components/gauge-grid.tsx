import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import type { SharedValue } from 'react-native-reanimated';
import type { GaugeTheme } from '../drawing/gauge-theme';
import { describeGauge } from '../gauge-label';
import type { Gauge } from '../gauge.types';
import { useTextScale } from '../hooks/use-text-scale';
import { unpackReading, type PackedReadings } from '../reading';
import { GaugeCanvas } from './gauge-canvas';
import { GaugeCard, type GaugeActions } from './gauge-card';

export interface GaugeFeed {
  /** Drawn on the UI thread, without a React render. */
  readings: SharedValue<PackedReadings>;
  /** An occasional copy of `readings` for the accessibility labels. */
  labelReadings: PackedReadings;
  /** By reading index. */
  warningFlags: readonly boolean[];
}

interface GaugeGridProps {
  gauges: readonly Gauge[];
  feed: GaugeFeed;
  theme: GaugeTheme | null;
  actions?: GaugeActions;
}

/** Fills its parent with a card per gauge and one canvas for all of them. */
export function GaugeGrid({
  gauges,
  feed: { readings, labelReadings, warningFlags },
  theme,
  actions
}: GaugeGridProps): ReactElement {
  const textScale = useTextScale();

  return (
    <View className="flex-1">
      {gauges.map(gauge => {
        const { readingIndex } = gauge;
        const reading = unpackReading(labelReadings, readingIndex);
        const isWarning = warningFlags[readingIndex];

        return (
          <GaugeCard
            key={readingIndex}
            gauge={gauge}
            label={describeGauge(gauge, reading, isWarning)}
            isWarning={isWarning}
            textScale={textScale}
            actions={actions}
          />
        );
      })}
      {theme && (
        <View
          aria-hidden
          className="absolute h-full w-full"
          style={{ pointerEvents: 'none' }}
        >
          <GaugeCanvas
            gauges={gauges}
            readings={readings}
            theme={theme}
            textScale={textScale}
          />
        </View>
      )}
    </View>
  );
}
