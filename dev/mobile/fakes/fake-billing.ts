import type { CardProduct } from '@gadeuk/contracts/cards';
import type { List } from '@gadeuk/contracts/primitives';
import type { Billing, BillingProduct, PurchaseResult } from '@/services/billing';
import type { Services } from '@/services/services';

/** A store that sells the dev server's card products, and charges nothing. */
export class FakeBilling implements Billing {
  outcome: PurchaseResult['status'] = 'purchased';

  constructor(private readonly server: Pick<Services, 'apiBaseUrl' | 'fetch'>) {}

  async products(): Promise<BillingProduct[]> {
    if (this.outcome === 'unavailable') return [];
    const response = await this.server.fetch(`${this.server.apiBaseUrl}/operator/card-products`, {
      headers: { authorization: 'Bearer dev-operator-key' },
    });
    const { items }: List<CardProduct> = await response.json();
    return items.map(({ id, price }) => ({ productId: id, price }));
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    if (this.outcome !== 'purchased') return { status: this.outcome };
    const response = await this.server.fetch(`${this.server.apiBaseUrl}/dev/purchases`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ productId }),
    });
    const { purchaseToken }: { purchaseToken: string } = await response.json();
    return { status: 'purchased', purchaseToken };
  }
}
