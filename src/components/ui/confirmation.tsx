import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';
import { View } from 'react-native-css/components';
import { createRequiredContext } from '../../lib/required-context';
import { Button } from './button';
import { Dialog } from './dialog';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Opens a dialog and resolves to true when the user confirms. */
type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

interface PendingConfirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const [RequestProvider, useConfirmation] =
  createRequiredContext<RequestConfirmation>('Confirmation');

export { useConfirmation };

export function ConfirmationProvider({
  children
}: {
  children: ReactNode;
}): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    options => new Promise(resolve => setPending({ ...options, resolve })),
    []
  );

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <RequestProvider value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog
          title={pending.title}
          message={pending.message}
          onDismiss={() => closeDialog(false)}
        >
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={pending.cancelLabel ?? 'Cancel'}
              variant="secondary"
              className="grow"
              onPress={() => closeDialog(false)}
            />
            <Button
              label={pending.confirmLabel}
              variant={pending.isDestructive ? 'destructive' : 'primary'}
              className="grow"
              onPress={() => closeDialog(true)}
            />
          </View>
        </Dialog>
      )}
    </RequestProvider>
  );
}
