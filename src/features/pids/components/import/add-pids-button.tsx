import { useState, type ReactElement } from 'react';
import { Button } from '../../../../components/ui/button';
import { useSnackbar } from '../../../../components/ui/snackbar';
import { useErrorReporter } from '../../../../components/ui/use-error-reporter';
import { formatCount } from '../../../../lib/format';
import { usePidList } from '../../pid-list.context';
import type { PidDefinition } from '../../pid.types';

interface AddPidsButtonProps {
  definitions: readonly PidDefinition[];
  disabled?: boolean;
  onAdded: () => void;
}

/** Adds `definitions` in one transaction and reports the result. */
export function AddPidsButton({
  definitions,
  disabled,
  onAdded
}: AddPidsButtonProps): ReactElement {
  const pidList = usePidList();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();
  const [isAdding, setIsAdding] = useState(false);
  const isEmpty = definitions.length === 0;
  const countText = formatCount(definitions.length, 'PID');

  async function addPids(): Promise<void> {
    setIsAdding(true);

    try {
      await pidList.addPids(definitions);
      showSnackbar({ message: `Added ${countText}` });
      onAdded();
    } catch (error) {
      reportError('No PID was added', error);
    } finally {
      setIsAdding(false);
    }
  }

  return (
    <Button
      label={isEmpty ? 'Nothing to add' : `Add ${countText}`}
      disabled={disabled || isEmpty}
      isLoading={isAdding}
      onPress={addPids}
    />
  );
}
