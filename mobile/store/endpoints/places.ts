import type { Place } from '@gadeuk/contracts/places';
import type { List } from '@gadeuk/contracts/primitives';
import { api } from '../api';

export const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchPlaces: build.query<Place[], string>({
      query: (text) => ({ url: '/places', params: { q: text } }),
      transformResponse: (list: List<Place>) => list.items,
    }),
  }),
});
