// The cards and the unconfirmed purchases that the phone stores.
import type { MembershipCard } from '@gadeuk/contracts/cards';
import { createSelector } from '@reduxjs/toolkit';
import { type DeviceValues, deviceValuesChanged } from './device-values';
import { offlineCacheChanged } from './offline-cache';
import type { AppThunk, RootState } from './root-reducer';

export type PendingPurchase = DeviceValues['pendingPurchases'][number];

/** Another account's purchases stay stored until that account signs in again. */
export const selectPendingPurchases = createSelector(
  [
    (state: RootState) => state.deviceValues.pendingPurchases,
    (state: RootState) => state.offlineCache.user?.id,
  ],
  (purchases, userId) => purchases.filter((purchase) => purchase.userId === userId),
);

export function addPendingPurchase(purchase: PendingPurchase): AppThunk {
  return (dispatch, getState) => {
    const pendingPurchases = [...getState().deviceValues.pendingPurchases, purchase];
    dispatch(deviceValuesChanged({ pendingPurchases }));
  };
}

export function removePendingPurchase(purchaseToken: string): AppThunk {
  return (dispatch, getState) => {
    const pendingPurchases = getState().deviceValues.pendingPurchases.filter(
      (purchase) => purchase.purchaseToken !== purchaseToken,
    );
    dispatch(deviceValuesChanged({ pendingPurchases }));
  };
}

/** Makes a new card usable even if the signal is lost before the card list is read again. */
export function addCachedCard(card: MembershipCard): AppThunk {
  return (dispatch, getState) => {
    const { cards = [] } = getState().offlineCache;
    if (cards.some(({ id }) => id === card.id)) return;
    dispatch(offlineCacheChanged({ cards: [...cards, card] }));
  };
}
