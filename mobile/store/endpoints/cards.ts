import type { MembershipCard } from '@gadeuk/contracts/cards';
import type { List } from '@gadeuk/contracts/primitives';
import { api } from '../api';

export const cardsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCards: build.query<MembershipCard[], void>({
      query: () => '/cards',
      transformResponse: (list: List<MembershipCard>) => list.items,
      providesTags: ['Discounts'],
    }),
  }),
});
