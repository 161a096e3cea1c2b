import type { PointEntry } from '@gadeuk/contracts/benefits';
import type { FuelOrder, OrderExportQuery } from '@gadeuk/contracts/orders';
import type { List } from '@gadeuk/contracts/primitives';
import { api } from '../api';
import { type Cursor, CURSOR_PAGING } from '../cursor-paging';

const BYTE_ORDER_MARK = '\uFEFF';

export const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrderHistory: build.infiniteQuery<List<FuelOrder>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/orders', params: { cursor: pageParam ?? undefined } }),
      providesTags: ['Orders'],
    }),
    getPointHistory: build.infiniteQuery<List<PointEntry>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/points', params: { cursor: pageParam ?? undefined } }),
      providesTags: ['Discounts'],
    }),
    // A mutation, so that the file is neither cached nor refetched.
    exportReceipts: build.mutation<string, OrderExportQuery>({
      query: (params) => ({ url: '/orders/export', params }),
      // Decoding a body as text can drop its byte order mark, without which Excel garbles Hangul.
      transformResponse: (csv: string) =>
        csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
    }),
  }),
});
