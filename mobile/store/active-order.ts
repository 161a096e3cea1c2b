import { type FuelOrder, isActiveOrderStatus, type OrderSummary } from '@gadeuk/contracts/orders';
import { offlineCacheChanged } from './offline-cache';
import type { AppThunk, RootState } from './root-reducer';
import { getServerTime } from './server-time';

const RECENT_COMPLETION_MS = 10 * 60 * 1000;
const EMPTY_SUMMARY: OrderSummary = {
  activeOrder: null,
  lastCompletedOrder: null,
  monthlyTotals: [],
};

export function selectActiveOrder(state: RootState): FuelOrder | null {
  return state.offlineCache.orderSummary?.activeOrder ?? null;
}

/** Writes `order` into the cached summary, which Home, the widget and notifications read. */
export function cacheOrder(order: FuelOrder): AppThunk {
  return (dispatch, getState) => {
    const summary = getState().offlineCache.orderSummary ?? EMPTY_SUMMARY;
    const orderSummary = {
      ...summary,
      activeOrder: isActiveOrderStatus(order.status) ? order : null,
      lastCompletedOrder: order.status === 'completed' ? order : summary.lastCompletedOrder,
    };
    dispatch(offlineCacheChanged({ orderSummary }));
  };
}

/** Ignores any other order, so a late poll cannot restore one that was cancelled. */
export function updateActiveOrder(order: FuelOrder): AppThunk {
  return (dispatch, getState) => {
    if (selectActiveOrder(getState())?.id === order.id) dispatch(cacheOrder(order));
  };
}

/** False for an order that completed long ago while the app was closed. */
export function isRecentlyCompleted(orderId: string): AppThunk<boolean> {
  return (_dispatch, getState) => {
    const order = getState().offlineCache.orderSummary?.lastCompletedOrder;
    if (order?.id !== orderId || !order.endedAt) return false;
    return getServerTime(getState()).getTime() - Date.parse(order.endedAt) < RECENT_COMPLETION_MS;
  };
}
