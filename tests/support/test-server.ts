import { dropDatabase } from '@gadeuk/dev-server/dev-database';
import { DEV_OPERATOR_KEY } from '@gadeuk/dev-server/dev-operator-key';
import { FakeClock } from '@gadeuk/dev-server/fakes/fake-clock';
import { runAllJobs } from '@gadeuk/dev-server/run-all-jobs';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { type ApiClient, createApiClient } from './api-client';
import { startTestServer, type TestServerOptions } from './start-test-server';
import { cloneDatabase } from './test-database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>> & {
  anonymous: ApiClient;
  operator: ApiClient;
  runJobs(): Promise<void>;
};

/** Gives each test of the file a new server on an empty database. Its clock moves only on request. */
export function setUpTestServer(options: TestServerOptions = {}): TestServer {
  const server = {} as TestServer;
  let databaseName: string;

  beforeAll(async () => {
    databaseName = await cloneDatabase(inject('templateDatabaseName'));
  });
  beforeEach(async () => {
    const clock = new FakeClock({ getTime: () => new Date(0) });
    const startedServer = await startTestServer(databaseName, {
      ...options,
      dependencies: { clock, ...options.dependencies },
    });
    Object.assign(server, startedServer, {
      anonymous: createApiClient(startedServer.url),
      operator: createApiClient(startedServer.url, DEV_OPERATOR_KEY),
      runJobs: () => runAllJobs(startedServer),
    });
  });
  afterEach(() => server.stopServer());
  afterAll(() => dropDatabase(databaseName));

  return server;
}
