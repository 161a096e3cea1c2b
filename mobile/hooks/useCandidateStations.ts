import type { FuelType } from '@gadeuk/contracts/fuel';
import { stationsApi } from '@/store/endpoints/stations';
import type { QueryResult } from '@/store/query-result';
import type { StationContext } from '@/utils/order-station';
import { useUserLocation } from './useUserLocation';

/** Enough that a few sell the rarer fuels. Home, the form and the picker share the one request. */
const STATION_LIMIT = 60;

interface CandidateStations extends QueryResult<StationContext> {
  /** True until the request for the current position has an outcome. */
  isLoading: boolean;
}

/** The nearest stations that accept orders, and that sell `fuelType` if it is given. */
export function useCandidateStations(fuelType: FuelType | undefined): CandidateStations {
  const { coordinates, source } = useUserLocation();
  const { data, currentData, error, refetch } = stationsApi.useGetStationsQuery({
    ...coordinates,
    limit: STATION_LIMIT,
  });
  const stations = data?.filter(
    ({ acceptsOrders, prices }) => acceptsOrders && (!fuelType || prices[fuelType]),
  );
  return {
    data: stations && { stations, isDevicePosition: source === 'device' },
    error,
    refetch,
    isLoading: !currentData && !error,
  };
}
