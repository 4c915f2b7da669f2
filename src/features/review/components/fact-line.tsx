import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon, type LucideIcon } from '../../../components/ui/icon';
import { Text, type Tone } from '../../../components/ui/text';

interface FactLineProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

/** A small line of text with an icon beside its first row. */
export function FactLine({
  icon,
  text,
  tone = 'mutedForeground'
}: FactLineProps): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon icon={icon} tone={tone} size={14} />
      </View>
      <Text
        variant="caption"
        weight="regular"
        tone={tone}
        className="min-w-0 flex-1"
      >
        {text}
      </Text>
    </View>
  );
}
