import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const ALL_CONSENTS = {
  terms: true,
  privacy: true,
  isAge14OrOver: true,
  location: true,
  marketing: true,
};

function insertEvent(columns = {}) {
  return server.database
    .insertInto('events')
    .values({
      id: 'new-year',
      title: '새해 이벤트',
      body: '주유하고 포인트를 받으세요.',
      imageUrl: 'https://gadeuk.example/new-year.png',
      startAt: '2027-01-08T00:00:00Z',
      endAt: '2027-02-01T00:00:00Z',
      joinable: true,
      ...columns,
    })
    .execute();
}

it('notifies a user with marketing consent at startAt', async () => {
  const user = await createTestUser(server, { consents: ALL_CONSENTS });
  await insertEvent({ startAt: '2027-01-08T00:01:00Z' });
  await server.runJobs();
  server.clock.advanceSeconds(60);

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toMatchObject([
    {
      type: 'event',
      params: { eventId: 'new-year', title: '새해 이벤트', endAt: '2027-02-01T00:00:00.000Z' },
      createdAt: '2027-01-08T00:01:00.000Z',
    },
  ]);
});

it('does not notify a user without marketing consent', async () => {
  const user = await createTestUser(server, { consents: { ...ALL_CONSENTS, marketing: false } });
  await insertEvent();

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toEqual([]);
});

it('does not announce an event that has ended', async () => {
  const user = await createTestUser(server, { consents: ALL_CONSENTS });
  await insertEvent({ startAt: '2027-01-01T00:00:00Z', endAt: '2027-01-08T00:00:00Z' });

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toEqual([]);
});

it('does not repeat a completed announcement for a new user', async () => {
  await insertEvent();
  await server.runJobs();
  const user = await createTestUser(server, { consents: ALL_CONSENTS });

  await server.runJobs();

  expect((await user.api.get('/notifications')).body.items).toEqual([]);
});

it('notifies each of 2,500 users once in concurrent runs', async () => {
  await sql`
    insert into users (provider, provider_id, consents, created_at, last_active_at)
    select 'kakao', generate_series(1, 2500), ${ALL_CONSENTS}, '2027-01-01', '2027-01-01'
  `.execute(server.database);
  await insertEvent();

  await Promise.all([server.runJobs(), server.runJobs()]);

  expect(await server.database.selectFrom('notifications').select('id').execute()).toHaveLength(
    2500,
  );
});
