import { expect, it } from 'vitest';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('sets the security headers on an API response', async () => {
  const { headers } = await server.anonymous.get('/me');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

it('sets no content security policy on a /dev route', async () => {
  const response = await server.anonymous.post('/dev/clock', { advanceSeconds: 0 });

  expect(response.status).toBe(200);
  expect(response.headers).not.toHaveProperty('content-security-policy');
});

it('lets the /docs page load only its own scripts', async () => {
  const { headers } = await server.anonymous.get('/docs');

  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

it('returns the request ID that the client sent', async () => {
  const { headers } = await server.anonymous.get('/me', { 'x-request-id': 'pos-17' });

  expect(headers['x-request-id']).toBe('pos-17');
});

it('replaces a request ID that is unsafe to log', async () => {
  const { headers } = await server.anonymous.get('/me', { 'x-request-id': '"quoted" text' });

  expect(headers['x-request-id']).toMatch(/^[\da-f-]{36}$/);
});

it("returns the clock's time", async () => {
  const { headers } = await server.anonymous.get('/health/live');

  expect(headers['x-server-time']).toBe('2027-01-08T00:00:00.000Z');
});
