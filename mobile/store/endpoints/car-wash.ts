import type { WashVoucher } from '@gadeuk/contracts/car-wash';
import type { List } from '@gadeuk/contracts/primitives';
import { api } from '../api';

export const carWashApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWashVouchers: build.query<WashVoucher[], void>({
      query: () => '/wash-vouchers',
      transformResponse: (list: List<WashVoucher>) => list.items,
      providesTags: ['CarWash'],
    }),
  }),
});
