import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native-css/components';
import { mergeClassNames } from '../../lib/class-names';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'rounded-md border border-border bg-card p-4',
        className
      )}
      {...props}
    />
  );
}
