import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { payForCard, type PaymentFailure } from '@/store/card-purchase';
import type { PendingPurchase } from '@/store/card-storage';
import { cardsApi } from '@/store/endpoints/cards';
import { useAppDispatch } from '@/store/hooks';
import { playHaptic } from '@/utils/haptics';
import { CardsIllustration } from './CardsIllustration';
import { ProductChooser, ProductChooserSkeleton } from './ProductChooser';

function StoreUnavailableState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<CardsIllustration badgeIcon="storefront" />}
      title={t('membership.buy.storeUnavailable.title')}
      message={t('membership.buy.storeUnavailable.message')}
      action={{
        label: t('membership.registerCard'),
        onPress: () => router.replace('/register-card'),
      }}
    />
  );
}

function PaymentFailureBanner({ failure }: { failure: PaymentFailure }): ReactNode {
  const { t } = useTranslation();
  const isCancelled = failure === 'cancelled';
  return (
    <Banner
      tone={isCancelled ? 'tint' : 'danger'}
      icon={isCancelled ? 'information-circle-outline' : 'alert-circle'}
      title={t(`membership.buy.failures.${failure}.title`)}
      message={t(`membership.buy.failures.${failure}.message`)}
    />
  );
}

export function PurchaseForm({
  onPaid,
}: {
  onPaid: (purchase: PendingPurchase) => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const productsQuery = cardsApi.useGetProductsOnSaleQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [selectedId, setSelectedId] = useState<string>();
  const [isPaying, setIsPaying] = useState(false);
  const [failure, setFailure] = useState<PaymentFailure>();
  const products = productsQuery.data ?? [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];

  async function handleBuy(productId: string): Promise<void> {
    setFailure(undefined);
    setIsPaying(true);
    const outcome = await dispatch(payForCard(productId));
    setIsPaying(false);

    if (outcome.status === 'paid') return onPaid(outcome.purchase);
    if (outcome.status === 'consentRequired') return router.push('/consent');
    if (outcome.status !== 'cancelled') playHaptic('error');
    setFailure(outcome.status);
  }

  return (
    <>
      <ScreenScrollView onRefresh={productsQuery.refetch}>
        <ConnectionBanner offlineMessage={t('membership.buy.offline')} />
        {selectedProduct ? (
          <ProductChooser
            products={products}
            selectedProduct={selectedProduct}
            disabled={isPaying}
            onSelect={setSelectedId}
          />
        ) : (
          <QueryContent query={productsQuery} skeleton={<ProductChooserSkeleton />}>
            {() => <StoreUnavailableState />}
          </QueryContent>
        )}
      </ScreenScrollView>
      {selectedProduct && (
        <ScreenFooter isRaised>
          {failure && <PaymentFailureBanner failure={failure} />}
          <Button
            label={
              isPaying
                ? t('membership.buy.purchasing')
                : t('membership.buy.submit', { price: selectedProduct.price })
            }
            disabled={!isOnline}
            isLoading={isPaying}
            onPress={() => handleBuy(selectedProduct.id)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
