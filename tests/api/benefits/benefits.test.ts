import { expect, it } from 'vitest';
import {
  createTestCoupon,
  createTestMembershipCard,
  createTestUser,
  createTestWashCoupon,
  grantTestPoints,
} from '../../support/fixtures';
import { createTestOrder, createUserAndStation } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('returns no benefits for a new user', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/benefits');

  expect(response.body).toEqual({
    pointBalance: 0,
    coupons: [],
    remainingCardBenefit: 0,
    washCouponCount: 0,
  });
});

it('lists the coupons that are usable today, earliest validTo first', async () => {
  const user = await createTestUser(server);
  await createTestCoupon(server, user.id, { title: 'unlimited', remaining: null });
  await createTestCoupon(server, user.id, { title: 'last day', validTo: '2027-01-08' });
  await createTestCoupon(server, user.id, { title: 'expired', validTo: '2027-01-07' });
  await createTestCoupon(server, user.id, { title: 'not started', validFrom: '2027-01-09' });
  await createTestCoupon(server, user.id, { title: 'used', remaining: 0 });

  const response = await user.api.get('/benefits');

  expect(response.body.coupons).toMatchObject([{ title: 'last day' }, { title: 'unlimited' }]);
});

it('sums the remaining benefit of unexpired cards', async () => {
  const user = await createTestUser(server);
  await createTestMembershipCard(server, user.id, { totalBenefit: 100_000, usedBenefit: 30_000 });
  await createTestMembershipCard(server, user.id, { totalBenefit: 5_000 });
  await createTestMembershipCard(server, user.id, { expiry: '2027-01-07' });

  const response = await user.api.get('/benefits');

  expect(response.body.remainingCardBenefit).toBe(75_000);
});

it('counts only available wash coupons', async () => {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id, { validTo: '2027-01-07' });
  await createTestWashCoupon(server, user.id);
  await createTestWashCoupon(server, user.id);
  await user.api.post('/wash-vouchers');

  const response = await user.api.get('/benefits');

  expect(response.body.washCouponCount).toBe(1);
});

it('excludes the discounts that an active order has reserved', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestCoupon(server, user.id);
  await grantTestPoints(server, user.id, 1_000);
  await createTestOrder(user, station, { pointsToRedeem: 400 });

  const response = await user.api.get('/benefits');

  expect(response.body).toMatchObject({ pointBalance: 600, coupons: [] });
});
