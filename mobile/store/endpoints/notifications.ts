import type { NotificationList, NotificationReadResponse } from '@gadeuk/contracts/notifications';
import { api } from '../api';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getInbox: build.infiniteQuery<NotificationList, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Notifications'],
    }),
    /** Without `ids`, it marks every notification. */
    markNotificationsRead: build.mutation<NotificationReadResponse, { ids?: string[] }>({
      query: (body) => ({ url: '/notifications/read', method: 'POST', body }),
      invalidatesTags: ['Notifications'],
    }),
  }),
});
