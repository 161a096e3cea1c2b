import type { WashCoupon, WashVoucher } from '@gadeuk/contracts/car-wash';
import { useIsFocused } from 'expo-router';
import { carWashApi } from '@/store/endpoints/car-wash';
import { useAppSelector } from '@/store/hooks';
import type { QueryResult } from '@/store/query-result';
import { expireVouchers, isVoucherIssued, selectAvailableCoupons } from '@/utils/car-wash';
import { useCachedQuery } from './useCachedQuery';
import { useIsOnline } from './useIsOnline';
import { useSeoulDate } from './useSeoulDate';
import { useServices } from './useServices';

/** Polls while an issued voucher is on screen, so that its redemption shows without a refresh. */
function useLiveVouchers(): QueryResult<WashVoucher[]> {
  const { pollIntervalMs } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasIssuedVoucher = useAppSelector((state) =>
    state.offlineCache.washVouchers?.some(isVoucherIssued),
  );
  const isPolling = hasIssuedVoucher && isFocused && isOnline;
  return useCachedQuery('washVouchers', { pollingInterval: isPolling ? pollIntervalMs : 0 });
}

interface CarWash {
  today: string;
  /** From the offline cache, with the statuses that they have today. */
  vouchers: WashVoucher[];
  /** The available coupons, once both lists are known. `refetch` reads both. */
  couponsQuery: QueryResult<WashCoupon[]>;
}

export function useCarWash(): CarWash {
  const today = useSeoulDate();
  const vouchersQuery = useLiveVouchers();
  const { data: coupons, error, refetch } = carWashApi.useGetWashCouponsQuery({ today });
  const vouchers = vouchersQuery.data && expireVouchers(vouchersQuery.data, today);

  return {
    today,
    vouchers: vouchers ?? [],
    couponsQuery: {
      data: coupons && vouchers && selectAvailableCoupons(coupons, vouchers, today),
      error: error ?? vouchersQuery.error,
      refetch: () => Promise.all([refetch(), vouchersQuery.refetch()]),
    },
  };
}
