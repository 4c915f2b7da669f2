import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { mergeClassNames } from '../../lib/class-names';
import { Icon } from './icon';

interface SelectionMarkProps {
  /** The role of the row that it marks. */
  kind: 'checkbox' | 'radio';
  isChecked: boolean;
}

export function SelectionMark({
  kind,
  isChecked
}: SelectionMarkProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'h-6 w-6 items-center justify-center border',
        kind === 'radio' ? 'rounded-full' : 'rounded-sm',
        isChecked ? 'border-accent bg-accent' : 'border-muted-foreground'
      )}
    >
      {isChecked && <Icon icon={CheckIcon} tone="onFill" size={16} />}
    </View>
  );
}
