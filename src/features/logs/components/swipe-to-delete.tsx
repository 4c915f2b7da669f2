import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/ui/icon';
import { playImpactHaptic } from '../../../lib/haptics';
import { SETTLE_SPRING } from '../../../theme/motion';

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 64;
const MAX_DISTANCE = 96;

interface SwipeToDeleteProps {
  isEnabled: boolean;
  /** Must ask before it deletes. */
  onDelete: () => void;
  /** Renders an opaque row, which must not take a press during a swipe. */
  children: (isSwiping: boolean) => ReactNode;
}

/** The row springs back on release, so a recycled row is never left open. */
export function SwipeToDelete({
  isEnabled,
  onDelete,
  children
}: SwipeToDeleteProps): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }]
  }));

  function handleSwipe(): void {
    playImpactHaptic();
    onDelete();
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(event => offsetX.set(clamp(event.translationX, -MAX_DISTANCE, 0)))
    .onEnd((event, isSuccessful) => {
      offsetX.set(
        withSpring(0, SETTLE_SPRING, () => scheduleOnRN(setIsSwiping, false))
      );

      if (isSuccessful && event.translationX <= -TRIGGER_DISTANCE) {
        scheduleOnRN(handleSwipe);
      }
    });

  return (
    <View className="overflow-hidden">
      <View
        aria-hidden
        style={{ width: MAX_DISTANCE }}
        className="absolute top-px right-0 bottom-px items-center justify-center bg-recording"
      >
        <Icon icon={TrashIcon} tone="onFill" />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children(isSwiping)}</Animated.View>
      </GestureDetector>
    </View>
  );
}
