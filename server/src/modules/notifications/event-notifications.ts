import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { ScheduledJob } from '../../jobs/queue';

const BATCH_SIZE = 2_000;

interface StartedEvent {
  eventId: string;
  title: string;
  endAt: Date;
}

/** Notifies the users after the stored position and advances it. Returns whether to continue. */
async function notifyNextBatch(
  transaction: Transaction,
  event: StartedEvent,
  now: Date,
): Promise<boolean> {
  const announcement = await transaction
    .selectFrom('eventAnnouncements')
    .select('lastUserId')
    .where('eventId', '=', event.eventId)
    .where('completedAt', 'is', null)
    .forUpdate()
    // An overlapping run returns instead of waiting, so that it does not occupy a worker.
    .skipLocked()
    .executeTakeFirst();
  if (!announcement) return false;

  const { rows } = await sql<{ id: string }>`
    with batch as (
      select id, status, consents from users
      where id > ${announcement.lastUserId}
      order by id
      limit ${BATCH_SIZE}
    ), inserted as (
      insert into notifications (user_id, type, deduplication_key, params, created_at)
      select id, 'event', ${event.eventId}, ${JSON.stringify(event)}, ${now}
      from batch
      where status = 'active' and (consents -> 'marketing')::boolean
      on conflict do nothing
    )
    select id from batch order by id desc limit 1`.execute(transaction);

  const lastUser = rows[0];
  await transaction
    .updateTable('eventAnnouncements')
    .set(lastUser ? { lastUserId: lastUser.id } : { lastUserId: sql`default`, completedAt: now })
    .where('eventId', '=', event.eventId)
    .execute();
  return lastUser !== undefined;
}

async function createEventNotifications({ database, clock }: Dependencies): Promise<void> {
  const now = clock.getTime();
  const events = await database
    .selectFrom('events')
    .leftJoin('eventAnnouncements', 'eventAnnouncements.eventId', 'events.id')
    .select(['events.id as eventId', 'title', 'endAt'])
    .where('startAt', '<=', now)
    .where('endAt', '>', now)
    .where('completedAt', 'is', null)
    .orderBy('startAt')
    .execute();

  for (const event of events) {
    await database
      .insertInto('eventAnnouncements')
      .values({ eventId: event.eventId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    let hasNextBatch = true;
    while (hasNextBatch) {
      hasNextBatch = await database
        .transaction()
        .execute((transaction) => notifyNextBatch(transaction, event, clock.getTime()));
    }
  }
}

export const createEventNotificationsJob: ScheduledJob = {
  name: 'createEventNotifications',
  schedule: '* * * * *',
  run: createEventNotifications,
};
