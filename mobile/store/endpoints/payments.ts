import type { PaymentMethod, PaymentSetup, PaymentSetupRequest } from '@gadeuk/contracts/payments';
import type { List } from '@gadeuk/contracts/primitives';
import { applyDefaultPaymentMethod } from '@/utils/payment-methods';
import { api } from '../api';
import { offlineCacheChanged } from '../offline-cache';
import type { AppThunk } from '../root-reducer';

/** An order submitted before the list is refetched must already use the new default. */
function cacheDefaultPaymentMethod(defaultMethod: PaymentMethod): AppThunk {
  return (dispatch, getState) => {
    const cachedMethods = getState().offlineCache.paymentMethods ?? [];
    const paymentMethods = applyDefaultPaymentMethod(cachedMethods, defaultMethod);
    dispatch(offlineCacheChanged({ paymentMethods }));
  };
}

/** The screen that sent the mutation shows its error. */
function ignoreError(): void {}

export const paymentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPaymentMethods: build.query<PaymentMethod[], void>({
      query: () => '/payment-methods',
      transformResponse: (list: List<PaymentMethod>) => list.items,
      providesTags: ['PaymentMethods'],
    }),
    createPaymentSetup: build.mutation<PaymentSetup, PaymentSetupRequest>({
      query: (body) => ({ url: '/payment-methods/setups', method: 'POST', body }),
    }),
    addPaymentMethod: build.mutation<PaymentMethod, string>({
      query: (setupId) => ({
        url: '/payment-methods',
        method: 'POST',
        body: { setupId, isDefault: true },
      }),
      onQueryStarted: (_setupId, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(({ data }) => dispatch(cacheDefaultPaymentMethod(data)), ignoreError),
      invalidatesTags: ['PaymentMethods'],
    }),
    setDefaultPaymentMethod: build.mutation<PaymentMethod, string>({
      query: (id) => ({
        url: `/payment-methods/${id}`,
        method: 'PATCH',
        body: { isDefault: true },
      }),
      onQueryStarted: (_id, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(({ data }) => dispatch(cacheDefaultPaymentMethod(data)), ignoreError),
      invalidatesTags: ['PaymentMethods'],
    }),
    removePaymentMethod: build.mutation<List<PaymentMethod>, string>({
      query: (id) => ({ url: `/payment-methods/${id}`, method: 'DELETE' }),
      onQueryStarted: (_id, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(({ data }) => {
          dispatch(offlineCacheChanged({ paymentMethods: data.items }));
        }, ignoreError),
      invalidatesTags: ['PaymentMethods'],
    }),
  }),
});
