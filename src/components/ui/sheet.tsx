import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps
} from '@gorhom/bottom-sheet';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native-css/components';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SETTLE_SPRING } from '../../theme/motion';
import { usePalette } from '../../theme/theme-provider';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useBackHandler } from './use-back-handler';

const TALL_SNAP_POINTS = ['92%'];

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /**
   * False fits the sheet to `children` and scrolls them with gutters. True gives
   * them a fixed height, edge to edge, for a `BottomSheetFlatList`.
   */
  isTall?: boolean;
  footer?: ReactNode;
  /** Rendered in a portal: only the app-wide contexts reach them. */
  children: ReactNode;
}

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

export function Sheet({
  isOpen,
  onClose,
  title,
  isTall = false,
  footer,
  children
}: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented keeps it from opening afterwards.
  const isPresentedRef = useRef(false);

  useBackHandler(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }

    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  const content = (
    <SheetContent
      title={title}
      isTall={isTall}
      footer={footer}
      onClose={onClose}
    >
      {children}
    </SheetContent>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top + 8}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      animationConfigs={SETTLE_SPRING}
      backdropComponent={renderBackdrop}
      backgroundStyle={{ backgroundColor: palette.card, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: palette.border, width: 40 }}
      onDismiss={handleDismiss}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function SheetContent({
  title,
  isTall,
  footer,
  onClose,
  children
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { right, bottom, left } = useSafeAreaInsets();

  return (
    <View
      role="dialog"
      aria-label={title}
      className={isTall ? 'flex-1' : undefined}
      style={{ paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <View className="flex-row items-center pr-1 pb-1 pl-4">
        <Text
          variant="title"
          weight="semiBold"
          role="heading"
          className="flex-1"
        >
          {title}
        </Text>
        <IconButton
          label="Close"
          icon={XIcon}
          tone="mutedForeground"
          onPress={onClose}
        />
      </View>
      <View className={isTall ? 'flex-1' : 'gap-4 px-4 pb-4'}>{children}</View>
      {footer && <View className="gap-2 px-4 pt-2 pb-4">{footer}</View>}
    </View>
  );
}
