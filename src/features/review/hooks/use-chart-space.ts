import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of everything but the lanes that should fit on the screen. */
const RESERVED_HEIGHTS = { portrait: 530, landscape: 132 };
const MIN_CHART_HEIGHTS = { portrait: 290, landscape: 240 };

interface ChartSpace {
  isLandscape: boolean;
  chartHeight: number;
}

export function useChartSpace(): ChartSpace {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isLandscape = width > height;
  const orientation = isLandscape ? 'landscape' : 'portrait';

  return {
    isLandscape,
    chartHeight: Math.max(
      height - top - bottom - RESERVED_HEIGHTS[orientation],
      MIN_CHART_HEIGHTS[orientation]
    )
  };
}
