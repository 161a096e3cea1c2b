import { type FuelOrder, isActiveOrderStatus } from '@gadeuk/contracts/orders';
import { selectActiveOrder } from '@/store/active-order';
import { ordersApi } from '@/store/endpoints/orders';
import { useAppSelector } from '@/store/hooks';
import type { QueryResult } from '@/store/query-result';
import { useOrderPolling } from './useOrderPolling';

/** The order's live state. The cached active order is returned before any request. */
export function useReservation(orderId: string): QueryResult<FuelOrder> {
  const { currentData, error, refetch } = ordersApi.useGetOrderQuery(orderId, {
    // Without the request's status, an unchanged poll renders nothing.
    selectFromResult: (result) => ({ currentData: result.currentData, error: result.error }),
  });
  const activeOrder = useAppSelector(selectActiveOrder);
  const isCached = activeOrder?.id === orderId;
  const order = isCached ? activeOrder : currentData;

  // OrderWatcher polls the cached order, which is the newest. An older one can still be fueling.
  const needsPolling = !isCached && order !== undefined && isActiveOrderStatus(order.status);
  useOrderPolling(needsPolling ? orderId : undefined);

  return { data: order, error, refetch };
}
