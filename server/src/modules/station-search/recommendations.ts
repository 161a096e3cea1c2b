import { calculateDistanceMeters, type Coordinates } from '@gadeuk/contracts/coordinates';
import type { FuelType } from '@gadeuk/contracts/fuel';
import {
  isPriceStale,
  type Recommendations,
  type RecommendationsQuery,
} from '@gadeuk/contracts/stations';
import { getSettings } from '../accounts/settings';
import { getOrderHistory } from './order-history';
import { rankCandidates } from './rank-candidates';
import {
  buildNearbyStation,
  getSearchContext,
  resolvePosition,
  type SearchDependencies,
} from './search-context';
import type { StationIndex, StationMatch } from './station-index';

const NEAREST_CANDIDATE_COUNT = 30;
const MAX_VISITED_DISTANCE_METERS = 30_000;
const RECOMMENDATION_COUNT = 10;

interface CandidateQuery {
  position: Coordinates;
  fuelType: FuelType;
  visitedStationIds: Iterable<string>;
}

/** The 30 nearest stations that accept an order for `fuelType`, then the visited ones in range. */
function findCandidates(
  index: StationIndex,
  { position, fuelType, visitedStationIds }: CandidateQuery,
): StationMatch[] {
  const matches = index.findNearest({
    position,
    fuelType,
    acceptsOrders: true,
    limit: NEAREST_CANDIDATE_COUNT,
  });
  const nearestIds = new Set(matches.map(({ station }) => station.id));
  for (const stationId of visitedStationIds) {
    const station = index.findStation(stationId);
    if (nearestIds.has(stationId) || !station?.acceptsOrders || !station.prices[fuelType]) continue;
    const distanceMeters = calculateDistanceMeters(position, station);
    if (distanceMeters <= MAX_VISITED_DISTANCE_METERS) matches.push({ station, distanceMeters });
  }
  return matches;
}

export async function getRecommendations(
  dependencies: SearchDependencies,
  userId: string,
  query: RecommendationsQuery,
): Promise<Recommendations> {
  const now = dependencies.clock.getTime();
  const [context, history, settings] = await Promise.all([
    getSearchContext(dependencies, userId),
    getOrderHistory(dependencies.database, userId, now),
    getSettings(dependencies.database, userId),
  ]);
  const fuelType = query.fuel ?? settings.defaultFuelType ?? history.lastFuelType ?? 'gasoline';
  const stations = findCandidates(context.index, {
    position: resolvePosition(query),
    fuelType,
    visitedStationIds: history.visitCounts.keys(),
  }).map((match) => buildNearbyStation(context, match));

  if (!history.isPersonalizable) {
    return { mode: 'nearest', fuelType, items: stations.slice(0, RECOMMENDATION_COUNT) };
  }

  const candidates = stations.map((station) => ({
    station,
    distanceMeters: station.distanceMeters,
    effectivePrice: station.effectivePrices[fuelType]!,
    isPriceStale: isPriceStale(station.updatedAt, now),
    visitCount: history.visitCounts.get(station.id) ?? 0,
  }));
  const items = rankCandidates(candidates, history.recentOrderCount)
    .slice(0, RECOMMENDATION_COUNT)
    .map(({ station, score, reason }) => ({ score, reason, ...station }));
  return { mode: 'personalized', fuelType, items };
}
