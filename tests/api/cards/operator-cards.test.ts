import type { CardCredentials } from '@gadeuk/contracts/cards';
import { hasValidLuhnChecksum } from '@gadeuk/contracts/luhn';
import { expect, it } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { GOLD_PRODUCT, issueGoldCard, publishGoldProduct } from './card-fixtures';

const server = setUpTestServer();

it('lists products to a user, lowest price first', async () => {
  const user = await createTestUser(server);
  await publishGoldProduct(server, { price: 39_000 });
  await server.operator.put('/operator/card-products/silver', { ...GOLD_PRODUCT, price: 19_000 });

  const response = await user.api.get('/card-products');

  expect(response.body.items).toMatchObject([{ id: 'silver' }, { id: 'gold' }]);
});

it('replaces a product with the same ID', async () => {
  await publishGoldProduct(server, { price: 39_000, washCouponCount: 2 });

  await publishGoldProduct(server, { price: 42_000 });

  const products = await server.operator.get('/operator/card-products');
  expect(products.body.items).toMatchObject([{ id: 'gold', price: 42_000, washCouponCount: 0 }]);
});

it('saves no product in a dry run', async () => {
  const response = await server.operator.put(
    '/operator/card-products/gold?dryRun=true',
    GOLD_PRODUCT,
  );

  const products = await server.operator.get('/operator/card-products');
  expect(response.status).toBe(200);
  expect(products.body.items).toEqual([]);
});

it.each([
  ['tier', ' '],
  ['price', -1],
  ['totalBenefit', 2 ** 31],
  ['validityMonths', 0],
])('returns 400 for a product whose %s is %j', async (field, value) => {
  const response = await publishGoldProduct(server, { [field]: value });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});

it('issues distinct numbers that pass the Luhn check, across batches', async () => {
  await publishGoldProduct(server);

  const response = await server.operator.post('/operator/cards', {
    productId: 'gold',
    cardCount: 1_001,
  });

  const numbers = response.body.items.map(({ number }: CardCredentials) => number);
  expect(new Set(numbers.filter(hasValidLuhnChecksum)).size).toBe(1_001);
});

it('issues no card and shows no PIN in a dry run', async () => {
  await publishGoldProduct(server);

  const response = await server.operator.post('/operator/cards?dryRun=true', {
    productId: 'gold',
    cardCount: 3,
  });

  expect(response.body).toEqual({ cardCount: 3, items: [] });
  expect(await server.database.selectFrom('membershipCards').selectAll().execute()).toEqual([]);
});

it('returns 400 for more than 10,000 cards', async () => {
  const response = await server.operator.post('/operator/cards', {
    productId: 'gold',
    cardCount: 10_001,
  });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'cardCount' }] });
});

it('returns 404 for cards of an unknown product', async () => {
  const response = await server.operator.post('/operator/cards', {
    productId: 'gold',
    cardCount: 1,
  });

  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});

it("does not store the PIN in the card's row", async () => {
  const { pin } = await issueGoldCard(server);

  const row = await server.database
    .selectFrom('membershipCards')
    .selectAll()
    .executeTakeFirstOrThrow();

  expect(Object.values(row)).not.toContain(pin);
});

it('cannot verify a PIN without the hashSecret that it was stored with', async () => {
  const user = await createTestUser(server);
  const credentials = await issueGoldCard(server);
  server.config.hashSecret = 'another-secret';

  const response = await user.api.post('/cards/register', credentials);

  expect(response.body.code).toBe('card_credentials_invalid');
});
