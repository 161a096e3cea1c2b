import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActiveOrderCard } from '@/components/reservation/ActiveOrderCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useAppSelector } from '@/store/hooks';
import { SuggestedOrderCard } from './SuggestedOrderCard';

/** The top of Home. The parent sets the gap between its parts. */
export function PayForFuelSection(): ReactNode {
  const { t } = useTranslation();
  const activeOrder = useCachedQuery('orderSummary').data?.activeOrder;
  const hasPendingOrder = useAppSelector((state) => state.offlineCache.pendingOrder !== undefined);

  return (
    <>
      {hasPendingOrder && (
        <Banner
          tone="tint"
          icon="hourglass-outline"
          title={t('order.paying.checkingTitle')}
          message={t('order.paying.checkingMessage')}
        />
      )}
      {activeOrder ? (
        <>
          <ActiveOrderCard order={activeOrder} />
          <Button
            variant="secondary"
            size="small"
            icon="flash"
            label={t('order.title')}
            onPress={() => router.navigate('/order')}
          />
        </>
      ) : (
        <SuggestedOrderCard />
      )}
    </>
  );
}
