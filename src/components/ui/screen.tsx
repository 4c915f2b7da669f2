import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View
} from 'react-native-css/components';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  header?: ReactNode;
  /** Stays under the content and above the keyboard, with gutters. */
  footer?: ReactNode;
  /** Scrolls `children` with gutters. Otherwise they fill the screen, edge to edge. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Keeps content clear of the safe areas and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = false,
  children
}: ScreenProps): ReactElement {
  // Inside the tab navigator the bottom inset is 0: the tab bar covers it.
  const { top, right, bottom, left } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View
        className="flex-1"
        style={{
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left
        }}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            contentContainerClassName="grow gap-6 px-4 pt-2 pb-6"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2 px-4 pt-2 pb-3">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
