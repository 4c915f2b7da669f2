import { useCallback, type ReactElement } from 'react';
import type { RootScreenProps } from '../../../navigation/routes';
import { useLogRepository, useLogSummary } from '../../logs/logs.context';
import { LogView } from '../components/log-view';
import { UnloadedScreen } from '../components/unloaded-screen';
import { useAsyncResult } from '../hooks/use-async-result';
import { useChartScreen } from '../hooks/use-chart-screen';
import { openLog } from '../open-log';

export function LogDetailScreen({
  navigation,
  route
}: RootScreenProps<'LogDetail'>): ReactElement {
  const { sessionId } = route.params;
  const repository = useLogRepository();
  const summary = useLogSummary(sessionId);
  const state = summary?.state;
  // Depends on `state`, so that the last rows show when a recording ends.
  const result = useAsyncResult(
    useCallback(
      async () => (state ? openLog(repository, sessionId) : null),
      [repository, sessionId, state]
    )
  );

  useChartScreen();

  return summary && result.value ? (
    <LogView
      key={result.value.session.id}
      log={result.value}
      summary={summary}
      onReload={result.reload}
      onCompare={pullIndex =>
        navigation.navigate('Compare', { sessionId, pullIndex })
      }
      onBack={navigation.goBack}
    />
  ) : (
    <UnloadedScreen
      title="Log"
      result={result}
      loadingLabel="Opening log"
      missingTitle="This log was deleted"
      onBack={navigation.goBack}
    />
  );
}
