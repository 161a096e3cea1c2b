export interface Purchase {
  productId: string;
  purchaseToken: string;
}

export type PurchaseVerdict = 'valid' | 'invalid' | 'storeUnavailable';

/** Asks the app store whether `purchaseToken` is a paid purchase of `productId`. */
export interface PurchaseVerifier {
  verifyPurchase(purchase: Purchase): Promise<PurchaseVerdict>;
}
