import { dropDatabase } from '@gadeuk/dev-server/dev-database';
import { FakeClock } from '@gadeuk/dev-server/fakes/fake-clock';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { startTestServer, type TestServerOptions } from './start-test-server';
import { cloneDatabase } from './test-database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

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
    Object.assign(server, startedServer);
  });
  afterEach(() => server.stopServer());
  afterAll(() => dropDatabase(databaseName));

  return server;
}
