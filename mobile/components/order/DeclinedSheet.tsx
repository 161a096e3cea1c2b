import { declineReasonSchema, type PaymentMethod } from '@gadeuk/contracts/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '@/components/ui/MessageSheet';
import { cartChanged } from '@/store/cart';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { OrderRefusal } from '@/store/order-attempt';
import { openAddPaymentMethod } from '@/utils/navigation';
import { formatPaymentMethod } from '@/utils/payment-methods';
import type { PayButtonState } from './pay-button-state';

interface DeclinedSheetProps {
  refusal: OrderRefusal;
  paymentMethod: PaymentMethod;
  requestedAmount: number;
  buttonState: PayButtonState;
  onRetry: (paymentMethodId: string) => void;
  onClose: () => void;
}

export function DeclinedSheet({
  refusal: { reason, providerMessage },
  paymentMethod,
  requestedAmount,
  buttonState,
  onRetry,
  onClose,
}: DeclinedSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherMethod = useAppSelector((state) =>
    state.offlineCache.paymentMethods?.find((method) => method.id !== paymentMethod.id),
  );
  const knownReason = declineReasonSchema.safeParse(reason).data;
  const isAmountTooHigh = knownReason === 'insufficient_funds' || knownReason === 'limit_exceeded';

  function payWithMethod(paymentMethodId: string): void {
    dispatch(cartChanged({ paymentMethodId }));
    onRetry(paymentMethodId);
  }

  function addMethod(): void {
    onClose();
    openAddPaymentMethod();
  }

  return (
    <MessageSheet
      isOpen
      onClose={onClose}
      icon="card"
      tone="danger"
      title={t(`order.declined.titles.${knownReason ?? 'card_declined'}`, {
        name: formatPaymentMethod(paymentMethod),
      })}
      message={
        !knownReason && providerMessage
          ? t('order.declined.providerMessage', { providerMessage })
          : t('order.declined.message', { amount: requestedAmount })
      }
      primaryAction={
        otherMethod
          ? {
              ...buttonState,
              label: t('order.declined.payWith', { name: formatPaymentMethod(otherMethod) }),
              onPress: () => payWithMethod(otherMethod.id),
            }
          : { label: t('order.declined.addMethod'), onPress: addMethod }
      }
      secondaryAction={{
        label: t(isAmountTooHigh ? 'order.declined.changeAmount' : 'common.close'),
        onPress: onClose,
      }}
    />
  );
}
