import { importReportSchema, MAX_IMPORT_FILE_BYTES } from '@gadeuk/contracts/imports';
import { placeQuerySchema, placeSchema } from '@gadeuk/contracts/places';
import { createListSchema, dryRunQuerySchema } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { preloadCatalogCache } from '../../http/preload-catalog-cache';
import { importFileSchema } from '../../spreadsheet/import-file-schema';
import { importPlaces } from './import-places';
import { createPlaceIndexCache } from './place-index-cache';
import { searchPlaces } from './search-places';

export function registerPlaceRoutes(api: Api, { database, config }: Dependencies): void {
  const indexCache = createPlaceIndexCache(database);
  if (config.preloadsSearchIndexes) preloadCatalogCache(api, indexCache);

  api.get('/places', {
    config: { audience: 'user' },
    schema: {
      summary: 'Search places, addresses and stations, best match first',
      querystring: placeQuerySchema,
      response: { 200: createListSchema(placeSchema) },
    },
    handler: async (request) => ({
      items: searchPlaces(await indexCache.getValue(), request.query.q),
    }),
  });

  api.post('/operator/places/import', {
    config: { audience: 'operator' },
    bodyLimit: MAX_IMPORT_FILE_BYTES,
    schema: {
      summary: 'Import places from a CSV or Excel file',
      querystring: dryRunQuerySchema,
      body: importFileSchema,
      response: { 200: importReportSchema },
    },
    handler: (request) => importPlaces(database, request.body, request.query),
  });
}
