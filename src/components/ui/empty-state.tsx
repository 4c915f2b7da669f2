import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { Icon, type LucideIcon } from './icon';
import { Text, type Tone } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  iconTone?: Tone;
  title: string;
  description?: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

/** Fills its parent with an empty or error state. */
export function EmptyState({
  icon,
  iconTone,
  title,
  description,
  children
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-4 py-8">
      <View className="mb-4 h-14 w-14 items-center justify-center rounded-lg border border-border bg-card">
        <Icon icon={icon} tone={iconTone} size={24} />
      </View>
      <Text variant="title" role="heading" className="max-w-80 text-center">
        {title}
      </Text>
      {description !== undefined && (
        <Text tone="mutedForeground" className="mt-1.5 max-w-80 text-center">
          {description}
        </Text>
      )}
      {children && (
        <View className="mt-6 w-full max-w-72 gap-2">{children}</View>
      )}
    </View>
  );
}
