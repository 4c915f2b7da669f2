import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import DownloadIcon from 'lucide-react-native/icons/download';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import TrashIcon from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { ActionMenu } from '../../../components/ui/action-menu';
import { Icon } from '../../../components/ui/icon';
import { Pressable } from '../../../components/ui/pressable';
import { Text } from '../../../components/ui/text';
import { useIsTextLarge } from '../../../components/ui/use-is-text-large';
import { formatLogSize, formatLogTime, getLogTitle } from '../log-format';
import type { LogSummary } from '../log.types';
import { LogStateBadge } from './log-state-badge';
import { SwipeToDelete } from './swipe-to-delete';

interface LogRowProps {
  summary: LogSummary;
  onOpen: (sessionId: string) => void;
  onRename: (sessionId: string) => void;
  onExport: (sessionId: string) => void;
  onDelete: (summary: LogSummary) => void;
}

function formatDetails(summary: LogSummary): string {
  // The title of an unnamed log already gives its time.
  return summary.name === null
    ? formatLogSize(summary)
    : `${formatLogTime(summary.startedAt)} · ${formatLogSize(summary)}`;
}

function LogOverview({ summary }: { summary: LogSummary }): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <>
      {!isTextLarge && (
        <View className="h-10 w-10 items-center justify-center rounded-md bg-muted">
          <Icon
            icon={summary.source === 'imported' ? DownloadIcon : ChartLineIcon}
            tone="mutedForeground"
            size={18}
          />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text weight="medium" numberOfLines={2} className="shrink">
            {getLogTitle(summary)}
          </Text>
          <LogStateBadge state={summary.state} />
        </View>
        <Text variant="label" tone="mutedForeground">
          {formatDetails(summary)}
        </Text>
        {summary.note !== '' && (
          <Text variant="label" numberOfLines={1}>
            {summary.note}
          </Text>
        )}
      </View>
    </>
  );
}

export const LogRow = memo(function LogRow({
  summary,
  onOpen,
  onRename,
  onExport,
  onDelete
}: LogRowProps): ReactElement {
  const { id, note, state } = summary;
  const title = getLogTitle(summary);
  const isRecording = state === 'recording';
  const actions = [
    { label: 'Name and note', icon: PencilIcon, onPress: () => onRename(id) },
    { label: 'Export CSV', icon: ShareIcon, onPress: () => onExport(id) },
    {
      label: 'Delete',
      icon: TrashIcon,
      isDestructive: true,
      disabled: isRecording,
      onPress: () => onDelete(summary)
    }
  ];

  return (
    <SwipeToDelete isEnabled={!isRecording} onDelete={() => onDelete(summary)}>
      {isSwiping => (
        <View className="bg-background">
          <View className="flex-row items-center pr-1 pl-4">
            <Pressable
              aria-label={[title, formatDetails(summary), state, note]
                .filter(Boolean)
                .join(', ')}
              disabled={isSwiping}
              onPress={() => onOpen(id)}
              className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5"
            >
              <LogOverview summary={summary} />
            </Pressable>
            <ActionMenu label={`Actions for ${title}`} actions={actions} />
          </View>
          <View className="mx-4 h-px bg-border" />
        </View>
      )}
    </SwipeToDelete>
  );
});
