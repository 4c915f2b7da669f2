import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native-css/components';
import { Overlay } from './overlay';
import { Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called by the scrim and by Android's back gesture. */
  onDismiss: () => void;
  /** Further content and the buttons. */
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  onDismiss,
  children
}: DialogProps): ReactElement {
  return (
    <Overlay onDismiss={onDismiss}>
      <View
        role="dialog"
        aria-label={title}
        className="max-h-[85%] w-[88%] max-w-96 rounded-xl border border-border bg-card"
      >
        <ScrollView contentContainerClassName="gap-5 p-5">
          <View className="gap-2">
            <Text variant="title" weight="semiBold" role="heading">
              {title}
            </Text>
            {message !== undefined && (
              <Text tone="mutedForeground">{message}</Text>
            )}
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
