import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { type ApiClient, createApiClient } from '../../support/api-client';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function grantPoints(
  userId: string,
  { amount = 1_000, query = '', operator = server.operator } = {},
) {
  const body = { userId, amount, reason: '상담 보상' };
  return operator.post(`/operator/points${query}`, body, { 'idempotency-key': 'key-1' });
}

async function getPointBalance(user: { api: ApiClient }) {
  return (await user.api.get('/benefits')).body.pointBalance;
}

it('applies concurrent requests with one key once', async () => {
  const user = await createTestUser(server);

  const responses = await Promise.all([1, 2, 3].map(() => grantPoints(user.id)));

  expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
  expect(await getPointBalance(user)).toBe(1_000);
});

it('returns 422 when the key was used with another body', async () => {
  const user = await createTestUser(server);
  await grantPoints(user.id, { amount: 1_000 });

  const response = await grantPoints(user.id, { amount: 2_000 });

  expect(response.body).toMatchObject({ status: 422, code: 'idempotency_key_reused' });
});

it('leaves the key of a dry run unused', async () => {
  const user = await createTestUser(server);
  await grantPoints(user.id, { amount: 500, query: '?dryRun=true' });

  await grantPoints(user.id, { amount: 1_000 });

  expect(await getPointBalance(user)).toBe(1_000);
});

it('leaves the key of a refused request unused', async () => {
  const user = await createTestUser(server);
  await grantPoints(randomUUID());

  await grantPoints(user.id);

  expect(await getPointBalance(user)).toBe(1_000);
});

it('treats dryRun=false as the same request as no query', async () => {
  const user = await createTestUser(server);
  await grantPoints(user.id);

  await grantPoints(user.id, { query: '?dryRun=false' });

  expect(await getPointBalance(user)).toBe(1_000);
});

it('scopes a key to its caller', async () => {
  const user = await createTestUser(server);
  const { body: otherKey } = await server.operator.post('/operator/keys', { name: 'other' });
  await grantPoints(user.id);

  await grantPoints(user.id, { operator: createApiClient(server.url, otherKey.key) });

  expect(await getPointBalance(user)).toBe(2_000);
});

it.each([
  ['keeps a key for 15 days', '2027-01-23T00:00:00Z', 1_000],
  ['deletes a key after 15 days', '2027-01-23T00:00:01Z', 2_000],
])('%s', async (_title, repeatTime, expectedBalance) => {
  const user = await createTestUser(server);
  await grantPoints(user.id);
  server.clock.setTime(repeatTime);
  await server.runJobs();

  await grantPoints(user.id);

  expect(await getPointBalance(user)).toBe(expectedBalance);
});
