import { Canvas } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePalette } from '../../../theme/theme-provider';
import type { ChartController } from '../chart-controller';
import { computeChartFrame } from '../chart-frame';
import type { ChartLayout } from '../chart-layout';
import type { ChartModel } from '../chart.types';
import { useAxisFont } from '../hooks/use-axis-font';
import { useChartView } from '../hooks/use-chart-view';
import { usePlotGesture } from '../hooks/use-plot-gesture';
import { containsValue } from '../interval';
import { CursorDrawing } from './cursor-drawing';
import { FrameDrawing } from './frame-drawing';
import { LaneReadout } from './lane-readout';

interface ChartPlotProps {
  model: ChartModel;
  controller: ChartController;
  layout: ChartLayout;
}

/** The lanes: one canvas for all of them, under their readouts. */
export function ChartPlot(props: ChartPlotProps): ReactElement {
  const { controller, layout } = props;

  // `PlotLayers` follows the gesture, so that the detector does not re-render.
  return (
    <GestureDetector gesture={usePlotGesture(controller, layout)}>
      <View collapsable={false} style={{ height: layout.height }}>
        <PlotLayers {...props} />
      </View>
    </GestureDetector>
  );
}

function PlotLayers({
  model,
  controller,
  layout
}: ChartPlotProps): ReactElement {
  const palette = usePalette();
  const font = useAxisFont(layout.axisFontSize);
  const view = useChartView(controller);
  const { viewport, cursorX } = view;
  const { lanes } = model;
  const frame = useMemo(
    () => computeChartFrame(model, viewport, layout),
    [model, viewport, layout]
  );
  // Moving the cursor reuses the element, and with it the paths.
  const frameDrawing = useMemo(
    () => (
      <FrameDrawing
        lanes={lanes}
        frame={frame}
        layout={layout}
        palette={palette}
        font={font}
      />
    ),
    [lanes, frame, layout, palette, font]
  );

  return (
    <>
      <Canvas style={StyleSheet.absoluteFill}>
        {frameDrawing}
        {containsValue(viewport, cursorX) && (
          <CursorDrawing
            lanes={lanes}
            frame={frame}
            view={view}
            layout={layout}
            palette={palette}
          />
        )}
      </Canvas>
      {lanes.map((lane, laneIndex) => (
        <LaneReadout
          key={lane.key}
          lane={lane}
          layout={layout}
          laneLayout={layout.lanes[laneIndex]}
          cursorX={cursorX}
          isEmpty={frame.lanes[laneIndex].yDomain === null}
        />
      ))}
    </>
  );
}
