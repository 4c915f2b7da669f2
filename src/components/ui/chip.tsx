import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { mergeClassNames } from '../../lib/class-names';
import { Icon, type LucideIcon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  label,
  isSelected = false,
  icon,
  className,
  ...props
}: ChipProps): ReactElement {
  const tone = isSelected ? 'onFill' : 'mutedForeground';

  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      className={mergeClassNames(
        'min-h-11 flex-row items-center justify-center gap-1.5 rounded-full border px-4',
        isSelected ? 'border-accent bg-accent' : 'border-border bg-card',
        className
      )}
      {...props}
    >
      {icon && <Icon icon={icon} tone={tone} size={15} />}
      <Text variant="label" weight="medium" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}
