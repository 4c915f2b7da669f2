import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { CompactText } from './compact-text';
import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title: string;
  /** Given on a pushed screen. A main tab has a large title instead. */
  onBack?: () => void;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  children
}: ScreenHeaderProps): ReactElement {
  return (
    <CompactText>
      <View
        className={
          onBack
            ? 'min-h-14 flex-row items-center px-1'
            : 'min-h-16 flex-row items-center pt-1 pr-1 pl-4'
        }
      >
        {onBack && (
          <IconButton label="Back" icon={ArrowLeftIcon} onPress={onBack} />
        )}
        <Text
          variant={onBack ? 'title' : 'display'}
          role="heading"
          numberOfLines={1}
          className="flex-1"
        >
          {title}
        </Text>
        {children}
      </View>
    </CompactText>
  );
}
