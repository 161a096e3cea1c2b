// The phone's location is read through queries, so that all screens share one request and a return
// to the foreground, such as from Settings, reads it again.
import type { Coordinates } from '@gadeuk/contracts/coordinates';
import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { LocationPermission, LocationService } from '@/services/location';
import { offlineCacheChanged } from '../offline-cache';
import type { ThunkDependencies } from '../thunk-dependencies';

const POSITION_FRESHNESS_SECONDS = 30;

function getLocationService({ extra }: BaseQueryApi): LocationService {
  return (extra as ThunkDependencies).services.location;
}

/** Resolves to `null` when the phone reports an error, or no position within `timeoutMs`. */
function findCurrentPosition(location: LocationService): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), location.timeoutMs);
    void location
      .getCurrentPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

/** Separate from the server's API, where a pending query delays every tag invalidation. */
export const locationApi = createApi({
  reducerPath: 'location',
  baseQuery: fakeBaseQuery(),
  refetchOnFocus: true,
  refetchOnMountOrArgChange: POSITION_FRESHNESS_SECONDS,
  endpoints: (build) => ({
    getLocationPermission: build.query<LocationPermission, void>({
      queryFn: async (_argument, queryApi) => ({
        data: await getLocationService(queryApi).getPermission(),
      }),
    }),
    getLastKnownPosition: build.query<Coordinates | null, void>({
      queryFn: async (_argument, queryApi) => ({
        data: await getLocationService(queryApi)
          .getLastKnownPosition()
          .catch(() => null),
      }),
    }),
    getCurrentPosition: build.query<Coordinates | null, void>({
      async queryFn(_argument, queryApi) {
        const position = await findCurrentPosition(getLocationService(queryApi));
        if (position && !queryApi.signal.aborted)
          queryApi.dispatch(offlineCacheChanged({ lastKnownArea: position }));
        return { data: position };
      },
    }),
  }),
});
