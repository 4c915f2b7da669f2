import { useMemo } from 'react';
import { useConfirmation } from '../../../components/ui/confirmation';
import { useSnackbar } from '../../../components/ui/snackbar';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import { usePreferencesStore } from '../../preferences/preferences.context';
import {
  describeDeletion,
  describeDisabling,
  describeTargets,
  joinSentences,
  type VariableConsumers
} from '../describe-change';
import { supportsPriority } from '../pid-list-rules';
import { usePidList } from '../pid-list.context';
import type { Pid } from '../pid.types';
import { PRIORITY_EXPLANATION } from '../priority-text';

/** Each action asks where it must, and resolves to true once it is stored. */
interface PidActions {
  deletePids(targets: readonly Pid[]): Promise<boolean>;
  setEnabled(targets: readonly Pid[], enabled: boolean): Promise<boolean>;
  setPriority(targets: readonly Pid[], isPriority: boolean): Promise<boolean>;
}

function getIds(pids: readonly Pid[]): string[] {
  return pids.map(pid => pid.id);
}

/** The result is stable, so that memoised list rows can receive it. */
export function usePidActions(): PidActions {
  const pidList = usePidList();
  const preferences = usePreferencesStore();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();

  return useMemo(() => {
    function getVariableConsumers(): VariableConsumers {
      return {
        pids: pidList.store.getState().pids,
        equation: preferences.store.getState().equation
      };
    }

    async function awaitChange(change: Promise<void>): Promise<boolean> {
      try {
        await change;

        return true;
      } catch (error) {
        reportError('The change was not saved', error);

        return false;
      }
    }

    return {
      async deletePids(targets) {
        const isDeleted =
          (await requestConfirmation({
            title: `Delete ${describeTargets(targets)}?`,
            message: describeDeletion(targets, getVariableConsumers()),
            confirmLabel: 'Delete',
            isDestructive: true
          })) && (await awaitChange(pidList.deletePids(getIds(targets))));

        if (isDeleted) {
          showSnackbar({ message: `Deleted ${describeTargets(targets)}` });
        }

        return isDeleted;
      },
      async setEnabled(targets, enabled) {
        const message = enabled
          ? ''
          : describeDisabling(targets, getVariableConsumers());
        const isConfirmed =
          message === '' ||
          (await requestConfirmation({
            title: `Disable ${describeTargets(targets)}?`,
            message,
            confirmLabel: 'Disable'
          }));

        return (
          isConfirmed &&
          awaitChange(pidList.setEnabled(getIds(targets), enabled))
        );
      },
      async setPriority(targets, isPriority) {
        const supportedPids = targets.filter(supportsPriority);
        const isConfirmed =
          !isPriority ||
          (await requestConfirmation({
            title: `Give ${describeTargets(supportedPids)} priority?`,
            message: joinSentences(
              PRIORITY_EXPLANATION,
              supportedPids.length < targets.length &&
                'Only mode 22 PIDs with a 2-byte identifier can have it.'
            ),
            confirmLabel: 'Give priority'
          }));

        return (
          isConfirmed &&
          awaitChange(pidList.setPriority(getIds(targets), isPriority))
        );
      }
    };
  }, [pidList, preferences, reportError, requestConfirmation, showSnackbar]);
}
