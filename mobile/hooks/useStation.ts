import type { Station } from '@gadeuk/contracts/stations';
import { stationsApi } from '@/store/endpoints/stations';
import { useAppSelector } from '@/store/hooks';
import type { QueryResult } from '@/store/query-result';
import type { RootState } from '@/store/root-reducer';

const { getStations, getRecommendations } = stationsApi.endpoints;
const { selectCachedArgsForQuery } = stationsApi.util;

/** The station in the most recently received list that has it. */
function selectListedStation(state: RootState, stationId: string): Station | undefined {
  const searches = selectCachedArgsForQuery(state, 'getStations').map((search) =>
    getStations.select(search)(state),
  );
  const recommendations = selectCachedArgsForQuery(state, 'getRecommendations')
    .map((search) => getRecommendations.select(search)(state))
    .map(({ data, fulfilledTimeStamp }) => ({ data: data?.items, fulfilledTimeStamp }));
  return [...searches, ...recommendations]
    .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => data ?? [])
    .find(({ id }) => id === stationId);
}

/** Has data at once when a loaded list contains the station, and refreshes it from the server. */
export function useStation(stationId: string): QueryResult<Station> {
  const { currentData, error, refetch } = stationsApi.useGetStationQuery(stationId);
  const data = useAppSelector((state) => currentData ?? selectListedStation(state, stationId));
  return { data, error, refetch };
}
