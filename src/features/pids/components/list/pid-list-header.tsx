import CogIcon from 'lucide-react-native/icons/cog';
import DownloadIcon from 'lucide-react-native/icons/download';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ActionMenu } from '../../../../components/ui/action-menu';
import { ScreenHeader } from '../../../../components/ui/screen-header';
import { useErrorReporter } from '../../../../components/ui/use-error-reporter';
import { useServices } from '../../../../platform/services.context';
import { exportPids } from '../../csv/export-pids';
import { usePids } from '../../pid-list.context';

interface PidListHeaderProps {
  onSelect: () => void;
  onImport: () => void;
  onLoadDefaults: () => void;
}

export function PidListHeader({
  onSelect,
  onImport,
  onLoadDefaults
}: PidListHeaderProps): ReactElement {
  const pids = usePids();
  const { files } = useServices();
  const reportError = useErrorReporter();

  return (
    <ScreenHeader title="PIDs">
      <ActionMenu
        label="PID list actions"
        actions={[
          {
            label: 'Select PIDs',
            icon: ListChecksIcon,
            onPress: onSelect
          },
          { label: 'Import CSV', icon: DownloadIcon, onPress: onImport },
          {
            label: 'Export CSV',
            icon: ShareIcon,
            onPress: () =>
              exportPids(pids, files).catch(error =>
                reportError('The list was not exported', error)
              )
          },
          {
            label: 'Load transmission defaults',
            icon: CogIcon,
            onPress: onLoadDefaults
          }
        ]}
      />
    </ScreenHeader>
  );
}
