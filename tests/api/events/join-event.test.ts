import { expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { publishEvent } from './event-fixtures';

const POINT_REWARD = { type: 'points', amount: 500 };
const COUPON_TERMS = {
  title: '새해 쿠폰',
  type: 'fixed',
  value: 3_000,
  validFrom: '2027-01-01',
  validTo: '2027-02-28',
};

const server = setUpTestServer();

it('lets a basic member join an event without a reward', async () => {
  const user = await createTestUser(server, { memberLevel: 'basic' });
  await publishEvent(server, 'new-year');

  const response = await user.api.post('/events/new-year/join');

  expect(response).toMatchObject({ status: 200, body: { id: 'new-year', joinedByMe: true } });
});

it("does not set joinedByMe for another user's join", async () => {
  const user = await createTestUser(server);
  const otherUser = await createTestUser(server);
  await publishEvent(server, 'new-year');
  await otherUser.api.post('/events/new-year/join');

  const response = await user.api.get('/events');

  expect(response.body.items).toMatchObject([{ joinedByMe: false }]);
});

it.each([
  { reward: POINT_REWARD, expectedBenefits: { pointBalance: 500 } },
  {
    reward: { type: 'coupon', coupon: COUPON_TERMS },
    expectedBenefits: { coupons: [COUPON_TERMS] },
  },
  {
    reward: { type: 'washCoupon', coupon: { title: '기본 세차', validTo: '2027-02-28' } },
    expectedBenefits: { washCouponCount: 1 },
  },
])(
  'grants a $reward.type reward once for concurrent joins',
  async ({ reward, expectedBenefits }) => {
    const user = await createTestUser(server);
    await publishEvent(server, 'new-year', { reward });

    const responses = await sendConcurrently(4, () => user.api.post('/events/new-year/join'));

    expect(getSortedStatuses(responses)).toEqual([200, 200, 200, 200]);
    expect((await user.api.get('/benefits')).body).toMatchObject(expectedBenefits);
  },
);

it('returns verification_required to a basic member for an event with a reward', async () => {
  const user = await createTestUser(server, { memberLevel: 'basic' });
  await publishEvent(server, 'new-year', { reward: POINT_REWARD });

  const response = await user.api.post('/events/new-year/join');

  expect(response.body).toMatchObject({ status: 403, code: 'verification_required' });
});

it.each([
  ['joining_disabled', { joinable: false }],
  ['event_ended', { endAt: '2027-01-08T09:00:00+09:00' }],
])('returns event_not_joinable with the reason %s', async (reason, fields) => {
  const user = await createTestUser(server);
  await publishEvent(server, 'new-year', fields);

  const response = await user.api.post('/events/new-year/join');

  expect(response.body).toMatchObject({ status: 422, code: 'event_not_joinable', reason });
});

it('returns 404 for a join before startAt', async () => {
  const user = await createTestUser(server);
  await publishEvent(server, 'new-year', { startAt: '2027-01-09T00:00:00+09:00' });

  const response = await user.api.post('/events/new-year/join');

  expect(response.status).toBe(404);
});

it('refuses a new account whose phone has claimed the reward', async () => {
  await publishEvent(server, 'new-year', { reward: POINT_REWARD });
  const deletedUser = await createTestUser(server, { phone: '01012345678' });
  await deletedUser.api.post('/events/new-year/join');
  await deletedUser.api.delete('/me');
  const user = await createTestUser(server, { phone: '01012345678' });

  const response = await user.api.post('/events/new-year/join');

  expect(response.body).toMatchObject({
    code: 'event_not_joinable',
    reason: 'reward_already_claimed',
  });
});

it('erases the phone hashes of ended events only', async () => {
  const user = await createTestUser(server);
  await publishEvent(server, 'short', { reward: POINT_REWARD, endAt: '2027-01-09T00:00:00+09:00' });
  await publishEvent(server, 'long', { reward: POINT_REWARD });
  await user.api.post('/events/short/join');
  await user.api.post('/events/long/join');
  server.clock.setTime('2027-01-09T00:00:00+09:00');

  await server.runJobs();

  const claims = await server.database.selectFrom('eventRewardClaims').selectAll().execute();
  expect(claims).toMatchObject([{ eventId: 'long' }]);
});
