import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { useConfirmation } from '../../../components/ui/confirmation';
import { Notice } from '../../../components/ui/notice';
import { Section } from '../../../components/ui/section';
import { useSnackbar } from '../../../components/ui/snackbar';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import { formatCount } from '../../../lib/format';
import { useLogRepository } from '../../logs/logs.context';
import { usePidList } from '../../pids/pid-list.context';
import { useDataReset } from '../data-reset.context';

export function DataSection(): ReactElement {
  const pidList = usePidList();
  const logs = useLogRepository();
  const resetAllData = useDataReset();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();
  const [isResetting, setIsResetting] = useState(false);

  async function confirmReset(): Promise<void> {
    const pidCountText = formatCount(
      pidList.store.getState().pids.length,
      'PID'
    );
    const logCountText = formatCount(
      logs.store.getState().summaries.length,
      'log'
    );
    const isConfirmed = await requestConfirmation({
      title: 'Reset all data?',
      message: `This deletes ${pidCountText}, ${logCountText} and every setting, and disconnects the adapter. It cannot be undone.`,
      confirmLabel: 'Delete everything',
      isDestructive: true
    });

    if (!isConfirmed) {
      return;
    }

    setIsResetting(true);

    try {
      await resetAllData();
      showSnackbar({ message: 'All data was deleted' });
    } catch (error) {
      reportError('The reset did not finish', error);
    } finally {
      setIsResetting(false);
    }
  }

  return (
    <Section title="Your data" className="gap-3 pt-2">
      <Notice
        icon={ShieldCheckIcon}
        title="Everything stays on this phone"
        description="Boostscope has no account, makes no network calls and shares a file only when you export it."
      />
      <Button
        label="Reset all data"
        variant="destructive"
        isLoading={isResetting}
        onPress={confirmReset}
      />
    </Section>
  );
}
