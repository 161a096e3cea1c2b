import { accountsApi } from '@/store/endpoints/accounts';
import { benefitsApi } from '@/store/endpoints/benefits';
import { carWashApi } from '@/store/endpoints/car-wash';
import { cardsApi } from '@/store/endpoints/cards';
import { ordersApi } from '@/store/endpoints/orders';
import { paymentsApi } from '@/store/endpoints/payments';
import { settingsApi } from '@/store/endpoints/settings';
import { supportApi } from '@/store/endpoints/support';
import { useAppSelector } from '@/store/hooks';
import type { CachedResponses } from '@/store/offline-cache-schema';
import type { QueryResult } from '@/store/query-result';

const CACHED_ENDPOINTS = {
  user: accountsApi.endpoints.getUser,
  settings: settingsApi.endpoints.getSettings,
  orderSummary: ordersApi.endpoints.getOrderSummary,
  benefits: benefitsApi.endpoints.getBenefits,
  paymentMethods: paymentsApi.endpoints.getPaymentMethods,
  cards: cardsApi.endpoints.getCards,
  washVouchers: carWashApi.endpoints.getWashVouchers,
  supportInfo: supportApi.endpoints.getSupportInfo,
};

interface CachedEndpoint {
  useQuery(
    argument: undefined,
    options: {
      selectFromResult: typeof selectError;
      pollingInterval?: number;
      skipPollingIfUnfocused: boolean;
    },
  ): Omit<QueryResult<unknown>, 'data'>;
}

function selectError({ error }: { error?: unknown }): { error: unknown } {
  return { error };
}

/** Returns the response in the offline cache at once, and refreshes it from the server. */
export function useCachedQuery<Name extends keyof typeof CACHED_ENDPOINTS>(
  name: Name,
  options: { pollingInterval?: number } = {},
): QueryResult<CachedResponses[Name]> {
  const endpoint: CachedEndpoint = CACHED_ENDPOINTS[name];
  const { error, refetch } = endpoint.useQuery(undefined, {
    ...options,
    skipPollingIfUnfocused: true,
    selectFromResult: selectError,
  });
  const data = useAppSelector(
    ({ offlineCache }: { offlineCache: Partial<CachedResponses> }) => offlineCache[name],
  );
  return { data, error, refetch };
}
