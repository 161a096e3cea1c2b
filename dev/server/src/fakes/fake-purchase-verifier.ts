import { randomUUID } from 'node:crypto';
import type {
  Purchase,
  PurchaseVerdict,
  PurchaseVerifier,
} from '@gadeuk/server/modules/cards/purchase-verifier';

/** A token names its product, so it stays valid across restarts of the dev server. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  isAvailable = true;

  createPurchaseToken(productId: string): string {
    return `fake-purchase/${productId}/${randomUUID()}`;
  }

  verifyPurchase({ productId, purchaseToken }: Purchase): Promise<PurchaseVerdict> {
    if (!this.isAvailable) return Promise.resolve('storeUnavailable');
    return Promise.resolve(
      purchaseToken.startsWith(`fake-purchase/${productId}/`) ? 'valid' : 'invalid',
    );
  }
}
