import PencilIcon from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import TrashIcon from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { ActionMenu } from '../../../components/ui/action-menu';
import { Pressable } from '../../../components/ui/pressable';
import { Text } from '../../../components/ui/text';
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

export const LogRow = memo(function LogRow({
  summary,
  onOpen,
  onRename,
  onExport,
  onDelete
}: LogRowProps): ReactElement {
  const { id, name, note, state, startedAt } = summary;
  const title = getLogTitle(summary);
  // The title of an unnamed log already gives its time.
  const details =
    name === null
      ? formatLogSize(summary)
      : `${formatLogTime(startedAt)} · ${formatLogSize(summary)}`;
  const isRecording = state === 'recording';

  return (
    <SwipeToDelete isEnabled={!isRecording} onDelete={() => onDelete(summary)}>
      <View className="bg-background pl-4">
        <View className="flex-row items-center border-b border-border pr-1">
          <Pressable
            aria-label={[title, details, state, note]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onOpen(id)}
            className="min-h-16 flex-1 justify-center gap-0.5 py-2.5"
          >
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
              <Text weight="medium" numberOfLines={2} className="shrink">
                {title}
              </Text>
              <LogStateBadge state={state} />
            </View>
            <Text variant="label" tone="mutedForeground">
              {details}
            </Text>
            {note !== '' && (
              <Text variant="label" numberOfLines={1}>
                {note}
              </Text>
            )}
          </Pressable>
          <ActionMenu
            label={`Actions for ${title}`}
            actions={[
              {
                label: 'Name and note',
                icon: PencilIcon,
                onPress: () => onRename(id)
              },
              {
                label: 'Export CSV',
                icon: ShareIcon,
                onPress: () => onExport(id)
              },
              {
                label: 'Delete',
                icon: TrashIcon,
                isDestructive: true,
                disabled: isRecording,
                onPress: () => onDelete(summary)
              }
            ]}
          />
        </View>
      </View>
    </SwipeToDelete>
  );
});
