import type { WashCoupon } from '@gadeuk/contracts/car-wash';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { QueryContent } from '@/components/ui/QueryContent';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { QueryResult } from '@/store/query-result';
import { CarWashIllustration } from './CarWashIllustration';

interface PlaceholderProps {
  /** Below a voucher, the placeholder is compact. */
  isCompact: boolean;
}

function openEvents(): void {
  router.push('/events');
}

function CouponsSkeleton({ isCompact }: PlaceholderProps): ReactNode {
  return (
    <View className="gap-3">
      {!isCompact && (
        <Skeleton>
          <SkeletonBlock className="h-44 rounded-card" />
          <SkeletonBlock className="my-1 h-5 w-2/5 rounded-full" />
        </Skeleton>
      )}
      <ListSkeleton />
    </View>
  );
}

function NoCouponsState({ isCompact }: PlaceholderProps): ReactNode {
  const { t } = useTranslation();
  return isCompact ? (
    <CardList>
      <ListRow
        icon="gift-outline"
        title={t('carWash.empty.title')}
        subtitle={t('carWash.empty.shortMessage')}
        onPress={openEvents}
      />
    </CardList>
  ) : (
    <EmptyState
      illustration={<CarWashIllustration size={168} />}
      title={t('carWash.empty.title')}
      message={t('carWash.empty.message')}
      action={{ label: t('carWash.empty.action'), onPress: openEvents }}
    />
  );
}

/** The coupon list without rows: loading, failed, offline or empty. */
export function CouponsPlaceholder({
  query,
  isCompact,
}: PlaceholderProps & { query: QueryResult<WashCoupon[]> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isCompact && !isOnline && !query.data)
    return <Note icon="ticket-outline" text={t('carWash.offline.coupons')} />;
  return (
    <QueryContent query={query} skeleton={<CouponsSkeleton isCompact={isCompact} />}>
      {() => <NoCouponsState isCompact={isCompact} />}
    </QueryContent>
  );
}
