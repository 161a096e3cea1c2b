import { createListSchema, slugParamsSchema } from '@gadeuk/contracts/primitives';
import {
  dailyPriceSchema,
  nearbyStationSchema,
  priceHistoryQuerySchema,
  recommendationsQuerySchema,
  recommendationsSchema,
  stationSchema,
  stationsQuerySchema,
} from '@gadeuk/contracts/stations';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { preloadCatalogCache } from '../../http/preload-catalog-cache';
import { getPriceHistory } from '../stations/station-prices';
import { getRecommendations } from './recommendations';
import { getNearestStationsJson, getStation } from './search-stations';
import { createStationIndexCache } from './station-index-cache';

export function registerStationSearchRoutes(
  api: Api,
  { database, clock, config }: Dependencies,
): void {
  const dependencies = { database, clock, indexCache: createStationIndexCache(database) };
  if (config.preloadsSearchIndexes) preloadCatalogCache(api, dependencies.indexCache);

  api.get('/stations', {
    config: { audience: 'user' },
    schema: {
      summary: 'List the nearest stations',
      querystring: stationsQuerySchema,
      response: { 200: createListSchema(nearbyStationSchema) },
    },
    handler: ({ userId, query }, reply) => {
      reply.type('application/json; charset=utf-8');
      // Fastify sends a Buffer unchanged, but the type provider allows only the schema's type.
      return getNearestStationsJson(dependencies, userId, query) as Promise<never>;
    },
  });

  api.get('/stations/:id', {
    config: { audience: 'user' },
    schema: {
      summary: 'Get a station',
      params: slugParamsSchema,
      response: { 200: stationSchema },
    },
    handler: ({ userId, params }) => getStation(dependencies, userId, params.id),
  });

  api.get('/stations/:id/price-history', {
    config: { audience: 'user' },
    schema: {
      summary: "List a station's daily prices of the last 30 days",
      params: slugParamsSchema,
      querystring: priceHistoryQuerySchema,
      response: { 200: createListSchema(dailyPriceSchema) },
    },
    handler: async ({ params, query }) => ({
      items: await getPriceHistory(database, {
        stationId: params.id,
        fuelType: query.fuel,
        now: clock.getTime(),
      }),
    }),
  });

  api.get('/recommendations', {
    config: { audience: 'user' },
    schema: {
      summary: 'Recommend stations',
      querystring: recommendationsQuerySchema,
      response: { 200: recommendationsSchema },
    },
    handler: ({ userId, query }) => getRecommendations(dependencies, userId, query),
  });
}
