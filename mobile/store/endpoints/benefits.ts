import type { Benefits } from '@gadeuk/contracts/benefits';
import { api } from '../api';

export const benefitsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBenefits: build.query<Benefits, void>({
      query: () => '/benefits',
      providesTags: ['Discounts', 'CarWash'],
    }),
  }),
});
