import { expect, it } from 'vitest';
import { createTestPaymentMethod, createTestStation, createTestUser } from '../../support/fixtures';
import { completeTestOrder, createTestOrder } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** 0.01 degrees of latitude are 1,112 m. */
const PATH = '/recommendations?lat=37.5&lng=127';
const DAY_SECONDS = 24 * 60 * 60;

function createStationAt(lat: number, columns = {}) {
  return createTestStation(server, { lat, lng: 127, ...columns });
}

async function createUserWithOrders(
  station: Awaited<ReturnType<typeof createTestStation>>,
  orderCount: number,
  fuelType = 'gasoline',
) {
  const user = await createTestUser(server);
  await createTestPaymentMethod(server, user.id);
  for (let index = 0; index < orderCount; index += 1) {
    await completeTestOrder(station, await createTestOrder(user, station, { fuelType }));
  }
  return user;
}

it('returns the nearest stations to a user with 2 completed orders', async () => {
  await createStationAt(37.51, { id: 'near' });
  const user = await createUserWithOrders(await createStationAt(37.52, { id: 'visited' }), 2);

  const response = await user.api.get(PATH);

  expect(response.body).toMatchObject({
    mode: 'nearest',
    items: [{ id: 'near' }, { id: 'visited' }],
  });
});

it('does not count a cancelled order', async () => {
  const station = await createStationAt(37.51);
  const user = await createUserWithOrders(station, 2);
  const order = await createTestOrder(user, station);
  await user.api.post(`/orders/${order.id}/cancel`);

  const response = await user.api.get(PATH);

  expect(response.body.mode).toBe('nearest');
});

it('ranks by score, with a reason, for a user with 3 completed orders', async () => {
  await createStationAt(37.51, { id: 'cheap', prices: { gasoline: 1600 } });
  const user = await createUserWithOrders(await createStationAt(37.52, { id: 'visited' }), 3);

  const response = await user.api.get(PATH);

  expect(response.body).toMatchObject({
    mode: 'personalized',
    items: [
      { id: 'visited', score: 0.65552, reason: { type: 'visited', visitCount: 3, orderCount: 3 } },
      { id: 'cheap', score: 0.47776, reason: { type: 'lowestPrice' } },
    ],
  });
});

it('ranks by effective price, not by pump price', async () => {
  await createStationAt(37.51, { id: 'cheap', prices: { gasoline: 1600 } });
  await createStationAt(37.51, {
    id: 'discounted',
    prices: { gasoline: 1650 },
    memberDiscountPerLitre: 100,
  });
  const user = await createUserWithOrders(await createStationAt(37.52, { id: 'visited' }), 3);

  const response = await user.api.get(PATH);

  expect(response.body.items).toMatchObject([
    { id: 'visited' },
    { id: 'discounted' },
    { id: 'cheap' },
  ]);
});

it('gives no visit share to orders older than 90 days', async () => {
  const user = await createUserWithOrders(await createStationAt(37.5), 3);
  server.clock.advanceSeconds(60 * DAY_SECONDS);
  // This request keeps the session active.
  await user.api.get('/me');
  server.clock.advanceSeconds(31 * DAY_SECONDS);

  const response = await user.api.get(PATH);

  expect(response.body).toMatchObject({ mode: 'personalized', items: [{ score: 0.5 }] });
});

it.each([
  { distanceKm: 29, lat: 37.76, isCandidate: true },
  { distanceKm: 31, lat: 37.78, isCandidate: false },
])(
  'beyond the 30 nearest, a visited station at $distanceKm km is a candidate: $isCandidate',
  async ({ lat, isCandidate }) => {
    await Promise.all(Array.from({ length: 30 }, () => createStationAt(37.51)));
    const user = await createUserWithOrders(await createStationAt(lat, { id: 'visited' }), 3);

    const response = await user.api.get(PATH);

    expect(response.body.items[0].id === 'visited').toBe(isCandidate);
  },
);

it('omits a visited station that no longer accepts orders', async () => {
  const station = await createStationAt(37.51);
  const user = await createUserWithOrders(station, 3);
  await server.operator.patch(`/operator/stations/${station.id}`, { isSuspended: true });

  const response = await user.api.get(PATH);

  expect(response.body.items).toEqual([]);
});

it("omits a station that does not sell the user's default fuel", async () => {
  await createStationAt(37.51, { prices: { gasoline: 1650 } });
  await createStationAt(37.52, { id: 'lpg-station', prices: { lpg: 1000 } });
  const user = await createTestUser(server);
  await user.api.patch('/settings', { defaultFuelType: 'lpg' });

  const response = await user.api.get(PATH);

  expect(response.body).toMatchObject({ fuelType: 'lpg', items: [{ id: 'lpg-station' }] });
});

it('uses the fuel of the last completed order when no default is set', async () => {
  const user = await createUserWithOrders(await createStationAt(37.51), 1, 'diesel');

  const response = await user.api.get(PATH);

  expect(response.body.fuelType).toBe('diesel');
});
