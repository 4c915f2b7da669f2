import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { mergeClassNames } from '../../lib/class-names';
import { Icon, type LucideIcon } from './icon';
import { Pressable } from './pressable';
import type { Tone } from './text';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  /** Read by screen readers. */
  label: string;
  icon: LucideIcon;
  tone?: Tone;
}

export function IconButton({
  label,
  icon,
  tone,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      className={mergeClassNames(
        'h-12 w-12 items-center justify-center',
        className
      )}
      {...props}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Pressable>
  );
}
