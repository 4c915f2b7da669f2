import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui/button';
import { Sheet } from '../../../components/ui/sheet';
import { TextField } from '../../../components/ui/text-field';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import { getLogTitle } from '../log-format';
import type { LogSummary } from '../log.types';
import { useLogRepository } from '../logs.context';

const MAX_NAME_LENGTH = 80;
const MAX_NOTE_LENGTH = 1000;

interface LogLabelSheetProps {
  summary: LogSummary;
  isOpen: boolean;
  onClose: () => void;
}

/**
 * Edits a log's name and note. Text that was not saved is still there when the
 * sheet reopens, so give it a `key` when `summary` can become another log.
 */
export function LogLabelSheet({
  summary,
  isOpen,
  onClose
}: LogLabelSheetProps): ReactElement {
  const repository = useLogRepository();
  const reportError = useErrorReporter();
  const [draft, setDraft] = useState<{ name?: string; note?: string }>({});
  const { name = summary.name ?? '', note = summary.note } = draft;

  async function saveLabel(): Promise<void> {
    try {
      await repository.updateLabel(summary.id, {
        name: name.trim() || null,
        note: note.trim()
      });
      setDraft({});
      onClose();
    } catch (error) {
      reportError('The name and note were not saved', error);
    }
  }

  // The inputs are uncontrolled: a value that comes back through the sheet's
  // portal arrives a render late, which drops characters of fast typing.
  return (
    <Sheet title="Name and note" isOpen={isOpen} onClose={onClose}>
      <TextField
        label="Name"
        defaultValue={name}
        placeholder={getLogTitle({ ...summary, name: null })}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={text => setDraft(current => ({ ...current, name: text }))}
        onSubmitEditing={saveLabel}
      />
      <TextField
        label="Note"
        defaultValue={note}
        placeholder="Fuel, weather, what changed"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        autoCorrect
        onChangeText={text => setDraft(current => ({ ...current, note: text }))}
      />
      <Button label="Save" onPress={saveLabel} />
    </Sheet>
  );
}
