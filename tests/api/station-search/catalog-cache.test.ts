import { createCatalogCache } from '@gadeuk/server/database/catalog-cache';
import { expect, it, vi } from 'vitest';
import { createTestStation } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('shares one build between concurrent reads', async () => {
  const buildValue = vi.fn().mockResolvedValue('index');
  const cache = createCatalogCache(server.database, ['stations'], buildValue);

  await Promise.all([cache.getValue(), cache.getValue(), cache.getValue()]);

  expect(buildValue).toHaveBeenCalledTimes(1);
});

it('rebuilds after a write that committed during the previous build', async () => {
  const buildValue = vi
    .fn()
    .mockImplementationOnce(() => createTestStation(server))
    .mockResolvedValue('rebuilt');
  const cache = createCatalogCache(server.database, ['stations'], buildValue);
  await cache.getValue();

  expect(await cache.getValue()).toBe('rebuilt');
});

it('retries after a failed build', async () => {
  const buildValue = vi.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue('index');
  const cache = createCatalogCache(server.database, ['stations'], buildValue);
  await expect(cache.getValue()).rejects.toThrow('timeout');

  expect(await cache.getValue()).toBe('index');
});

it('keeps a station-reloads value after a POS price update', async () => {
  const station = await createTestStation(server);
  const buildValue = vi.fn().mockResolvedValue('index');
  const cache = createCatalogCache(server.database, ['station-reloads'], buildValue);
  await cache.getValue();

  await station.pos.put('/pos/prices', { prices: { gasoline: 1700 } });
  await cache.getValue();

  expect(buildValue).toHaveBeenCalledTimes(1);
});
