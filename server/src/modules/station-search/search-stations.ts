import type { Station, StationsQuery } from '@gadeuk/contracts/stations';
import { createNotFoundError } from '../../http/problem-error';
import {
  calculateEffectivePrices,
  getSearchContext,
  resolvePosition,
  type SearchDependencies,
} from './search-context';

const FIRST_ITEM_START = Buffer.from('{');
const ITEM_START = Buffer.from(',{');

/**
 * Returns the JSON of a list of `NearbyStation`. Serializing the stations would cost more than
 * finding and pricing them, so only the fields that depend on the request are serialized here.
 */
export async function getNearestStationsJson(
  dependencies: SearchDependencies,
  userId: string,
  query: StationsQuery,
): Promise<Buffer> {
  const context = await getSearchContext(dependencies, userId);
  const matches = context.index.findNearest({
    position: resolvePosition(query),
    brands: query.brand,
    fuelType: query.fuel,
    isSelf: query.self,
    hasCarWash: query.wash,
    limit: query.limit,
  });

  const chunks: Uint8Array[] = [Buffer.from('{"items":[')];
  for (const [index, { station, distanceMeters }] of matches.entries()) {
    const pricesJson = JSON.stringify(calculateEffectivePrices(context, station));
    chunks.push(
      index === 0 ? FIRST_ITEM_START : ITEM_START,
      context.index.getFieldsJson(station),
      Buffer.from(`,"distanceMeters":${distanceMeters},"effectivePrices":${pricesJson}}`),
    );
  }
  return Buffer.concat([...chunks, Buffer.from(']}')]);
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
