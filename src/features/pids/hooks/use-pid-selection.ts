import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useBackHandler } from '../../../components/ui/use-back-handler';

export interface PidSelection {
  /** Null while the list is not in selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectIds(ids: readonly string[]): void;
  toggleId(id: string): void;
  endSelection(): void;
}

export function usePidSelection(): PidSelection {
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleId = useCallback(
    (id: string) =>
      setSelectedIds(previousIds => {
        const ids = new Set(previousIds);

        return ids.delete(id) ? ids : ids.add(id);
      }),
    []
  );

  useBackHandler(useIsFocused() && selectedIds !== null, endSelection);

  return {
    selectedIds,
    selectIds: ids => setSelectedIds(new Set(ids)),
    toggleId,
    endSelection
  };
}
