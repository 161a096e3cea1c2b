import { calculateSavedAmount, type FuelOrder } from '@gadeuk/contracts/orders';
import type { StationSummary } from '@gadeuk/contracts/stations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useOrderQuote } from '@/hooks/useOrderQuote';
import { useSuggestedOrder } from '@/hooks/useSuggestedOrder';
import type { OrderForm } from '@/utils/order-form';
import { getOrderAmountLabel } from '@/utils/order-labels';

interface RepeatOrderProps {
  order: FuelOrder;
  form: OrderForm;
  /** Undefined when the user has to choose between stations. */
  station: StationSummary | undefined;
}

function RepeatOrderSummary({ order, form, station }: RepeatOrderProps): ReactNode {
  const { t } = useTranslation();
  // Fuel Order reads the same cached quote, and so opens with its breakdown.
  const { quote, error } = useOrderQuote(form);
  const savedAmount = station && quote && !error ? calculateSavedAmount(quote.discountLines) : 0;
  const isOtherStation = station !== undefined && station.id !== order.stationId;
  const fuelName = t(`common.fuelTypes.${order.fuelType}`);

  return (
    <View className="flex-row items-center gap-4">
      <View accessible className="flex-1">
        <Text size="caption" color="onInverseMuted">
          {t(isOtherStation ? 'order.home.currentStation' : 'order.home.lastCompletedOrder')}
        </Text>
        <Text size="label" weight="semibold" color="onInverse">
          {station?.name ?? t('order.home.chooseStation')} · {fuelName}
        </Text>
        <Text size="caption" color="onInverseMuted">
          {getOrderAmountLabel(order, t)}
          {savedAmount > 0 && (
            <>
              {' · '}
              <Text size="caption" weight="semibold" color="onInverseSuccess">
                {t(order.fullTank ? 'order.home.maxSaving' : 'order.home.saving', {
                  amount: savedAmount,
                })}
              </Text>
            </>
          )}
        </Text>
      </View>
      {station && (
        <LinkButton
          label={t('common.change')}
          accessibilityLabel={t('order.station.change')}
          color="onInverseMuted"
          onPress={() => router.navigate('/order?pickStation=true')}
        />
      )}
    </View>
  );
}

function SuggestionSummary(): ReactNode {
  const { t } = useTranslation();
  const { data: summary, error } = useCachedQuery('orderSummary');
  const { form, station } = useSuggestedOrder();

  if (summary?.lastCompletedOrder)
    return <RepeatOrderSummary order={summary.lastCompletedOrder} form={form} station={station} />;
  if (!summary && !error) {
    return (
      <Skeleton>
        <View className="h-2.5 w-1/4 rounded-full bg-inverseTrack" />
        <View className="h-4 w-3/5 rounded-full bg-inverseTrack" />
        <View className="h-2.5 w-2/5 rounded-full bg-inverseTrack" />
      </Skeleton>
    );
  }
  return (
    <View accessible className="gap-0.5">
      <Text size="heading" weight="bold" color="onInverse">
        {t('order.home.firstTitle')}
      </Text>
      <Text size="caption" color="onInverseMuted">
        {t('order.home.firstMessage')}
      </Text>
    </View>
  );
}

export function SuggestedOrderCard(): ReactNode {
  const { t } = useTranslation();
  // Loaded here so that Fuel Order opens ready to pay.
  useCachedQuery('paymentMethods');
  return (
    <View className="gap-3 rounded-card bg-inverse p-4">
      <SuggestionSummary />
      <Button icon="flash" label={t('order.title')} onPress={() => router.navigate('/order')} />
    </View>
  );
}
