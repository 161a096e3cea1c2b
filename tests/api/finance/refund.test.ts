import { loseResponse } from '@gadeuk/dev-server/fakes/fake-payment-gateway-faults';
import { expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import {
  createTestCoupon,
  createTestMembershipCard,
  grantTestPoints,
} from '../../support/fixtures';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
  getTestOrder,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Charges 42,800 won, spends all 1,000 points and earns 214. */
async function createCapturedOrder() {
  const { user, station } = await createUserAndStation(server);
  await createTestMembershipCard(server, user.id);
  await createTestCoupon(server, user.id);
  await grantTestPoints(server, user.id, 1_000);
  const order = await createTestOrder(user, station, { pointsToRedeem: 1_000 });
  await completeTestOrder(station, order);
  await server.runJobs();
  return { user, station, order };
}

function sendRefund(order: { id: string }, query = '') {
  return server.operator.post(`/operator/orders/${order.id}/refund${query}`, { reason: '혼유' });
}

it('refunds the whole charge', async () => {
  const { user, order } = await createCapturedOrder();

  await sendRefund(order);
  await server.runJobs();

  expect((await getTestOrder(user, order)).paymentStatus).toBe('refunded');
  expect(await server.paymentGateway.listPayments()).toMatchObject([{ refundedAmount: 42_800 }]);
});

it('keeps paymentStatus captured until the gateway confirms the refund', async () => {
  const { user, order } = await createCapturedOrder();
  server.paymentGateway.faults.failNextCall('refundPayment', loseResponse);

  await sendRefund(order);
  await server.runJobs();

  expect(await getTestOrder(user, order)).toMatchObject({
    paymentStatus: 'captured',
    refundedAt: '2027-01-08T00:00:00.000Z',
  });
});

it('restores the discounts and reverses the earned points', async () => {
  const { user, order } = await createCapturedOrder();

  await sendRefund(order);

  expect((await user.api.get('/benefits')).body).toMatchObject({
    remainingCardBenefit: 100_000,
    coupons: [{ remaining: 1 }],
    pointBalance: 1_000,
  });
});

it('reverses earned points only down to a balance of 0', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order);
  await completeTestOrder(station, await createTestOrder(user, station, { pointsToRedeem: 243 }), {
    litres: 3,
  });
  await server.runJobs();

  await sendRefund(order);

  expect((await user.api.get('/benefits')).body.pointBalance).toBe(0);
});

it('does not reverse points that an active order has reserved', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order);
  await server.runJobs();
  const activeOrder = await createTestOrder(user, station, { pointsToRedeem: 243 });
  await sendRefund(order);

  const receipt = await completeTestOrder(station, activeOrder);

  expect(receipt.discountLines[0]).toMatchObject({ source: 'points', amount: 243 });
});

it('accepts one of three concurrent refunds', async () => {
  const { order } = await createCapturedOrder();

  const responses = await sendConcurrently(3, () => sendRefund(order));

  expect(getSortedStatuses(responses)).toEqual([200, 409, 409]);
});

it('returns 409 for an order that awaits capture', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order);

  const response = await sendRefund(order);

  expect(response.body).toMatchObject({ status: 409, code: 'invalid_payment_status' });
});

it('refunds the order of a deleted account without giving it points', async () => {
  const { user, order } = await createCapturedOrder();
  await user.api.delete('/me');

  await sendRefund(order);
  await server.runJobs();

  expect(await server.paymentGateway.listPayments()).toMatchObject([{ refundedAmount: 42_800 }]);
  expect(await server.database.selectFrom('pointEntries').selectAll().execute()).toEqual([]);
});

it('changes nothing in a dry run', async () => {
  const { user, order } = await createCapturedOrder();

  const response = await sendRefund(order, '?dryRun=true');
  await server.runJobs();

  expect(response.status).toBe(200);
  expect((await user.api.get('/benefits')).body.pointBalance).toBe(214);
  expect(await server.paymentGateway.listPayments()).toMatchObject([{ refundedAmount: 0 }]);
});
