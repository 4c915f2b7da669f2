import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Pressable } from '../../../../components/ui/pressable';
import { SelectionMark } from '../../../../components/ui/selection-mark';
import { Switch } from '../../../../components/ui/switch';
import { Text } from '../../../../components/ui/text';
import { playImpactHaptic } from '../../../../lib/haptics';
import type { Pid } from '../../pid.types';
import { DragHandle } from './drag-handle';
import {
  getSummaryLabel,
  PidSummary,
  type PidSummaryProps
} from './pid-summary';

const ROW_CLASS_NAME = 'flex-row items-center bg-background pr-4';
const BODY_CLASS_NAME =
  'min-h-15 flex-1 flex-row items-center gap-3 border-b border-border';

interface PidRowProps extends PidSummaryProps {
  isDraggable: boolean;
  onMove: (pid: Pid, targetIndex: number) => void;
  onEnabledChange: (targets: Pid[], enabled: boolean) => void;
  onToggleSelection: (id: string) => void;
}

export const PidRow = memo(function PidRow({
  isDraggable,
  onMove,
  onEnabledChange,
  onToggleSelection,
  ...summary
}: PidRowProps): ReactElement {
  const navigation = useNavigation();
  const { pid } = summary;

  return (
    <View className={ROW_CLASS_NAME}>
      <DragHandle
        label={`Reorder ${pid.name}`}
        disabled={!isDraggable}
        onMove={offset => onMove(pid, Math.max(0, pid.sortIndex + offset))}
      />
      <View className={BODY_CLASS_NAME}>
        <Pressable
          aria-label={getSummaryLabel(summary)}
          accessibilityHint="Opens the editor. A long press selects."
          onPress={() => navigation.navigate('PidEditor', { pidId: pid.id })}
          onLongPress={() => {
            playImpactHaptic();
            onToggleSelection(pid.id);
          }}
          className="flex-1 flex-row items-center gap-3 self-stretch"
        >
          <PidSummary {...summary} />
        </Pressable>
        <Switch
          label={`${pid.name} enabled`}
          isOn={pid.enabled}
          onChange={enabled => onEnabledChange([pid], enabled)}
        />
      </View>
    </View>
  );
});

interface SelectablePidRowProps extends PidSummaryProps {
  isSelected: boolean;
  onToggleSelection: (id: string) => void;
}

export const SelectablePidRow = memo(function SelectablePidRow({
  isSelected,
  onToggleSelection,
  ...summary
}: SelectablePidRowProps): ReactElement {
  const stateText = summary.pid.enabled ? 'On' : 'Off';

  return (
    <Pressable
      role="checkbox"
      aria-label={`${getSummaryLabel(summary)}, ${stateText}`}
      aria-checked={isSelected}
      onPress={() => onToggleSelection(summary.pid.id)}
      className={ROW_CLASS_NAME}
    >
      <View className="w-11 pl-3">
        <SelectionMark kind="checkbox" isChecked={isSelected} />
      </View>
      <View className={BODY_CLASS_NAME}>
        <PidSummary {...summary} />
        <Text
          variant="label"
          tone="mutedForeground"
          className="w-12 text-right"
        >
          {stateText}
        </Text>
      </View>
    </Pressable>
  );
});
