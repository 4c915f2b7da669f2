import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { Dialog } from '../../../components/ui/dialog';
import { Icon } from '../../../components/ui/icon';
import { Text } from '../../../components/ui/text';
import type { LogImportResult } from '../csv/import-log';
import { formatLogSize, getLogTitle } from '../log-format';

export type ImportOutcome = LogImportResult | { errorMessage: string };

interface ImportOutcomeDialogProps {
  outcome: ImportOutcome;
  onOpenLog: (sessionId: string) => void;
  onClose: () => void;
}

export function ImportOutcomeDialog({
  outcome,
  onOpenLog,
  onClose
}: ImportOutcomeDialogProps): ReactElement {
  if ('errorMessage' in outcome) {
    return (
      <Dialog
        title="Log not imported"
        message={outcome.errorMessage}
        onDismiss={onClose}
      >
        <Button label="OK" variant="secondary" onPress={onClose} />
      </Dialog>
    );
  }

  const { summary, notices } = outcome;

  return (
    <Dialog title="Log imported" onDismiss={onClose}>
      <View>
        <Text weight="medium">{getLogTitle(summary)}</Text>
        <Text variant="label" tone="mutedForeground">
          {formatLogSize(summary)}
        </Text>
      </View>
      {notices.map(notice => (
        <View key={notice} className="flex-row gap-2 rounded-md bg-muted p-3">
          <Icon icon={InfoIcon} tone="mutedForeground" size={18} />
          <Text variant="label" className="flex-1">
            {notice}
          </Text>
        </View>
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Done"
          variant="secondary"
          className="grow"
          onPress={onClose}
        />
        <Button
          label="Open log"
          className="grow"
          onPress={() => {
            onClose();
            onOpenLog(summary.id);
          }}
        />
      </View>
    </Dialog>
  );
}
