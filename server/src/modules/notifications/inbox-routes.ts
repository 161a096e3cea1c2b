import {
  notificationListSchema,
  notificationReadRequestSchema,
  notificationReadResponseSchema,
} from '@gadeuk/contracts/notifications';
import { pageQuerySchema } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { listNotifications, markNotificationsRead } from './inbox';

export function registerInboxRoutes(api: Api, dependencies: Dependencies): void {
  api.get('/notifications', {
    config: { audience: 'user' },
    schema: {
      summary: 'List the inbox, newest first',
      querystring: pageQuerySchema,
      response: { 200: notificationListSchema },
    },
    handler: ({ userId, query }) => listNotifications(dependencies.database, userId, query.cursor),
  });

  api.post('/notifications/read', {
    config: { audience: 'user' },
    schema: {
      summary: 'Mark the given notifications, or all of them, as read',
      body: notificationReadRequestSchema.nullish(),
      response: { 200: notificationReadResponseSchema },
    },
    handler: ({ userId, body }) => markNotificationsRead(dependencies, userId, body?.ids),
  });
}
