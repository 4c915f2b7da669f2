import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/ui/icon-button';

/** Closes a notice. The negative margins keep its target from enlarging it. */
export function DismissButton({
  onPress
}: {
  onPress: () => void;
}): ReactElement {
  return (
    <IconButton
      label="Dismiss"
      icon={XIcon}
      tone="mutedForeground"
      className="-my-2 -mr-3 -ml-2"
      onPress={onPress}
    />
  );
}
