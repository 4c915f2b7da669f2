import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native-css/components';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends ViewProps {
  label: string;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** A value that a screen reader changes with its swipe up and down. */
export function AdjustableView({
  label,
  valueText,
  onAdjust,
  ...props
}: AdjustableViewProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...props}
    />
  );
}
