import { getApiError } from '@/store/api-error';
import type { PendingPurchase } from '@/store/card-storage';
import { cardsApi } from '@/store/endpoints/cards';

/** Whether the server found the purchase token invalid. Every other failure is temporary. */
export function useIsPurchaseRejected(purchase: PendingPurchase): boolean {
  const { error } = cardsApi.endpoints.confirmPurchase.useQueryState(purchase);
  return getApiError(error).code === 'purchase_invalid';
}
