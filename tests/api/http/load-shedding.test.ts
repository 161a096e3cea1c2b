import { createServer } from '@gadeuk/server/create-server';
import { connectToDatabase, countWaitingQueries } from '@gadeuk/server/database/connection';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestStation, createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ config: { maxWaitingQueryCount: 1 } });

/** A server whose only connection is in use, while one query waits for it. */
async function createOverloadedServer() {
  const database = connectToDatabase({ ...server.config, poolSize: 1 });
  onTestFinished(() => database.destroy());
  const api = await createServer({ ...server, database });
  const waitForQueueLength = (length: number) =>
    vi.waitUntil(() => countWaitingQueries(database) === length, { timeout: 4_000 });

  const transaction = await database.startTransaction().execute();
  const waitingQuery = sql`select 1`.execute(database);
  await waitForQueueLength(1);
  const endOverload = () => Promise.all([transaction.rollback().execute(), waitingQuery]);
  return { api, waitForQueueLength, endOverload };
}

it('returns 503 with Retry-After while the connection queue is full', async () => {
  const { api, endOverload } = await createOverloadedServer();

  const response = await api.inject('/me');
  await endOverload();

  expect(response.json()).toMatchObject({ status: 503, code: 'service_unavailable' });
  expect(response.headers['retry-after']).toBe('1');
});

it('passes the liveness check while the connection queue is full', async () => {
  const { api, endOverload } = await createOverloadedServer();

  const response = await api.inject('/health/live');
  await endOverload();

  expect(response.statusCode).toBe(200);
});

it('queues a POS request at the load that refuses a user request', async () => {
  const station = await createTestStation(server);
  const { api, waitForQueueLength, endOverload } = await createOverloadedServer();

  const [response] = await Promise.all([
    api.inject({
      method: 'PUT',
      url: '/pos/prices',
      headers: { authorization: `Bearer ${station.posKey}` },
      payload: { prices: { gasoline: 1650 } },
    }),
    waitForQueueLength(2).finally(endOverload),
  ]);

  expect(response.statusCode).toBe(200);
});

it('serves requests again when the connection queue is empty', async () => {
  const user = await createTestUser(server);
  const { api, endOverload } = await createOverloadedServer();
  await endOverload();

  const response = await api.inject({
    url: '/me',
    headers: { authorization: `Bearer ${user.token}` },
  });

  expect(response.statusCode).toBe(200);
});
