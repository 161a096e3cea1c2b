import type { FuelOrder } from '@gadeuk/contracts/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/AmountRow';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { usePolling } from '@/hooks/usePolling';
import { cartOpened } from '@/store/cart';
import { useAppDispatch } from '@/store/hooks';
import { pollOrder } from '@/store/order-updates';
import { navigateHome } from '@/utils/navigation';
import { buildRepeatForm } from '@/utils/order-form';
import { formatPaymentMethod } from '@/utils/payment-methods';
import { HiddenCodeIllustration } from './HiddenCodeIllustration';
import { OrderDetailsCard } from './OrderDetailsCard';

export function EndedReservation({
  order,
  status,
}: {
  order: FuelOrder;
  status: 'cancelled' | 'expired';
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isVoided = order.paymentStatus === 'voided';
  usePolling(pollOrder, isVoided ? undefined : order.id);

  function repeatOrder(): void {
    dispatch(cartOpened({ ...buildRepeatForm(order), paymentMethodId: order.paymentMethodId }));
    router.replace('/order');
  }

  return (
    <>
      <ScreenScrollView>
        <ConnectionBanner />
        <EmptyState
          illustration={<HiddenCodeIllustration icon={status === 'expired' ? 'time' : 'close'} />}
          title={t(`reservation.ended.${status}`)}
          message={t('reservation.ended.message')}
        />
        <OrderDetailsCard order={order}>
          <AmountRow
            label={t('reservation.details.authorization', { amount: order.requestedAmount })}
            value={t(`reservation.details.${isVoided ? 'voided' : 'voidPending'}`)}
            valueColor="success"
          />
        </OrderDetailsCard>
        <Note
          icon="shield-checkmark-outline"
          text={t('reservation.ended.note', { name: formatPaymentMethod(order.paymentMethod) })}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            className="grow"
            label={t('reservation.ended.goHome')}
            onPress={navigateHome}
          />
          <Button
            className="grow"
            label={t('reservation.ended.reserveAgain')}
            onPress={repeatOrder}
          />
        </View>
      </ScreenFooter>
    </>
  );
}
