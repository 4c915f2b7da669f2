import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOrientation } from '../../../platform/use-orientation';

/** Lets a screen with a chart rotate, and keeps sideways drags for the chart. */
export function useChartScreen(): void {
  const navigation = useNavigation();

  useOrientation('any');
  // From iOS 26 a drag anywhere on the screen goes back by default.
  useEffect(
    () => navigation.setOptions({ fullScreenGestureEnabled: false }),
    [navigation]
  );
}
