import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createApiClient } from '../../support/api-client';
import {
  createTestCoupon,
  createTestMembershipCard,
  createTestPaymentMethod,
  createTestStation,
  createTestUser,
  createTestWashCoupon,
  grantTestPoints,
} from '../../support/fixtures';
import { completeTestOrder, createTestOrder } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';
import { findTablesContaining } from '../accounts/search-database';
import { createSignInCode, signInWithProvider } from '../accounts/sign-in-requests';

const server = setUpTestServer();

const IDENTITY = { providerId: 'kakao-user-7351', name: '박하늘', phone: '01012345678' };

const RETAINED_TABLES = [
  'consent_records',
  'orders',
  'payment_methods',
  'payments',
  'users',
  'verification_sends',
];

async function createUserWithRowsInEveryTable() {
  const user = await createTestUser(server, IDENTITY);
  const station = await createTestStation(server);
  await createTestPaymentMethod(server, user.id);
  await createTestMembershipCard(server, user.id);
  await createTestCoupon(server, user.id);
  await createTestWashCoupon(server, user.id, { validTo: '2027-01-11' });
  await grantTestPoints(server, user.id, 1000);
  await completeTestOrder(station, await createTestOrder(user, station));
  await server.operator.put('/operator/events/new-year', {
    title: '새해 이벤트',
    body: '참여하고 포인트를 받으세요.',
    imageUrl: 'https://gadeuk.example/new-year.png',
    startAt: '2027-01-01T00:00:00Z',
    endAt: '2027-02-01T00:00:00Z',
    joinable: true,
    reward: { type: 'points', amount: 500 },
  });
  await user.api.post('/events/new-year/join');
  await user.api.post('/wash-vouchers', undefined, { 'idempotency-key': 'key-1' });
  await user.api.post('/cards/register', { number: '4242424242424242', pin: '000000' });
  await user.api.put('/me/consents', { ...user.consents, marketing: true });
  await user.api.post('/verify/send', IDENTITY);
  await createSignInCode(server, IDENTITY.providerId);
  await server.runJobs();
  return user;
}

// Fails for a new table with a user ID until the fixture has its row, so the tests below cover it.
it('has a fixture row in every table that references users', async () => {
  const user = await createUserWithRowsInEveryTable();

  const { rows } = await sql<{ name: string }>`
    select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
  `.execute(server.database);

  const populatedTables = await findTablesContaining(server, user.id);
  expect(rows.filter(({ name }) => !populatedTables.includes(name))).toEqual([]);
});

it.each(Object.entries(IDENTITY))('leaves %s in no table', async (_field, value) => {
  const user = await createUserWithRowsInEveryTable();
  await server.operator.get(`/operator/users?phone=${IDENTITY.phone}`);
  await server.operator.get(`/operator/payments?phone=${IDENTITY.phone}`);
  expect(await findTablesContaining(server, value)).toContain('users');

  await user.api.delete('/me');

  expect(await findTablesContaining(server, value)).toEqual([]);
});

it('leaves the user ID only in the retained tables', async () => {
  const user = await createUserWithRowsInEveryTable();

  await user.api.delete('/me');
  await server.runJobs();

  expect(await findTablesContaining(server, user.id)).toEqual(RETAINED_TABLES);
});

it("keeps another user's rows", async () => {
  const otherUser = await createUserWithRowsInEveryTable();
  const expectedTables = await findTablesContaining(server, otherUser.id);
  const user = await createTestUser(server);

  await user.api.delete('/me');

  expect(await findTablesContaining(server, otherUser.id)).toEqual(expectedTables);
});

it('leaves no phone number in a queued dormancy SMS job', async () => {
  const user = await createTestUser(server, IDENTITY);
  server.smsGateway.isAvailable = false;
  server.clock.setTime('2028-01-08T00:00:00Z');
  await server.runJobs();
  const { body } = await signInWithProvider(server, IDENTITY.providerId);

  await createApiClient(server.url, body.token).delete('/me');

  expect(await findTablesContaining(server, user.id)).toContain('_private_jobs');
  expect(await findTablesContaining(server, IDENTITY.phone)).toEqual([]);
});
