import type { Station } from '@gadeuk/contracts/stations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { usePriceAge } from '@/hooks/usePriceAge';

function MemberDiscountBanner({ amount }: { amount: number }): ReactNode {
  const { t } = useTranslation();
  const { data: user } = useCachedQuery('user');
  const title = t('station.memberDiscount.title', { amount });

  if (!user || amount === 0) return null;
  if (user.memberLevel === 'full') {
    return (
      <Banner
        tone="success"
        icon="pricetag"
        title={title}
        message={t('station.memberDiscount.message')}
      />
    );
  }
  return (
    <Banner
      tone="tint"
      icon="lock-closed"
      title={title}
      message={t('station.memberDiscount.lockedMessage')}
      action={{
        label: t('station.memberDiscount.unlock'),
        onPress: () => router.navigate('/verify'),
      }}
    />
  );
}

export function StationBanners({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const { age, isStale } = usePriceAge(station.updatedAt);
  return (
    <>
      {station.acceptsOrders ? (
        <MemberDiscountBanner amount={station.memberDiscountPerLitre} />
      ) : (
        <Banner
          tone="tint"
          icon="information-circle-outline"
          title={t('station.noOrders.title')}
          message={t('station.noOrders.message')}
        />
      )}
      {isStale && (
        <Banner
          tone="tint"
          icon="time-outline"
          title={t('station.prices.staleTitle', { age })}
          message={t('station.prices.staleMessage')}
        />
      )}
    </>
  );
}
