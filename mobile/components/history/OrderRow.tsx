import {
  calculateSavedAmount,
  type FuelOrder,
  isActiveOrderStatus,
} from '@gadeuk/contracts/orders';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowBrandBadge } from '@/components/station/BrandBadge';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ORDER_OUTCOME_APPEARANCES } from '@/constants/order-outcomes';
import { useLanguage } from '@/hooks/useLanguage';
import { formatLitres, formatMonthDay, formatWon } from '@/utils/format';
import { getOrderOutcome, getOrderTime } from '@/utils/order-outcome';

function OrderResult({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const outcome = getOrderOutcome(order);
  if (outcome !== 'completed') {
    const { tone } = ORDER_OUTCOME_APPEARANCES[outcome];
    return <Badge tone={tone} label={t(`receipt.outcomes.${outcome}.label`)} />;
  }
  const savedAmount = calculateSavedAmount(order.discountLines);
  return (
    <>
      <Text weight="bold" maxFontSizeMultiplier={1.3}>
        {formatWon(order.charged ?? 0, language)}
      </Text>
      {savedAmount > 0 && (
        <Text size="caption" color="success" maxFontSizeMultiplier={1.3} className="text-right">
          {t('receipt.history.saved', { amount: savedAmount })}
        </Text>
      )}
    </>
  );
}

export const OrderRow = memo(function OrderRow({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, station, litres, paymentStatus, requestedAmount } = order;
  const isActive = isActiveOrderStatus(order.status);

  function describeOrder(): string {
    if (litres) return formatLitres(litres, 1, language);
    if (isActive) return t('receipt.history.authorization.authorized', { amount: requestedAmount });
    return t(
      `receipt.history.authorization.${paymentStatus === 'voided' ? 'voided' : 'voidPending'}`,
    );
  }

  return (
    <Touchable
      onPress={() =>
        router.navigate(isActive ? `/reservation/${id}` : `/receipt/${id}?from=history`)
      }
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      <RowBrandBadge brand={station.brand} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={3}>
          {station.name}
        </Text>
        <Text size="caption" color="textMuted">
          {`${formatMonthDay(getOrderTime(order), language)} · ${describeOrder()}`}
        </Text>
      </View>
      <View className="max-w-[42%] items-end">
        <OrderResult order={order} />
      </View>
    </Touchable>
  );
});
