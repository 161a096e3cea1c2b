import type { FuelOrder } from '@gadeuk/contracts/orders';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { MessageSheet } from '@/components/ui/MessageSheet';
import { ScreenFooter } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type ApiError, getApiError } from '@/store/api-error';
import { cartOpened } from '@/store/cart';
import { ordersApi } from '@/store/endpoints/orders';
import { useAppDispatch } from '@/store/hooks';
import { storeOrder } from '@/store/order-updates';
import { playHaptic } from '@/utils/haptics';
import { buildRepeatForm } from '@/utils/order-form';

/** "Cancel reservation" and "Change station", which also cancels, with their confirmations. */
export function CancelActions({
  order,
  onError,
}: {
  order: FuelOrder;
  onError: (error: ApiError) => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [sendCancellation, { isLoading }] = ordersApi.useCancelOrderMutation();
  const [intent, setIntent] = useState<'cancel' | 'changeStation'>();

  function closeSheet(): void {
    setIntent(undefined);
  }

  function openStationChoice(): void {
    const { paymentMethodId } = order;
    dispatch(cartOpened({ ...buildRepeatForm(order), paymentMethodId, stationId: undefined }));
    router.replace('/order');
  }

  async function cancelOrder(): Promise<void> {
    const { data: cancelledOrder, error } = await sendCancellation(order.id);
    closeSheet();
    if (!cancelledOrder) {
      playHaptic('error');
      onError(getApiError(error));
      return;
    }
    if (intent === 'changeStation' && navigation.isFocused()) openStationChoice();
    dispatch(storeOrder(cancelledOrder));
  }

  return (
    <ScreenFooter>
      {isOnline && (
        <View className="items-center pb-1">
          <LinkButton
            label={t('order.station.change')}
            onPress={() => setIntent('changeStation')}
          />
        </View>
      )}
      <Button
        variant="secondary"
        label={t('reservation.cancel.action')}
        disabled={!isOnline}
        isLoading={isLoading}
        onPress={() => setIntent('cancel')}
      />
      {intent && (
        <MessageSheet
          isOpen
          onClose={closeSheet}
          icon={intent === 'cancel' ? 'close-circle' : 'swap-horizontal'}
          title={t(`reservation.confirmations.${intent}.title`)}
          message={t(`reservation.confirmations.${intent}.message`, {
            amount: order.requestedAmount,
          })}
          primaryAction={{
            label: t(`reservation.confirmations.${intent}.action`),
            variant: intent === 'cancel' ? 'danger' : 'primary',
            isLoading,
            onPress: cancelOrder,
          }}
          secondaryAction={{
            label: t('reservation.cancel.keep'),
            disabled: isLoading,
            onPress: closeSheet,
          }}
        />
      )}
    </ScreenFooter>
  );
}
