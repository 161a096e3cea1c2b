import { createDevServer } from '@gadeuk/dev-server/create-dev-server';
import { buildDevConfig } from '@gadeuk/dev-server/dev-config';
import { buildDatabaseUrl } from '@gadeuk/dev-server/dev-database';
import { createDevDependencies, type DevDependencies } from '@gadeuk/dev-server/dev-dependencies';
import { DEV_OPERATOR_KEY, insertDevOperatorKey } from '@gadeuk/dev-server/dev-operator-key';
import { runAllJobs } from '@gadeuk/dev-server/run-all-jobs';
import type { ServerConfig } from '@gadeuk/server/config';
import { createLogger } from '@gadeuk/server/logger';
import { createApiClient } from './api-client';
import { findFreePort } from './find-free-port';
import { deleteAllRows } from './test-database';

/** 09:00 on Friday 8 January 2027 in Seoul. */
export const TEST_START_TIME = '2027-01-08T00:00:00.000Z';

export interface TestServerOptions {
  config?: Partial<ServerConfig>;
  dependencies?: Partial<DevDependencies>;
}

/** Empties the database and starts a dev server on it, with new fakes, no seed and no worker. */
export async function startTestServer(databaseName: string, options: TestServerOptions = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const config = buildDevConfig({
    databaseUrl: buildDatabaseUrl(databaseName),
    publicUrl: url,
    gatewayTimeoutMs: 500,
    ...options.config,
  });
  // Tests provoke failures on purpose, so the server's log is off unless LOG_LEVEL is set.
  const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
  const dependencies = { ...createDevDependencies(config), logger, ...options.dependencies };
  dependencies.clock.setTime(TEST_START_TIME);
  await deleteAllRows(dependencies.database);
  await insertDevOperatorKey(dependencies);
  const fastify = await createDevServer(dependencies);
  await fastify.listen({ host: '127.0.0.1', port });

  async function stopServer() {
    fastify.server.closeAllConnections();
    await fastify.close();
    await dependencies.database.destroy();
  }
  return {
    ...dependencies,
    fastify,
    url,
    anonymous: createApiClient(url),
    operator: createApiClient(url, DEV_OPERATOR_KEY),
    runJobs: () => runAllJobs(dependencies),
    stopServer,
  };
}
