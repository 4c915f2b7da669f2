import FileXIcon from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import type { AsyncResult } from '../hooks/use-async-result';
import { ResultView } from './result-view';

interface UnloadedScreenProps {
  title: string;
  result: AsyncResult<unknown>;
  loadingLabel: string;
  missingTitle: string;
  onBack: () => void;
}

/** Replaces a screen while `result` is loading, has failed or is null. */
export function UnloadedScreen({
  title,
  result,
  loadingLabel,
  missingTitle,
  onBack
}: UnloadedScreenProps): ReactElement {
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={title} onBack={onBack} />}
    >
      <ResultView
        result={result}
        loadingLabel={loadingLabel}
        errorTitle="The log could not be read"
      >
        {() => (
          <EmptyState icon={FileXIcon} title={missingTitle}>
            <Button label="Go back" variant="secondary" onPress={onBack} />
          </EmptyState>
        )}
      </ResultView>
    </Screen>
  );
}
