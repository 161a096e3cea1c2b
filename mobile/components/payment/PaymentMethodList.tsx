import type { PaymentMethod } from '@gadeuk/contracts/payments';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { getApiError, getErrorMessageKey } from '@/store/api-error';
import { playHaptic } from '@/utils/haptics';
import { sortDefaultFirst } from '@/utils/payment-methods';
import { type PaymentMethodActionResult, PaymentMethodActions } from './PaymentMethodActions';
import { PaymentMethodIcon } from './PaymentMethodIcon';
import { WalletIllustration } from './WalletIllustration';

function ActionErrorBanner({ action, error }: PaymentMethodActionResult): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const isInUse = getApiError(error).code === 'payment_method_in_use';
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t(`payment.manage.${action}Failed`)}
      message={t(isInUse ? 'payment.manage.inUse' : getErrorMessageKey(error))}
    />
  );
}

/** `methods` is newest first. */
export function PaymentMethodList({ methods }: { methods: PaymentMethod[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedMethod, setSelectedMethod] = useState<PaymentMethod>();
  const [lastResult, setLastResult] = useState<PaymentMethodActionResult>();
  const closeSheet = (): void => setSelectedMethod(undefined);

  function openSheet(method: PaymentMethod): void {
    setLastResult(undefined);
    setSelectedMethod(method);
  }

  function handleFinish(result: PaymentMethodActionResult): void {
    playHaptic(result.error ? 'error' : 'success');
    setLastResult(result);
    closeSheet();
  }

  return (
    <>
      {lastResult && <ActionErrorBanner {...lastResult} />}
      {methods.length === 0 ? (
        <EmptyState
          illustration={<WalletIllustration />}
          title={t('payment.empty.title')}
          message={t('payment.empty.message')}
        />
      ) : (
        <>
          <CardList>
            {sortDefaultFirst(methods).map((method) => (
              <ListRow
                key={method.id}
                leading={<PaymentMethodIcon kind={method.kind} />}
                title={method.label}
                subtitle={t('payment.last4', { last4: method.last4 })}
                trailing={method.isDefault && <Badge label={t('payment.defaultBadge')} />}
                onPress={() => openSheet(method)}
              />
            ))}
          </CardList>
          <Note icon="lock-closed-outline" text={t('payment.privacyNote')} />
        </>
      )}
      <Sheet isOpen={selectedMethod !== undefined} onClose={closeSheet}>
        {selectedMethod && (
          <PaymentMethodActions
            method={selectedMethod}
            nextDefaultMethod={
              selectedMethod.isDefault
                ? methods.find(({ id }) => id !== selectedMethod.id)
                : undefined
            }
            onFinish={handleFinish}
            onCancel={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
