import type { FuelOrder } from '@gadeuk/contracts/orders';
import { useEffect } from 'react';
import { api } from '@/store/api';
import { historyApi } from '@/store/endpoints/history';
import { ordersApi } from '@/store/endpoints/orders';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pollOrder } from '@/store/order-updates';
import type { QueryResult } from '@/store/query-result';
import type { RootState } from '@/store/root-reducer';
import { isPaymentSettled } from '@/utils/payment-timeline';
import { usePolling } from './usePolling';

const selectOrderHistory = historyApi.endpoints.getOrderHistory.select();

function selectListedOrder(state: RootState, orderId: string): FuelOrder | undefined {
  const historyOrders = selectOrderHistory(state).data?.pages.flatMap(({ items }) => items) ?? [];
  const lastCompletedOrder = state.offlineCache.orderSummary?.lastCompletedOrder ?? undefined;
  return [...historyOrders, lastCompletedOrder].find((order) => order?.id === orderId);
}

/** Has data at once when the order is cached, and polls it until its payment is settled. */
export function useReceiptOrder(orderId: string): QueryResult<FuelOrder> {
  const dispatch = useAppDispatch();
  const listedOrder = useAppSelector((state) => selectListedOrder(state, orderId));
  const query = ordersApi.useGetOrderQuery(orderId, { refetchOnMountOrArgChange: true });
  const order = query.currentData ?? listedOrder;
  usePolling(pollOrder, order && !isPaymentSettled(order) ? orderId : undefined);

  // The history is beneath the receipt, and must agree with it when the user goes back.
  const isListOutdated =
    listedOrder !== undefined && listedOrder.paymentStatus !== order?.paymentStatus;
  useEffect(() => {
    if (isListOutdated) dispatch(api.util.invalidateTags(['Orders']));
  }, [isListOutdated, dispatch]);

  return { data: order, error: query.error, refetch: query.refetch };
}
