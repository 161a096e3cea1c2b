import type { NearbyStation, Station, StationsQuery } from '@gadeuk/contracts/stations';
import { createNotFoundError } from '../../http/problem-error';
import {
  buildNearbyStation,
  calculateEffectivePrices,
  getSearchContext,
  resolvePosition,
  type SearchDependencies,
} from './search-context';

export async function listNearestStations(
  dependencies: SearchDependencies,
  userId: string,
  query: StationsQuery,
): Promise<NearbyStation[]> {
  const context = await getSearchContext(dependencies, userId);
  const matches = context.index.findNearest({
    position: resolvePosition(query),
    brands: query.brand,
    fuelType: query.fuel,
    isSelf: query.self,
    hasCarWash: query.wash,
    limit: query.limit,
  });
  return matches.map((match) => buildNearbyStation(context, match));
}

export async function getStation(
  dependencies: SearchDependencies,
  userId: string,
  stationId: string,
): Promise<Station> {
  const context = await getSearchContext(dependencies, userId);
  const station = context.index.findStation(stationId);
  if (!station) throw createNotFoundError('Station', stationId);
  return { effectivePrices: calculateEffectivePrices(context, station), ...station };
}
