import type { Coordinates } from '@gadeuk/contracts/coordinates';
import type { FuelType } from '@gadeuk/contracts/fuel';
import type { List } from '@gadeuk/contracts/primitives';
import type {
  DailyPrice,
  NearbyStation,
  Recommendations,
  Station,
} from '@gadeuk/contracts/stations';
import { api } from '../api';

export interface StationSearch extends Coordinates {
  /** Comma-separated. */
  brand?: string;
  fuel?: FuelType;
  self?: true;
  wash?: true;
  limit?: number;
}

type FuelSearch = Pick<StationSearch, 'lat' | 'lng' | 'fuel'>;

export const stationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStations: build.query<NearbyStation[], StationSearch>({
      query: (params) => ({ url: '/stations', params }),
      transformResponse: (list: List<NearbyStation>) => list.items,
      providesTags: ['Discounts'],
    }),
    getNearestStation: build.query<NearbyStation | undefined, FuelSearch>({
      query: (params) => ({ url: '/stations', params: { ...params, limit: 1 } }),
      transformResponse: (list: List<NearbyStation>) => list.items[0],
      providesTags: ['Discounts'],
    }),
    getStation: build.query<Station, string>({
      query: (stationId) => `/stations/${encodeURIComponent(stationId)}`,
      providesTags: ['Discounts'],
    }),
    getPriceHistory: build.query<DailyPrice[], { stationId: string; fuel: FuelType }>({
      query: ({ stationId, fuel }) => ({
        url: `/stations/${encodeURIComponent(stationId)}/price-history`,
        params: { fuel },
      }),
      transformResponse: (list: List<DailyPrice>) => list.items,
    }),
    getRecommendations: build.query<Recommendations, FuelSearch>({
      query: (params) => ({ url: '/recommendations', params }),
      providesTags: ['Discounts', 'Orders'],
    }),
  }),
});
