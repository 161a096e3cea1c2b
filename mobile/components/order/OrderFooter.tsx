import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { OrderQuote } from '@/hooks/useOrderQuote';

/** The footer does not scroll, so at 200% it would cover the form. */
const MAX_FONT_SCALE = 1.3;

interface OrderFooterProps {
  orderQuote: OrderQuote;
  isFullTank: boolean;
  children: ReactNode;
}

export function OrderFooter({ orderQuote, isFullTank, children }: OrderFooterProps): ReactNode {
  const { t } = useTranslation();
  const { quote, orderRequest, isUpdating } = orderQuote;
  const shownQuote = orderRequest || isUpdating ? quote : undefined;
  return (
    <ScreenFooter isRaised>
      <View accessible aria-live="polite" className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(isFullTank ? 'order.footer.maximum' : 'order.footer.estimate')}
          </Text>
          <Text size="footnote" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {shownQuote
              ? t('order.footer.authorization', { amount: shownQuote.requestedAmount })
              : t('order.footer.noQuote')}
          </Text>
        </View>
        <Text
          size="title"
          weight="bold"
          color={orderRequest ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {shownQuote ? t('order.won', { amount: shownQuote.estimatedCharge }) : '–'}
        </Text>
      </View>
      {children}
    </ScreenFooter>
  );
}
