import type { ReactElement } from 'react';
import { LogLabelSheet } from '../../logs/components/log-label-sheet';
import type { LogChannel, LogSummary } from '../../logs/log.types';
import type { LogReview } from '../hooks/use-log-review';
import { ChannelSheet } from './channel-sheet';
import { RoleSheet } from './role-sheet';

export type LogSheetName = 'channels' | 'roles' | 'label';

interface LogSheetsProps {
  openSheet: LogSheetName | null;
  summary: LogSummary;
  channels: readonly LogChannel[];
  review: LogReview;
  onClose: () => void;
}

export function LogSheets({
  openSheet,
  summary,
  channels,
  review: { selection, roleEditor },
  onClose
}: LogSheetsProps): ReactElement {
  return (
    <>
      <ChannelSheet
        title="PIDs on the graph"
        isOpen={openSheet === 'channels'}
        channels={channels}
        selectedIndexes={selection.selectedIndexes}
        laneCount={selection.laneGroups.length}
        canPress={selection.canToggleIndex}
        onPress={selection.toggleIndex}
        onReset={selection.resetSelection}
        onClose={onClose}
      />
      <RoleSheet
        isOpen={openSheet === 'roles'}
        channels={channels}
        editor={roleEditor}
        onClose={onClose}
      />
      <LogLabelSheet
        summary={summary}
        isOpen={openSheet === 'label'}
        onClose={onClose}
      />
    </>
  );
}
