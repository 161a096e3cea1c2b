import type {
  CardCredentials,
  CardProduct,
  CardPurchase,
  CardSavings,
  MembershipCard,
} from '@gadeuk/contracts/cards';
import type { List } from '@gadeuk/contracts/primitives';
import { selectProductsOnSale } from '@/utils/membership-cards';
import { api } from '../api';
import { addCachedCard, removePendingPurchase } from '../card-storage';
import type { ThunkDependencies } from '../thunk-dependencies';

/** A new card changes prices, and grants wash coupons. */
const NEW_CARD_TAGS = ['Discounts', 'CarWash'] as const;

export const cardsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCards: build.query<MembershipCard[], void>({
      query: () => '/cards',
      transformResponse: (list: List<MembershipCard>) => list.items,
      providesTags: ['Discounts'],
    }),

    getCardSavings: build.query<CardSavings, void>({
      query: () => '/cards/savings',
      providesTags: ['Discounts'],
    }),

    /** Empty when the store is unavailable. */
    getProductsOnSale: build.query<CardProduct[], void>({
      async queryFn(_argument, { extra }, _options, sendRequest) {
        const { billing } = (extra as ThunkDependencies).services;
        const [response, billingProducts] = await Promise.all([
          sendRequest('/card-products'),
          billing.products().catch(() => []),
        ]);
        if (response.error) return { error: response.error };
        const { items } = response.data as List<CardProduct>;
        return { data: selectProductsOnSale(items, billingProducts) };
      },
    }),

    /** Idempotent, so it is a query: callers share one request, and a reconnect repeats it. */
    confirmPurchase: build.query<MembershipCard, CardPurchase>({
      query: ({ productId, purchaseToken }) => ({
        url: '/cards/buy',
        method: 'POST',
        body: { productId, purchaseToken },
      }),
      async onQueryStarted({ purchaseToken }, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => undefined);
        if (!response) return;
        dispatch(addCachedCard(response.data));
        dispatch(removePendingPurchase(purchaseToken));
        dispatch(api.util.invalidateTags([...NEW_CARD_TAGS]));
      },
    }),

    registerCard: build.mutation<MembershipCard, CardCredentials>({
      query: (body) => ({ url: '/cards/register', method: 'POST', body }),
      // A refusal can mean that the cached member level or consents are out of date.
      invalidatesTags: (card) => (card ? NEW_CARD_TAGS : ['User']),
      async onQueryStarted(_credentials, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => undefined);
        if (response) dispatch(addCachedCard(response.data));
      },
    }),
  }),
});
