import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { usePalette } from '../../../theme/theme-provider';
import type { ChartSeries } from '../chart.types';
import { getSeriesColor } from '../series-color';

/** The legend's key for a series: a dot, or two dashes for a target. */
export function SeriesMarker({
  appearance
}: Pick<ChartSeries, 'appearance'>): ReactElement {
  const style = { backgroundColor: getSeriesColor(appearance, usePalette()) };

  return appearance === 'target' ? (
    <View className="flex-row gap-0.5">
      <View className="h-0.5 w-1" style={style} />
      <View className="h-0.5 w-1" style={style} />
    </View>
  ) : (
    <View className="h-2 w-2 rounded-full" style={style} />
  );
}
