import type { FuelOrder } from '@gadeuk/contracts/orders';
import { useEffect } from 'react';
import { api } from '@/store/api';
import { historyApi } from '@/store/endpoints/history';
import { ordersApi } from '@/store/endpoints/orders';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { QueryResult } from '@/store/query-result';
import type { RootState } from '@/store/root-reducer';
import { isPaymentSettled } from '@/utils/payment-timeline';
import { useServices } from './useServices';

const ERROR_BACKOFF_FACTOR = 5;

const selectOrderHistory = historyApi.endpoints.getOrderHistory.select();

function selectListedOrder(state: RootState, orderId: string): FuelOrder | undefined {
  const historyOrders = selectOrderHistory(state).data?.pages.flatMap(({ items }) => items) ?? [];
  const lastCompletedOrder = state.offlineCache.orderSummary?.lastCompletedOrder ?? undefined;
  return [...historyOrders, lastCompletedOrder].find((order) => order?.id === orderId);
}

/** Has data at once when the app holds the order, and polls it until its payment is settled. */
export function useReceiptOrder(orderId: string): QueryResult<FuelOrder> {
  const dispatch = useAppDispatch();
  const { pollIntervalMs } = useServices();
  const listedOrder = useAppSelector((state) => selectListedOrder(state, orderId));
  const { currentData: order = listedOrder, error } =
    ordersApi.endpoints.getOrder.useQueryState(orderId);
  const isUnsettled = order !== undefined && !isPaymentSettled(order);
  const intervalMs = error ? pollIntervalMs * ERROR_BACKOFF_FACTOR : pollIntervalMs;
  const { refetch } = ordersApi.endpoints.getOrder.useQuerySubscription(orderId, {
    pollingInterval: isUnsettled ? intervalMs : 0,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
  });

  // The history is beneath the receipt, and must agree with it when the user goes back.
  const isListOutdated =
    listedOrder !== undefined && listedOrder.paymentStatus !== order?.paymentStatus;
  useEffect(() => {
    if (isListOutdated) dispatch(api.util.invalidateTags(['Orders']));
  }, [isListOutdated, dispatch]);

  return { data: order, error, refetch };
}
