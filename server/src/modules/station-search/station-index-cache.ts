import { type CatalogCache, createCatalogCache } from '../../database/catalog-cache';
import type { Database } from '../../database/connection';
import { selectStations, type StationRow } from '../stations/station-queries';
import { type IndexedStation, StationIndex } from './station-index';

/** Other requests run between pages. */
const PAGE_SIZE = 1_000;

interface LoadedStations {
  index: StationIndex;
  lastChangeNumber: number;
}

function serializeStation(row: StationRow): IndexedStation {
  return {
    id: row.id,
    name: row.name,
    brand: row.brand,
    lat: row.lat,
    lng: row.lng,
    address: row.address,
    isSelf: row.isSelf,
    hasCarWash: row.hasCarWash,
    businessNumber: row.businessNumber,
    prices: row.prices,
    memberDiscountPerLitre: row.memberDiscountPerLitre,
    acceptsOrders: row.acceptsOrders,
    updatedAt: row.updatedAt.toISOString(),
  };
}

async function loadChangedStations(database: Database, loaded: LoadedStations): Promise<void> {
  let rows: StationRow[];
  do {
    rows = await selectStations(database)
      .where('changeNumber', '>', loaded.lastChangeNumber)
      .orderBy('changeNumber')
      .limit(PAGE_SIZE)
      .execute();
    for (const row of rows) {
      loaded.index.saveStation(serializeStation(row));
      loaded.lastChangeNumber = row.changeNumber;
    }
  } while (rows.length === PAGE_SIZE);
}

/**
 * Prices change all day, so a refresh reads only the changed rows. `changeNumber` cannot show a
 * deleted station, so `station-reloads` restarts the loading after a deletion.
 */
export function createStationIndexCache(database: Database): CatalogCache<StationIndex> {
  const loadedStationsCache = createCatalogCache<LoadedStations>(
    database,
    ['station-reloads'],
    () => Promise.resolve({ index: new StationIndex(), lastChangeNumber: 0 }),
  );
  return createCatalogCache(database, ['stations'], async () => {
    const loadedStations = await loadedStationsCache.getValue();
    await loadChangedStations(database, loadedStations);
    return loadedStations.index;
  });
}
