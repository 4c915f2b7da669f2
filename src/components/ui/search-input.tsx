import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchInputProps {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  return (
    <Input
      aria-label={props.placeholder}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon icon={SearchIcon} tone="mutedForeground" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            label="Clear search"
            icon={XIcon}
            tone="mutedForeground"
            className="-mr-3 h-11"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
