import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import { SearchInput } from '../../../components/ui/search-input';
import { formatCount } from '../../../lib/format';
import { TransmissionDefaultsSheet } from '../components/import/transmission-defaults-sheet';
import { EmptyPidList } from '../components/list/empty-pid-list';
import { PidListHeader } from '../components/list/pid-list-header';
import { PidTable } from '../components/list/pid-table';
import {
  SelectionFooter,
  SelectionHeader
} from '../components/list/selection-controls';
import { searchPids } from '../describe-pid';
import { usePidImport } from '../hooks/use-pid-import';
import { usePidSelection } from '../hooks/use-pid-selection';
import { usePids } from '../pid-list.context';

interface ListActions {
  onAdd: () => void;
  onImport: () => void;
  onLoadDefaults: () => void;
}

export function PidListScreen(): ReactElement {
  const navigation = useNavigation();
  const isEmpty = usePids().length === 0;
  const { startImport, importOverlay } = usePidImport();
  const [isDefaultsOpen, setIsDefaultsOpen] = useState(false);
  const actions: ListActions = {
    onAdd: () => navigation.navigate('PidEditor', {}),
    onImport: startImport,
    onLoadDefaults: () => setIsDefaultsOpen(true)
  };

  return (
    <>
      {isEmpty ? (
        <Screen isScrollable header={<ScreenHeader title="PIDs" />}>
          <EmptyPidList {...actions} />
        </Screen>
      ) : (
        <FilledPidList {...actions} />
      )}
      {importOverlay}
      <TransmissionDefaultsSheet
        isOpen={isDefaultsOpen}
        onClose={() => setIsDefaultsOpen(false)}
      />
    </>
  );
}

function FilledPidList({ onAdd, ...menuActions }: ListActions): ReactElement {
  const pids = usePids();
  const selection = usePidSelection();
  const [query, setQuery] = useState('');
  const visiblePids = useMemo(() => searchPids(pids, query), [pids, query]);
  const isSelecting = selection.selectedIds !== null;
  const selectionProps = {
    selection,
    selectedPids: pids.filter(pid => selection.selectedIds?.has(pid.id))
  };

  return (
    <Screen
      header={
        isSelecting ? (
          <SelectionHeader {...selectionProps} visiblePids={visiblePids} />
        ) : (
          <PidListHeader
            {...menuActions}
            onSelect={() => selection.selectIds([])}
          />
        )
      }
      footer={
        isSelecting ? (
          <SelectionFooter {...selectionProps} />
        ) : (
          <Button label="Add PID" icon={PlusIcon} onPress={onAdd} />
        )
      }
    >
      <SearchInput
        placeholder={`Search ${formatCount(pids.length, 'PID')}`}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-2"
      />
      {visiblePids.length > 0 ? (
        <PidTable visiblePids={visiblePids} selection={selection} />
      ) : (
        <EmptyState
          icon={SearchXIcon}
          title="No matching PIDs"
          description="Try a name, variable, identifier, unit or tab."
        />
      )}
    </Screen>
  );
}
