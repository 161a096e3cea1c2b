import type { WashCoupon, WashVoucher } from '@gadeuk/contracts/car-wash';
import type { List } from '@gadeuk/contracts/primitives';
import { selectRecentVouchers } from '@/utils/car-wash';
import { api } from '../api';
import { offlineCacheChanged } from '../offline-cache';
import type { AppThunk } from '../root-reducer';

/** Makes a new voucher usable even if the signal is lost before the list is read again. */
function addCachedVoucher(voucher: WashVoucher): AppThunk {
  return (dispatch, getState) => {
    const { washVouchers = [] } = getState().offlineCache;
    if (washVouchers.some(({ id }) => id === voucher.id)) return;
    dispatch(offlineCacheChanged({ washVouchers: [voucher, ...washVouchers] }));
  };
}

export const carWashApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The server derives each status from the date, so the cache key is today's date in Seoul. */
    getWashCoupons: build.query<WashCoupon[], { today: string }>({
      query: () => '/wash-coupons',
      transformResponse: (list: List<WashCoupon>) => list.items,
      providesTags: ['CarWash'],
    }),

    getWashVouchers: build.query<WashVoucher[], void>({
      query: () => '/wash-vouchers',
      transformResponse: (list: List<WashVoucher>) => selectRecentVouchers(list.items),
      providesTags: ['CarWash'],
    }),

    issueWashVoucher: build.mutation<WashVoucher, { idempotencyKey: string }>({
      query: ({ idempotencyKey }) => ({
        url: '/wash-vouchers',
        method: 'POST',
        headers: { 'idempotency-key': idempotencyKey },
      }),
      invalidatesTags: ['CarWash'],
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => undefined);
        if (response) dispatch(addCachedVoucher(response.data));
      },
    }),
  }),
});
