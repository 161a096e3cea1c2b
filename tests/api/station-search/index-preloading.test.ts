import { createServer } from '@gadeuk/server/create-server';
import { createLogger } from '@gadeuk/server/logger';
import type { KyselyPlugin } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestStation, createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function startPreloadingServer(overrides: Partial<typeof server>) {
  const config = { ...server.config, preloadsSearchIndexes: true };
  const api = await createServer({ ...server, config, ...overrides });
  onTestFinished(() => api.close());
  await api.listen({ host: '127.0.0.1', port: 0 });
  return api;
}

it('reads the stations for both indexes before any request', async () => {
  const { id } = await createTestStation(server);
  const readIds: unknown[] = [];
  const recordingPlugin: KyselyPlugin = {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      readIds.push(...result.rows.flatMap((row) => row.id ?? []));
      return result;
    },
  };

  await startPreloadingServer({ database: server.database.withPlugin(recordingPlugin) });

  await vi.waitFor(() => expect(readIds).toEqual([id, id]), { timeout: 30_000 });
});

it('logs no error when the indexes have loaded', async () => {
  const { token } = await createTestUser(server);
  const write = vi.fn();
  const api = await startPreloadingServer({ logger: createLogger('error', { write }) });

  const headers = { authorization: `Bearer ${token}` };
  await api.inject({ url: '/places?q=gangnam', headers });
  await api.inject({ url: '/stations', headers });

  expect(write).not.toHaveBeenCalled();
});
