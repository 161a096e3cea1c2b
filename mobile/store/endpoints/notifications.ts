import type { NotificationList, NotificationReadResponse } from '@gadeuk/contracts/notifications';
import type { NotificationPermission } from '@/services/notifications';
import { api } from '../api';
import { type Cursor, CURSOR_PAGING } from '../cursor-paging';
import type { ThunkDependencies } from '../thunk-dependencies';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getInbox: build.infiniteQuery<NotificationList, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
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
    // A query, so that a return from the system's Settings reads it again.
    getNotificationPermission: build.query<NotificationPermission, void>({
      queryFn: async (_argument, { extra }) => ({
        data: await (extra as ThunkDependencies).services.notifications.getPermission(),
      }),
    }),
  }),
});
