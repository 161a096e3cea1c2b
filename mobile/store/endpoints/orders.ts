import type { FuelOrder, OrderSummary, Quote, QuoteRequest } from '@gadeuk/contracts/orders';
import { api } from '../api';

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrderSummary: build.query<OrderSummary, void>({
      query: () => '/orders/summary',
      providesTags: ['Orders'],
    }),
    getOrder: build.query<FuelOrder, string>({
      query: (orderId) => `/orders/${encodeURIComponent(orderId)}`,
      providesTags: ['Orders'],
    }),
    getQuote: build.query<Quote, QuoteRequest>({
      query: (body) => ({ url: '/orders/quote', method: 'POST', body }),
      providesTags: ['Discounts'],
    }),
  }),
});
