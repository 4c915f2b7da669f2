import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { mergeClassNames } from '../../lib/class-names';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  errorMessage?: string;
  className?: string;
}

/** A label above a control, with its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  className,
  children
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <Text variant="label" weight="medium" tone="mutedForeground">
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text variant="label" tone="danger" role="alert">
          {errorMessage}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="label" tone="mutedForeground">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
