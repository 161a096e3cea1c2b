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
    getEvent: build.query<MemberEvent, string>({
      query: (eventId) => `/events/${encodeURIComponent(eventId)}`,
      providesTags: ['Events'],
    }),
    joinEvent: build.mutation<MemberEvent, string>({
      query: (eventId) => ({ url: `/events/${encodeURIComponent(eventId)}/join`, method: 'POST' }),
      invalidatesTags: ['Events', 'Discounts', 'CarWash'],
    }),
  }),
});
