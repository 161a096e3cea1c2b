import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsPurchaseRejected } from '@/hooks/useIsPurchaseRejected';
import { useServices } from '@/hooks/useServices';
import { type PendingPurchase, selectPendingPurchases } from '@/store/card-storage';
import { accountsApi } from '@/store/endpoints/accounts';
import { cardsApi } from '@/store/endpoints/cards';
import { useAppSelector } from '@/store/hooks';

const POLL_INTERVALS_PER_RETRY = 5;

function PurchaseSender({ purchase }: { purchase: PendingPurchase }): null {
  const { pollIntervalMs } = useServices();
  const isOnline = useIsOnline();
  const isRejected = useIsPurchaseRejected(purchase);
  cardsApi.endpoints.confirmPurchase.useQuerySubscription(purchase, {
    pollingInterval: isOnline && !isRejected ? pollIntervalMs * POLL_INTERVALS_PER_RETRY : 0,
    skipPollingIfUnfocused: true,
  });
  return null;
}

/** Sends each paid purchase until the server confirms it: at launch, on reconnect and on a timer. */
export function PendingPurchaseRecovery(): ReactNode {
  // The selector needs the cached user's ID.
  accountsApi.endpoints.getUser.useQuerySubscription();
  return useAppSelector(selectPendingPurchases).map((purchase) => (
    <PurchaseSender key={purchase.purchaseToken} purchase={purchase} />
  ));
}
