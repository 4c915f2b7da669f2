import {
  Group,
  Path,
  Rect,
  Skia,
  Text,
  type SkFont
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { measureTextWidth } from '../../../lib/text-width';
import type { Palette } from '../../../theme/palette';
import type { ChartFrame, PositionedTick } from '../chart-frame';
import { AXIS_LABEL_MARGIN, type ChartLayout } from '../chart-layout';
import type { ChartLane } from '../chart.types';
import { clampValue } from '../interval';
import { getSeriesColor } from '../series-color';
import { SeriesLine } from './series-line';

const GRID_LINE_WIDTH = 1;
const X_TICK_LENGTH = 4;
const GRID_OPACITY = 0.7;
const BAND_OPACITY = 0.08;
/** From the middle of a digit to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

// Skia renders these in its own React root, which no context reaches.
interface DrawingProps {
  layout: ChartLayout;
  palette: Palette;
  /** Null until it is loaded. */
  font: SkFont | null;
}

type AxisProps = DrawingProps & { ticks: readonly PositionedTick[] };

function YAxis({ ticks, layout, palette, font }: AxisProps): ReactElement[] {
  return ticks.map(({ label, position }, index) => (
    <Group key={index}>
      <Rect
        x={layout.plotLeft}
        y={Math.floor(position)}
        width={layout.plotWidth}
        height={GRID_LINE_WIDTH}
        color={palette.border}
        opacity={GRID_OPACITY}
      />
      {font && (
        <Text
          font={font}
          text={label}
          x={
            layout.plotLeft - AXIS_LABEL_MARGIN - measureTextWidth(font, label)
          }
          y={position + layout.axisFontSize * BASELINE_OFFSET_RATIO}
          color={palette.mutedForeground}
        />
      )}
    </Group>
  ));
}

function XAxis({ ticks, layout, palette, font }: AxisProps): ReactElement[] {
  return ticks.map(({ label, position }, index) => {
    const labelWidth = font ? measureTextWidth(font, label) : 0;

    return (
      <Group key={index}>
        <Rect
          x={Math.floor(position)}
          y={layout.plotBottom}
          width={GRID_LINE_WIDTH}
          height={X_TICK_LENGTH}
          color={palette.border}
        />
        {font && (
          <Text
            font={font}
            text={label}
            x={clampValue(position - labelWidth / 2, {
              min: 0,
              max: layout.width - labelWidth
            })}
            y={layout.plotBottom + X_TICK_LENGTH + layout.axisFontSize + 1}
            color={palette.mutedForeground}
          />
        )}
      </Group>
    );
  });
}

/** One path of height 1, stretched over each lane: there can be hundreds of bands. */
function Bands({
  bands,
  layout,
  palette
}: DrawingProps & Pick<ChartFrame, 'bands'>): ReactElement[] {
  const builder = Skia.PathBuilder.Make();
  bands.forEach(({ min, max }) =>
    builder.addRect({ x: min, y: 0, width: max - min, height: 1 })
  );
  const path = builder.detach();

  return layout.lanes.map(({ plotTop, plotHeight }, laneIndex) => (
    <Path
      key={laneIndex}
      path={path}
      transform={[{ translateY: plotTop }, { scaleY: plotHeight }]}
      color={palette.mutedForeground}
      opacity={BAND_OPACITY}
    />
  ));
}

interface FrameDrawingProps extends DrawingProps {
  lanes: readonly ChartLane[];
  frame: ChartFrame;
}

/** Draws the bands, axes and lines of `frame`. */
export function FrameDrawing({
  lanes,
  frame,
  ...props
}: FrameDrawingProps): ReactElement {
  const { palette } = props;

  return (
    <Group>
      <Bands bands={frame.bands} {...props} />
      {lanes.map((lane, laneIndex) => (
        <Group key={lane.key}>
          <YAxis ticks={frame.lanes[laneIndex].yTicks} {...props} />
          {lane.series.map(({ appearance }, index) => (
            <SeriesLine
              key={index}
              polylines={frame.lanes[laneIndex].seriesPolylines[index]}
              color={getSeriesColor(appearance, palette)}
              isDashed={appearance === 'target'}
            />
          ))}
        </Group>
      ))}
      <XAxis ticks={frame.xTicks} {...props} />
    </Group>
  );
}
