import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { LoadingState } from '../../../components/ui/loading-state';
import type { AsyncResult } from '../hooks/use-async-result';

interface ResultViewProps<T> {
  result: AsyncResult<T>;
  loadingLabel: string;
  errorTitle: string;
  children: (value: T) => ReactNode;
}

/** Renders a loaded value, or its loading or error state. */
export function ResultView<T>({
  result: { value, errorMessage, reload },
  loadingLabel,
  errorTitle,
  children
}: ResultViewProps<T>): ReactNode {
  if (errorMessage !== null) {
    return (
      <EmptyState
        icon={CircleAlertIcon}
        iconTone="danger"
        title={errorTitle}
        description={errorMessage}
      >
        <Button label="Try again" variant="secondary" onPress={reload} />
      </EmptyState>
    );
  }

  return value === undefined ? (
    <LoadingState label={loadingLabel} />
  ) : (
    children(value)
  );
}
