import type { EventInput, OperatorEvent } from '@gadeuk/contracts/events';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { serializeEvent } from './events';

const JOIN_COUNT = sql<number>`(select count(*) from event_joins where event_id = events.id)`;

export async function listAllEvents(database: Database, now: Date): Promise<OperatorEvent[]> {
  const rows = await database
    .selectFrom('events')
    .selectAll()
    .select(JOIN_COUNT.as('joinCount'))
    .orderBy('startAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...serializeEvent(row, now), joinCount: row.joinCount }));
}

/** Creates the event, or replaces its fields and keeps its joins. */
export async function saveEvent(
  database: Database,
  eventId: string,
  input: EventInput,
  now: Date,
): Promise<OperatorEvent> {
  const columns = { ...input, startAt: new Date(input.startAt), endAt: new Date(input.endAt) };
  const row = await database
    .insertInto('events')
    .values({ id: eventId, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .returningAll()
    .returning(JOIN_COUNT.as('joinCount'))
    .executeTakeFirstOrThrow();
  return { ...serializeEvent(row, now), joinCount: row.joinCount };
}
