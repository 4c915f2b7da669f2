import type { Palette } from '../../theme/palette';
import type { ChartSeries } from './chart.types';

export function getSeriesColor(
  appearance: ChartSeries['appearance'],
  palette: Palette
): string {
  return appearance === 'target'
    ? palette.mutedForeground
    : palette.series[appearance.colorIndex % palette.series.length];
}
