import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Text } from '../../../components/ui/text';
import { mergeClassNames } from '../../../lib/class-names';
import { formatQuantity, UNREAD_TEXT } from '../../../lib/format';
import {
  MAX_CHART_FONT_SCALE,
  type ChartLayout,
  type LaneLayout
} from '../chart-layout';
import type { ChartLane } from '../chart.types';
import { readTraceValue } from '../trace';
import { SeriesMarker } from './series-marker';

const TEXT_PROPS = {
  variant: 'label',
  numberOfLines: 1,
  // The end of a name often tells it apart: "Knock Cyl 2".
  ellipsizeMode: 'middle',
  maxFontSizeMultiplier: MAX_CHART_FONT_SCALE
} as const;

interface LaneReadoutProps {
  lane: ChartLane;
  layout: ChartLayout;
  laneLayout: LaneLayout;
  cursorX: number;
  isEmpty: boolean;
}

function splitRows<T>(items: readonly T[], rowLength: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / rowLength) }, (_, row) =>
    items.slice(row * rowLength, (row + 1) * rowLength)
  );
}

/** Covers a lane with its values at the cursor, as text and as its label. */
export function LaneReadout({
  lane,
  layout,
  laneLayout: { readoutTop, plotTop, plotHeight },
  cursorX,
  isEmpty
}: LaneReadoutProps): ReactElement {
  const readings = lane.series.map(series => {
    const value = readTraceValue(series.trace, cursorX);
    const text = Number.isNaN(value)
      ? null
      : formatQuantity(value, lane.decimalPlaces, lane.unit);

    return { ...series, text };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={readings
        .map(({ name, text }) => `${name} ${text ?? 'not read'}`)
        .join(', ')}
      className="absolute right-0 left-0"
      style={{ top: readoutTop, height: plotTop + plotHeight - readoutTop }}
    >
      {splitRows(readings, layout.seriesPerReadoutRow).map((row, rowIndex) => (
        <View
          key={rowIndex}
          className="flex-row items-center gap-3"
          style={{ height: layout.readoutRowHeight }}
        >
          {rowIndex === 0 && lane.title !== null && (
            <Text {...TEXT_PROPS} tone="mutedForeground" className="flex-1">
              {lane.title}
            </Text>
          )}
          {row.map(({ appearance, label, text }, index) => (
            <View
              key={index}
              className={mergeClassNames(
                'flex-row items-center gap-1',
                // Equal columns keep a value still while its neighbour changes.
                lane.title === null ? 'flex-1' : 'shrink'
              )}
            >
              <SeriesMarker appearance={appearance} />
              {label !== '' && (
                <Text {...TEXT_PROPS} tone="mutedForeground" className="shrink">
                  {label}
                </Text>
              )}
              <Text
                {...TEXT_PROPS}
                weight="semiBold"
                isTabular
                className="shrink-0"
              >
                {text ?? UNREAD_TEXT}
              </Text>
            </View>
          ))}
        </View>
      ))}
      {isEmpty && (
        <View
          className="flex-1 items-center justify-center"
          style={{ marginLeft: layout.plotLeft }}
        >
          <Text {...TEXT_PROPS} tone="mutedForeground">
            No readings here
          </Text>
        </View>
      )}
    </View>
  );
}
