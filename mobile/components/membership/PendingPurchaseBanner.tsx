import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsPurchaseRejected } from '@/hooks/useIsPurchaseRejected';
import type { PendingPurchase } from '@/store/card-storage';

export function PendingPurchaseBanner({ purchase }: { purchase: PendingPurchase }): ReactNode {
  const { t } = useTranslation();
  const isRejected = useIsPurchaseRejected(purchase);
  const action = {
    label: t('membership.pending.details'),
    onPress: () => router.push('/buy-card'),
  };

  return isRejected ? (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('membership.pending.rejectedTitle')}
      action={action}
    />
  ) : (
    <Banner
      tone="tint"
      icon="hourglass-outline"
      title={t('membership.pending.title')}
      message={t('membership.pending.bannerMessage')}
      action={action}
    />
  );
}
