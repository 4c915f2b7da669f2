import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/ui/card';
import type { ChartController } from '../chart-controller';
import { computeChartLayout, MAX_CHART_FONT_SCALE } from '../chart-layout';
import type { ChartModel } from '../chart.types';
import { ChartPlot } from './chart-plot';
import { ChartToolbar } from './chart-toolbar';

/** The gutters and padding around a full-width chart, until it is measured. */
const ESTIMATED_MARGIN = 58;

interface ChartProps {
  /** Memoize it: a new model is laid out and decimated again. */
  model: ChartModel;
  controller: ChartController;
  /** The height that the lanes share. Many lanes exceed it. */
  preferredHeight: number;
}

/** Stacked lanes over one x axis, with one cursor. */
export function Chart({
  model,
  controller,
  preferredHeight
}: ChartProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - ESTIMATED_MARGIN);
  const layout = useMemo(
    () =>
      computeChartLayout(model.lanes, {
        width,
        preferredHeight,
        fontScale: Math.min(fontScale, MAX_CHART_FONT_SCALE)
      }),
    [model.lanes, width, preferredHeight, fontScale]
  );

  return (
    <Card className="px-3 pt-0 pb-2">
      <ChartToolbar xAxis={model.xAxis} controller={controller} />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <ChartPlot model={model} controller={controller} layout={layout} />
      </View>
    </Card>
  );
}
