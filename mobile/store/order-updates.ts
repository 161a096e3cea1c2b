import type { FuelOrder } from '@gadeuk/contracts/orders';
import { updateActiveOrder } from './active-order';
import { ordersApi } from './endpoints/orders';
import type { AppThunk } from './root-reducer';

/** Shows an order from another endpoint's response wherever `getOrder` is read. */
export function storeOrder(order: FuelOrder): AppThunk {
  return (dispatch) => {
    const entry = { endpointName: 'getOrder', arg: order.id, value: order } as const;
    dispatch(ordersApi.util.upsertQueryEntries([entry]));
    dispatch(updateActiveOrder(order));
  };
}

export function pollOrder(orderId: string): AppThunk<Promise<{ isError: boolean }>> {
  return async (dispatch) => {
    const result = await dispatch(
      ordersApi.endpoints.getOrder.initiate(orderId, { subscribe: false, forceRefetch: true }),
    );
    if (result.isSuccess) dispatch(updateActiveOrder(result.data));
    return result;
  };
}
