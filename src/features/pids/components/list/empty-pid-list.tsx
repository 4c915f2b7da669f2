import DownloadIcon from 'lucide-react-native/icons/download';
import ListIcon from 'lucide-react-native/icons/list';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../../components/ui/button';
import { EmptyState } from '../../../../components/ui/empty-state';

interface EmptyPidListProps {
  onAdd: () => void;
  onImport: () => void;
  onLoadDefaults: () => void;
}

export function EmptyPidList({
  onAdd,
  onImport,
  onLoadDefaults
}: EmptyPidListProps): ReactElement {
  return (
    <EmptyState
      icon={ListIcon}
      title="No PIDs — add one or import a CSV"
      description="Lists from Simos Tools and VW_Flash import as they are."
    >
      <Button label="Import CSV" icon={DownloadIcon} onPress={onImport} />
      <Button
        label="Add PID"
        icon={PlusIcon}
        variant="secondary"
        onPress={onAdd}
      />
      <Button
        label="Load transmission defaults"
        variant="ghost"
        onPress={onLoadDefaults}
      />
    </EmptyState>
  );
}
