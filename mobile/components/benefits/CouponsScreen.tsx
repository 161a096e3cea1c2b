import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { CardList } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { CouponIllustration } from './CouponIllustration';
import { CouponTicket } from './CouponTicket';

function CouponsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-16 rounded-2xl" />
      <SkeletonBlock className="h-36 rounded-card" />
      <SkeletonBlock className="h-36 rounded-card" />
    </Skeleton>
  );
}

function CouponsFooter({ washCouponCount }: { washCouponCount: number }): ReactNode {
  const { t } = useTranslation();
  const { data: summary } = useCachedQuery('orderSummary');
  const isCouponReserved = summary?.activeOrder?.discountLines.some(
    ({ source }) => source === 'coupon',
  );
  return (
    <View className="gap-3">
      {isCouponReserved && (
        <Note icon="information-circle-outline" text={t('more.coupons.reservedNote')} />
      )}
      {washCouponCount > 0 && (
        <CardList>
          <ListRow
            icon="sparkles-outline"
            title={t('more.coupons.washCoupons')}
            value={t('common.benefits.couponCount', { couponCount: washCouponCount })}
            onPress={() => router.dismissTo('/car-wash')}
          />
        </CardList>
      )}
    </View>
  );
}

export function CouponsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulDate();
  const query = useCachedQuery('benefits');
  // The offline cache can contain a coupon that has expired since.
  const coupons = (query.data?.coupons ?? [])
    .filter(({ validTo }) => validTo >= today)
    .sort((first, second) => first.validTo.localeCompare(second.validTo));

  return (
    <Screen>
      <Header title={t('more.coupons.title')} />
      <ScreenList
        data={coupons}
        renderItem={({ item }) => <CouponTicket coupon={item} today={today} />}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <View className="gap-3">
            <ConnectionBanner />
            {coupons.length > 0 && (
              <Banner
                tone="success"
                icon="flash"
                title={t('more.coupons.autoTitle')}
                message={t('more.coupons.autoMessage')}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<CouponsSkeleton />}>
            {() => (
              <EmptyState
                illustration={<CouponIllustration />}
                title={t('more.coupons.empty.title')}
                message={t('more.coupons.empty.message')}
                action={{
                  label: t('more.coupons.empty.action'),
                  onPress: () => router.navigate('/events'),
                }}
              />
            )}
          </QueryContent>
        }
        ListFooterComponent={<CouponsFooter washCouponCount={query.data?.washCouponCount ?? 0} />}
      />
    </Screen>
  );
}
