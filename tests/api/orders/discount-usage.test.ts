import { expect, it } from 'vitest';
import {
  createTestCoupon,
  createTestMembershipCard,
  grantTestPoints,
} from '../../support/fixtures';
import {
  buildOrderRequest,
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** The order reserves 1,818 of 2,000 won of card benefit, the coupon and 1,000 of 1,500 points. */
async function createDiscountedOrder() {
  const { user, station } = await createUserAndStation(server);
  await createTestMembershipCard(server, user.id, { totalBenefit: 2_000 });
  await createTestCoupon(server, user.id);
  await grantTestPoints(server, user.id, 1_500);
  return { user, station, order: await createTestOrder(user, station, { pointsToRedeem: 1_000 }) };
}

const UNUSED_BENEFITS = {
  remainingCardBenefit: 2_000,
  coupons: [{ remaining: 1 }],
  pointBalance: 1_500,
};

it("reserves an active order's discounts against other quotes", async () => {
  const { user, station } = await createDiscountedOrder();

  const response = await user.api.post('/orders/quote', buildOrderRequest(station));

  expect(response.body).toMatchObject({
    discountLines: [{ source: 'membership', amount: 182 }, { source: 'memberOnly' }],
    pointBalance: 500,
  });
});

it("keeps a fueling order's discounts reserved after expiresAt", async () => {
  const { user, station, order } = await createDiscountedOrder();
  await startTestFueling(station, order);

  server.clock.advanceSeconds(31 * 60);

  expect((await user.api.get('/benefits')).body).toMatchObject({
    remainingCardBenefit: 182,
    coupons: [],
    pointBalance: 500,
  });
});

it('reserves only one use of a coupon that has two', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestCoupon(server, user.id, { remaining: 2 });
  await createTestOrder(user, station);

  const response = await user.api.post('/orders/quote', buildOrderRequest(station));

  expect(response.body.discountLines[0]).toMatchObject({ source: 'coupon', amount: 3_030 });
});

it('consumes the final lines and adds the earned points at completion', async () => {
  const { user, station, order } = await createDiscountedOrder();

  await completeTestOrder(station, order);

  expect((await user.api.get('/benefits')).body).toMatchObject({
    remainingCardBenefit: 200,
    coupons: [],
    pointBalance: 714,
  });
});

it('consumes nothing at cancellation', async () => {
  const { user, order } = await createDiscountedOrder();

  await user.api.post(`/orders/${order.id}/cancel`);

  expect((await user.api.get('/benefits')).body).toMatchObject(UNUSED_BENEFITS);
});

it('consumes nothing at expiry', async () => {
  const { user } = await createDiscountedOrder();

  server.clock.advanceSeconds(30 * 60);

  expect((await user.api.get('/benefits')).body).toMatchObject(UNUSED_BENEFITS);
});

it('consumes nothing for zero litres', async () => {
  const { user, station, order } = await createDiscountedOrder();

  await completeTestOrder(station, order, { litres: 0 });

  expect((await user.api.get('/benefits')).body).toMatchObject(UNUSED_BENEFITS);
});

it.each([
  [3, 2],
  [null, null],
])('changes the remaining uses of a coupon from %s to %s', async (remaining, expected) => {
  const { user, station } = await createUserAndStation(server);
  await createTestCoupon(server, user.id, { remaining });

  await completeTestOrder(station, await createTestOrder(user, station));

  expect((await user.api.get('/benefits')).body.coupons).toMatchObject([{ remaining: expected }]);
});

it('applies a coupon that expired at midnight between the order and its completion', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestCoupon(server, user.id, { validTo: '2027-01-08' });
  server.clock.setTime('2027-01-08T23:55:00+09:00');
  const order = await createTestOrder(user, station);
  server.clock.advanceSeconds(10 * 60);

  const receipt = await completeTestOrder(station, order);

  expect(receipt.discountLines[0]).toMatchObject({ source: 'coupon', amount: 3_000 });
});

/** The full tank is quoted with the large coupon, and 30 litres qualify only for the small one. */
async function startFullTankWithTwoCoupons() {
  const { user, station } = await createUserAndStation(server);
  await createTestCoupon(server, user.id, {
    title: 'large',
    type: 'fixed',
    value: 9_000,
    minSpend: 100_000,
  });
  await createTestCoupon(server, user.id, { title: 'small', type: 'fixed', value: 2_000 });
  const fullTankOrder = await createTestOrder(user, station, { fullTank: true });
  await startTestFueling(station, fullTankOrder);
  return { user, station, fullTankOrder };
}

it('applies a card that expired at midnight between the order and its completion', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestMembershipCard(server, user.id, { expiry: '2027-01-08' });
  server.clock.setTime('2027-01-08T23:55:00+09:00');
  const order = await createTestOrder(user, station);
  server.clock.advanceSeconds(10 * 60);

  const receipt = await completeTestOrder(station, order);

  expect(receipt.discountLines[0]).toMatchObject({ source: 'membership', amount: 1_800 });
});

it('selects the best coupon again at completion', async () => {
  const { station, fullTankOrder } = await startFullTankWithTwoCoupons();

  const receipt = await completeTestOrder(station, fullTankOrder);

  expect(receipt.discountLines[0]).toMatchObject({ title: 'small', amount: 2_000 });
});

it('does not select a coupon that another order has reserved', async () => {
  const { user, station, fullTankOrder } = await startFullTankWithTwoCoupons();
  await createTestOrder(user, station);

  const receipt = await completeTestOrder(station, fullTankOrder);

  expect(receipt.discountLines).toMatchObject([{ source: 'memberOnly' }]);
});

async function sendOrderWhileItsCouponIsConsumed(fields: Record<string, unknown>) {
  const { user, station, fullTankOrder } = await startFullTankWithTwoCoupons();
  const pause = server.paymentGateway.faults.pauseNextCall('authorizePayment', 'after');
  const request = user.api.post('/orders', buildOrderRequest(station, fields));
  const { resumeCall } = await pause;
  await completeTestOrder(station, fullTankOrder);
  resumeCall();
  return request;
}

it('returns 409 and voids when the expected charge rises during the authorization', async () => {
  const response = await sendOrderWhileItsCouponIsConsumed({ expectedCharge: 47_091 });

  await server.runJobs();
  expect(response.body).toMatchObject({ status: 409, code: 'quote_changed' });
  expect(await server.paymentGateway.listPayments()).toMatchObject([
    { status: 'captured' },
    { status: 'voided' },
  ]);
});

it('omits a coupon that was consumed during the authorization', async () => {
  const response = await sendOrderWhileItsCouponIsConsumed({});

  expect(response.body).toMatchObject({
    discountLines: [{ source: 'memberOnly' }],
    estimatedCharge: 49_091,
  });
});
