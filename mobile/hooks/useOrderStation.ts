import { calculateDistanceMeters } from '@gadeuk/contracts/coordinates';
import type { NearbyStation, StationSummary } from '@gadeuk/contracts/stations';
import { useAppSelector } from '@/store/hooks';
import type { QueryResult } from '@/store/query-result';
import { useStation } from './useStation';
import { useUserLocation } from './useUserLocation';

/** Offline it has no prices, and without a device position it has no distance. */
export type OrderStation = StationSummary & Partial<NearbyStation>;

/** The form's station. Until the server answers, it is the copy in a cached order. */
export function useOrderStation(stationId: string): QueryResult<OrderStation> {
  const query = useStation(stationId);
  const { coordinates, source } = useUserLocation();
  const cachedStation = useAppSelector(({ offlineCache: { orderSummary } }) =>
    [orderSummary?.activeOrder?.station, orderSummary?.lastCompletedOrder?.station].find(
      (station) => station?.id === stationId,
    ),
  );
  const station = query.data ?? cachedStation;
  if (!station) return query;
  const distanceMeters =
    source === 'device' ? calculateDistanceMeters(coordinates, station) : undefined;
  return { ...query, data: { ...station, distanceMeters } };
}
