import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { View } from 'react-native-css/components';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../../lib/required-context';
import { RISE_ENTRANCE } from '../../theme/motion';
import { Icon } from './icon';
import { Text } from './text';

const RESULT_DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;
/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 144;

interface SnackbarOptions {
  message: string;
  isError?: boolean;
}

const [ShowSnackbarProvider, useSnackbar] =
  createRequiredContext<(options: SnackbarOptions) => void>('Snackbar');

export { useSnackbar };

export function SnackbarProvider({
  children
}: {
  children: ReactNode;
}): ReactElement {
  const [options, setOptions] = useState<SnackbarOptions | null>(null);

  useEffect(() => {
    if (options === null) {
      return;
    }

    AccessibilityInfo.announceForAccessibility(options.message);
    const timeoutId = setTimeout(
      () => setOptions(null),
      options.isError ? ERROR_DURATION_MS : RESULT_DURATION_MS
    );

    return () => clearTimeout(timeoutId);
  }, [options]);

  return (
    <ShowSnackbarProvider value={setOptions}>
      {children}
      {options && <Snackbar {...options} />}
    </ShowSnackbarProvider>
  );
}

function Snackbar({ message, isError = false }: SnackbarOptions): ReactElement {
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  return (
    <Animated.View entering={RISE_ENTRANCE} style={[styles.layer, { bottom }]}>
      <View className="min-h-12 max-w-120 flex-1 flex-row items-center gap-3 rounded-md border border-border bg-muted px-4 py-3">
        <Icon
          icon={isError ? CircleAlertIcon : CircleCheckIcon}
          tone={isError ? 'danger' : 'success'}
        />
        <Text weight="medium" className="shrink">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 16,
    right: 16,
    zIndex: 3,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none'
  }
});
