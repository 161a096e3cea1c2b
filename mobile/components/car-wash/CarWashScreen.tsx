import type { WashCoupon } from '@gadeuk/contracts/car-wash';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { TabHeader } from '@/components/ui/Header';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { useCarWash } from '@/hooks/useCarWash';
import { useIsOnline } from '@/hooks/useIsOnline';
import { groupVouchers } from '@/utils/car-wash';
import { CarWashSummary } from './CarWashSummary';
import { CouponsPlaceholder } from './CouponsPlaceholder';
import { IssueVoucherFooter } from './IssueVoucherFooter';
import { PastVouchers } from './PastVouchers';
import { WashCouponRow } from './WashCouponRow';

export function CarWashScreen(): ReactNode {
  const { t } = useTranslation();
  const { today, vouchers, couponsQuery } = useCarWash();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<WashCoupon>>(null);
  const { currentVouchers, pastVouchers } = groupVouchers(vouchers, today);
  const coupons = couponsQuery.data ?? [];
  const hasNoCoupons = couponsQuery.data?.length === 0;
  const hasFailed = !couponsQuery.data && couponsQuery.error !== undefined;
  // Offline, the disabled button stays, because the banner explains it.
  const showsOnlyError = isOnline && hasFailed && currentVouchers.length === 0;

  return (
    <Screen>
      <TabHeader title={t('carWash.title')} />
      <ScreenList
        ref={listRef}
        data={coupons}
        renderItem={({ item, index }) => (
          <WashCouponRow
            coupon={item}
            today={today}
            isFirst={index === 0}
            isLast={index === coupons.length - 1}
          />
        )}
        contentContainerStyle={{ gap: 0 }}
        onRefresh={couponsQuery.refetch}
        ListHeaderComponent={
          <CarWashSummary currentVouchers={currentVouchers} couponCount={coupons.length} />
        }
        ListEmptyComponent={
          <CouponsPlaceholder query={couponsQuery} isCompact={currentVouchers.length > 0} />
        }
        ListFooterComponent={<PastVouchers vouchers={pastVouchers} />}
      />
      {!hasNoCoupons && !showsOnlyError && (
        <IssueVoucherFooter
          nextCoupon={coupons[0]}
          vouchers={vouchers}
          today={today}
          onIssued={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </Screen>
  );
}
