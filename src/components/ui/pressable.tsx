import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { Pressable as StyledPressable } from 'react-native-css/components';
import { mergeClassNames } from '../../lib/class-names';

/** The base of every control: a button role, and dimming when pressed or disabled. */
export function Pressable({
  className,
  disabled,
  ...props
}: PressableProps): ReactElement {
  return (
    <StyledPressable
      role="button"
      disabled={disabled}
      // Both branches have an `active:` class, or react-native-css would remount the view.
      className={mergeClassNames(
        disabled ? 'opacity-40 active:opacity-40' : 'active:opacity-60',
        className
      )}
      {...props}
    />
  );
}
