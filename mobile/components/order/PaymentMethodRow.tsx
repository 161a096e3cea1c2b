import type { PaymentMethod } from '@gadeuk/contracts/payments';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaymentMethodIcon } from '@/components/payment/PaymentMethodIcon';
import { PaymentMethodSheet } from '@/components/payment/PaymentMethodSheet';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { cartChanged } from '@/store/cart';
import { useAppDispatch } from '@/store/hooks';
import { formatPaymentMethod } from '@/utils/payment-methods';
import { RetryBanner } from './RetryBanner';

export function PaymentMethodRow({
  paymentMethod,
}: {
  paymentMethod: PaymentMethod | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data, error, refetch } = useCachedQuery('paymentMethods');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!data && error)
    return <RetryBanner title={t('order.payment.errorTitle')} onRetry={refetch} />;
  if (!data) return <ListSkeleton rowCount={1} />;
  if (!paymentMethod) return <Note icon="card-outline" text={t('order.payment.addMessage')} />;
  return (
    <>
      <Touchable
        aria-label={t('order.payment.change', { name: formatPaymentMethod(paymentMethod) })}
        className={clsx(CARD_CLASS_NAME, 'flex-row items-center gap-3 px-4 py-2.5')}
        onPress={() => setIsSheetOpen(true)}
      >
        <PaymentMethodIcon kind={paymentMethod.kind} />
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Text weight="semibold">{paymentMethod.label}</Text>
          <Text size="caption" color="textMuted">
            {t('payment.last4', { last4: paymentMethod.last4 })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      <PaymentMethodSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectedId={paymentMethod.id}
        onSelect={(paymentMethodId) => dispatch(cartChanged({ paymentMethodId }))}
      />
    </>
  );
}
