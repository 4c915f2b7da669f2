import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useConfirmation } from '../components/ui/confirmation';

/** Asks before a form with unsaved changes is left, and leaves once it is saved. */
export function useDiscardGuard({
  isDirty,
  isSaved
}: {
  isDirty: boolean;
  isSaved: boolean;
}): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard changes?',
      message: 'Your changes have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true
    });

    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
}
