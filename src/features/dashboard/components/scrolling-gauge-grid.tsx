import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { ScrollView as NativeScrollView } from 'react-native';
import { ScrollView, View } from 'react-native-css/components';
import { GaugeGrid } from '../../gauges/components/gauge-grid';
import { useGaugeTheme } from '../../gauges/hooks/use-gauge-theme';
import { useTextScale } from '../../gauges/hooks/use-text-scale';
import type { GaugeTab } from '../gauge-tabs';
import { layOutGrid } from '../grid-layout';
import { useDisplayGauges } from '../hooks/use-display-gauges';
import { useGaugeFeed } from '../hooks/use-gauge-feed';
import { useLayoutSize } from '../hooks/use-layout-size';
import { RESET_HINT, useResetExtremes } from '../hooks/use-reset-extremes';
import { BottomFade } from './bottom-fade';

const GUTTER = 16;
/** Sections within about this distance of the viewport are mounted. */
const OVERSCAN = 240;
/** The scroll offset is rounded to this step, so that scrolling seldom renders. */
const SCROLL_STEP = 120;

/** Shows a tab's gauges. Only the sections near the viewport have a canvas. */
export function ScrollingGaugeGrid({ tab }: { tab: GaugeTab }): ReactElement {
  const gauges = useDisplayGauges(tab.gauges);
  const feed = useGaugeFeed(gauges);
  const theme = useGaugeTheme();
  const textScale = useTextScale();
  const resetExtremes = useResetExtremes();
  const [viewport, handleLayout] = useLayoutSize();
  const [scrollOffset, setScrollOffset] = useState(0);
  const actions = useMemo(
    () => ({ hint: RESET_HINT, onLongPress: resetExtremes }),
    [resetExtremes]
  );
  const sections = useMemo(
    () => layOutGrid(gauges, viewport.width - 2 * GUTTER, textScale),
    [gauges, viewport.width, textScale]
  );
  const scrollViewRef = useRef<NativeScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [tab.name]);

  return (
    <View className="flex-1">
      <ScrollView
        ref={scrollViewRef}
        className="flex-1"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}
        scrollEventThrottle={32}
        onLayout={handleLayout}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setScrollOffset(
            Math.round(contentOffset.y / SCROLL_STEP) * SCROLL_STEP
          )
        }
      >
        {sections.map(({ top, height, gauges: sectionGauges }, index) => (
          <View key={index} style={{ height }}>
            {top < scrollOffset + viewport.height + OVERSCAN &&
              top + height > scrollOffset - OVERSCAN && (
                <GaugeGrid
                  gauges={sectionGauges}
                  feed={feed}
                  theme={theme}
                  actions={actions}
                />
              )}
          </View>
        ))}
      </ScrollView>
      <BottomFade />
    </View>
  );
}
