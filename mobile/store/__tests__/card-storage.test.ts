import { expect, it } from 'vitest';
import { selectPendingPurchases } from '../card-storage';

it("omits another account's pending purchase", () => {
  const ownPurchase = { userId: 'user-1', productId: 'gold', purchaseToken: 'token-1' };
  const otherPurchase = { userId: 'user-2', productId: 'gold', purchaseToken: 'token-2' };

  const purchases = selectPendingPurchases({
    deviceValues: { pendingPurchases: [otherPurchase, ownPurchase] },
    offlineCache: { user: { id: 'user-1' } },
  });

  expect(purchases).toEqual([ownPurchase]);
});
