import { randomUUID } from 'node:crypto';
import { DEV_OPERATOR_KEY } from '@gadeuk/dev-server/dev-operator-key';
import { expect, it } from 'vitest';
import { createTestStation, createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { listRoutes } from './route-table';

const server = setUpTestServer();

/** Calls every protected route, and returns the audiences of those that did not respond 401. */
async function listAcceptingAudiences(createToken: () => Promise<string | undefined>) {
  const routes = (await listRoutes(server)).filter((route) => route.audience !== 'public');
  const audiences = new Set<string>();
  for (const { method, path, audience } of routes) {
    // One token per route, because signing out and deleting the account end a session.
    const token = await createToken();
    const response = await fetch(server.url + path.replace(/:\w+/g, randomUUID()), {
      method,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    if (response.status !== 401) audiences.add(audience);
  }
  return [...audiences];
}

it('refuses a request without a token on every protected route', async () => {
  expect(await listAcceptingAudiences(async () => undefined)).toEqual([]);
});

it('accepts a session token only on user routes', async () => {
  const createToken = async () => (await createTestUser(server)).token;

  expect(await listAcceptingAudiences(createToken)).toEqual(['user']);
});

it('accepts a POS key only on POS routes', async () => {
  const station = await createTestStation(server);

  expect(await listAcceptingAudiences(async () => station.posKey)).toEqual(['pos']);
});

it('accepts an operator key only on operator routes', async () => {
  expect(await listAcceptingAudiences(async () => DEV_OPERATOR_KEY)).toEqual(['operator']);
});

it('has only these public routes', async () => {
  const publicRoutes = (await listRoutes(server)).filter((route) => route.audience === 'public');

  expect(publicRoutes.map((route) => route.name).sort()).toEqual([
    'GET /auth/:provider/authorize',
    'GET /auth/:provider/callback',
    'GET /health/live',
    'GET /health/ready',
    'GET /support',
    'POST /auth/:provider',
  ]);
});

it.each(['operator', 'pos'])('gives every route under /%s that audience', async (audience) => {
  const routes = (await listRoutes(server)).filter(({ path }) => path.startsWith(`/${audience}/`));

  expect(new Set(routes.map((route) => route.audience))).toEqual(new Set([audience]));
});

it('accepts dryRun on every operator mutation', async () => {
  const routesWithoutDryRun = (await listRoutes(server))
    .filter(({ audience, method }) => audience === 'operator' && method !== 'GET')
    .filter(({ parameters = [] }) => !parameters.some(({ name }) => name === 'dryRun'));

  expect(routesWithoutDryRun.map((route) => route.name)).toEqual([]);
});

it('has a summary of every route', async () => {
  const routesWithoutSummary = (await listRoutes(server)).filter((route) => !route.summary);

  expect(routesWithoutSummary.map((route) => route.name)).toEqual([]);
});
