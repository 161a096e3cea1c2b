import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function createKey(query = '') {
  const { body } = await server.operator.post(`/operator/keys${query}`, { name: 'support' });
  return { id: body.id, api: createApiClient(server.url, body.key) };
}

it('accepts a created key', async () => {
  const key = await createKey();

  expect((await key.api.get('/operator/keys')).status).toBe(200);
});

it('refuses the key of a dry run', async () => {
  const key = await createKey('?dryRun=true');

  expect((await key.api.get('/operator/keys')).status).toBe(401);
});

it('lists a key without its secret or hash', async () => {
  const key = await createKey();

  const response = await server.operator.get('/operator/keys');

  expect(response.body.items).toContainEqual({
    id: key.id,
    name: 'support',
    createdAt: '2027-01-08T00:00:00.000Z',
    revokedAt: null,
  });
});

it('refuses a revoked key', async () => {
  const key = await createKey();

  await server.operator.delete(`/operator/keys/${key.id}`);

  expect((await key.api.get('/operator/keys')).status).toBe(401);
});

it('keeps the first revokedAt when a key is revoked again', async () => {
  const key = await createKey();
  await server.operator.delete(`/operator/keys/${key.id}`);
  server.clock.setTime('2027-01-09T00:00:00Z');

  const response = await server.operator.delete(`/operator/keys/${key.id}`);

  expect(response.body.revokedAt).toBe('2027-01-08T00:00:00.000Z');
});

it('returns 404 when the key to revoke is unknown', async () => {
  const response = await server.operator.delete(`/operator/keys/${randomUUID()}`);

  expect(response.status).toBe(404);
});
