import { expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import { createTestUser, createTestWashCoupon } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('lists wash coupons by expiry with their statuses', async () => {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id, { validTo: '2027-01-28' });
  await createTestWashCoupon(server, user.id, { validTo: '2027-01-07' });
  await createTestWashCoupon(server, user.id, { validTo: '2027-01-08' });
  await user.api.post('/wash-vouchers');

  const response = await user.api.get('/wash-coupons');

  expect(response.body.items).toMatchObject([
    { validTo: '2027-01-07', status: 'expired' },
    { validTo: '2027-01-08', status: 'issued' },
    { validTo: '2027-01-28', status: 'available' },
  ]);
});

it('uses the coupon that expires in 3 days before the one that expires in 20', async () => {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id, { validTo: '2027-01-28' });
  const coupon = await createTestWashCoupon(server, user.id, { validTo: '2027-01-11' });

  const response = await user.api.post('/wash-vouchers');

  expect(response).toMatchObject({ status: 201, body: { couponId: coupon.id } });
});

it('uses the oldest of two coupons with the same validTo', async () => {
  const user = await createTestUser(server);
  const oldestCoupon = await createTestWashCoupon(server, user.id);
  await createTestWashCoupon(server, user.id);

  const response = await user.api.post('/wash-vouchers');

  expect(response.body.couponId).toBe(oldestCoupon.id);
});

it('issues a 12-digit voucher that is valid until the end of the day in Seoul', async () => {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id, { title: '프리미엄 세차' });
  server.clock.setTime('2027-01-09T00:30:00+09:00');

  const response = await user.api.post('/wash-vouchers');

  expect(response.body).toMatchObject({
    title: '프리미엄 세차',
    code: expect.stringMatching(/^\d{12}$/),
    status: 'issued',
    validTo: '2027-01-09T14:59:59.999Z',
  });
});

it('returns no_wash_coupon when the only coupon has expired', async () => {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id, { validTo: '2027-01-07' });

  const response = await user.api.post('/wash-vouchers');

  expect(response.body).toMatchObject({ status: 422, code: 'no_wash_coupon' });
});

it.each([
  ['2027-01-08T23:59:59.999+09:00', 'issued'],
  ['2027-01-09T00:00:00.000+09:00', 'expired'],
])('lists an unused voucher at %s as %s', async (time, expectedStatus) => {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id);
  await user.api.post('/wash-vouchers');
  server.clock.setTime(time);

  const response = await user.api.get('/wash-vouchers');

  expect(response.body.items).toMatchObject([{ status: expectedStatus }]);
});

it.each([
  ['2027-01-09', 'available'],
  ['2027-01-08', 'expired'],
])(
  'lists a coupon valid to %s as %s after its voucher expires',
  async (validTo, expectedStatus) => {
    const user = await createTestUser(server);
    await createTestWashCoupon(server, user.id, { validTo });
    await user.api.post('/wash-vouchers');
    server.clock.setTime('2027-01-09T00:00:00+09:00');

    const response = await user.api.get('/wash-coupons');

    expect(response.body.items).toMatchObject([{ status: expectedStatus }]);
  },
);

it('issues one voucher from one coupon under concurrent requests', async () => {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id);

  const responses = await sendConcurrently(5, () => user.api.post('/wash-vouchers'));

  expect(getSortedStatuses(responses)).toEqual([201, 422, 422, 422, 422]);
});

it('issues one voucher for concurrent requests with one Idempotency-Key', async () => {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id);
  await createTestWashCoupon(server, user.id);

  const responses = await sendConcurrently(2, () =>
    user.api.post('/wash-vouchers', undefined, { 'idempotency-key': 'key-1' }),
  );

  const vouchers = await user.api.get('/wash-vouchers');
  expect(getSortedStatuses(responses)).toEqual([201, 201]);
  expect(vouchers.body.items).toHaveLength(1);
});

it.each(['/wash-coupons', '/wash-vouchers'])("omits another user's items from %s", async (path) => {
  const owner = await createTestUser(server);
  await createTestWashCoupon(server, owner.id);
  await owner.api.post('/wash-vouchers');
  const otherUser = await createTestUser(server);

  const response = await otherUser.api.get(path);

  expect(response.body.items).toEqual([]);
});
