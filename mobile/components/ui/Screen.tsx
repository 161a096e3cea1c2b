import { clsx } from 'clsx';
import { createContext, type ReactNode, type Ref, use, useLayoutEffect, useState } from 'react';
import { FlatList, type FlatListProps, ScrollView, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { GUTTER } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';

const CONTENT_PADDING = 16;
const FOOTER_PADDING = 12;
/** Keeps the focused field and its error above the footer, which rides on the keyboard. */
const FOCUSED_FIELD_OFFSET = 140;

const FooterContext = createContext({ hasFooter: false, setHasFooter(_hasFooter: boolean) {} });

/** A page: a header, then a scroll view or list, then an optional footer. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const [hasFooter, setHasFooter] = useState(false);
  return (
    <FooterContext value={{ hasFooter, setHasFooter }}>
      <View className="flex-1 bg-background">{children}</View>
    </FooterContext>
  );
}

/** The `contentContainerStyle` of a scroll view or list. Call it below `Screen`. */
export function useScreenContentStyle(): ViewStyle {
  const { hasFooter } = use(FooterContext);
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: CONTENT_PADDING,
    paddingBottom: hasFooter ? FOOTER_PADDING : bottomInset + CONTENT_PADDING,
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

interface ScreenListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  onRefresh: () => unknown;
}

/** Like `ScreenScrollView`, for a virtualised list. */
export function ScreenList<Item>({
  onRefresh,
  contentContainerStyle,
  ...props
}: ScreenListProps<Item>): ReactNode {
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      refreshControl={refreshControl}
      {...props}
    />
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
  const { setHasFooter } = use(FooterContext);
  const bottomInset = useBottomInset();

  useLayoutEffect(() => {
    setHasFooter(true);
    return () => setHasFooter(false);
  }, [setHasFooter]);

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        className={clsx(
          'gap-2.5 border-t border-border px-5',
          isRaised ? 'bg-surface' : 'bg-background',
        )}
        style={{ paddingTop: FOOTER_PADDING, paddingBottom: bottomInset + FOOTER_PADDING }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
