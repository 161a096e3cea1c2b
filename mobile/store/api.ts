import { createApi } from '@reduxjs/toolkit/query/react';
import { sendApiRequest } from './base-query';

const FRESHNESS_SECONDS = 30;

/** Each file of `endpoints/` injects one feature's endpoints. */
export const api = createApi({
  baseQuery: sendApiRequest,
  tagTypes: [
    'User',
    // Whatever depends on the user's level, cards, coupons or points: benefits, prices and quotes.
    'Discounts',
    'Orders',
    'PaymentMethods',
    'CarWash',
    'Events',
    'Notifications',
  ],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESHNESS_SECONDS,
  endpoints: () => ({}),
});
