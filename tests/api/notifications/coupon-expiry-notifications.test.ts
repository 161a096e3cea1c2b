import { sql } from 'kysely';
import { expect, it } from 'vitest';
import {
  createTestCoupon,
  createTestStation,
  createTestUser,
  createTestWashCoupon,
} from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('notifies 3 days before validTo in Seoul, without marketing consent', async () => {
  const user = await createTestUser(server);
  const coupon = await createTestCoupon(server, user.id, { validTo: '2027-01-12' });
  server.clock.setTime('2027-01-09T00:00+09:00');

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toMatchObject([
    {
      type: 'couponExpiry',
      params: {
        couponId: coupon.id,
        couponKind: 'fuel',
        title: '새해 쿠폰',
        validTo: '2027-01-12',
      },
    },
  ]);
});

it('notifies once for a coupon', async () => {
  const user = await createTestUser(server);
  await createTestCoupon(server, user.id, { validTo: '2027-01-11' });
  await server.runJobs();
  server.clock.setTime('2027-01-09T09:00+09:00');

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toHaveLength(1);
});

it.each([
  ['has unlimited uses', { validTo: '2027-01-11', remaining: null }],
  ['was granted on its last day', { validTo: '2027-01-08' }],
])('notifies for a coupon that %s', async (_name, columns) => {
  const user = await createTestUser(server);
  await createTestCoupon(server, user.id, columns);

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toHaveLength(1);
});

it.each([
  ['expires in 4 days', { validTo: '2027-01-12' }],
  ['has expired', { validTo: '2027-01-07' }],
  ['has no remaining use', { validTo: '2027-01-11', remaining: 0 }],
])('does not notify for a coupon that %s', async (_name, columns) => {
  const user = await createTestUser(server);
  await createTestCoupon(server, user.id, columns);

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toEqual([]);
});

it('notifies for a wash coupon', async () => {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id, { validTo: '2027-01-11' });

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toMatchObject([
    { params: { couponKind: 'wash', title: '기본 세차', validTo: '2027-01-11' } },
  ]);
});

it('does not notify for a redeemed wash coupon', async () => {
  const user = await createTestUser(server);
  const station = await createTestStation(server);
  await createTestWashCoupon(server, user.id, { validTo: '2027-01-11' });
  const voucher = await user.api.post('/wash-vouchers');
  await station.pos.post('/pos/wash-vouchers/redeem', { code: voucher.body.code });

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toEqual([]);
});

it('notifies for more coupons than the batch size', async () => {
  const user = await createTestUser(server);
  await sql`
    insert into wash_coupons (user_id, title, valid_to, created_at)
    select ${user.id}, generate_series(1, 2500), '2027-01-11', '2027-01-01'
  `.execute(server.database);

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.unreadCount).toBe(2500);
});
