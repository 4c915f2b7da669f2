import type { ReactElement, ReactNode } from 'react';
import { Button } from '../components/ui/button';
import { EmptyState } from '../components/ui/empty-state';
import type { LucideIcon } from '../components/ui/icon';
import { Screen } from '../components/ui/screen';
import { Text } from '../components/ui/text';
import { getErrorMessage } from '../lib/errors';

interface ErrorScreenProps {
  icon: LucideIcon;
  title: string;
  description: string;
  error: unknown;
  onRetry: () => void;
  header?: ReactNode;
}

export function ErrorScreen({
  error,
  onRetry,
  header,
  ...message
}: ErrorScreenProps): ReactElement {
  return (
    <Screen isScrollable header={header}>
      <EmptyState iconTone="danger" {...message}>
        <Button label="Try again" onPress={onRetry} />
        <Text
          variant="label"
          tone="mutedForeground"
          selectable
          className="mt-2 text-center"
        >
          {getErrorMessage(error)}
        </Text>
      </EmptyState>
    </Screen>
  );
}
