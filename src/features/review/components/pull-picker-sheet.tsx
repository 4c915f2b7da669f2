import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Icon } from '../../../components/ui/icon';
import { ListRow } from '../../../components/ui/list-row';
import { Sheet } from '../../../components/ui/sheet';
import { Text } from '../../../components/ui/text';
import { formatDuration } from '../../../lib/format';
import { useServices } from '../../../platform/services.context';
import { formatLogDate, getLogTitle } from '../../logs/log-format';
import type { LogSummary } from '../../logs/log.types';
import { useLogRepository, useLogSummaries } from '../../logs/logs.context';
import { usePreference } from '../../preferences/preferences.context';
import { useAsyncResult } from '../hooks/use-async-result';
import {
  isSamePull,
  loadPulls,
  type LoadedPull,
  type PullReference
} from '../load-pulls';
import { formatPullRange, formatPullTitle } from '../pull-labels';
import { OptionRow } from './option-row';
import { ResultView } from './result-view';
import { SearchableList } from './searchable-list';

interface PullChoiceProps {
  chosenPull: PullReference | null;
  /** A pull that cannot be chosen. */
  disabledPull: PullReference | null;
  onChoose: (pull: LoadedPull) => void;
}

interface PullPickerSheetProps extends PullChoiceProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export function PullPickerSheet({
  title,
  isOpen,
  onClose,
  ...props
}: PullPickerSheetProps): ReactElement {
  return (
    <Sheet isTall isOpen={isOpen} onClose={onClose} title={title}>
      <LogList {...props} />
    </Sheet>
  );
}

/** Lists every log, and reads the pulls of the expanded one only. */
function LogList(props: PullChoiceProps): ReactElement {
  const summaries = useLogSummaries();
  const nowMs = useServices().clock.getEpochMs();
  const [expandedId, setExpandedId] = useState(props.chosenPull?.sessionId);

  function renderLog(summary: LogSummary): ReactElement {
    const isExpanded = summary.id === expandedId;

    return (
      <View>
        <ListRow
          title={getLogTitle(summary)}
          subtitle={`${formatLogDate(summary.startedAt, nowMs)} · ${formatDuration(summary.durationMs)}`}
          trailing={
            <Icon
              icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
              tone="mutedForeground"
              size={18}
            />
          }
          onPress={() => setExpandedId(isExpanded ? undefined : summary.id)}
        />
        {isExpanded && <PullOptions sessionId={summary.id} {...props} />}
      </View>
    );
  }

  return (
    <SearchableList
      items={summaries}
      placeholder="Search log names and notes"
      getKey={summary => summary.id}
      getSearchText={summary => `${getLogTitle(summary)} ${summary.note}`}
      renderItem={renderLog}
    />
  );
}

function PullOptions({
  sessionId,
  chosenPull,
  disabledPull,
  onChoose
}: PullChoiceProps & { sessionId: string }): ReactElement {
  const repository = useLogRepository();
  const units = usePreference('units');
  const result = useAsyncResult(
    useCallback(
      () => loadPulls(repository, sessionId, units),
      [repository, sessionId, units]
    )
  );

  function renderPull(option: LoadedPull): ReactElement {
    return (
      <OptionRow
        key={option.pullIndex}
        role="radio"
        label={formatPullTitle(option.pull, option.pullIndex)}
        detail={formatPullRange(option.pull)}
        isChecked={chosenPull !== null && isSamePull(option, chosenPull)}
        disabled={disabledPull !== null && isSamePull(option, disabledPull)}
        onPress={() => onChoose(option)}
      />
    );
  }

  return (
    <ResultView
      result={result}
      loadingLabel="Finding pulls"
      errorTitle="This log could not be read"
    >
      {pulls =>
        pulls.length === 0 ? (
          <Text tone="mutedForeground" className="border-b border-border py-3">
            No pulls in this log
          </Text>
        ) : (
          pulls.map(renderPull)
        )
      }
    </ResultView>
  );
}
