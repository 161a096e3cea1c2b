import type { TestServer } from '../../support/test-server';
import type * as Backend from './backend';

export const backend: typeof Backend = globalThis.backend;

/** A real server on an empty database, new for each test. Its clock ticks from 8 January 2027. */
export const server = {} as TestServer;

let databaseName: string;

beforeAll(async () => {
  databaseName = await backend.cloneDatabase(process.env.TEMPLATE_DATABASE_NAME);
});

beforeEach(async () => {
  Object.assign(server, await backend.startTestServer(databaseName));
});

afterEach(() => server.stopServer());
afterAll(() => backend.dropDatabase(databaseName));
