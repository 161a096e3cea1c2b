import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { GUTTER } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';

const FOOTER_PADDING = 12;
/** Keeps the focused field and its error above the footer, which rides on the keyboard. */
const FOCUSED_FIELD_OFFSET = 140;

/** A page: a header, then a scroll view or list, then an optional footer. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-1 bg-background">{children}</View>;
}

/** The `contentContainerStyle` of a page's scroll view or list. */
export function useScreenContentStyle(): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: bottomInset + 16,
  };
}

export function ScreenScrollView({
  onRefresh,
  children,
}: {
  onRefresh?: () => unknown;
  children: ReactNode;
}): ReactNode {
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView contentContainerStyle={contentStyle} refreshControl={refreshControl}>
      {children}
    </ScrollView>
  );
}

/** Like `ScreenScrollView`, for a page with text fields. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const contentStyle = useScreenContentStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The page's main actions, above the home indicator or the keyboard. */
export function ScreenFooter({
  isRaised,
  children,
}: {
  isRaised?: boolean;
  children: ReactNode;
}): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        className={clsx(
          'gap-2.5 px-5',
          isRaised ? 'border-t border-border bg-surface' : 'bg-background',
        )}
        style={{ paddingTop: FOOTER_PADDING, paddingBottom: bottomInset + FOOTER_PADDING }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
