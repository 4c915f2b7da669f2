import { Circle, Group, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Palette } from '../../../theme/palette';
import type { ChartView } from '../chart-controller';
import type { ChartFrame } from '../chart-frame';
import { projectX, projectY, type ChartLayout } from '../chart-layout';
import type { ChartLane } from '../chart.types';
import { getSeriesColor } from '../series-color';
import { readTraceValue } from '../trace';

const LINE_WIDTH = 1;
const DOT_RADIUS = 3;
const DOT_OUTLINE_WIDTH = 1.5;

interface CursorDrawingProps {
  lanes: readonly ChartLane[];
  frame: ChartFrame;
  view: ChartView;
  layout: ChartLayout;
  palette: Palette;
}

/** Draws the cursor's line in each lane and a dot on each value that it reads. */
export function CursorDrawing({
  lanes,
  frame,
  view: { viewport, cursorX },
  layout,
  palette
}: CursorDrawingProps): ReactElement[] {
  const x = projectX(cursorX, viewport, layout);

  return lanes.map((lane, laneIndex) => {
    const laneLayout = layout.lanes[laneIndex];
    const { yDomain } = frame.lanes[laneIndex];

    if (yDomain === null) {
      return <Group key={lane.key} />;
    }

    const dots = lane.series
      .filter(({ appearance }) => appearance !== 'target')
      .map(({ appearance, trace }) => ({
        y: projectY(readTraceValue(trace, cursorX), yDomain, laneLayout),
        color: getSeriesColor(appearance, palette)
      }))
      .filter(({ y }) => !Number.isNaN(y));

    return (
      <Group key={lane.key}>
        <Rect
          x={x - LINE_WIDTH / 2}
          y={laneLayout.plotTop}
          width={LINE_WIDTH}
          height={laneLayout.plotHeight}
          color={palette.foreground}
        />
        {dots.map(({ y, color }, index) => (
          <Group key={index}>
            <Circle
              cx={x}
              cy={y}
              r={DOT_RADIUS + DOT_OUTLINE_WIDTH}
              color={palette.card}
            />
            <Circle cx={x} cy={y} r={DOT_RADIUS} color={color} />
          </Group>
        ))}
      </Group>
    );
  });
}
