import type { CardCredentials } from '@gadeuk/contracts/cards';
import type { TestServer } from '../../support/test-server';

export const GOLD_PRODUCT = {
  tier: 'Gold',
  price: 39_000,
  discountPerLitre: 60,
  totalBenefit: 100_000,
  validityMonths: 12,
};

export function publishGoldProduct(server: TestServer, fields = {}) {
  return server.operator.put('/operator/card-products/gold', { ...GOLD_PRODUCT, ...fields });
}

/** The number and PIN of an unlinked Gold card. */
export async function issueGoldCard(server: TestServer, productFields = {}) {
  await publishGoldProduct(server, productFields);
  const response = await server.operator.post('/operator/cards', {
    productId: 'gold',
    cardCount: 1,
  });
  return response.body.items[0] as CardCredentials;
}

export function buildWrongCredentials({ number, pin }: CardCredentials) {
  return { number, pin: pin === '000000' ? '111111' : '000000' };
}

/** The body of `POST /cards/buy` for a paid Gold card. */
export async function createGoldPurchase(server: TestServer, productFields = {}) {
  await publishGoldProduct(server, productFields);
  const response = await server.anonymous.post('/dev/purchases', { productId: 'gold' });
  return { productId: 'gold', purchaseToken: response.body.purchaseToken };
}
