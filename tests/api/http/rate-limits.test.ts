import { describe, expect, it } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

describe('with a user limit of 1', () => {
  const server = setUpTestServer({ config: { userRateLimit: 1 } });

  it("returns 429 with Retry-After for the user's second request", async () => {
    const user = await createTestUser(server);
    await user.api.get('/me');

    const response = await user.api.get('/settings');

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('serves another user at the same address', async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
    await user.api.get('/me');

    const response = await otherUser.api.get('/me');

    expect(response.status).toBe(200);
  });
});

describe('with an address limit of 1', () => {
  const server = setUpTestServer({ config: { addressRateLimit: 1 } });

  it('ignores X-Forwarded-For from a client that is not a trusted proxy', async () => {
    await server.anonymous.get('/me', { 'x-forwarded-for': '203.0.113.1' });

    const response = await server.anonymous.get('/me', { 'x-forwarded-for': '203.0.113.2' });

    expect(response.status).toBe(429);
  });

  it('does not limit health checks', async () => {
    await server.anonymous.get('/health/ready');

    const response = await server.anonymous.get('/health/ready');

    expect(response.status).toBe(200);
  });
});

describe('with an address limit of 1, behind a trusted proxy', () => {
  const server = setUpTestServer({
    config: { addressRateLimit: 1, trustedProxies: ['127.0.0.1'] },
  });

  it('counts each forwarded address separately', async () => {
    await server.operator.get('/operator/keys', { 'x-forwarded-for': '203.0.113.1' });

    const response = await server.operator.get('/operator/keys', {
      'x-forwarded-for': '203.0.113.2',
    });

    expect(response.status).toBe(200);
  });
});
