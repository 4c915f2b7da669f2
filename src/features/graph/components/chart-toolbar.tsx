import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { IconButton } from '../../../components/ui/icon-button';
import { Text } from '../../../components/ui/text';
import type { ChartController } from '../chart-controller';
import { MAX_CHART_FONT_SCALE } from '../chart-layout';
import type { ChartXAxis } from '../chart.types';
import { useChartView } from '../hooks/use-chart-view';
import { getSpan } from '../interval';
import { AdjustableView } from './adjustable-view';
import { ViewportScrollbar } from './viewport-scrollbar';

const ZOOM_STEP_SCALE = 2;

interface ChartToolbarProps {
  xAxis: ChartXAxis;
  controller: ChartController;
}

/** The cursor's position, and an alternative to each gesture on the plot. */
export function ChartToolbar({
  xAxis,
  controller
}: ChartToolbarProps): ReactElement {
  const { viewport, cursorX } = useChartView(controller);
  const cursorText = xAxis.formatValue(cursorX);
  const canZoomOut = getSpan(viewport) < getSpan(xAxis.domain);
  const canZoomIn = Math.round(getSpan(viewport)) > xAxis.minSpan;
  const zoomButtons = useMemo(
    () => (
      <View className="-mr-2.5 flex-row">
        <IconButton
          label="Zoom out"
          icon={ZoomOutIcon}
          tone="mutedForeground"
          disabled={!canZoomOut}
          onPress={() => controller.zoomView(1 / ZOOM_STEP_SCALE)}
          className="h-11 w-11"
        />
        <IconButton
          label="Zoom in"
          icon={ZoomInIcon}
          tone="mutedForeground"
          disabled={!canZoomIn}
          onPress={() => controller.zoomView(ZOOM_STEP_SCALE)}
          className="h-11 w-11"
        />
      </View>
    ),
    [controller, canZoomOut, canZoomIn]
  );

  return (
    <View className="flex-row items-center gap-2">
      <AdjustableView
        label="Cursor"
        valueText={cursorText}
        onAdjust={controller.stepCursor}
        className="h-11 min-w-22 justify-center"
      >
        <Text
          tone="mutedForeground"
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        >
          at{' '}
          <Text
            weight="semiBold"
            isTabular
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          >
            {cursorText}
          </Text>
        </Text>
      </AdjustableView>
      <ViewportScrollbar
        xAxis={xAxis}
        viewport={viewport}
        controller={controller}
      />
      {zoomButtons}
    </View>
  );
}
