import TrashIcon from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native-css/components';
import Swipeable, {
  type SwipeableMethods
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/ui/icon';
import { playImpactHaptic } from '../../../lib/haptics';

const TRIGGER_DISTANCE = 72;

interface SwipeToDeleteProps {
  isEnabled: boolean;
  /** Must ask before it deletes. */
  onDelete: () => void;
  children: ReactNode;
}

/** Hidden from screen readers, which use the row's menu. */
function renderDeleteHint(): ReactElement {
  return (
    <View aria-hidden className="w-24 items-center justify-center bg-recording">
      <Icon icon={TrashIcon} tone="onFill" />
    </View>
  );
}

/** The row springs back at once, so a recycled row is never left open. */
export function SwipeToDelete({
  isEnabled,
  onDelete,
  children
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={TRIGGER_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteHint}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        playImpactHaptic();
        onDelete();
      }}
    >
      {children}
    </Swipeable>
  );
}
