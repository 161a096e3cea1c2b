import type { FuelType } from '@gadeuk/contracts/fuel';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { OrderStation } from '@/hooks/useOrderStation';
import { useAppSelector } from '@/store/hooks';
import { selectIsSubmittingOrder } from '@/store/submit-order';
import { openAddPaymentMethod } from '@/utils/navigation';
import { listOrderWarnings, type OrderWarning } from '@/utils/order-warnings';
import type { PayButtonState } from './pay-button-state';
import { WarningSheet } from './WarningSheet';

interface ReserveButtonProps {
  buttonState: PayButtonState;
  fuelType: FuelType | undefined;
  station: OrderStation | undefined;
  /** Called once the user has accepted every warning. */
  onConfirm: () => void;
  onChangeStation: () => void;
}

export function ReserveButton({
  buttonState,
  fuelType,
  station,
  onConfirm,
  onChangeStation,
}: ReserveButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSubmittingOrder = useAppSelector(selectIsSubmittingOrder);
  const defaultFuelType = useAppSelector((state) => state.offlineCache.settings?.defaultFuelType);
  const needsPaymentMethod = useAppSelector(
    (state) => state.offlineCache.paymentMethods?.length === 0,
  );
  const [[warning, ...laterWarnings], setWarnings] = useState<OrderWarning[]>([]);

  function confirmWarnings(warnings: OrderWarning[]): void {
    setWarnings(warnings);
    if (warnings.length === 0) onConfirm();
  }

  if (needsPaymentMethod && isOnline)
    return <Button icon="add" label={t('order.payment.add')} onPress={openAddPaymentMethod} />;
  return (
    <>
      <Button
        label={t('order.footer.submit')}
        disabled={buttonState.disabled}
        isLoading={buttonState.isLoading || isSubmittingOrder}
        onPress={() => confirmWarnings(listOrderWarnings({ fuelType, defaultFuelType, station }))}
      />
      {warning && (
        <WarningSheet
          key={warning.type}
          warning={warning}
          buttonState={buttonState}
          onAccept={() => confirmWarnings(laterWarnings)}
          onClose={() => setWarnings([])}
          onChangeStation={onChangeStation}
        />
      )}
    </>
  );
}
