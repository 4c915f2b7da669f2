import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { Text } from './text';

interface SectionProps {
  title: string;
  children: ReactNode;
  /** Applies to the content under the title. */
  className?: string;
}

export function Section({
  title,
  children,
  className
}: SectionProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="overline" tone="mutedForeground" role="heading">
        {title}
      </Text>
      <View className={className}>{children}</View>
    </View>
  );
}
