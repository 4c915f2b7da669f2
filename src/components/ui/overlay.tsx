import { Portal, PortalHost } from '@gorhom/portal';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Pressable, View } from 'react-native-css/components';
import Animated from 'react-native-reanimated';
import { FADE_ENTRANCE } from '../../theme/motion';
import { useBackHandler } from './use-back-handler';

const HOST_NAME = 'overlay';

/** Where overlays render: above the screens and the sheets. */
export function OverlayHost(): ReactElement {
  return <PortalHost name={HOST_NAME} />;
}

interface OverlayProps {
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Centres `children` over a scrim. It is a portal, not a native modal, because
 * iOS refuses to open a file picker or share sheet while a modal is closing.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  useBackHandler(true, onDismiss);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal hostName={HOST_NAME}>
      <Animated.View
        aria-modal
        accessibilityViewIsModal
        entering={FADE_ENTRANCE}
        style={styles.layer}
      >
        <View
          onAccessibilityEscape={onDismiss}
          className="flex-1 items-center justify-center"
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={onDismiss}
            className="absolute inset-0 bg-scrim"
          />
          {children}
        </View>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: 2
  }
});
