import type { PurchaseVerifier } from '../modules/cards/purchase-verifier';

/** No store billing vendor is integrated, so no purchase can be approved. */
export const unavailablePurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: () => Promise.resolve('storeUnavailable'),
};
