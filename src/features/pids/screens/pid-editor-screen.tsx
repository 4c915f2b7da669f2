import CopyIcon from 'lucide-react-native/icons/copy';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { IconButton } from '../../../components/ui/icon-button';
import { Screen } from '../../../components/ui/screen';
import { ScreenHeader } from '../../../components/ui/screen-header';
import { Text } from '../../../components/ui/text';
import { formatCount } from '../../../lib/format';
import type { RootScreenProps } from '../../../navigation/routes';
import { useDiscardGuard } from '../../../navigation/use-discard-guard';
import { AdvancedSection } from '../components/editor/advanced-section';
import { GaugeSection } from '../components/editor/gauge-section';
import { IdentitySection } from '../components/editor/identity-section';
import { SourceSection } from '../components/editor/source-section';
import { getInitialFields } from '../editor-rules';
import { usePidActions } from '../hooks/use-pid-actions';
import { usePidForm } from '../hooks/use-pid-form';
import { useSavePid } from '../hooks/use-save-pid';
import { usePids } from '../pid-list.context';
import type { Pid } from '../pid.types';

export function PidEditorScreen({
  navigation,
  route
}: RootScreenProps<'PidEditor'>): ReactElement {
  const { pidId, isCopy = false } = route.params;
  const pids = usePids();
  // Kept as it was opened, so that the screen does not change as it slides away.
  const [sourcePid] = useState(() => pids.find(pid => pid.id === pidId));
  const editedPid = isCopy ? undefined : sourcePid;
  const { form, fields } = usePidForm(
    getInitialFields(pids, sourcePid, isCopy)
  );
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const errorCount = isSubmitted ? Object.keys(errors).length : 0;
  const [isSaved, setIsSaved] = useState(false);
  const savePid = useSavePid(form, editedPid, () => setIsSaved(true));
  const { deletePids } = usePidActions();
  const sectionProps = { control: form.control, fields };

  useDiscardGuard({ isDirty, isSaved });

  async function deletePid(pid: Pid): Promise<void> {
    setIsSaved(await deletePids([pid]));
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={editedPid ? 'Edit PID' : 'New PID'}
          onBack={navigation.goBack}
        >
          {editedPid && (
            <>
              <IconButton
                label="Duplicate PID"
                icon={CopyIcon}
                onPress={() =>
                  navigation.replace('PidEditor', { pidId, isCopy: true })
                }
              />
              <IconButton
                label="Delete PID"
                icon={TrashIcon}
                tone="danger"
                onPress={() => deletePid(editedPid)}
              />
            </>
          )}
        </ScreenHeader>
      }
      footer={
        <>
          {errorCount > 0 && (
            <Text variant="label" tone="danger" className="text-center">
              Not saved: fix the {formatCount(errorCount, 'field')} marked in
              red.
            </Text>
          )}
          <Button
            label="Save"
            isLoading={isSubmitting}
            disabled={isSaved}
            onPress={savePid}
          />
        </>
      }
    >
      <IdentitySection {...sectionProps} />
      <SourceSection {...sectionProps} />
      <GaugeSection {...sectionProps} />
      <AdvancedSection {...sectionProps} />
    </Screen>
  );
}
