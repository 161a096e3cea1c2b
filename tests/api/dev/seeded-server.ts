import type { Provider } from '@gadeuk/contracts/accounts';
import { buildDatabaseUrl } from '@gadeuk/dev-server/dev-database';
import { DEV_OPERATOR_KEY } from '@gadeuk/dev-server/dev-operator-key';
import { startDevServer } from '@gadeuk/dev-server/start-dev-server';
import { createApiClient } from '../../support/api-client';
import { findFreePort } from '../../support/find-free-port';

export type SeededServer = Awaited<ReturnType<typeof startSeededServer>>;

/** The server that `npm run dev:server` starts, on a free port. */
export async function startSeededServer(databaseName: string) {
  const server = await startDevServer({
    databaseUrl: buildDatabaseUrl(databaseName),
    port: await findFreePort(),
    previewUrl: 'http://127.0.0.1:8081',
  });
  const anonymous = createApiClient(server.url);

  async function signIn(providerId: string, provider: Provider = 'kakao') {
    const { body } = await anonymous.post('/dev/sessions', { provider, providerId });
    return createApiClient(server.url, body.token);
  }
  return { ...server, anonymous, operator: createApiClient(server.url, DEV_OPERATOR_KEY), signIn };
}
