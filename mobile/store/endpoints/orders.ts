import type {
  FuelOrder,
  OrderAttempt,
  OrderSummary,
  Quote,
  QuoteRequest,
} from '@gadeuk/contracts/orders';
import type { QueryReturnValue } from '@reduxjs/toolkit/query/react';
import { selectActiveOrder } from '../active-order';
import { api } from '../api';
import type { ApiError } from '../api-error';
import type { PendingOrder } from '../order-attempt';
import type { RootState } from '../root-reducer';

type ApiResult<Data> = QueryReturnValue<Data, ApiError, object>;

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrderSummary: build.query<OrderSummary, void>({
      async queryFn(_argument, { getState }, _options, sendRequest) {
        const previousActiveOrder = selectActiveOrder(getState() as RootState);
        const result = (await sendRequest('/orders/summary')) as ApiResult<OrderSummary>;
        const activeOrder = selectActiveOrder(getState() as RootState);
        // An order that was created, polled or cancelled during the request is newer than it.
        if (result.error || activeOrder === previousActiveOrder) return result;
        return { data: { ...result.data, activeOrder } };
      },
      providesTags: ['Orders'],
    }),
    getOrder: build.query<FuelOrder, string>({
      query: (orderId) => `/orders/${encodeURIComponent(orderId)}`,
      providesTags: ['Orders'],
    }),
    /** Redeems as many points as apply, up to `pointLimit`. Only a first quote tells how many. */
    getQuote: build.query<Quote, { request: QuoteRequest; pointLimit: number }>({
      async queryFn({ request, pointLimit }, _queryApi, _options, sendRequest) {
        async function requestQuote(pointsToRedeem: number): Promise<ApiResult<Quote>> {
          const body = { ...request, pointsToRedeem };
          const result = await sendRequest({ url: '/orders/quote', method: 'POST', body });
          return result as ApiResult<Quote>;
        }
        const result = await requestQuote(0);
        const pointsToRedeem = Math.min(pointLimit, result.data?.maxApplicablePoints ?? 0);
        return pointsToRedeem > 0 ? requestQuote(pointsToRedeem) : result;
      },
      providesTags: ['Discounts'],
    }),
    createOrder: build.mutation<FuelOrder, PendingOrder>({
      query: ({ idempotencyKey, request }) => ({
        url: '/orders',
        method: 'POST',
        headers: { 'idempotency-key': idempotencyKey },
        body: request,
      }),
    }),
    getOrderAttempt: build.query<OrderAttempt, string>({
      query: (idempotencyKey) => `/order-attempts/${idempotencyKey}`,
    }),
    cancelOrder: build.mutation<FuelOrder, string>({
      query: (orderId) => ({ url: `/orders/${orderId}/cancel`, method: 'POST' }),
      // A refusal means that the status has changed, and a lost response means that it may have.
      invalidatesTags: (_order, error) => (error ? ['Orders'] : []),
    }),
  }),
});
