import { PROVIDERS } from '@gadeuk/contracts/accounts';
import { type FuelOrder, sumDiscountLines } from '@gadeuk/contracts/orders';
import type { PaymentMethod } from '@gadeuk/contracts/payments';
import { dropDatabase } from '@gadeuk/dev-server/dev-database';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { buildOrderRequest } from '../../support/order-fixtures';
import { cloneDatabase } from '../../support/test-database';
import { type SeededServer, startSeededServer } from './seeded-server';

const ORDER_REQUEST = buildOrderRequest({ id: 'yeoksam-self' });

// Seeding takes seconds, so the tests share one server. A test that writes uses no Kakao login.
let databaseName: string;
let server: SeededServer;
let regular: ApiClient;

beforeAll(async () => {
  databaseName = await cloneDatabase(inject('templateDatabaseName'));
  server = await startSeededServer(databaseName);
  regular = await server.signIn('regular');
});

afterAll(async () => {
  await server.stopServer();
  await dropDatabase(databaseName);
});

async function listAllOrders(api: ApiClient, cursor?: string): Promise<FuelOrder[]> {
  const { body } = await api.get(cursor ? `/orders?cursor=${cursor}` : '/orders');
  return body.nextCursor
    ? [...body.items, ...(await listAllOrders(api, body.nextCursor))]
    : body.items;
}

describe('stations', () => {
  it("has yeoksam-self as the nearest to the preview's location", async () => {
    const { body } = await regular.get('/stations?lat=37.4979&lng=127.0325');

    expect(body.items[0]).toMatchObject({
      id: 'yeoksam-self',
      distanceMeters: 449,
      acceptsOrders: true,
    });
  });

  it('has a 30-day price history that ends at the current price', async () => {
    const { body } = await regular.get('/stations/yeoksam-self/price-history?fuel=gasoline');

    expect([body.items.at(0).price, body.items.at(-1).price]).toEqual([1_702, 1_650]);
  });
});

describe('the regular login', () => {
  it.each(PROVIDERS.filter((provider) => provider !== 'naver'))(
    'has its benefits under %s',
    async (provider) => {
      const api = await server.signIn('regular', provider);

      const { body } = await api.get('/benefits');

      expect(body).toMatchObject({
        pointBalance: 1_000,
        remainingCardBenefit: 70_000,
        washCouponCount: 3,
      });
      expect(body.coupons).toHaveLength(3);
    },
  );

  it('is quoted all four discount sources', async () => {
    const { body } = await regular.post('/orders/quote', {
      ...ORDER_REQUEST,
      pointsToRedeem: 1_000,
    });

    expect(body.discountLines).toMatchObject([
      { source: 'membership', amount: 1_818 },
      { source: 'coupon', amount: 3_030 },
      { source: 'points', amount: 1_000 },
      { source: 'memberOnly', amount: 909 },
    ]);
  });

  it('last ordered 50,000 won of gasoline at yeoksam-self', async () => {
    const { body } = await regular.get('/orders/summary');

    expect(body.lastCompletedOrder).toMatchObject({ ...ORDER_REQUEST, charged: 42_800 });
  });

  it('was charged the gross amount less the discounts on every completed order', async () => {
    const orders = (await listAllOrders(regular)).filter(({ status }) => status === 'completed');

    expect(orders).toHaveLength(33);
    for (const { charged, grossAmount, discountLines } of orders) {
      expect(charged).toBe(grossAmount! - sumDiscountLines(discountLines));
    }
  });

  it("has membership lines that add up to the cards' used benefit", async () => {
    const cards = await regular.get('/cards');
    const orders = await listAllOrders(regular);

    const membershipLines = orders
      .filter(({ paymentStatus }) => paymentStatus === 'captured')
      .flatMap(({ discountLines }) =>
        discountLines.filter(({ source }) => source === 'membership'),
      );
    expect(cards.body.items).toMatchObject([{ usedBenefit: 30_000 }, { usedBenefit: 30_000 }]);
    expect(sumDiscountLines(membershipLines)).toBe(60_000);
  });

  it('has payments that the gateway can refund', async () => {
    const api = await server.signIn('regular', 'naver');
    const { id } = (await api.get('/orders/summary')).body.lastCompletedOrder;

    await server.operator.post(`/operator/orders/${id}/refund`, { reason: '혼유 사고' });
    await server.anonymous.post('/dev/jobs/run');

    expect((await api.get(`/orders/${id}`)).body.paymentStatus).toBe('refunded');
  });
});

describe('the other logins', () => {
  it.each(PROVIDERS)('has basic as a basic member with consent under %s', async (provider) => {
    const api = await server.signIn('basic', provider);

    expect((await api.get('/me')).body).toMatchObject({
      memberLevel: 'basic',
      consents: { terms: true },
    });
  });

  it('gives full a coupon line and a member-only line', async () => {
    const api = await server.signIn('full', 'naver');

    const { body } = await api.post('/orders', ORDER_REQUEST);

    expect(body.discountLines).toMatchObject([
      { source: 'coupon', amount: 3_030 },
      { source: 'memberOnly', amount: 909 },
    ]);
  });

  it('declines the default card of declined', async () => {
    const api = await server.signIn('declined', 'naver');

    const { body } = await api.post('/orders', ORDER_REQUEST);

    expect(body).toMatchObject({ code: 'payment_declined', reason: 'insufficient_funds' });
  });

  it('approves the second card of declined', async () => {
    const api = await server.signIn('declined', 'payco');
    const { items } = (await api.get('/payment-methods')).body;
    const secondCard = items.find(({ isDefault }: PaymentMethod) => !isDefault);

    const { body } = await api.post('/orders', {
      ...ORDER_REQUEST,
      paymentMethodId: secondCard.id,
    });

    expect(body).toMatchObject({ status: 'reserved', paymentMethod: { last4: '1177' } });
  });

  it('gives a new account no benefits', async () => {
    const api = await server.signIn('new-account');

    expect((await api.get('/benefits')).body).toMatchObject({
      pointBalance: 0,
      coupons: [],
      remainingCardBenefit: 0,
      washCouponCount: 0,
    });
  });
});

describe('cards and events', () => {
  it.each([
    ['9410000000001003', '111111', { tier: 'Silver' }],
    ['9410000000002001', '222222', { tier: 'Gold' }],
    ['9410000000003009', '333333', { tier: 'Platinum' }],
    ['9410000000004007', '444444', { code: 'card_expired' }],
  ])('answers the registration of %s with PIN %s with %j', async (number, pin, expectedBody) => {
    const api = await server.signIn('declined', 'naver');

    expect((await api.post('/cards/register', { number, pin })).body).toMatchObject(expectedBody);
  });

  it.each([
    ['fill-up-week', 'active'],
    ['free-wash', 'active'],
    ['bonus-points', 'active'],
    ['road-trip', 'ended'],
  ])('has %s as an %s event with artwork', async (eventId, expectedStatus) => {
    const { body } = await regular.get(`/events/${eventId}`);

    const artwork = await server.anonymous.get(body.imageUrl);

    expect(body.status).toBe(expectedStatus);
    expect(artwork.headers['content-type']).toBe('image/svg+xml');
  });
});

describe('jobs and reports', () => {
  it('leaves the jobs no notification to send', async () => {
    await server.anonymous.post('/dev/jobs/run');

    expect((await regular.get('/notifications')).body.items).toHaveLength(5);
  });

  it('leaves nothing to reconcile', async () => {
    const { body } = await server.operator.get('/operator/reconciliation?from=2020-01-01');

    expect(body.items).toEqual([]);
  });
});
