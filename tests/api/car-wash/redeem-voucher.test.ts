import { expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import { createTestStation, createTestUser, createTestWashCoupon } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const REDEEM_PATH = '/pos/wash-vouchers/redeem';

const server = setUpTestServer();

async function issueTestVoucher() {
  const user = await createTestUser(server);
  await createTestWashCoupon(server, user.id, { title: '기본 세차' });
  const voucher = await user.api.post('/wash-vouchers');
  return { user, code: voucher.body.code };
}

it("returns the coupon's title and no personal data", async () => {
  const { code } = await issueTestVoucher();
  const station = await createTestStation(server);

  const response = await station.pos.post(REDEEM_PATH, { code });

  expect(response.body).toEqual({ title: '기본 세차', usedAt: '2027-01-08T00:00:00.000Z' });
});

it("shows the redemption in the user's voucher list", async () => {
  const { user, code } = await issueTestVoucher();
  const station = await createTestStation(server, { name: '선릉주유소' });
  await station.pos.post(REDEEM_PATH, { code });

  const response = await user.api.get('/wash-vouchers');

  expect(response.body.items).toMatchObject([{ status: 'used', stationName: '선릉주유소' }]);
});

it('keeps the coupon used after the day ends', async () => {
  const { user, code } = await issueTestVoucher();
  const station = await createTestStation(server);
  await station.pos.post(REDEEM_PATH, { code });
  server.clock.setTime('2027-01-09T00:00:00+09:00');

  const response = await user.api.get('/wash-coupons');

  expect(response.body.items).toMatchObject([{ status: 'used' }]);
});

it('returns voucher_used for a second redemption', async () => {
  const { code } = await issueTestVoucher();
  const station = await createTestStation(server);
  await station.pos.post(REDEEM_PATH, { code });

  const response = await station.pos.post(REDEEM_PATH, { code });

  expect(response.body).toMatchObject({ status: 409, code: 'voucher_used' });
});

it('redeems a voucher once under concurrent requests', async () => {
  const { code } = await issueTestVoucher();
  const station = await createTestStation(server);

  const responses = await sendConcurrently(5, () => station.pos.post(REDEEM_PATH, { code }));

  expect(getSortedStatuses(responses)).toEqual([200, 409, 409, 409, 409]);
});

it('returns voucher_expired from midnight in Seoul', async () => {
  const { code } = await issueTestVoucher();
  const station = await createTestStation(server);
  server.clock.setTime('2027-01-09T00:00:00+09:00');

  const response = await station.pos.post(REDEEM_PATH, { code });

  expect(response.body).toMatchObject({ status: 422, code: 'voucher_expired' });
});

it('refuses a station without a car wash and leaves the voucher issued', async () => {
  const { user, code } = await issueTestVoucher();
  const station = await createTestStation(server, { hasCarWash: false });

  const response = await station.pos.post(REDEEM_PATH, { code });

  const vouchers = await user.api.get('/wash-vouchers');
  expect(response.body).toMatchObject({ status: 422, code: 'car_wash_unavailable' });
  expect(vouchers.body.items).toMatchObject([{ status: 'issued' }]);
});

it('returns not_found for an unknown code', async () => {
  const station = await createTestStation(server);

  const response = await station.pos.post(REDEEM_PATH, { code: '7319 0462 8815' });

  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});
