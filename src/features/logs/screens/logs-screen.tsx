import { useNavigation } from '@react-navigation/native';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import DownloadIcon from 'lucide-react-native/icons/download';
import { useCallback, type ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import { LogList } from '../components/log-list';
import { useLogImport } from '../hooks/use-log-import';
import { useLogSummaries } from '../logs.context';

export function LogsScreen(): ReactElement {
  const navigation = useNavigation();
  const summaries = useLogSummaries();
  const openLog = useCallback(
    (sessionId: string) => navigation.navigate('LogDetail', { sessionId }),
    [navigation]
  );
  const { pickAndImportLog, importDialog } = useLogImport(openLog);
  const isEmpty = summaries.length === 0;

  return (
    <Screen
      isScrollable={isEmpty}
      header={
        <ScreenHeader title="Logs">
          {!isEmpty && (
            <Button
              label="Import"
              aria-label="Import a log"
              variant="ghost"
              size="small"
              icon={DownloadIcon}
              onPress={pickAndImportLog}
            />
          )}
          {importDialog}
        </ScreenHeader>
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={ChartLineIcon}
          title="No logs yet"
          description="Tap Log on the Dashboard, then drive. Or bring your logs from Simos Tools."
        >
          <Button
            label="Import a log"
            variant="secondary"
            icon={DownloadIcon}
            onPress={pickAndImportLog}
          />
        </EmptyState>
      ) : (
        <LogList summaries={summaries} onOpenLog={openLog} />
      )}
    </Screen>
  );
}
