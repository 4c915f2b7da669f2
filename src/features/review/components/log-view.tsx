import GitCompareIcon from 'lucide-react-native/icons/git-compare-arrows';
import ShareIcon from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { View } from 'react-native-css/components';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../../../components/ui/icon-button';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import type { Finding, Pull } from '../../analysis/analysis.types';
import { useLogExport } from '../../logs/hooks/use-log-export';
import type { LogSummary } from '../../logs/log.types';
import { useChartSpace } from '../hooks/use-chart-space';
import { useLogReview } from '../hooks/use-log-review';
import type { OpenedLog } from '../open-log';
import { getPullViewport } from '../pull-viewport';
import { FindingsSection } from './findings-section';
import { LogChart } from './log-chart';
import { LogMetadata } from './log-metadata';
import { LogSheets, type LogSheetName } from './log-sheets';
import { PullChips } from './pull-chips';
import { ResultView } from './result-view';

interface LogViewProps {
  log: OpenedLog;
  summary: LogSummary;
  onReload: () => void;
  onCompare: (pullIndex: number) => void;
  onBack: () => void;
}

/** The Log Detail screen, once the log is open. */
export function LogView({
  log,
  summary,
  onReload,
  onCompare,
  onBack
}: LogViewProps): ReactElement {
  const review = useLogReview(log);
  const { analysis, selection, controller, focusedPullIndex } = review;
  const { exportLog, exportDialog } = useLogExport();
  const { isLandscape } = useChartSpace();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const chartTopRef = useRef(0);
  const [openSheet, setOpenSheet] = useState<LogSheetName | null>(null);
  const openChannels = (): void => setOpenSheet('channels');

  function showFinding(pull: Pull, finding: Finding): void {
    selection.revealIndexes(finding.channelIndexes);
    controller.showInterval(getPullViewport(pull), finding.timeMs ?? undefined);
    scrollViewRef.current?.scrollTo({
      y: chartTopRef.current,
      animated: !isMotionReduced
    });
  }

  const chips = <PullChips review={review} onOpenChannels={openChannels} />;
  const metadata = (
    <LogMetadata
      log={log}
      summary={summary}
      onRename={() => setOpenSheet('label')}
      onReload={onReload}
    />
  );
  // In landscape the chart fills the screen: the chips move into the header,
  // and the metadata goes under the chart.
  const header = (
    <ScreenHeader title="Log" onBack={onBack}>
      {isLandscape && <View className="mr-1 flex-8">{chips}</View>}
      <IconButton
        label="Compare"
        icon={GitCompareIcon}
        disabled={!analysis.value?.pulls.length}
        onPress={() => onCompare(focusedPullIndex ?? 0)}
      />
      <IconButton
        label="Export CSV"
        icon={ShareIcon}
        onPress={() => exportLog(summary.id)}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {!isLandscape && metadata}
        <View
          onLayout={({ nativeEvent }) => {
            chartTopRef.current = nativeEvent.layout.y;
          }}
          className="mb-2 gap-2"
        >
          {!isLandscape && <View className="-mx-4">{chips}</View>}
          <LogChart review={review} onOpenChannels={openChannels} />
        </View>
        {isLandscape && metadata}
        <ResultView
          result={analysis}
          loadingLabel="Finding pulls"
          errorTitle="The pulls could not be checked"
        >
          {value => (
            <FindingsSection
              analysis={value}
              focusedPullIndex={focusedPullIndex}
              onShowFinding={showFinding}
              onCompare={onCompare}
              onEditRoles={() => setOpenSheet('roles')}
            />
          )}
        </ResultView>
      </ScrollView>
      <LogSheets
        openSheet={openSheet}
        summary={summary}
        channels={log.session.channels}
        review={review}
        onClose={() => setOpenSheet(null)}
      />
      {exportDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 }
});
