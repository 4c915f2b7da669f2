import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { usePalette } from '../../../theme/theme-provider';

/** Fades the bottom edge of its parent into the background, to show that it scrolls. */
export function BottomFade(): ReactElement {
  const { background } = usePalette();

  return (
    <View
      aria-hidden
      className="absolute bottom-0 h-4 w-full"
      style={{ pointerEvents: 'none' }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="bottom-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={1} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#bottom-fade)" />
      </Svg>
    </View>
  );
}
