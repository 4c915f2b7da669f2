import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { mergeClassNames } from '../../lib/class-names';
import { usePalette } from '../../theme/theme-provider';
import { Icon, type LucideIcon } from './icon';
import { Pressable } from './pressable';
import { Text, type Tone } from './text';
import { useIsTextLarge } from './use-is-text-large';

const getButtonClassName = cva(
  'flex-row items-center justify-center gap-2 rounded-lg border py-2',
  {
    variants: {
      variant: {
        primary: 'border-accent bg-accent',
        secondary: 'border-border bg-card',
        ghost: 'border-transparent',
        destructive: 'border-danger-border bg-danger-subtle',
        warning: 'border-warning-border bg-warning-subtle',
        recording: 'border-recording bg-recording'
      },
      size: {
        small: 'min-h-11 px-3',
        medium: 'min-h-12 px-4',
        large: 'min-h-14 px-3'
      }
    }
  }
);

type ButtonVariants = VariantProps<typeof getButtonClassName>;
export type ButtonVariant = NonNullable<ButtonVariants['variant']>;

const VARIANT_TONES: Record<ButtonVariant, Tone> = {
  primary: 'onFill',
  secondary: 'foreground',
  ghost: 'accentText',
  destructive: 'danger',
  warning: 'warning',
  recording: 'onFill'
};

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: NonNullable<ButtonVariants['size']>;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const tone = VARIANT_TONES[variant];

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClassNames(
        getButtonClassName({ variant, size }),
        className
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator color={palette[tone]} />}
      {!isLoading && !isTextLarge && icon && (
        <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text
        tone={tone}
        weight="semiBold"
        isTabular
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
