import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Pressable } from '../../../components/ui/pressable';
import { SelectionMark } from '../../../components/ui/selection-mark';
import { Text } from '../../../components/ui/text';
import { playSelectionHaptic } from '../../../lib/haptics';

interface OptionRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  detail?: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  detail,
  isChecked,
  disabled,
  onPress
}: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="min-h-12 flex-row items-center gap-3 border-b border-border py-2"
    >
      <SelectionMark kind={role} isChecked={isChecked} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium" className="shrink">
          {label}
        </Text>
        <Text variant="label" tone="mutedForeground" className="shrink">
          {detail}
        </Text>
      </View>
    </Pressable>
  );
}
