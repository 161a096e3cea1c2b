import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { createTestUser, grantTestPoints } from '../../support/fixtures';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';
import { signInWithProvider } from '../accounts/sign-in-requests';

const server = setUpTestServer();

// For a user whose last activity was at the start of the test, on 8 January 2027.
const DORMANCY_TIME = '2028-01-08T00:00:00.000Z';
const DELETION_TIME = '2028-02-07T00:00:00.000Z';

function runJobsAt(time: string) {
  server.clock.setTime(time);
  return server.runJobs();
}

async function getUserStatus({ id }: { id: string }) {
  const query = server.database.selectFrom('users').select('status').where('id', '=', id);
  return (await query.executeTakeFirstOrThrow()).status;
}

it('acceptance check 11: deletes an account after 12 months and 30 days, and a sign-in creates a new one', async () => {
  const user = await createTestUser(server, { providerId: '1001' });

  await runJobsAt(DELETION_TIME);
  const { body } = await signInWithProvider(server, '1001');

  expect(await getUserStatus(user)).toBe('deleted');
  expect(body).toMatchObject({ isNewUser: true, user: { memberLevel: 'basic', name: null } });
  expect(body.user.id).not.toBe(user.id);
});

it.each([
  ['active', '2028-01-07T23:59:59Z'],
  ['dormant', DORMANCY_TIME],
  ['dormant', '2028-02-06T23:59:59Z'],
])('has the status %s at %s', async (expectedStatus, time) => {
  const user = await createTestUser(server);

  await runJobsAt(time);

  expect(await getUserStatus(user)).toBe(expectedStatus);
});

it('keeps an account active after 365 days that include a leap day', async () => {
  const user = await createTestUser(server, { lastActiveAt: '2027-06-01T00:00:00Z' });

  await runJobsAt('2028-05-31T12:00:00Z');

  expect(await getUserStatus(user)).toBe('active');
});

it('sends one SMS with the deletion date', async () => {
  await createTestUser(server, { phone: '01012345678' });

  await runJobsAt(DORMANCY_TIME);
  await runJobsAt('2028-01-09T00:00:00Z');

  expect(server.smsGateway.messages).toEqual([
    { phone: '01012345678', text: expect.stringContaining('2028-02-07') },
  ]);
});

it('fits the text in one 70-character SMS', async () => {
  await createTestUser(server);

  await runJobsAt(DORMANCY_TIME);

  expect(server.smsGateway.messages[0]!.text.length).toBeLessThanOrEqual(70);
});

it('retries the SMS after a gateway failure', async () => {
  await createTestUser(server);
  server.smsGateway.isAvailable = false;
  await runJobsAt(DORMANCY_TIME);
  server.smsGateway.isAvailable = true;

  await server.runJobs();

  expect(server.smsGateway.messages).toHaveLength(1);
});

it('does not send a delayed SMS after the user has signed in', async () => {
  await createTestUser(server, { providerId: '1001' });
  server.smsGateway.isAvailable = false;
  await runJobsAt(DORMANCY_TIME);
  server.smsGateway.isAvailable = true;
  await signInWithProvider(server, '1001');

  await server.runJobs();

  expect(server.smsGateway.messages).toEqual([]);
});

it('adds a notification to the inbox, also without a verified phone', async () => {
  await createTestUser(server, { providerId: '1001', memberLevel: 'basic' });
  await runJobsAt(DORMANCY_TIME);
  const { body } = await signInWithProvider(server, '1001');

  const response = await createApiClient(server.url, body.token).get('/notifications');

  expect(response.body.items).toMatchObject([
    { type: 'dormancy', params: { dormantAt: DORMANCY_TIME, deletionAt: DELETION_TIME } },
  ]);
});

it('restores a dormant account with its benefits on sign-in', async () => {
  const user = await createTestUser(server, { providerId: '1001' });
  await grantTestPoints(server, user.id, 1200);
  await runJobsAt(DORMANCY_TIME);

  const { body } = await signInWithProvider(server, '1001');
  await runJobsAt(DELETION_TIME);

  const api = createApiClient(server.url, body.token);
  expect((await api.get('/me')).body).toMatchObject({
    id: user.id,
    status: 'active',
    memberLevel: 'full',
  });
  expect((await api.get('/benefits')).body.pointBalance).toBe(1200);
});

it('deletes a dormant account 30 days later', async () => {
  const user = await createTestUser(server);
  await runJobsAt(DORMANCY_TIME);

  await runJobsAt(DELETION_TIME);

  expect(await getUserStatus(user)).toBe('deleted');
});

it('deletes every other account of several batches when one deletion fails', async () => {
  const { user, station } = await createUserAndStation(server);
  await startTestFueling(station, await createTestOrder(user, station));
  await sql`
    insert into users (provider, provider_id, created_at, last_active_at)
    select 'naver', generate_series(1, 110), '2027-01-01', '2027-01-01'
  `.execute(server.database);

  await runJobsAt(DELETION_TIME);

  const query = server.database.selectFrom('users').select('id').where('status', '!=', 'deleted');
  expect(await query.execute()).toEqual([{ id: user.id }]);
});

it('deletes a skipped account after its payment is captured', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await startTestFueling(station, order);
  await runJobsAt(DELETION_TIME);
  await completeTestOrder(station, order);
  await server.runJobs();

  await server.runJobs();

  expect(await getUserStatus(user)).toBe('deleted');
});
