import type { MemberEvent, PublishedEvent } from '@gadeuk/contracts/events';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, Events } from '../../database/tables.generated';
import { createNotFoundError } from '../../http/problem-error';

type EventRow = Selectable<Events>;
type MemberEventRow = EventRow & { joinedByMe: boolean };

function getEventStatus({ startAt, endAt }: EventRow, now: Date): PublishedEvent['status'] {
  if (now < startAt) return 'scheduled';
  return now < endAt ? 'active' : 'ended';
}

export function serializeEvent(row: EventRow, now: Date): PublishedEvent {
  return {
    id: row.id,
    title: row.title,
    body: row.body,
    imageUrl: row.imageUrl,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    joinable: row.joinable,
    reward: row.reward,
    status: getEventStatus(row, now),
  };
}

function serializeMemberEvent(row: MemberEventRow, now: Date): MemberEvent {
  return { joinedByMe: row.joinedByMe, ...serializeEvent(row, now) };
}

function selectStartedEvents(
  database: Database,
  userId: string,
  now: Date,
): SelectQueryBuilder<DB, 'events', MemberEventRow> {
  return database
    .selectFrom('events')
    .selectAll()
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('eventJoins')
          .select('eventId')
          .whereRef('eventId', '=', 'events.id')
          .where('userId', '=', userId),
      )
        .$castTo<boolean>()
        .as('joinedByMe'),
    )
    .where('startAt', '<=', now);
}

export async function listActiveEvents(
  database: Database,
  userId: string,
  now: Date,
): Promise<MemberEvent[]> {
  const rows = await selectStartedEvents(database, userId, now)
    .where('endAt', '>', now)
    .orderBy('startAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => serializeMemberEvent(row, now));
}

/** Also returns an ended event, because a notification can be opened after the end. */
export async function getStartedEvent(
  database: Database,
  userId: string,
  eventId: string,
  now: Date,
): Promise<MemberEvent> {
  const row = await selectStartedEvents(database, userId, now)
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Event', eventId));
  return serializeMemberEvent(row, now);
}
