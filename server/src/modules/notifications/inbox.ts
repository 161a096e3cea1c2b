import {
  type Notification,
  type NotificationList,
  type NotificationReadResponse,
  notificationSchema,
} from '@gadeuk/contracts/notifications';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Notifications } from '../../database/tables.generated';
import type { Dependencies } from '../../dependencies';
import { buildPage } from '../../utils/build-page';

const PAGE_SIZE = 30;

function serializeNotification(row: Selectable<Notifications>): Notification {
  return notificationSchema.parse({
    id: row.id,
    type: row.type,
    params: row.params,
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  });
}

async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
  const { unreadCount } = await database
    .selectFrom('notifications')
    .select((builder) => builder.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function listNotifications(
  database: Database,
  userId: string,
  cursor: number | undefined,
): Promise<NotificationList> {
  const rows = await database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .$if(cursor !== undefined, (query) => query.where('sequenceNumber', '<', cursor!))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = buildPage(rows, {
    pageSize: PAGE_SIZE,
    getCursor: (row) => row.sequenceNumber,
    serializeRow: serializeNotification,
  });
  return { ...page, unreadCount: await countUnreadNotifications(database, userId) };
}

/** Without `ids`, it marks every notification of the user. */
export async function markNotificationsRead(
  { database, clock }: Dependencies,
  userId: string,
  ids: string[] | undefined,
): Promise<NotificationReadResponse> {
  let query = database
    .updateTable('notifications')
    .set({ readAt: clock.getTime() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  if (ids) query = query.where((builder) => builder('id', '=', builder.fn.any(builder.val(ids))));
  await query.execute();
  return { unreadCount: await countUnreadNotifications(database, userId) };
}
