import { memo, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Pressable } from '../../../components/ui/pressable';
import { mergeClassNames } from '../../../lib/class-names';
import type { Gauge } from '../gauge.types';
import { GaugeLabels } from './gauge-labels';

export interface GaugeActions {
  /** Tells a screen reader what the actions do. */
  hint: string;
  onPress?: () => void;
  onLongPress: () => void;
}

interface GaugeCardProps {
  gauge: Gauge;
  label: string;
  isWarning: boolean;
  textScale: number;
  actions?: GaugeActions;
}

/** The surface under a gauge's drawing, and its accessibility element. */
export const GaugeCard = memo(function GaugeCard({
  label,
  actions,
  ...labelProps
}: GaugeCardProps): ReactElement {
  const { x, y, width, height } = labelProps.gauge.frame;
  const cardProps = {
    'aria-label': label,
    className: 'absolute',
    style: { left: x, top: y, width, height },
    // The border is a sibling, so that it does not offset the labels.
    children: (
      <>
        <View
          className={mergeClassNames(
            'absolute h-full w-full rounded-md border',
            labelProps.isWarning
              ? 'border-danger-border bg-danger-subtle'
              : 'border-border bg-card'
          )}
        />
        <GaugeLabels {...labelProps} />
      </>
    )
  };

  return actions ? (
    <Pressable
      {...cardProps}
      accessibilityHint={actions.hint}
      accessibilityActions={[{ name: 'longpress' }]}
      onAccessibilityAction={actions.onLongPress}
      onPress={actions.onPress}
      onLongPress={actions.onLongPress}
    />
  ) : (
    <View {...cardProps} accessible role="img" />
  );
});
