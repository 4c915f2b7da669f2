import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Text } from '../../../components/ui/text';
import { useServices } from '../../../platform/services.context';
import { groupLogsByDay, type LogListItem } from '../group-logs';
import { useLogDeletion } from '../hooks/use-log-deletion';
import { useLogExport } from '../hooks/use-log-export';
import { formatLogDay } from '../log-format';
import type { LogSummary } from '../log.types';
import { LogLabelSheet } from './log-label-sheet';
import { LogRow } from './log-row';

/** Near the top, the list shows a new log instead of holding its position. */
const VISIBLE_CONTENT_POSITION = { autoscrollToTopThreshold: 64 };
const CONTENT_STYLE = { paddingBottom: 24 };

interface LogListProps {
  summaries: readonly LogSummary[];
  onOpenLog: (sessionId: string) => void;
}

export function LogList({ summaries, onOpenLog }: LogListProps): ReactElement {
  const { clock } = useServices();
  const deleteLog = useLogDeletion();
  const { exportLog, exportDialog } = useLogExport();
  const [sheet, setSheet] = useState({ sessionId: '', isOpen: false });
  const items = useMemo(() => groupLogsByDay(summaries), [summaries]);
  const sheetSummary = summaries.find(({ id }) => id === sheet.sessionId);
  const openSheet = useCallback(
    (sessionId: string) => setSheet({ sessionId, isOpen: true }),
    []
  );

  function renderItem({ item }: { item: LogListItem }): ReactElement {
    return typeof item === 'string' ? (
      <Text
        variant="overline"
        tone="mutedForeground"
        role="heading"
        className="px-4 pt-5"
      >
        {formatLogDay(item, clock.getEpochMs())}
      </Text>
    ) : (
      <LogRow
        summary={item}
        onOpen={onOpenLog}
        onRename={openSheet}
        onExport={exportLog}
        onDelete={deleteLog}
      />
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => typeof item}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        contentContainerStyle={CONTENT_STYLE}
      />
      {sheetSummary && (
        <LogLabelSheet
          key={sheetSummary.id}
          summary={sheetSummary}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
      {exportDialog}
    </>
  );
}
