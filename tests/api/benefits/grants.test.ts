import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const COUPON_TERMS = {
  title: '설날 쿠폰',
  type: 'perLitre',
  value: 100,
  minSpend: 30_000,
  validFrom: '2027-01-01',
  validTo: '2027-01-31',
};
const NO_BENEFITS = { pointBalance: 0, coupons: [], washCouponCount: 0 };

const server = setUpTestServer();

describe.each([
  { path: '/operator/coupons', terms: COUPON_TERMS, expectedBenefits: { coupons: [COUPON_TERMS] } },
  {
    path: '/operator/wash-coupons',
    terms: { title: '기본 세차', validTo: '2027-01-31' },
    expectedBenefits: { washCouponCount: 1 },
  },
  {
    path: '/operator/points',
    terms: { amount: 500, reason: '설날 선물' },
    expectedBenefits: { pointBalance: 500 },
  },
])('POST $path', ({ path, terms, expectedBenefits }) => {
  it('grants to the user with userId only', async () => {
    const user = await createTestUser(server);
    const otherUser = await createTestUser(server);

    await server.operator.post(path, { ...terms, userId: user.id });

    expect((await user.api.get('/benefits')).body).toMatchObject(expectedBenefits);
    expect((await otherUser.api.get('/benefits')).body).toMatchObject(NO_BENEFITS);
  });

  it('grants to full members only when audience is full', async () => {
    const fullMember = await createTestUser(server);
    const basicMember = await createTestUser(server, { memberLevel: 'basic' });

    await server.operator.post(path, { ...terms, audience: 'full' });

    expect((await fullMember.api.get('/benefits')).body).toMatchObject(expectedBenefits);
    expect((await basicMember.api.get('/benefits')).body).toMatchObject(NO_BENEFITS);
  });

  it('grants to every account that is not deleted when audience is all', async () => {
    await createTestUser(server, { memberLevel: 'basic' });
    await createTestUser(server, { status: 'dormant' });
    await createTestUser(server, { status: 'deleted', providerId: null });

    const response = await server.operator.post(path, { ...terms, audience: 'all' });

    expect(response).toMatchObject({ status: 201, body: { recipientCount: 2, dryRun: false } });
  });

  it('counts an audience and grants nothing with dryRun in the body', async () => {
    const user = await createTestUser(server);

    const response = await server.operator.post(path, { ...terms, audience: 'all', dryRun: true });

    expect(response.body).toEqual({ recipientCount: 1, dryRun: true });
    expect((await user.api.get('/benefits')).body).toMatchObject(NO_BENEFITS);
  });

  it('grants nothing to a user with dryRun in the query', async () => {
    const user = await createTestUser(server);

    const response = await server.operator.post(`${path}?dryRun=true`, {
      ...terms,
      userId: user.id,
    });

    expect(response.body).toMatchObject({ recipientCount: 1, dryRun: true });
    expect((await user.api.get('/benefits')).body).toMatchObject(NO_BENEFITS);
  });

  it('grants once for concurrent requests with one Idempotency-Key', async () => {
    const user = await createTestUser(server);

    const responses = await sendConcurrently(3, () =>
      server.operator.post(path, { ...terms, audience: 'all' }, { 'idempotency-key': 'key-1' }),
    );

    expect(getSortedStatuses(responses)).toEqual([201, 201, 201]);
    expect((await user.api.get('/benefits')).body).toMatchObject(expectedBenefits);
  });

  it.each([{}, { userId: '00000000-0000-0000-0000-000000000000', audience: 'all' }])(
    'returns 400 for the target %j',
    async (target) => {
      const response = await server.operator.post(path, { ...terms, ...target });

      expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'userId' }] });
    },
  );
});

it.each([
  [undefined, 1],
  [null, null],
])(
  'returns a coupon granted with remaining %s as remaining %s',
  async (remaining, expectedRemaining) => {
    const user = await createTestUser(server);

    const response = await server.operator.post('/operator/coupons', {
      ...COUPON_TERMS,
      userId: user.id,
      remaining,
    });

    expect(response.body).toMatchObject({
      id: expect.any(String),
      ...COUPON_TERMS,
      remaining: expectedRemaining,
    });
  },
);

it('returns not_found for an unknown userId', async () => {
  const response = await server.operator.post('/operator/coupons', {
    ...COUPON_TERMS,
    userId: randomUUID(),
  });

  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});

it('returns idempotency_key_reused when a key comes with another body', async () => {
  const grant = { ...COUPON_TERMS, audience: 'all' };
  const headers = { 'idempotency-key': 'key-1' };
  await server.operator.post('/operator/coupons', grant, headers);

  const response = await server.operator.post('/operator/coupons', { ...grant, value: 5 }, headers);

  expect(response.body).toMatchObject({ status: 422, code: 'idempotency_key_reused' });
});

it.each([
  ['value', { type: 'percent', value: 101 }],
  ['value', { value: 0 }],
  ['minSpend', { minSpend: 2 ** 31 }],
  ['validTo', { validTo: '2026-12-31' }],
  ['validTo', { validTo: '2027-02-30' }],
  ['validFrom', { validFrom: '0000-01-01' }],
  ['remaining', { remaining: 0 }],
])('returns 400 naming %s for a coupon with %j', async (field, fields) => {
  const response = await server.operator.post('/operator/coupons', {
    ...COUPON_TERMS,
    audience: 'all',
    ...fields,
  });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});

it.each([
  ['body', '', { dry_run: true }],
  ['query', '?dry_run=true', {}],
])('returns 400 for a misspelled dryRun in the %s', async (_location, query, fields) => {
  const response = await server.operator.post(`/operator/coupons${query}`, {
    ...COUPON_TERMS,
    audience: 'all',
    ...fields,
  });

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('dry_run') });
});
