import { dropDatabase } from '@gadeuk/dev-server/dev-database';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import { cloneDatabase } from '../../support/test-database';
import { type SeededServer, startSeededServer } from './seeded-server';

describe('a dev server that restarts on another port after a clock advance of 24 hours', () => {
  let databaseName: string;
  let server: SeededServer;

  beforeAll(async () => {
    databaseName = await cloneDatabase(inject('templateDatabaseName'));
    const firstServer = await startSeededServer(databaseName);
    await firstServer.anonymous.post('/dev/clock', { advanceSeconds: 86_400 });
    await firstServer.stopServer();
    server = await startSeededServer(databaseName);
  });

  afterAll(async () => {
    await server.stopServer();
    await dropDatabase(databaseName);
  });

  it('keeps the clock offset', async () => {
    const { body } = await server.anonymous.post('/dev/clock', { advanceSeconds: 0 });

    const offsetHours = Math.round((Date.parse(body.now) - Date.now()) / 3_600_000);
    expect(offsetHours).toBe(24);
  });

  it('does not seed again', async () => {
    const api = await server.signIn('regular');

    const { body } = await api.get('/benefits');

    expect(body.coupons).toHaveLength(3);
  });

  it('updates the URL of event artwork', async () => {
    const api = await server.signIn('regular');

    const { body } = await api.get('/events/free-wash');

    expect(body.imageUrl).toBe(`${server.url}/dev/assets/events/free-wash.svg`);
  });
});
