import { expect, it } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { findTablesContaining } from './search-database';
import { signInWithProvider } from './sign-in-requests';

const server = setUpTestServer();
const DAY_SECONDS = 86_400;

it('does not store the session token', async () => {
  const user = await createTestUser(server);

  expect(await findTablesContaining(server, user.token)).toEqual([]);
});

it('returns 401 after sign-out', async () => {
  const user = await createTestUser(server);

  const response = await user.api.post('/auth/sign-out');

  expect(response.status).toBe(200);
  expect((await user.api.get('/me')).status).toBe(401);
});

it("keeps the user's other session after sign-out", async () => {
  const user = await createTestUser(server, { providerId: '1001' });
  const { body } = await signInWithProvider(server, '1001');

  await createApiClient(server.url, body.token).post('/auth/sign-out');

  expect((await user.api.get('/me')).status).toBe(200);
});

it('ends a session after 90 days without activity', async () => {
  const user = await createTestUser(server);
  server.clock.advanceSeconds(90 * DAY_SECONDS);

  expect((await user.api.get('/me')).status).toBe(401);
});

it('extends a session on a foreground request', async () => {
  const user = await createTestUser(server);
  server.clock.advanceSeconds(89 * DAY_SECONDS);
  await user.api.get('/me');
  server.clock.advanceSeconds(89 * DAY_SECONDS);

  expect((await user.api.get('/me')).status).toBe(200);
});

it('updates lastActiveAt on a foreground request', async () => {
  const user = await createTestUser(server);
  server.clock.advanceSeconds(DAY_SECONDS);

  const response = await user.api.get('/me');

  expect(response.body.lastActiveAt).toBe('2027-01-09T00:00:00.000Z');
});

it('does not count background sync as activity', async () => {
  const user = await createTestUser(server);
  server.clock.advanceSeconds(DAY_SECONDS);

  const response = await user.api.get('/me', { 'x-background-sync': '1' });

  expect(response.body.lastActiveAt).toBe('2027-01-08T00:00:00.000Z');
});
