import { useCallback, useMemo, useState, type ReactElement } from 'react';
import ReorderableList from 'react-native-reorderable-list';
import { useErrorReporter } from '../../../../components/ui/use-error-reporter';
import { usePidActions } from '../../hooks/use-pid-actions';
import type { PidSelection } from '../../hooks/use-pid-selection';
import { findPidsWithDisabledInput } from '../../pid-dependencies';
import { moveToIndex } from '../../pid-list-edits';
import { usePidList, usePids } from '../../pid-list.context';
import type { Pid } from '../../pid.types';
import { PidRow, SelectablePidRow } from './pid-row';

interface PidTableProps {
  /** The rows that match the search. Only a whole list can be reordered. */
  visiblePids: Pid[];
  selection: PidSelection;
}

export function PidTable({
  visiblePids,
  selection: { selectedIds, toggleId }
}: PidTableProps): ReactElement {
  const pids = usePids();
  const pidList = usePidList();
  const { setEnabled } = usePidActions();
  const reportError = useErrorReporter();
  // Keeps a dropped row where it landed while the new order is being stored.
  const [pendingOrder, setPendingOrder] = useState<Pid[] | null>(null);
  const pidsWithDisabledInput = useMemo(
    () => findPidsWithDisabledInput(pids),
    [pids]
  );

  const movePid = useCallback(
    ({ id }: Pid, targetIndex: number) => {
      setPendingOrder(
        moveToIndex(pidList.store.getState().pids, id, targetIndex)
      );
      pidList
        .movePid(id, targetIndex)
        .catch(error => reportError('The order was not saved', error))
        .finally(() => setPendingOrder(null));
    },
    [pidList, reportError]
  );

  function renderRow({ item: pid }: { item: Pid }): ReactElement {
    const rowProps = {
      pid,
      hasDisabledInput: pidsWithDisabledInput.has(pid),
      onToggleSelection: toggleId
    };

    return selectedIds ? (
      <SelectablePidRow {...rowProps} isSelected={selectedIds.has(pid.id)} />
    ) : (
      <PidRow
        {...rowProps}
        isDraggable={visiblePids.length === pids.length}
        onMove={movePid}
        onEnabledChange={setEnabled}
      />
    );
  }

  const rows = pendingOrder ?? visiblePids;

  return (
    <ReorderableList
      data={rows}
      keyExtractor={pid => pid.id}
      renderItem={renderRow}
      onReorder={({ from, to }) => movePid(rows[from], to)}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
