import { expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { createGoldPurchase, GOLD_PRODUCT, publishGoldProduct } from './card-fixtures';

const server = setUpTestServer();

it("gives a basic member a card with the product's terms", async () => {
  const user = await createTestUser(server, { memberLevel: 'basic' });

  const response = await user.api.post('/cards/buy', await createGoldPurchase(server));

  expect(response).toMatchObject({
    status: 201,
    body: {
      tier: 'Gold',
      origin: 'purchased',
      expiry: '2028-01-07',
      discountPerLitre: 60,
      remainingBenefit: 100_000,
    },
  });
});

it('returns consent_required without the required consents', async () => {
  const user = await createTestUser(server, { consents: { terms: false } });

  const response = await user.api.post('/cards/buy', await createGoldPurchase(server));

  expect(response.body).toMatchObject({ status: 403, code: 'consent_required' });
});

it("returns purchase_invalid for another product's token", async () => {
  const user = await createTestUser(server);
  await publishGoldProduct(server);
  const purchaseToken = server.purchaseVerifier.createPurchaseToken('silver');

  const response = await user.api.post('/cards/buy', { productId: 'gold', purchaseToken });

  expect(response.body).toMatchObject({ status: 422, code: 'purchase_invalid' });
});

it('returns billing_unavailable while the store is unavailable', async () => {
  const user = await createTestUser(server);
  server.purchaseVerifier.isAvailable = false;

  const response = await user.api.post('/cards/buy', await createGoldPurchase(server));

  expect(response.body).toMatchObject({ status: 503, code: 'billing_unavailable' });
});

it('accepts a token that was refused while the store was unavailable', async () => {
  const user = await createTestUser(server);
  const purchase = await createGoldPurchase(server);
  server.purchaseVerifier.isAvailable = false;
  await user.api.post('/cards/buy', purchase);
  server.purchaseVerifier.isAvailable = true;

  const response = await user.api.post('/cards/buy', purchase);

  expect(response.status).toBe(201);
});

it('returns the same card for a repeated token without calling the store', async () => {
  const user = await createTestUser(server);
  const purchase = await createGoldPurchase(server);
  const firstResponse = await user.api.post('/cards/buy', purchase);
  server.purchaseVerifier.isAvailable = false;

  const secondResponse = await user.api.post('/cards/buy', purchase);

  expect(secondResponse).toMatchObject({ status: 201, body: firstResponse.body });
});

it('creates one card for concurrent requests with one token', async () => {
  const user = await createTestUser(server);
  const purchase = await createGoldPurchase(server);

  const responses = await sendConcurrently(4, () => user.api.post('/cards/buy', purchase));

  const cards = await user.api.get('/cards');
  expect(getSortedStatuses(responses)).toEqual([201, 201, 201, 201]);
  expect(cards.body.items).toHaveLength(1);
});

it("grants the card's wash coupons once for concurrent requests with one token", async () => {
  const user = await createTestUser(server);
  const purchase = await createGoldPurchase(server, { washCouponCount: 2 });

  await sendConcurrently(4, () => user.api.post('/cards/buy', purchase));

  const coupons = await user.api.get('/wash-coupons');
  expect(coupons.body.items).toMatchObject([{ validTo: '2028-01-07' }, { validTo: '2028-01-07' }]);
});

it('gives the card to one of two users who send one token concurrently', async () => {
  const users = [await createTestUser(server), await createTestUser(server)];
  const purchase = await createGoldPurchase(server);

  const responses = await Promise.all(users.map(({ api }) => api.post('/cards/buy', purchase)));

  expect(getSortedStatuses(responses)).toEqual([201, 422]);
});

it('returns purchase_invalid for a used token with another productId', async () => {
  const user = await createTestUser(server);
  const purchase = await createGoldPurchase(server);
  await user.api.post('/cards/buy', purchase);
  await server.operator.put('/operator/card-products/black', { ...GOLD_PRODUCT, tier: 'Black' });

  const response = await user.api.post('/cards/buy', { ...purchase, productId: 'black' });

  expect(response.body).toMatchObject({ status: 422, code: 'purchase_invalid' });
});

it("returns purchase_invalid for a deleted account's token", async () => {
  const deletedUser = await createTestUser(server);
  const purchase = await createGoldPurchase(server);
  await deletedUser.api.post('/cards/buy', purchase);
  await deletedUser.api.delete('/me');
  const user = await createTestUser(server);

  const response = await user.api.post('/cards/buy', purchase);

  expect(response.body).toMatchObject({ status: 422, code: 'purchase_invalid' });
});
