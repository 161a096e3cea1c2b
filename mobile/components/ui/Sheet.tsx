import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANEL_RADIUS } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet: by the backdrop, a drag or Android's back button. */
  onClose: () => void;
  title?: string;
  /** Rendered at the app's root: it has the store and the theme, but not the screen's route. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // A sheet is above every screen, so it hides while another screen is above its own.
  const isVisible = useIsFocused() && isOpen;
  const isPresentedRef = useRef(false);
  useAndroidBackButton(isVisible, onClose);

  useEffect(() => {
    if (!isVisible) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    return () => {
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      modal?.dismiss();
    };
  }, [isVisible]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // As one accessible element, the sheet would hide its content from VoiceOver.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{
        backgroundColor: colors.surface,
        borderRadius: 0,
        borderTopLeftRadius: PANEL_RADIUS,
        borderTopRightRadius: PANEL_RADIUS,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          className="gap-3 px-5 pt-2"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {title !== undefined && (
            <Text role="heading" size="title" weight="bold">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
