import type { Coordinates } from '@gadeuk/contracts/coordinates';
import type { FuelType } from '@gadeuk/contracts/fuel';
import type { List } from '@gadeuk/contracts/primitives';
import type { NearbyStation, Station } from '@gadeuk/contracts/stations';
import { api } from '../api';

export interface StationSearch extends Coordinates {
  /** Comma-separated. */
  brand?: string;
  fuel?: FuelType;
  self?: true;
  wash?: true;
  limit?: number;
}

export const stationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStations: build.query<NearbyStation[], StationSearch>({
      query: (params) => ({ url: '/stations', params }),
      transformResponse: (list: List<NearbyStation>) => list.items,
      providesTags: ['Discounts'],
    }),
    getStation: build.query<Station, string>({
      query: (stationId) => `/stations/${encodeURIComponent(stationId)}`,
      providesTags: ['Discounts'],
    }),
  }),
});
