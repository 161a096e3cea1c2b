import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { MessageSheet } from '@/components/ui/MessageSheet';
import { useChangeEffect } from '@/hooks/useChangeEffect';
import { useOrderPolling } from '@/hooks/useOrderPolling';
import { usePolling } from '@/hooks/usePolling';
import { isRecentlyCompleted, selectActiveOrder } from '@/store/active-order';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { outcomeShown } from '@/store/order-attempt';
import { checkPendingOrder } from '@/store/submit-order';
import { playHaptic } from '@/utils/haptics';

/** Keeps the active order current, and opens its receipt for a user who is watching Home. */
function useActiveOrderUpdates(pathname: string): void {
  const dispatch = useAppDispatch();
  const activeOrderId = useAppSelector((state) => selectActiveOrder(state)?.id);
  useOrderPolling(activeOrderId);

  useChangeEffect(activeOrderId, (endedOrderId) => {
    if (pathname !== '/' || !endedOrderId || !dispatch(isRecentlyCompleted(endedOrderId))) return;
    playHaptic('success');
    router.navigate(`/receipt/${endedOrderId}`);
  });
}

/** Resolves an attempt whose response was lost, and opens the reservation of any that succeeds. */
function useOrderAttemptUpdates(pathname: string): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isSending, orderId, refusal } = useAppSelector((state) => state.orderAttempt);
  const pendingOrder = useAppSelector((state) => state.offlineCache.pendingOrder);
  usePolling(checkPendingOrder, isSending ? undefined : pendingOrder);

  useChangeEffect(orderId, () => {
    if (!orderId) return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(t('reservation.announcements.reserved'));
    // Replacing the form means that back never returns to a paid one.
    if (pathname === '/order') router.replace(`/reservation/${orderId}`);
    else router.navigate(`/reservation/${orderId}`);
    dispatch(outcomeShown());
  });

  useChangeEffect(refusal, () => {
    if (refusal) playHaptic('error');
  });
}

export function OrderWatcher(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  // Fuel Order shows a refusal itself while it is open.
  const hasUnseenRefusal = useAppSelector(
    ({ orderAttempt, cart }) => orderAttempt.refusal !== undefined && !cart.form?.stationId,
  );
  useActiveOrderUpdates(pathname);
  useOrderAttemptUpdates(pathname);

  function closeSheet(): void {
    dispatch(outcomeShown());
  }

  return (
    <MessageSheet
      isOpen={hasUnseenRefusal}
      onClose={closeSheet}
      icon="information-circle"
      title={t('order.refusals.notCreated.title')}
      message={t('order.refusals.notCreated.message')}
      primaryAction={{ label: t('common.done'), onPress: closeSheet }}
    />
  );
}
