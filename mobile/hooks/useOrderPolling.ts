import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { pollOrder } from '@/store/order-updates';
import { useChangeEffect } from './useChangeEffect';
import { usePolling } from './usePolling';

/** Pass the ID for as long as the order is active. Its end changes the history and the discounts. */
export function useOrderPolling(activeOrderId: string | undefined): void {
  const dispatch = useAppDispatch();
  usePolling(pollOrder, activeOrderId);
  useChangeEffect(activeOrderId, (endedOrderId) => {
    if (endedOrderId) dispatch(api.util.invalidateTags(['Orders', 'Discounts']));
  });
}
