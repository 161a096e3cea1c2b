import { expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import {
  createTestCoupon,
  createTestMembershipCard,
  createTestStation,
  grantTestPoints,
} from '../../support/fixtures';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
  getTestOrder,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const COMPLETION = { litres: 30, unitPrice: 1650 };

it('charges the dispensed litres less all four discounts', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestMembershipCard(server, user.id);
  await createTestCoupon(server, user.id);
  await grantTestPoints(server, user.id, 1_000);
  const order = await createTestOrder(user, station, { pointsToRedeem: 1_000 });

  await completeTestOrder(station, order, COMPLETION);

  expect(await getTestOrder(user, order)).toMatchObject({
    status: 'completed',
    reservationCode: null,
    litres: 30,
    unitPrice: 1650,
    grossAmount: 49_500,
    discountLines: [{ amount: 1_800 }, { amount: 3_000 }, { amount: 1_000 }, { amount: 900 }],
    charged: 42_800,
    pointsEarned: 214,
  });
});

it('returns no ID of the user, the payment method or a card to the POS', async () => {
  const { user, station, paymentMethod } = await createUserAndStation(server);
  const card = await createTestMembershipCard(server, user.id);

  const receipt = await completeTestOrder(station, await createTestOrder(user, station));

  expect(JSON.stringify(receipt)).not.toMatch(
    new RegExp(`${user.id}|${paymentMethod.id}|${card.id}`),
  );
});

it('caps the charge at the authorization and returns the shortfall', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);

  const receipt = await completeTestOrder(station, order, { litres: 40 });

  expect(receipt).toMatchObject({ grossAmount: 66_000, charged: 50_000, shortfallAmount: 14_800 });
});

it('voids the authorization for zero litres', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order, { litres: 0 });

  await server.runJobs();

  expect(await getTestOrder(user, order)).toMatchObject({
    status: 'completed',
    charged: 0,
    paymentStatus: 'voided',
  });
});

it('voids the authorization when points pay for everything', async () => {
  const { user, station } = await createUserAndStation(server);
  await grantTestPoints(server, user.id, 50_000);
  await completeTestOrder(
    station,
    await createTestOrder(user, station, { pointsToRedeem: 50_000 }),
  );

  await server.runJobs();

  expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'voided' }]);
});

it('applies the member discount that the station had at createdAt', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await server.database.updateTable('stations').set({ memberDiscountPerLitre: 5 }).execute();

  const receipt = await completeTestOrder(station, order);

  expect(receipt.discountLines).toMatchObject([{ source: 'memberOnly', amount: 900 }]);
});

it('returns the same receipt when repeated', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  const receipt = await completeTestOrder(station, order, COMPLETION);
  server.clock.advanceSeconds(60);
  await server.runJobs();

  const response = await station.pos.post(`/orders/${order.id}/complete`, COMPLETION);

  expect(response.body).toEqual(receipt);
});

it('earns points once for four concurrent completions', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await startTestFueling(station, order);

  const responses = await sendConcurrently(4, () =>
    station.pos.post(`/orders/${order.id}/complete`, COMPLETION),
  );

  expect(getSortedStatuses(responses)).toEqual([200, 200, 200, 200]);
  expect((await user.api.get('/benefits')).body.pointBalance).toBe(243);
});

it.each([{ litres: 30.001 }, { unitPrice: 1651 }])(
  'returns 409 when repeated with %o',
  async (fields) => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);
    await completeTestOrder(station, order, COMPLETION);

    const response = await station.pos.post(`/orders/${order.id}/complete`, {
      ...COMPLETION,
      ...fields,
    });

    expect(response.body).toMatchObject({ status: 409, code: 'completion_mismatch' });
  },
);

it('returns 409 when the order status is reserved', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);

  const response = await station.pos.post(`/orders/${order.id}/complete`, COMPLETION);

  expect(response.body).toMatchObject({ status: 409, code: 'invalid_order_status' });
});

it('returns 404 for the order of another station', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await startTestFueling(station, order);
  const otherStation = await createTestStation(server);

  const response = await otherStation.pos.post(`/orders/${order.id}/complete`, COMPLETION);

  expect(response.status).toBe(404);
});

it.each([
  ['litres', -1],
  ['litres', 1000.001],
  ['litres', 30.0005],
  ['litres', ''],
  ['unitPrice', 99],
  ['unitPrice', 10_001],
  ['unitPrice', 1650.5],
])('returns 400 when %s is %j', async (field, value) => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);

  const response = await station.pos.post(`/orders/${order.id}/complete`, {
    ...COMPLETION,
    [field]: value,
  });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});
