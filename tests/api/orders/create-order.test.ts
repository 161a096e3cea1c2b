import { expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import { createTestPaymentMethod, createTestStation, createTestUser } from '../../support/fixtures';
import {
  buildOrderRequest,
  createTestOrder,
  createUserAndStation,
  getTestOrder,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('returns 201 with a 6-digit code that is valid for 30 minutes', async () => {
  const { user, station } = await createUserAndStation(server);

  const response = await user.api.post('/orders', buildOrderRequest(station));

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    status: 'reserved',
    paymentStatus: 'authorized',
    reservationCode: expect.stringMatching(/^\d{6}$/),
    estimatedCharge: 49_091,
    charged: null,
    createdAt: '2027-01-08T00:00:00.000Z',
    expiresAt: '2027-01-08T00:30:00.000Z',
  });
});

it('authorizes the requested amount once', async () => {
  const { user, station } = await createUserAndStation(server);

  await createTestOrder(user, station);

  const ledger = await server.anonymous.get(`/dev/payments?userId=${user.id}`);
  expect(ledger.body.items).toMatchObject([
    { status: 'authorized', authorizedAmount: 50_000, capturedAmount: 0 },
  ]);
});

it('returns the same order as GET /orders/:id', async () => {
  const { user, station } = await createUserAndStation(server);

  const order = await createTestOrder(user, station);

  expect(await getTestOrder(user, order)).toEqual(order);
});

it('returns its own order to each of three concurrent polls', async () => {
  const contexts = await Promise.all([1, 2, 3].map(() => createUserAndStation(server)));
  const orders = await Promise.all(
    contexts.map(({ user, station }) => createTestOrder(user, station)),
  );

  const polledOrders = await Promise.all(
    contexts.map(({ user }, index) => getTestOrder(user, orders[index]!)),
  );

  expect(polledOrders).toEqual(orders);
});

it("returns 404 for another user's order", async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  const otherUser = await createTestUser(server);

  const response = await otherUser.api.get(`/orders/${order.id}`);

  expect(response.status).toBe(404);
});

it.each([
  [{ stationId: 'unknown' }, 404, 'not_found'],
  [{ fuelType: 'lpg' }, 422, 'fuel_type_unavailable'],
  [{ pointsToRedeem: 1 }, 422, 'insufficient_points'],
  [{ expectedUnitPrice: 1649 }, 409, 'quote_changed'],
  [{ expectedCharge: 49_090 }, 409, 'quote_changed'],
])('refuses %o with %i %s before it calls the gateway', async (fields, status, code) => {
  const { user, station } = await createUserAndStation(server);

  const response = await user.api.post('/orders', buildOrderRequest(station, fields));

  expect(response.body).toMatchObject({ status, code });
  expect(await server.paymentGateway.listPayments()).toEqual([]);
});

it('accepts a price and a charge that are lower than expected', async () => {
  const { user, station } = await createUserAndStation(server);

  const order = await createTestOrder(user, station, {
    expectedUnitPrice: 1700,
    expectedCharge: 49_200,
  });

  expect(order.estimatedCharge).toBe(49_091);
});

it('returns 422 for a suspended station', async () => {
  const { user } = await createUserAndStation(server);
  const station = await createTestStation(server, { isSuspended: true });

  const response = await user.api.post('/orders', buildOrderRequest(station));

  expect(response.body).toMatchObject({ status: 422, code: 'station_unavailable' });
});

it('returns 422 for a station without an active POS key', async () => {
  const { user, station } = await createUserAndStation(server);
  await server.database.updateTable('posKeys').set({ revokedAt: server.clock.getTime() }).execute();

  const response = await user.api.post('/orders', buildOrderRequest(station));

  expect(response.body).toMatchObject({ status: 422, code: 'station_unavailable' });
});

it('returns 422 for a user without a payment method', async () => {
  const user = await createTestUser(server);
  const station = await createTestStation(server);

  const response = await user.api.post('/orders', buildOrderRequest(station));

  expect(response.body).toMatchObject({ status: 422, code: 'payment_method_required' });
});

it('pays with paymentMethodId in place of the default', async () => {
  const { user, station } = await createUserAndStation(server, 'tok_card_declined');
  const card = await createTestPaymentMethod(server, user.id, { isDefault: false, last4: '7777' });

  const order = await createTestOrder(user, station, { paymentMethodId: card.id });

  expect(order.paymentMethod.last4).toBe('7777');
});

it("returns 404 for another user's paymentMethodId", async () => {
  const { user, station } = await createUserAndStation(server);
  const { paymentMethod } = await createUserAndStation(server);

  const response = await user.api.post(
    '/orders',
    buildOrderRequest(station, { paymentMethodId: paymentMethod.id }),
  );

  expect(response.status).toBe(404);
});

it('returns 409 with the ID of the reserved order', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);

  const response = await user.api.post('/orders', buildOrderRequest(station));

  expect(response.body).toMatchObject({
    status: 409,
    code: 'active_order_exists',
    orderId: order.id,
  });
});

it('accepts an order while another is fueling', async () => {
  const { user, station } = await createUserAndStation(server);
  await startTestFueling(station, await createTestOrder(user, station));

  const response = await user.api.post('/orders', buildOrderRequest(station));

  expect(response.status).toBe(201);
});

it('replaces and voids an expired order before the expiry job has run', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestOrder(user, station);
  server.clock.advanceSeconds(30 * 60);

  await createTestOrder(user, station);

  await server.runJobs();
  expect(await server.paymentGateway.listPayments()).toMatchObject([
    { status: 'voided' },
    { status: 'authorized' },
  ]);
});

it('authorizes one of eight concurrent orders', async () => {
  const { user, station } = await createUserAndStation(server);

  const responses = await sendConcurrently(8, () =>
    user.api.post('/orders', buildOrderRequest(station)),
  );

  expect(getSortedStatuses(responses)).toEqual([201, ...Array(7).fill(409)]);
  expect(await server.paymentGateway.listPayments()).toHaveLength(1);
});

it('sets defaultFuelType at the first order', async () => {
  const { user, station } = await createUserAndStation(server);

  await createTestOrder(user, station, { fuelType: 'diesel' });

  expect((await user.api.get('/settings')).body.defaultFuelType).toBe('diesel');
});

it('keeps a defaultFuelType that the user chose', async () => {
  const { user, station } = await createUserAndStation(server);
  await user.api.patch('/settings', { defaultFuelType: 'premium' });

  await createTestOrder(user, station, { fuelType: 'diesel' });

  expect((await user.api.get('/settings')).body.defaultFuelType).toBe('premium');
});
