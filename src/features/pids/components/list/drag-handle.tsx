import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../../components/ui/icon';
import { Pressable } from '../../../../components/ui/pressable';
import { playImpactHaptic } from '../../../../lib/haptics';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' }
];

interface DragHandleProps {
  label: string;
  disabled: boolean;
  /** Moves the row by `offset` rows, for users who cannot drag. */
  onMove: (offset: number) => void;
}

export function DragHandle({
  label,
  disabled,
  onMove
}: DragHandleProps): ReactElement {
  const startDrag = useReorderableDrag();

  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPressIn={() => {
        playImpactHaptic();
        startDrag();
      }}
      className="w-11 items-center justify-center self-stretch"
    >
      <Icon icon={GripVerticalIcon} tone="mutedForeground" size={18} />
    </Pressable>
  );
}
