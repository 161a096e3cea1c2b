import type { PaymentMethod } from '@gadeuk/contracts/payments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { MessageSheet } from '@/components/ui/MessageSheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type OrderRefusal, outcomeShown } from '@/store/order-attempt';
import type { order } from '@/translation/en/order';
import { DeclinedSheet } from './DeclinedSheet';
import type { PayButtonState } from './pay-button-state';

interface RefusalContent {
  textKey: keyof typeof order.refusals;
  icon: IconName;
  /** Whether its action sends the same order again. */
  isRetryable?: boolean;
}

const DEFAULT_CONTENT: RefusalContent = {
  textKey: 'notCreated',
  icon: 'cloud-offline',
  isRetryable: true,
};

const REFUSAL_CONTENTS: Partial<Record<OrderRefusal['code'], RefusalContent>> = {
  payment_timeout: { textKey: 'timeout', icon: 'time', isRetryable: true },
  not_confirmed: { textKey: 'notConfirmed', icon: 'finger-print', isRetryable: true },
  quote_changed: { textKey: 'priceChanged', icon: 'trending-up' },
  insufficient_points: { textKey: 'priceChanged', icon: 'trending-up' },
  active_order_exists: { textKey: 'activeOrder', icon: 'ticket' },
  payment_outstanding: { textKey: 'outstanding', icon: 'receipt' },
  station_unavailable: { textKey: 'stationUnavailable', icon: 'remove-circle' },
  fuel_type_unavailable: { textKey: 'stationUnavailable', icon: 'remove-circle' },
  payment_method_required: { textKey: 'paymentMethodMissing', icon: 'card' },
  not_found: { textKey: 'paymentMethodMissing', icon: 'card' },
};

interface RefusalSheetProps {
  paymentMethod: PaymentMethod | undefined;
  requestedAmount: number | undefined;
  buttonState: PayButtonState;
  onRetry: (paymentMethodId?: string) => void;
  onChangeStation: () => void;
}

/** Says why the latest attempt created no order, and offers the next step. */
export function RefusalSheet({
  paymentMethod,
  requestedAmount,
  buttonState,
  onRetry,
  onChangeStation,
}: RefusalSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refusal = useAppSelector((state) => state.orderAttempt.refusal);

  function closeSheet(): void {
    dispatch(outcomeShown());
  }

  function takeNextStep({ code, orderId }: OrderRefusal): void {
    closeSheet();
    if (code === 'active_order_exists') router.replace(`/reservation/${orderId}`);
    if (code === 'payment_outstanding') router.navigate('/support');
    if (code === 'station_unavailable' || code === 'fuel_type_unavailable') onChangeStation();
  }

  if (!refusal) return null;
  if (refusal.code === 'payment_declined' && paymentMethod && requestedAmount) {
    return (
      <DeclinedSheet
        refusal={refusal}
        paymentMethod={paymentMethod}
        requestedAmount={requestedAmount}
        buttonState={buttonState}
        onRetry={onRetry}
        onClose={closeSheet}
      />
    );
  }

  const { textKey, icon, isRetryable } = REFUSAL_CONTENTS[refusal.code] ?? DEFAULT_CONTENT;
  const label = t(`order.refusals.${textKey}.action`);
  return (
    <MessageSheet
      isOpen
      onClose={closeSheet}
      icon={icon}
      title={t(`order.refusals.${textKey}.title`)}
      message={t(`order.refusals.${textKey}.message`)}
      primaryAction={
        isRetryable
          ? { ...buttonState, label, onPress: () => onRetry() }
          : { label, onPress: () => takeNextStep(refusal) }
      }
      secondaryAction={isRetryable ? { label: t('common.close'), onPress: closeSheet } : undefined}
    />
  );
}
