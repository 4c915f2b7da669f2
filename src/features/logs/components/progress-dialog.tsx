import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { Dialog } from '../../../components/ui/dialog';
import { Text } from '../../../components/ui/text';

interface ProgressDialogProps {
  title: string;
  percent: number;
  onCancel: () => void;
}

export function ProgressDialog({
  title,
  percent,
  onCancel
}: ProgressDialogProps): ReactElement {
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="gap-2"
      >
        <View className="h-2 overflow-hidden rounded-full bg-muted">
          <View
            className="h-2 rounded-full bg-accent-text"
            style={{ width: `${percent}%` }}
          />
        </View>
        <Text variant="label" tone="mutedForeground" isTabular>
          {`${percent} %`}
        </Text>
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
