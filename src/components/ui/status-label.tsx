import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { mergeClassNames } from '../../lib/class-names';
import { Text } from './text';

const DOT_CLASS_NAMES = {
  mutedForeground: 'bg-muted-foreground',
  accentText: 'bg-accent-text',
  success: 'bg-success',
  warning: 'bg-warning',
  danger: 'bg-danger'
};

export type StatusTone = keyof typeof DOT_CLASS_NAMES;

interface StatusLabelProps {
  tone: StatusTone;
  label: string;
}

/** A state as a coloured dot and a word. */
export function StatusLabel({ tone, label }: StatusLabelProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className={mergeClassNames(
          'h-2 w-2 rounded-full',
          DOT_CLASS_NAMES[tone]
        )}
      />
      <Text variant="label" tone="mutedForeground" weight="medium" isTabular>
        {label}
      </Text>
    </View>
  );
}
