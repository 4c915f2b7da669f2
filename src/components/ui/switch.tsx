import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring
} from 'react-native-reanimated';
import { mergeClassNames } from '../../lib/class-names';
import { playSelectionHaptic } from '../../lib/haptics';
import { CONTROL_SPRING } from '../../theme/motion';
import { Pressable } from './pressable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const thumbOffset = useDerivedValue(() =>
    withSpring(isOn ? THUMB_TRAVEL : 0, CONTROL_SPRING)
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbOffset.get() }]
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={handlePress}
      className="h-12 justify-center"
    >
      <View
        className={mergeClassNames(
          'h-7 w-12 flex-row rounded-full p-0.5',
          isOn ? 'bg-accent' : 'bg-border'
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={mergeClassNames(
              'h-6 w-6 rounded-full',
              isOn ? 'bg-on-fill' : 'bg-muted-foreground'
            )}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}
