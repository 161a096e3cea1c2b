import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { FormScrollView } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOrderPaymentMethod } from '@/hooks/useOrderPaymentMethod';
import { useOrderQuote } from '@/hooks/useOrderQuote';
import { useOrderStation } from '@/hooks/useOrderStation';
import { useAppDispatch } from '@/store/hooks';
import { submitOrder } from '@/store/submit-order';
import type { OrderForm } from '@/utils/order-form';
import { AmountCard } from './AmountCard';
import { DiscountSection } from './DiscountSection';
import { FuelTypeChips } from './FuelTypeChips';
import { OrderBanners } from './OrderBanners';
import { OrderFooter } from './OrderFooter';
import { OrderStationRow } from './OrderStationRow';
import { PaymentMethodRow } from './PaymentMethodRow';
import { RefusalSheet } from './RefusalSheet';
import { ReserveButton } from './ReserveButton';
import { StationPickerSheet } from './StationPicker';

export function FuelOrderForm({
  form,
  stationId,
}: {
  form: OrderForm;
  stationId: string;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const stationQuery = useOrderStation(stationId);
  const orderQuote = useOrderQuote(form);
  const paymentMethod = useOrderPaymentMethod(form.paymentMethodId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const station = stationQuery.data;
  const { orderRequest, isUpdating } = orderQuote;
  const canPay = isOnline && station !== undefined && paymentMethod !== undefined;
  const buttonState = {
    disabled: !canPay || (!orderRequest && !isUpdating),
    isLoading: canPay && isUpdating,
  };

  function submitForm(paymentMethodId = paymentMethod?.id): void {
    if (!orderRequest) return;
    Keyboard.dismiss();
    void dispatch(
      submitOrder({ ...orderRequest, paymentMethodId }, t('order.footer.biometricPrompt')),
    );
  }

  function openPicker(): void {
    setIsPickerOpen(true);
  }

  return (
    <>
      <FormScrollView>
        <OrderBanners form={form} quoteError={orderQuote.error} onChangeStation={openPicker} />
        <OrderStationRow query={stationQuery} onChange={openPicker} />
        <FuelTypeChips prices={station?.prices} selectedFuelType={form.fuelType} />
        {!form.fuelType && (
          <Banner
            tone="tint"
            icon="water"
            title={t('order.discounts.chooseFuelTitle')}
            message={t('order.discounts.chooseFuelMessage')}
          />
        )}
        <AmountCard form={form} orderQuote={orderQuote} />
        <DiscountSection form={form} station={station} orderQuote={orderQuote} />
        <PaymentMethodRow paymentMethod={paymentMethod} />
      </FormScrollView>
      <OrderFooter orderQuote={orderQuote} isFullTank={form.amountMode === 'fullTank'}>
        <ReserveButton
          buttonState={buttonState}
          fuelType={form.fuelType}
          station={station}
          onConfirm={submitForm}
          onChangeStation={openPicker}
        />
      </OrderFooter>
      <StationPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        fuelType={form.fuelType}
      />
      <RefusalSheet
        paymentMethod={paymentMethod}
        requestedAmount={orderQuote.quote?.requestedAmount}
        buttonState={buttonState}
        onRetry={submitForm}
        onChangeStation={openPicker}
      />
    </>
  );
}
