import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { selectPendingPurchases } from '@/store/card-storage';
import { useAppSelector } from '@/store/hooks';
import { PurchaseConfirmation } from './PurchaseConfirmation';
import { PurchaseForm } from './PurchaseForm';

export function BuyCardScreen(): ReactNode {
  const { t } = useTranslation();
  // An unconfirmed purchase replaces the products, so that the user does not pay a second time.
  const [pendingPurchase] = useAppSelector(selectPendingPurchases);
  const [purchase, setPurchase] = useState(pendingPurchase);

  return (
    <Screen>
      <Header title={t('membership.buyCard')} />
      {purchase ? (
        <PurchaseConfirmation purchase={purchase} />
      ) : (
        <PurchaseForm onPaid={setPurchase} />
      )}
    </Screen>
  );
}
