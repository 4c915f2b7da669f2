import { useCallback, type ReactElement } from 'react';
import type { RootScreenProps } from '../../../navigation/routes';
import { useLogRepository } from '../../logs/logs.context';
import { usePreference } from '../../preferences/preferences.context';
import { ComparisonView } from '../components/comparison-view';
import { UnloadedScreen } from '../components/unloaded-screen';
import { loadDefaultPairing } from '../default-pairing';
import { useAsyncResult } from '../hooks/use-async-result';
import { useChartScreen } from '../hooks/use-chart-screen';

export function CompareScreen({
  navigation,
  route: { params }
}: RootScreenProps<'Compare'>): ReactElement {
  const repository = useLogRepository();
  const units = usePreference('units');
  const result = useAsyncResult(
    useCallback(
      () => loadDefaultPairing(repository, params, units),
      [repository, params, units]
    )
  );

  useChartScreen();

  return result.value ? (
    <ComparisonView initialPairing={result.value} onBack={navigation.goBack} />
  ) : (
    <UnloadedScreen
      title="Compare"
      result={result}
      loadingLabel="Looking for a pull to compare with"
      missingTitle="This pull is no longer in the log"
      onBack={navigation.goBack}
    />
  );
}
