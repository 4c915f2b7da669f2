import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon, type LucideIcon } from '../../../components/ui/icon';
import { Text, type Tone } from '../../../components/ui/text';

interface IconCaptionProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

/** A small line of text with an icon beside its first row. */
export function IconCaption({
  icon,
  text,
  tone = 'mutedForeground'
}: IconCaptionProps): ReactElement {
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
