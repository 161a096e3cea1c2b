import { z } from 'zod';
import { createListSchema, dateSchema, dateTimeSchema, slugSchema, uuidSchema } from './primitives';

const MAX_READ_ID_COUNT = 500;

const baseNotificationSchema = z.object({
  id: uuidSchema,
  createdAt: dateTimeSchema,
  readAt: dateTimeSchema.nullable(),
});

export const notificationSchema = z.discriminatedUnion('type', [
  baseNotificationSchema.extend({
    type: z.literal('event'),
    params: z.object({ eventId: slugSchema, title: z.string(), endAt: dateTimeSchema }),
  }),
  baseNotificationSchema.extend({
    type: z.literal('couponExpiry'),
    params: z.object({
      couponId: uuidSchema,
      couponKind: z.enum(['fuel', 'wash']),
      title: z.string(),
      validTo: dateSchema,
    }),
  }),
  baseNotificationSchema.extend({
    type: z.literal('dormancy'),
    params: z.object({ dormantAt: dateTimeSchema, deletionAt: dateTimeSchema }),
  }),
]);
export type Notification = z.infer<typeof notificationSchema>;

/** Newest first. `unreadCount` covers every page. */
export const notificationListSchema = createListSchema(notificationSchema).extend({
  unreadCount: z.int(),
});
export type NotificationList = z.infer<typeof notificationListSchema>;

/** Without `ids`, every notification is marked as read. */
export const notificationReadRequestSchema = z.object({
  ids: z.array(uuidSchema).max(MAX_READ_ID_COUNT).optional(),
});

export const notificationReadResponseSchema = notificationListSchema.pick({ unreadCount: true });
export type NotificationReadResponse = z.infer<typeof notificationReadResponseSchema>;
