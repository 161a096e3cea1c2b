import { expect, it } from 'vitest';
import {
  createTestCoupon,
  createTestMembershipCard,
  createTestStation,
  createTestUser,
  grantTestPoints,
} from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('applies the card, the coupon and the member discount, but not points', async () => {
  const user = await createTestUser(server);
  await createTestMembershipCard(server, user.id, { discountPerLitre: 60 });
  await createTestCoupon(server, user.id, { type: 'perLitre', value: 100 });
  await grantTestPoints(server, user.id, 5_000);
  await createTestStation(server, {
    prices: { gasoline: 1650, diesel: 1540 },
    memberDiscountPerLitre: 30,
  });

  const response = await user.api.get('/stations');

  expect(response.body.items[0].effectivePrices).toEqual({ gasoline: 1460, diesel: 1350 });
});

it('gives a basic member no member discount', async () => {
  const user = await createTestUser(server, { memberLevel: 'basic' });
  const station = await createTestStation(server, { prices: { gasoline: 1650 } });

  const response = await user.api.get(`/stations/${station.id}`);

  expect(response.body.effectivePrices).toEqual({ gasoline: 1650 });
});

it('gives each of several concurrent users their own price', async () => {
  const station = await createTestStation(server, {
    prices: { gasoline: 1650 },
    memberDiscountPerLitre: 0,
  });
  const users = await Promise.all(
    [10, 20, 30, 40].map(async (discountPerLitre) => {
      const user = await createTestUser(server);
      await createTestMembershipCard(server, user.id, { discountPerLitre });
      return user;
    }),
  );

  // Injected requests arrive in one event loop iteration, so they share their queries.
  const responses = await Promise.all(
    users.map(({ token }) =>
      server.fastify.inject({
        url: `/stations/${station.id}`,
        headers: { authorization: `Bearer ${token}` },
      }),
    ),
  );

  const prices = responses.map((response) => response.json().effectivePrices.gasoline);
  expect(prices).toEqual([1640, 1630, 1620, 1610]);
});

it('lists a suspended station with its pump price only', async () => {
  const user = await createTestUser(server);
  await createTestStation(server, { isSuspended: true });

  const [station] = (await user.api.get('/stations')).body.items;

  expect(station).toMatchObject({ acceptsOrders: false, prices: { gasoline: 1650 } });
  expect(station.effectivePrices).toEqual({});
});

it('returns 404 for an unknown station', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/stations/unknown');

  expect(response.status).toBe(404);
});
