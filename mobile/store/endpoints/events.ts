import type { MemberEvent } from '@gadeuk/contracts/events';
import type { List } from '@gadeuk/contracts/primitives';
import { api } from '../api';

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEvents: build.query<MemberEvent[], void>({
      query: () => '/events',
      transformResponse: (list: List<MemberEvent>) => list.items,
      providesTags: ['Events'],
    }),
  }),
});
