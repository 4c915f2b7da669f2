import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { Icon, type LucideIcon } from './icon';
import { Pressable } from './pressable';
import { Text, type Tone } from './text';

const ROW_CLASS_NAME =
  'min-h-14 flex-row items-center gap-3 border-b border-border py-1';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Replaces the chevron that a pressable row ends with. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a hairline list. */
export function ListRow({
  title,
  subtitle,
  titleTone,
  icon,
  iconTone = 'mutedForeground',
  trailing,
  onPress
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={iconTone} />}
      <View className="flex-1 py-1.5">
        <Text weight="medium" tone={titleTone}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" tone="mutedForeground">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ??
        (onPress && (
          <Icon icon={ChevronRightIcon} tone="mutedForeground" size={18} />
        ))}
    </>
  );

  return onPress ? (
    <Pressable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
