import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon, type LucideIcon } from '../../../components/ui/icon';
import { Pressable } from '../../../components/ui/pressable';
import { Text, type Tone } from '../../../components/ui/text';

interface StatusRowProps {
  icon: LucideIcon;
  /** Of the icon and the detail. */
  tone: Tone;
  title: string;
  detail: string;
  /** Read by screen readers. */
  label?: string;
  onPress: () => void;
}

/** One line of state that opens its details. */
export function StatusRow({
  icon,
  tone,
  title,
  detail,
  label = `${title}, ${detail}`,
  onPress
}: StatusRowProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      className="min-h-11 flex-row items-center gap-2"
      onPress={onPress}
    >
      <Icon icon={icon} tone={tone} size={16} />
      <Text
        variant="label"
        weight="medium"
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </Text>
      <Text variant="label" tone={tone} numberOfLines={1} className="max-w-1/2">
        {detail}
      </Text>
      <Icon icon={ChevronRightIcon} tone="mutedForeground" size={16} />
    </Pressable>
  );
}
