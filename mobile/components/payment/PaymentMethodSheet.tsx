import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RadioRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openAddPaymentMethod } from '@/utils/navigation';
import { sortDefaultFirst } from '@/utils/payment-methods';
import { PaymentMethodIcon } from './PaymentMethodIcon';

interface PaymentMethodSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  selectedId: string | undefined;
  /** The sheet calls `onClose` after it. */
  onSelect: (paymentMethodId: string) => void;
}

/** Chooses the payment method of one order. */
export function PaymentMethodSheet({
  isOpen,
  onClose,
  selectedId,
  onSelect,
}: PaymentMethodSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useCachedQuery('paymentMethods');

  function selectPaymentMethod(paymentMethodId: string): void {
    onSelect(paymentMethodId);
    onClose();
  }

  function openAddScreen(): void {
    onClose();
    openAddPaymentMethod();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('payment.sheetTitle')}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(paymentMethods) => (
          <CardList>
            {sortDefaultFirst(paymentMethods).map(({ id, kind, label, last4 }) => (
              <RadioRow
                key={id}
                leading={<PaymentMethodIcon kind={kind} />}
                title={label}
                subtitle={t('payment.last4', { last4 })}
                isSelected={id === selectedId}
                onPress={() => selectPaymentMethod(id)}
              />
            ))}
            <ListRow
              leading={
                <View className="h-8 w-12 items-center justify-center rounded-md bg-tint">
                  <Icon name="add" size={20} />
                </View>
              }
              title={t('payment.addMethod')}
              onPress={openAddScreen}
            />
          </CardList>
        )}
      </QueryContent>
    </Sheet>
  );
}
