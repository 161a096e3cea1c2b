export interface BillingProduct {
  productId: string;
  /** The store's price, in won. */
  price: number;
}

export type PurchaseResult =
  | { status: 'purchased'; purchaseToken: string }
  | { status: 'cancelled' | 'failed' | 'unavailable' };

/** The app store's billing. */
export interface Billing {
  /** Empty when the store is unavailable. */
  products(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
}
