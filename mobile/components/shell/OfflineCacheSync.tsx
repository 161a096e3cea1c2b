import { carWashApi } from '@/store/endpoints/car-wash';
import { cardsApi } from '@/store/endpoints/cards';
import { ordersApi } from '@/store/endpoints/orders';
import { supportApi } from '@/store/endpoints/support';

/** Reads what must work offline, whichever screen the app starts on. Tabs mount only when opened. */
export function OfflineCacheSync(): null {
  ordersApi.endpoints.getOrderSummary.useQuerySubscription();
  cardsApi.endpoints.getCards.useQuerySubscription();
  carWashApi.endpoints.getWashVouchers.useQuerySubscription();
  supportApi.endpoints.getSupportInfo.useQuerySubscription();
  return null;
}
