import { useConfirmation } from '../../../components/ui/confirmation';
import { useSnackbar } from '../../../components/ui/snackbar';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import { usePreferencesStore } from '../../preferences/preferences.context';
import {
  describeDisabling,
  describeRenaming,
  joinSentences
} from '../describe-change';
import { findSaveError } from '../editor-rules';
import { renameVariables } from '../expression/expression-variables';
import { usePidList } from '../pid-list.context';
import type { Pid, PidDefinition } from '../pid.types';
import type { PidForm } from './use-pid-form';

/** Returns the Save handler. Without `editedPid` it adds a PID. */
export function useSavePid(
  form: PidForm,
  editedPid: Pid | undefined,
  onSaved: () => void
): () => Promise<void> {
  const pidList = usePidList();
  const preferences = usePreferencesStore();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();

  /** Resolves to false when the user declines the effect on dependents. */
  async function updatePid(
    pid: Pid,
    definition: PidDefinition
  ): Promise<boolean> {
    const { equation } = preferences.store.getState();
    const consumers = { pids: pidList.store.getState().pids, equation };
    const message = joinSentences(
      describeRenaming(pid, definition.variable, consumers),
      !definition.enabled && describeDisabling([pid], consumers)
    );
    const isConfirmed =
      message === '' ||
      (await requestConfirmation({
        title: `${pid.name} is in use`,
        message,
        confirmLabel: 'Save changes'
      }));

    if (!isConfirmed) {
      return false;
    }

    await pidList.updatePid(pid.id, definition);

    if (definition.variable !== pid.variable) {
      const newNames = new Map([[pid.variable, definition.variable]]);
      await preferences.update({
        equation: renameVariables(equation, newNames)
      });
    }

    return true;
  }

  async function savePid(definition: PidDefinition): Promise<void> {
    const { pids } = pidList.store.getState();
    const listError = findSaveError(pids, editedPid, definition);

    if (listError) {
      const { field, message } = listError;
      form.setError(field, { message }, { shouldFocus: true });

      return;
    }

    if (!editedPid) {
      await pidList.addPids([definition]);
    } else if (!(await updatePid(editedPid, definition))) {
      return;
    }

    showSnackbar({ message: `Saved ${definition.name}` });
    onSaved();
  }

  return form.handleSubmit(definition =>
    savePid(definition).catch(error => reportError('Saving failed', error))
  );
}
