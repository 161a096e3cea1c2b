import type { PaymentMethod } from '@gadeuk/contracts/payments';
import type { List } from '@gadeuk/contracts/primitives';
import { api } from '../api';

export const paymentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPaymentMethods: build.query<PaymentMethod[], void>({
      query: () => '/payment-methods',
      transformResponse: (list: List<PaymentMethod>) => list.items,
      providesTags: ['PaymentMethods'],
    }),
  }),
});
