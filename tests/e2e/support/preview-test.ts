import { randomUUID } from 'node:crypto';
import type { FakeServices } from '@gadeuk/dev-mobile/fakes/fake-services';
import { buildDatabaseUrl, dropDatabase } from '@gadeuk/dev-server/dev-database';
import { DEV_OPERATOR_KEY } from '@gadeuk/dev-server/dev-operator-key';
import { startDevServer } from '@gadeuk/dev-server/start-dev-server';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { createApiClient } from '../../support/api-client';
import { findFreePort } from '../../support/find-free-port';
import { cloneDatabase } from '../../support/test-database';

/** The insets of an iPhone 14. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** Tests provoke error statuses on purpose, and screenshots turn on Reduce Motion. */
const EXPECTED_MESSAGE_PATTERN = /^Failed to load resource|Reduced motion setting is enabled/;

type SeededServer = Awaited<ReturnType<typeof startSeededServer>>;
/** Runs in the browser, so it cannot use variables of the test. */
type FakesCallback = (fakes: FakeServices) => void;

async function startSeededServer(databaseName: string) {
  const server = await startDevServer({
    databaseUrl: buildDatabaseUrl(databaseName),
    port: await findFreePort(),
    previewUrl: process.env.PREVIEW_URL!,
  });
  const operator = createApiClient(server.url, DEV_OPERATOR_KEY);

  /** `providerId` is a test login (`regular`, `basic`, `full`, `declined`), or any new ID. */
  async function signInUser(providerId: string) {
    const { body } = await createApiClient(server.url).post('/dev/sessions', {
      provider: 'kakao',
      providerId,
    });
    return { ...body.user, token: body.token, api: createApiClient(server.url, body.token) };
  }

  async function connectStation(id: string) {
    const { body } = await operator.post(`/operator/stations/${id}/pos-keys`);
    return { id, pos: createApiClient(server.url, body.key) };
  }
  return { ...server, operator, signInUser, connectStation };
}

function createPhone(page: Page) {
  async function openApp(
    path: string,
    options: { user?: { token: string }; configureFakes?: FakesCallback } = {},
  ) {
    const { user, configureFakes } = options;
    if (configureFakes) await page.addInitScript(`window.configureFakes = ${configureFakes}`);
    if (user) {
      await page.addInitScript((token) => {
        if (localStorage.length > 0) return;
        localStorage.setItem('gadeuk.v1.token', 'a:1');
        localStorage.setItem('gadeuk.v1.token.a0', JSON.stringify(token));
      }, user.token);
    }
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await page.goto(`${process.env.PREVIEW_URL}${path}`);
  }

  const changeFakes = (callback: FakesCallback) =>
    page.evaluate(`(${callback})(window.previewFakes)`);
  return { openApp, changeFakes };
}

/** Each test has its own seeded server, and fails on an uncaught error or a console warning. */
export const test = baseTest.extend<
  { server: SeededServer; phone: ReturnType<typeof createPhone>; consoleCheck: void },
  { seededDatabaseName: string }
>({
  seededDatabaseName: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const databaseName = `gadeuk_test_seed_${randomUUID().slice(0, 8)}`;
      await (await startSeededServer(databaseName)).stopServer();
      await provide(databaseName);
      await dropDatabase(databaseName);
    },
    { scope: 'worker' },
  ],

  server: async ({ seededDatabaseName, context }, provide) => {
    const databaseName = await cloneDatabase(seededDatabaseName);
    const server = await startSeededServer(databaseName);
    await context.addInitScript(`window.previewApiBaseUrl = '${server.url}'`);
    // A saved file must not hot-reload the app in the middle of a test.
    await context.routeWebSocket(/./, () => {});
    await provide(server);
    await context.close();
    await server.stopServer();
    await dropDatabase(databaseName);
  },

  phone: ({ page, server: _server }, provide) => provide(createPhone(page)),

  consoleCheck: [
    async ({ page }, provide) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.message));
      page.on('console', (message) => {
        const isProblem =
          ['warning', 'error'].includes(message.type()) &&
          !EXPECTED_MESSAGE_PATTERN.test(message.text());
        if (isProblem) messages.push(message.text());
      });
      await provide();
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});
