import { carWashApi } from '@/store/endpoints/car-wash';
import { cardsApi } from '@/store/endpoints/cards';

/** Keeps cards and vouchers in the offline cache, even when their tabs were never opened. */
export function BarcodeCacheSync(): null {
  cardsApi.endpoints.getCards.useQuerySubscription();
  carWashApi.endpoints.getWashVouchers.useQuerySubscription();
  return null;
}
