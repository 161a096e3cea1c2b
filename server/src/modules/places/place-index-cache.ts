import { type CatalogCache, createCatalogCache } from '../../database/catalog-cache';
import type { Database } from '../../database/connection';
import { buildPlaceIndex, type PlaceIndex } from './place-index';

async function loadPlaceIndex(database: Database): Promise<PlaceIndex> {
  // Ordered, so that every replica breaks ties in the same way.
  const stations = await database
    .selectFrom('stations')
    .select(['id', 'name', 'address', 'lat', 'lng'])
    .orderBy('id')
    .execute();
  const importedPlaces = await database
    .selectFrom('importedPlaces')
    .select(['name', 'region', 'kind', 'lat', 'lng', 'aliases'])
    .orderBy('region')
    .orderBy('name')
    .orderBy('lat')
    .execute();
  return buildPlaceIndex(stations, importedPlaces);
}

export function createPlaceIndexCache(database: Database): CatalogCache<PlaceIndex> {
  return createCatalogCache(database, ['places'], () => loadPlaceIndex(database));
}
