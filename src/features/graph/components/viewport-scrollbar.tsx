import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../components/ui/text';
import type { ChartController } from '../chart-controller';
import type { ChartXAxis } from '../chart.types';
import { createHorizontalPan } from '../horizontal-pan';
import { getSpan, type Interval } from '../interval';
import { AdjustableView } from './adjustable-view';

/** A screen reader's step pans by this fraction of the viewport. */
const PAN_STEP_FRACTION = 0.5;

interface ViewportScrollbarProps {
  xAxis: ChartXAxis;
  viewport: Interval;
  controller: ChartController;
}

/** Shows where the viewport lies in the domain. A one-finger drag moves it. */
export function ViewportScrollbar({
  xAxis: { domain, formatValue },
  viewport,
  controller
}: ViewportScrollbarProps): ReactElement {
  const [width, setWidth] = useState(1);
  const gesture = useMemo(
    () =>
      createHorizontalPan().onChange(({ changeX }) => {
        const span = getSpan(controller.store.getState().viewport);
        controller.panView((changeX / width) * (getSpan(domain) / span));
      }),
    [controller, domain, width]
  );
  const isZoomed = getSpan(viewport) < getSpan(domain);

  return (
    <AdjustableView
      label="Visible range"
      valueText={`${formatValue(viewport.min)} to ${formatValue(viewport.max)}`}
      onAdjust={direction => controller.panView(direction * PAN_STEP_FRACTION)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="flex-1"
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="h-11 justify-center">
          {isZoomed ? (
            <View className="h-1.5 flex-row rounded-full bg-muted">
              <View style={{ flexGrow: viewport.min - domain.min }} />
              <View
                className="w-3 rounded-full bg-accent-text"
                style={{ flexGrow: getSpan(viewport) }}
              />
              <View style={{ flexGrow: domain.max - viewport.max }} />
            </View>
          ) : (
            <Text
              variant="caption"
              weight="regular"
              tone="mutedForeground"
              numberOfLines={2}
              allowFontScaling={false}
              className="text-right"
            >
              Pinch to zoom
            </Text>
          )}
        </View>
      </GestureDetector>
    </AdjustableView>
  );
}
