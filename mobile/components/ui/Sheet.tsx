import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANEL_RADIUS } from '@/constants/theme';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useTheme } from '@/hooks/useTheme';
import { useHideScreensFromTalkBack } from './SheetHost';
import { Text } from './Text';

const EXIT_ANIMATION = FadeOut.duration(160);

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

/** The library's own handle and background have English labels for screen readers. */
function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'isOpen'>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAndroidBackButton(true, onClose);
  useHideScreensFromTalkBack();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      // A native `View` ignores `aria-modal`.
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      exiting={EXIT_ANIMATION}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        onClose={onClose}
        // As one accessible element, the sheet would hide its content from VoiceOver.
        accessible={false}
        topInset={insets.top + 12}
        keyboardBlurBehavior="restore"
        enablePanDownToClose
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        style={{
          backgroundColor: colors.surface,
          borderTopLeftRadius: PANEL_RADIUS,
          borderTopRightRadius: PANEL_RADIUS,
        }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-5 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
            {title !== undefined && (
              <Text role="heading" size="title" weight="bold">
                {title}
              </Text>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

/** Mounted only while open, so that no order of opening and closing can leave it on screen. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  // A sheet is above every screen, so it hides while another screen is above its own.
  const isFocused = useIsFocused();
  if (!isOpen || !isFocused) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}
