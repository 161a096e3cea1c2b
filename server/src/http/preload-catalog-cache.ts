import type { CatalogCache } from '../database/catalog-cache';
import type { Api } from './api';

/** Fills `cache` once the server listens. Closing waits for that, as the database closes next. */
export function preloadCatalogCache(api: Api, cache: CatalogCache<unknown>): void {
  async function fillCache(): Promise<void> {
    try {
      await cache.getValue();
    } catch (error) {
      api.log.error({ err: error }, 'Could not preload a search index');
    }
  }

  let preload: Promise<void> | undefined;
  api.addHook('onListen', (done) => {
    preload = fillCache();
    done();
  });
  api.addHook('onClose', async () => preload);
}
